import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { problem } from "@tests/support/fake-api";
import { renderApp } from "@tests/support/render-app";

import {
  buildVerdicts,
  createVerdictApi,
  pressByRole,
  pressText,
  pullToRefresh,
  restartOffline,
  scrollToCard,
} from "./support";

const OFFLINE_BANNER = "Offline – showing saved verdicts";

describe("saved verdicts", () => {
  it("shows cards and categories on start, before any response", async () => {
    const app = await renderApp({ api: createVerdictApi(buildVerdicts(3)) });
    app.api.on("GET .*", () => new Promise(() => {}));

    await app.restart();

    expect(screen.getByText("Claim 1")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Health" })).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
  });

  it("shows the banner and every loaded page after an offline restart", async () => {
    const app = await renderApp({ api: createVerdictApi(buildVerdicts(45)) });
    await scrollToCard(11);

    await restartOffline(app);
    await scrollToCard(31);

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText("Claim 40")).toBeOnTheScreen();
  });

  it("announces only the visible tab's banner when the connection drops", async () => {
    const { services } = await renderApp({ api: createVerdictApi(buildVerdicts(1)) });
    await pressByRole("tab", "Search");
    AccessibilityInfo.announceForAccessibility.mockClear();

    act(() => services.network.setOnline(false));

    const expected = [["Offline – searching saved verdicts"]];
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expected);
  });

  it("filters the saved cards for a category that was never opened", async () => {
    const app = await renderApp({
      api: createVerdictApi(buildVerdicts(1, { categoryId: "science" })),
    });
    await restartOffline(app);

    await pressByRole("radio", "Science");

    expect(screen.getByText("Claim 1")).toBeOnTheScreen();
  });

  it("keeps an opened verdict readable after an offline restart", async () => {
    const [verdict] = buildVerdicts(1);
    const app = await renderApp({ api: createVerdictApi([verdict]) });
    await pressText("Claim 1");

    await restartOffline(app, { url: `/verdict/${verdict.id}` });

    expect(screen.getByText("Antibiotics act on bacteria.")).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it("shows the saved rating of a verdict that was never opened", async () => {
    await restartOffline(await renderApp({ api: createVerdictApi(buildVerdicts(1)) }));

    await pressText("Claim 1");

    expect(screen.getByText("Reliable sources contradict this claim.")).toBeOnTheScreen();
    expect(screen.getByText("Couldn't load the full verdict")).toBeOnTheScreen();
  });

  it("keeps the cards when a refresh fails on the server", async () => {
    const { api } = await renderApp({ api: createVerdictApi(buildVerdicts(1)) });
    api.on("GET /verdicts", problem(503, "unavailable"));

    await pullToRefresh();

    expect(screen.getByText("Couldn't refresh – showing saved verdicts")).toBeOnTheScreen();
    expect(screen.getByText("Claim 1")).toBeOnTheScreen();
  });
});
