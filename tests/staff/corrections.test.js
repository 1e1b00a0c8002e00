import { screen } from "@testing-library/react-native";

import { networkError, problem } from "@tests/support/fake-api";

import {
  buildVerdictVersion,
  createStaffApi,
  EDITOR,
  EXPERT,
  fillField,
  getBodies,
  press,
  renderStaffApp,
} from "./support";

const CORRECT_ROUTE = "PUT /staff/verdicts/:id";
const RETRACT_ROUTE = "POST /staff/verdicts/:id/retract";
const NOTE = "We changed the rating.";

async function renderVerdict({ user = EXPERT, ...overrides } = {}) {
  const verdict = {
    current: buildVerdictVersion({ version: 7 }),
    earlierVersions: [],
    author: EXPERT,
    publisher: null,
    corrections: [],
    retraction: null,
    canCorrect: true,
    ...overrides,
  };
  const api = createStaffApi(user)
    .on("GET /staff/verdicts/:id", () => verdict)
    .on(CORRECT_ROUTE, ({ body }) =>
      body.version === verdict.current.version ? {} : problem(409, "stale_version"),
    )
    .on(RETRACT_ROUTE, ({ body: { reason } }) => {
      verdict.retraction = { reason, createdAt: "2025-03-05T12:00:00Z" };
      return {};
    });
  const url = `/staff/verdict/${verdict.current.id}`;
  return { ...(await renderStaffApp({ url, user, api })), url, verdict };
}

async function writeCorrection() {
  await press("Correct");
  await press("Misleading", "radio");
  await fillField("Correction note", NOTE);
}

async function publishCorrection() {
  await press("Publish");
  await press("Publish correction");
}

describe("a correction", () => {
  it("needs a note", async () => {
    const { api } = await renderVerdict();
    await press("Correct");

    await press("Publish");

    expect(screen.getByText("Tell readers what changed")).toBeOnTheScreen();
    expect(api.getRequests(CORRECT_ROUTE)).toEqual([]);
  });

  it("is sent with its note and the version that it changes", async () => {
    const app = await renderVerdict();
    await writeCorrection();

    await publishCorrection();

    const expected = [{ value: "misleading", correctionNote: NOTE, version: 7 }];
    expect(getBodies(app.api, CORRECT_ROUTE)).toMatchObject(expected);
    expect(app.getPathname()).toBe(app.url);
  });

  it("survives a kill before it is published", async () => {
    const app = await renderVerdict();
    await writeCorrection();

    await app.restart({ url: app.url });
    await press("Open my text");

    expect(screen.getByLabelText("Correction note")).toHaveDisplayValue(NOTE);
  });

  it("can be discarded", async () => {
    await renderVerdict();
    await writeCorrection();

    await press("Discard");
    await press("Discard");

    expect(screen.getByRole("heading", { name: "Published verdict" })).toBeOnTheScreen();
    expect(screen.queryByText(/unpublished correction/)).toBeNull();
  });

  it("is published over a colleague's only after the comparison", async () => {
    const { api, verdict } = await renderVerdict();
    await writeCorrection();
    verdict.current = { ...verdict.current, version: 8, body: "A colleague's report." };

    await publishCorrection();
    expect(screen.getByText("A colleague's report.")).toBeOnTheScreen();
    await press("Keep my text");
    await publishCorrection();

    expect(getBodies(api, CORRECT_ROUTE).map(({ version }) => version)).toEqual([7, 8]);
  });

  it("is not published twice after its response was lost", async () => {
    const app = await renderVerdict();
    app.api.on(CORRECT_ROUTE, () => {
      app.verdict.current = { ...app.verdict.current, version: 8, value: "misleading" };
      app.verdict.corrections = [{ note: NOTE, createdAt: "2025-03-05T12:00:00Z" }];
      return networkError("timeout");
    });
    await writeCorrection();

    await publishCorrection();

    expect(await screen.findByText("Correction published")).toBeOnTheScreen();
    expect(app.getPathname()).toBe(app.url);
  });

  it("is not offered for another member's verdict", async () => {
    await renderVerdict({ canCorrect: false });

    expect(screen.getByText(/Only its author or an editor/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Correct" })).toBeNull();
  });
});

describe("earlier versions", () => {
  const earlierVersions = [buildVerdictVersion({ version: 6, value: "true", body: "Old report." })];

  it("names the fields that a version changed", async () => {
    await renderVerdict({ earlierVersions });

    expect(screen.getByText(/Changed: verdict, report/)).toBeOnTheScreen();
  });

  it("opens an earlier version in full", async () => {
    await renderVerdict({ earlierVersions });

    await press(/Version 1/);

    expect(screen.getByText("Old report.")).toBeOnTheScreen();
  });
});

describe("a retraction", () => {
  it("is offered to editors only", async () => {
    await renderVerdict();

    expect(screen.queryByRole("button", { name: "Retract" })).toBeNull();
  });

  it("needs a reason", async () => {
    const { api } = await renderVerdict({ user: EDITOR });

    await press("Retract");
    await press("Retract verdict");

    expect(screen.getByText("Reason required")).toBeOnTheScreen();
    expect(api.getRequests(RETRACT_ROUTE)).toEqual([]);
  });

  it("keeps its reason after a kill", async () => {
    const app = await renderVerdict({ user: EDITOR });
    await press("Retract");
    await fillField("Reason", "The source was withdrawn.");

    await app.restart({ url: app.url });
    await press("Retract");

    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("The source was withdrawn.");
  });

  it("replaces the rating and the actions with its reason", async () => {
    await renderVerdict({ user: EDITOR });

    await press("Retract");
    await fillField("Reason", "The source was withdrawn.");
    await press("Retract verdict");

    expect(screen.getByText("The source was withdrawn.")).toBeOnTheScreen();
    expect(screen.queryByText("False")).toBeNull();
    expect(screen.queryByRole("button", { name: "Correct" })).toBeNull();
  });
});
