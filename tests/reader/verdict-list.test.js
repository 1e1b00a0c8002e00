import Feather from "@expo/vector-icons/Feather";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { toVerdictCard } from "@/lib/api/verdicts-api";
import { changeAppState } from "@tests/support/app-state";
import { createFakeApi, networkError, problem } from "@tests/support/fake-api";
import { buildVerdict } from "@tests/support/fixtures";
import { advanceTime, renderApp } from "@tests/support/render-app";

import {
  buildVerdicts,
  createVerdictApi,
  pressByRole,
  pullToRefresh,
  scrollToCard,
} from "./support";

const EMPTY_TEXT = "No verdicts in this category yet.";
const INTRO_TEXT = "Share it to Lakmus and we will check it.";

describe("Verdicts", () => {
  it("acceptance check 1: shows the empty state on a fresh install with an empty database", async () => {
    await renderApp();

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it("acceptance check 9: lists a verdict under its own category only", async () => {
    await renderApp({ api: createVerdictApi(buildVerdicts(1, { categoryId: "health" })) });

    await pressByRole("radio", "Health");
    expect(screen.getByText("Claim 1")).toBeOnTheScreen();

    await pressByRole("radio", "Economy");
    expect(screen.queryByText("Claim 1")).not.toBeOnTheScreen();
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it("shows a card's rating, title, date, category and report count", async () => {
    await renderApp({ api: createVerdictApi(buildVerdicts(1, { reportCount: 214 })) });

    const card = await screen.findByRole("button", { name: /Claim 1/ });
    expect(card).toHaveTextContent(/False.*4 Mar 2025.*Claim 1.*Health.*Asked by 214/);
  });

  it("scales a rating's icon with the phone's text size", async () => {
    await renderApp({ api: createVerdictApi(buildVerdicts(1)) });

    const icon = screen.getByText(String.fromCodePoint(Feather.glyphMap["x-circle"]), {
      includeHiddenElements: true,
    });
    expect(icon).toHaveProp("allowFontScaling", true);
  });

  it("credits another publisher on its card", async () => {
    const publisher = { name: "Example Checks", url: "https://checks.example" };
    await renderApp({ api: createVerdictApi(buildVerdicts(1, { publisher })) });

    expect(await screen.findByText("Checked by Example Checks")).toBeOnTheScreen();
  });

  it("shows a skeleton until the first page arrives", async () => {
    await renderApp({ api: createFakeApi().on("GET /verdicts", () => new Promise(() => {})) });

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("loads the list on Retry after an error", async () => {
    const api = createFakeApi().on("GET /verdicts", problem(503, "unavailable"));
    await renderApp({ api });
    await screen.findByText("Couldn't load verdicts");

    api.on("GET /verdicts", { items: buildVerdicts(1), nextCursor: null });
    await pressByRole("button", "Retry");

    expect(screen.getByText("Claim 1")).toBeOnTheScreen();
  });

  it("loads the list when the connection returns", async () => {
    const api = createFakeApi().on("GET /verdicts", networkError());
    const { services } = await renderApp({ api });
    act(() => services.network.setOnline(false));

    api.on("GET /verdicts", { items: buildVerdicts(1), nextCursor: null });
    act(() => services.network.setOnline(true));

    expect(await screen.findByText("Claim 1")).toBeOnTheScreen();
  });

  it("dates a card by the current day when the app resumes", async () => {
    const publishedAt = new Date().toISOString();
    await renderApp({ api: createVerdictApi(buildVerdicts(1, { publishedAt })) });

    jest.setSystemTime(addDays(publishedAt, 1));
    await changeAppState("active");

    expect(screen.getByText("Yesterday")).toBeOnTheScreen();
  });

  it("opens a verdict once on a double tap", async () => {
    const app = await renderApp({ api: createVerdictApi(buildVerdicts(1)) });
    const card = screen.getByText("Claim 1");

    fireEvent.press(card);
    fireEvent.press(card);
    await pressByRole("button", "Back");

    expect(app.getPathname()).toBe("/");
  });

  it("keeps the intro card dismissed after a restart", async () => {
    const app = await renderApp();
    expect(screen.getByText(INTRO_TEXT)).toBeOnTheScreen();

    await pressByRole("button", "Dismiss this tip");
    await app.restart();

    expect(screen.queryByText(INTRO_TEXT)).not.toBeOnTheScreen();
  });
});

describe("paging", () => {
  it("requests the next 20 verdicts near the end of the list", async () => {
    const verdicts = buildVerdicts(45);
    const { api } = await renderApp({ api: createVerdictApi(verdicts) });

    await scrollToCard(11);

    const expected = [{ limit: 20 }, { limit: 20, cursor: verdicts[19].id }];
    expect(api.getRequests("GET /verdicts").map(({ query }) => query)).toEqual(expected);
  });

  it("neither repeats nor hides a card when a verdict is published between two pages", async () => {
    const verdicts = buildVerdicts(45);
    await renderApp({ api: createVerdictApi(verdicts) });

    verdicts.unshift(buildVerdict({ claimTitle: "Just published" }));
    await scrollToCard(11);
    await scrollToCard(16);

    expect(screen.getAllByText("Claim 20")).toHaveLength(1);
    expect(screen.getAllByText("Claim 21")).toHaveLength(1);
  });

  it("starts at the first page when the category changes on page 3", async () => {
    const economyVerdict = buildVerdict({ claimTitle: "Cash is banned", categoryId: "economy" });
    const { api } = await renderApp({
      api: createVerdictApi([...buildVerdicts(80), economyVerdict]),
    });
    for (const index of [11, 31, 41]) await scrollToCard(index);
    expect(screen.getByText("Claim 45")).toBeOnTheScreen();

    await pressByRole("radio", "Economy");

    expect(api.getRequests("GET /verdicts").at(-1).query).toEqual({
      category: "economy",
      limit: 20,
    });
    expect(screen.getByText("Cash is banned")).toBeOnTheScreen();
    expect(screen.queryByText(/^Claim/)).not.toBeOnTheScreen();
  });

  it("keeps the loaded cards and offers Retry when the next page fails", async () => {
    const { api } = await renderApp({ api: createVerdictApi(buildVerdicts(45)) });
    api.on("GET /verdicts", problem(503, "unavailable"));
    await scrollToCard(11);
    expect(screen.getByText("Claim 15")).toBeOnTheScreen();
    expect(api.getRequests("GET /verdicts")).toHaveLength(2);

    api.on("GET /verdicts", {
      items: [buildVerdict({ claimTitle: "Next page" })],
      nextCursor: null,
    });
    await pressByRole("button", "Retry");

    expect(await screen.findByText("Next page")).toBeOnTheScreen();
  });

  it("offers the next page when the end was reached during a refetch", async () => {
    const verdicts = buildVerdicts(45);
    const { api } = await renderApp({ api: createVerdictApi(verdicts) });
    const firstPage = {
      items: verdicts.slice(0, 20).map(toVerdictCard),
      nextCursor: verdicts[19].id,
    };
    api.on("GET /verdicts", ({ query }) =>
      query.cursor
        ? { items: [buildVerdict({ claimTitle: "Next page" })], nextCursor: null }
        : new Promise((resolve) => setTimeout(resolve, 1000, firstPage)),
    );
    await changeAppState("active");
    await scrollToCard(11);
    await advanceTime(1000);

    await pressByRole("button", "Load more");

    expect(await screen.findByText("Next page")).toBeOnTheScreen();
  });

  it("does not request every page of a long list again when the app resumes", async () => {
    const { api } = await renderApp({ api: createVerdictApi(buildVerdicts(200)) });
    for (const index of [11, 31, 51, 71, 91]) await scrollToCard(index);
    expect(api.getRequests("GET /verdicts")).toHaveLength(6);

    await changeAppState("active");

    expect(api.getRequests("GET /verdicts")).toHaveLength(6);
  });

  it("shows a new verdict when the app resumes", async () => {
    const verdicts = buildVerdicts(1);
    await renderApp({ api: createVerdictApi(verdicts) });

    verdicts.unshift(buildVerdict({ claimTitle: "Just published" }));
    await changeAppState("active");

    expect(screen.getByText("Just published")).toBeOnTheScreen();
  });

  it("shows a new verdict after pull to refresh, and requests only the first page", async () => {
    const verdicts = buildVerdicts(45);
    const { api } = await renderApp({ api: createVerdictApi(verdicts) });
    await scrollToCard(11);
    await scrollToCard(0);

    verdicts.unshift(buildVerdict({ claimTitle: "Just published" }));
    await pullToRefresh();

    expect(screen.getByText("Just published")).toBeOnTheScreen();
    expect(
      api
        .getRequests("GET /verdicts")
        .slice(2)
        .map(({ query }) => query),
    ).toEqual([{ limit: 20 }]);
  });
});
