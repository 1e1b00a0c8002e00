import { fireEvent, screen } from "@testing-library/react-native";

import { problem } from "@tests/support/fake-api";
import { buildVerdict } from "@tests/support/fixtures";
import { advanceTime, renderApp } from "@tests/support/render-app";

import { buildVerdicts, createVerdictApi, pressByRole, pressText, restartOffline } from "./support";

const VERDICTS = [
  buildVerdict({ claimTitle: "Antybiotyk wyleczy grypę" }),
  buildVerdict({ claimTitle: "Wind turbines kill most birds" }),
];

function renderSearch(verdicts = VERDICTS) {
  return renderApp({ url: "/search", api: createVerdictApi(verdicts) });
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText("Search verdicts"), text);
}

async function searchFor(text) {
  typeQuery(text);
  await advanceTime(300);
  await advanceTime(100);
}

describe("Search", () => {
  it("shows results while typing", async () => {
    await renderSearch();

    await searchFor("turbines");

    expect(screen.getByText("1 verdict")).toBeOnTheScreen();
    expect(screen.getByText("Wind turbines kill most birds")).toBeOnTheScreen();
  });

  it("sends one trimmed query for a burst of keystrokes", async () => {
    const { api } = await renderSearch();

    for (const text of ["tu", "tur", "turb"]) typeQuery(text);
    await searchFor(" turbines ");

    const actual = api
      .getRequests("GET /verdicts")
      .map(({ query }) => query.q)
      .filter(Boolean);
    expect(actual).toEqual(["turbines"]);
  });

  it("keeps the results while a longer query loads", async () => {
    const { api } = await renderSearch();
    await searchFor("turb");
    api.on("GET /verdicts", () => new Promise(() => {}));

    await searchFor("turbines");

    expect(screen.getByText("Wind turbines kill most birds")).toBeOnTheScreen();
  });

  it("hides the results while an unrelated query loads", async () => {
    const { api } = await renderSearch();
    await searchFor("turbines");
    api.on("GET /verdicts", () => new Promise(() => {}));

    await searchFor("https://news.example/flood");

    expect(screen.queryByText("Wind turbines kill most birds")).not.toBeOnTheScreen();
  });

  it("says when only the best results are shown", async () => {
    await renderSearch(buildVerdicts(70));

    await searchFor("Claim");

    expect(screen.getByText("Best 50 of 70")).toBeOnTheScreen();
  });

  it("starts a report from a query that has no verdict", async () => {
    await renderSearch();
    await searchFor("https://news.example/flood");
    expect(screen.getByText("No verdict on this yet")).toBeOnTheScreen();

    await pressByRole("button", "Ask us to check it");

    expect(await screen.findByLabelText("Link to the publication")).toHaveDisplayValue(
      "https://news.example/flood",
    );
  });

  it("offers Retry when the server fails and nothing is saved", async () => {
    const { api } = await renderSearch();
    api.on("GET /verdicts", problem(503, "unavailable"));
    await searchFor("turbines");

    api.on("GET /verdicts", { items: [VERDICTS[1]], nextCursor: null, totalCount: 1 });
    await pressByRole("button", "Retry");

    expect(screen.getByText("Wind turbines kill most birds")).toBeOnTheScreen();
  });

  it("searches the saved verdicts when offline", async () => {
    await restartOffline(await renderApp({ api: createVerdictApi(VERDICTS) }), { url: "/search" });

    await searchFor("antybiotyki na grype");

    expect(screen.getByText("Offline – searching saved verdicts")).toBeOnTheScreen();
    expect(screen.getByText("Antybiotyk wyleczy grypę")).toBeOnTheScreen();
    expect(screen.queryByText("Wind turbines kill most birds")).not.toBeOnTheScreen();
  });

  it("lists recently read verdicts while the field is empty", async () => {
    const app = await renderApp({ api: createVerdictApi(VERDICTS) });
    await pressText("Wind turbines kill most birds");

    await app.restart({ url: "/search" });

    expect(screen.getByText("Recently read")).toBeOnTheScreen();
    expect(screen.getByText("Wind turbines kill most birds")).toBeOnTheScreen();
  });
});
