import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { networkError, problem } from "@tests/support/fake-api";
import { advanceTime } from "@tests/support/render-app";

import {
  buildReport,
  buildVerdictVersion,
  COLLEAGUE,
  createReportApi,
  EXPERT,
  fillField,
  getBodies,
  press,
  renderStaffApp,
  signInAs,
} from "./support";

jest.mock("expo-clipboard");

const VERDICT_ROUTE = "POST /staff/reports/:id/verdict";
const AUTOSAVE_WAIT_MS = 2500;
const RETRY_WAIT_MS = 16000;
const OWN_TITLE = "My own claim";
const NEWER_TITLE = "An editor's claim";

async function renderEditor(draftVerdict = null) {
  const report = buildReport({ status: "in_review", assignee: EXPERT, draftVerdict });
  const url = `/staff/report/${report.id}/verdict`;
  return { ...(await renderStaffApp({ url, api: createReportApi(report) })), report, url };
}

async function typeTitleAndPause(title) {
  await fillField("Claim title", title);
  await advanceTime(AUTOSAVE_WAIT_MS);
}

/** Makes the server store the next save, and lose the response to it. */
function loseNextResponse({ api, report }) {
  let isLost = false;
  api.on(VERDICT_ROUTE, ({ body }) => {
    if ((body.version ?? 0) !== (report.draftVerdict?.version ?? 0)) {
      return problem(409, "stale_version");
    }
    report.draftVerdict = buildVerdictVersion({ ...body, version: (body.version ?? 0) + 1 });
    if (isLost) return report.draftVerdict;
    isLost = true;
    return networkError("timeout");
  });
}

const expectTitle = async (title) =>
  expect(await screen.findByLabelText("Claim title")).toHaveDisplayValue(title);

describe("autosave", () => {
  it("sends one request after a pause in typing", async () => {
    const { api } = await renderEditor();

    await fillField("Claim title", "My");
    await typeTitleAndPause(OWN_TITLE);

    expect(getBodies(api, VERDICT_ROUTE)).toMatchObject([
      { claimTitle: OWN_TITLE, publish: false },
    ]);
    expect(screen.getByText(/^Saved \d/)).toBeOnTheScreen();
  });

  it("sends nothing for a draft that was only read", async () => {
    const { api } = await renderEditor(buildVerdictVersion());

    await advanceTime(RETRY_WAIT_MS);

    expect(api.getRequests(VERDICT_ROUTE)).toEqual([]);
  });

  it("builds each save on the version of the one before", async () => {
    const { api } = await renderEditor(buildVerdictVersion({ version: 4 }));

    await typeTitleAndPause("First");
    await typeTitleAndPause("Second");

    expect(getBodies(api, VERDICT_ROUTE).map(({ version }) => version)).toEqual([4, 5]);
  });

  it("keeps a trailing space that the server trims", async () => {
    await renderEditor();

    await typeTitleAndPause("My own ");

    expect(screen.getByLabelText("Claim title").props.value).toBe("My own ");
  });

  it("saves on leaving the editor", async () => {
    const { report } = await renderEditor();
    await fillField("Claim title", OWN_TITLE);

    await press("Close");

    expect(report.draftVerdict.claimTitle).toBe(OWN_TITLE);
  });

  it("holds the text while offline and sends it on reconnection", async () => {
    const { report, services } = await renderEditor();
    act(() => services.network.setOnline(false));
    await typeTitleAndPause(OWN_TITLE);
    expect(screen.getByText("On this phone")).toBeOnTheScreen();

    act(() => services.network.setOnline(true));
    await advanceTime(AUTOSAVE_WAIT_MS);

    expect(report.draftVerdict.claimTitle).toBe(OWN_TITLE);
  });

  it("does not mistake its own save with a lost response for a conflict", async () => {
    const app = await renderEditor();
    loseNextResponse(app);
    await typeTitleAndPause("First");

    await fillField("Claim title", "Second");
    await advanceTime(RETRY_WAIT_MS);

    expect(app.report.draftVerdict).toMatchObject({ claimTitle: "Second", version: 2 });
  });

  it("makes Publish wait for a running save", async () => {
    const { api } = await renderEditor(buildVerdictVersion());
    let finishSave;
    const result = { id: "verdict-id", version: 2, reportCount: 1, skippedReportIds: [] };
    api.on(VERDICT_ROUTE, ({ body }) =>
      body.publish ? result : new Promise((resolve) => (finishSave = () => resolve(result))),
    );
    await typeTitleAndPause(OWN_TITLE);

    await press("Publish");
    await press("Publish now");
    finishSave();
    await screen.findByText("Verdict published");

    expect(getBodies(api, VERDICT_ROUTE).map(({ version }) => version)).toEqual([1, 2]);
  });

  it("warns when neither the phone nor the server holds the text", async () => {
    const { services } = await renderEditor();
    act(() => services.network.setOnline(false));
    services.storage.failWrites();

    await typeTitleAndPause(OWN_TITLE);

    expect(screen.getByText("Not saved")).toBeOnTheScreen();
  });
});

