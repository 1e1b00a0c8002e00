import { act, fireEvent, screen } from "@testing-library/react-native";

import { networkError } from "@tests/support/fake-api";
import { buildVerdict, buildVerdictCard } from "@tests/support/fixtures";
import { advanceTime } from "@tests/support/render-app";

import {
  createReportApi,
  fillFields,
  getField,
  pressButton,
  REF_CODE,
  renderForm,
  VALID_FIELDS,
} from "./support";

const CARD_TITLE = /^(Already checked|Similar verdict)$/;
const LOOKUP_DURATION_MS = 600;

function buildMatch(matchType, claimTitle, isStrongMatch = true) {
  return { matchType, isStrongMatch, verdict: buildVerdictCard({ claimTitle }) };
}

function renderWithMatches({ urlMatches = [], textMatches = [] }, fields) {
  const api = createReportApi();
  api.on("POST /verdicts/matches", ({ body }) => ({
    items: body.url === VALID_FIELDS.url ? urlMatches : body.text ? textMatches : [],
  }));
  return renderForm(fields, { api });
}

async function typeAndWait(values) {
  fillFields(values);
  await advanceTime(LOOKUP_DURATION_MS);
  await advanceTime(50);
}

function getOrderOfCardAndQuestion() {
  return screen
    .getAllByText(/^(Already checked|Your question)$/)
    .map((text) => text.props.children);
}

describe("the card of existing verdicts", () => {
  const urlMatches = [buildMatch("url", "First claim"), buildMatch("url", "Second claim")];

  it("lists each verdict on the same link as Already checked", async () => {
    await renderWithMatches({ urlMatches }, { url: VALID_FIELDS.url });

    expect(await screen.findByText(/We checked 2 claims from this page/)).toBeOnTheScreen();
    expect(getOrderOfCardAndQuestion()).toEqual(["Already checked", "Your question"]);
    expect(screen.getByText("First claim")).toBeOnTheScreen();
    expect(screen.getByText("Second claim")).toBeOnTheScreen();
  });

  it("opens a verdict", async () => {
    const app = await renderWithMatches({ urlMatches }, { url: VALID_FIELDS.url });
    app.api.on("GET /verdicts/:id", buildVerdict(urlMatches[0].verdict));
    await screen.findByText("First claim");

    await pressButton(/First claim/);

    expect(app.getPathname()).toBe(`/verdict/${urlMatches[0].verdict.id}`);
  });

  it("titles a strong text match Similar verdict and hides a weak one", async () => {
    const textMatches = [
      buildMatch("text", "Strong claim"),
      buildMatch("text", "Weak claim", false),
    ];
    await renderWithMatches({ textMatches });

    await typeAndWait({ question: VALID_FIELDS.question });

    expect(screen.getByText(CARD_TITLE)).toHaveTextContent("Similar verdict");
    expect(screen.queryByText("Weak claim")).toBeNull();
  });

  it("appears below the focused field, never above it", async () => {
    await renderWithMatches({ urlMatches });
    fillFields({ url: VALID_FIELDS.url });

    fireEvent(getField("question"), "focus");
    await typeAndWait({});

    expect(getOrderOfCardAndQuestion()).toEqual(["Your question", "Already checked"]);
  });

  it("goes away when the link changes", async () => {
    await renderWithMatches({ urlMatches }, { url: VALID_FIELDS.url });
    await screen.findByText(CARD_TITLE);

    await typeAndWait({ url: "https://other.example/post" });

    expect(screen.queryByText(CARD_TITLE)).toBeNull();
  });

  it("does not block sending", async () => {
    await renderWithMatches({ urlMatches }, VALID_FIELDS);
    await screen.findByText(CARD_TITLE);

    await pressButton("Report");

    expect(screen.getByText(REF_CODE)).toBeOnTheScreen();
  });

  it("looks up once after a pause in typing, without the address", async () => {
    const { api } = await renderWithMatches({}, { email: VALID_FIELDS.email });

    fillFields({ question: "Do antibiotics" });
    await typeAndWait({ question: VALID_FIELDS.question });

    const actual = api.getRequests("POST /verdicts/matches").map(({ body }) => body);
    expect(actual).toEqual([{ text: VALID_FIELDS.question }]);
  });

  it("is silent when the lookup fails", async () => {
    const { api } = await renderForm();
    api.on("POST /verdicts/matches", () => networkError("timeout"));

    await typeAndWait(VALID_FIELDS);

    expect(screen.queryByText(CARD_TITLE)).toBeNull();
    expect(screen.queryByText(/couldn't|try again/i)).toBeNull();
  });

  it("looks nothing up offline", async () => {
    const { api, services } = await renderForm();
    act(() => services.network.setOnline(false));

    await typeAndWait(VALID_FIELDS);

    expect(api.getRequests("POST /verdicts/matches")).toEqual([]);
  });
});