describe("unsent text", () => {
  it("survives a kill", async () => {
    const app = await renderEditor();
    app.api.on(VERDICT_ROUTE, networkError());
    await fillField("Claim title", OWN_TITLE);

    await app.restart({ url: app.url });

    await expectTitle(OWN_TITLE);
  });

  it("survives an expired token", async () => {
    const { api } = await renderEditor();
    api.on(VERDICT_ROUTE, problem(401, "unauthorized"));
    await typeTitleAndPause(OWN_TITLE);
    expect(screen.getByText("Your session has ended")).toBeOnTheScreen();

    await signInAs(api, EXPERT);

    await expectTitle(OWN_TITLE);
  });

  it("is hidden from another member who signs in on the same phone", async () => {
    const { api } = await renderEditor();
    api.on(VERDICT_ROUTE, problem(401, "unauthorized"));
    await typeTitleAndPause(OWN_TITLE);

    await signInAs(api, COLLEAGUE);

    await expectTitle("");
  });

  it("can be copied after a colleague has closed the report", async () => {
    const { report, sockets } = await renderEditor();
    await fillField("Claim title", OWN_TITLE);
    Object.assign(report, { status: "rejected", rejectReason: "It is satire." });
    act(() => sockets[0].accept());

    await press("Copy text");

    expect(screen.getByText("This report has been closed")).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith(OWN_TITLE);
  });

  it("includes a saved draft that a colleague's rejection has deleted", async () => {
    const app = await renderEditor();
    await typeTitleAndPause(OWN_TITLE);
    Object.assign(app.report, { status: "rejected", rejectReason: "Satire.", draftVerdict: null });
    act(() => app.sockets[0].accept());
    await screen.findByText("This report has been closed");

    await app.restart({ url: `/staff/report/${app.report.id}` });
    await press("Open my text");

    await expectTitle(OWN_TITLE);
  });
});

describe("a stale version", () => {
  async function renderConflict() {
    const app = await renderEditor(buildVerdictVersion());
    app.report.draftVerdict = buildVerdictVersion({ version: 2, claimTitle: NEWER_TITLE });
    await typeTitleAndPause(OWN_TITLE);
    return app;
  }

  it("keeps both texts and explains the conflict", async () => {
    const { report } = await renderConflict();

    await advanceTime(RETRY_WAIT_MS);

    expect(screen.getByText("A newer version was saved")).toBeOnTheScreen();
    await expectTitle(OWN_TITLE);
    expect(report.draftVerdict.claimTitle).toBe(NEWER_TITLE);
  });

  it("opens the comparison in place of publishing", async () => {
    await renderConflict();

    await press("Publish");

    expect(screen.getByText(NEWER_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText("Publish this verdict?")).toBeNull();
  });

  it("saves the author's text over the newer version by choice", async () => {
    const { report } = await renderConflict();

    await press("Compare versions");
    await press("Keep my text");
    await advanceTime(AUTOSAVE_WAIT_MS);

    expect(report.draftVerdict).toMatchObject({ claimTitle: OWN_TITLE, version: 3 });
  });

  it("switches to the newer version by choice", async () => {
    await renderConflict();

    await press("Compare versions");
    await press("Use the newer version");

    await expectTitle(NEWER_TITLE);
  });

  it("follows a newer version when nothing is unsent", async () => {
    const { report, sockets } = await renderEditor();
    await typeTitleAndPause(OWN_TITLE);
    report.draftVerdict = buildVerdictVersion({ version: 2, claimTitle: NEWER_TITLE });

    act(() => sockets[0].accept());

    expect(await screen.findByDisplayValue(NEWER_TITLE)).toBeOnTheScreen();
  });
});
