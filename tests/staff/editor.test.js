import { act, screen } from "@testing-library/react-native";

import { networkError, problem } from "@tests/support/fake-api";
import { buildVerdict } from "@tests/support/fixtures";

import {
  buildDuplicates,
  buildReport,
  buildVerdictVersion,
  createReportApi,
  EXPERT,
  fillField,
  getBodies,
  press,
  renderStaffApp,
} from "./support";

const VERDICT_ROUTE = "POST /staff/reports/:id/verdict";
const OWN_ASSIGNMENT = { status: "in_review", assignee: EXPERT };

async function renderEditor({ duplicates, ...overrides } = {}) {
  const report = buildReport({ ...OWN_ASSIGNMENT, ...overrides });
  const api = createReportApi(report, { duplicates });
  return { ...(await renderStaffApp({ url: `/staff/report/${report.id}/verdict`, api })), report };
}

const renderCompleteDraft = (options) =>
  renderEditor({ draftVerdict: buildVerdictVersion(), ...options });

const getPublications = (api) => getBodies(api, VERDICT_ROUTE).filter(({ publish }) => publish);

describe("the form", () => {
  it("starts with the report's question and its link without tracking", async () => {
    const { report } = await renderEditor();

    expect(screen.getByLabelText("Public question")).toHaveDisplayValue(report.question);
    expect(screen.getByLabelText("Public link")).toHaveDisplayValue(report.publicUrl);
  });

  it("saves an incomplete draft", async () => {
    const { report } = await renderEditor();

    await press("Misleading", "radio");
    await press("Save");

    expect(report.draftVerdict).toMatchObject({ value: "misleading", claimTitle: "" });
    expect(screen.getByText("Draft saved")).toBeOnTheScreen();
  });

  it("refuses to save a title over its limit, and keeps it", async () => {
    const { api } = await renderEditor();

    await fillField("Claim title", "a".repeat(1001));
    await press("Save");

    expect(screen.getByText("Use at most 1000 characters")).toBeOnTheScreen();
    expect(screen.getByText("1001 / 1000")).toBeOnTheScreen();
    expect(api.getRequests(VERDICT_ROUTE)).toEqual([]);
  });

  it("previews the verdict as readers will see it", async () => {
    await renderCompleteDraft();
    await fillField("Report", "First paragraph.\nSecond paragraph.");

    await press("Preview as a reader");

    expect(screen.getByText("Second paragraph.")).toBeOnTheScreen();
    expect(screen.getByText(EXPERT.displayName)).toBeOnTheScreen();
  });
});

describe("sources", () => {
  it("removes a source", async () => {
    const { report } = await renderCompleteDraft();

    await press("Remove source: Common cold");
    await press("Save");

    expect(report.draftVerdict.sources).toEqual([]);
  });

  it("keeps the sheet open for a link that is not valid", async () => {
    await renderEditor();

    await press("Add a source");
    await fillField("Link to the source", "not a link");
    await press("Done");

    expect(screen.getByText(/Enter a full link/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Link to the source")).toHaveDisplayValue("not a link");
  });

  it("leaves no row for a source that was emptied", async () => {
    await renderCompleteDraft();

    await press(/^Common cold/);
    await fillField("Link to the source", "");
    await fillField("Title of the source", "");
    await press("Cancel");

    expect(screen.queryByRole("button", { name: /Remove source/ })).toBeNull();
  });
});

describe("publishing", () => {
  it("names each missing field and sends nothing", async () => {
    const { api } = await renderEditor();

    await press("Publish");

    for (const message of [
      "State the claim that you checked",
      "Choose a verdict",
      "Choose a category",
      "Write what you found",
      "Add at least one source",
    ]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
    expect(api.getRequests(VERDICT_ROUTE)).toEqual([]);
  });

  it("confirms what becomes public and how many reports it answers", async () => {
    const { api, report } = await renderCompleteDraft({
      duplicates: buildDuplicates(213, OWN_ASSIGNMENT),
    });
    await fillField("Public link", "");

    await press("Publish");

    expect(screen.getByText(/It answers 214 reports/)).toBeOnTheScreen();
    expect(screen.getByText(report.question)).toBeOnTheScreen();
    expect(screen.getByText("Not shown")).toBeOnTheScreen();
    expect(getPublications(api)).toEqual([]);
  });

  it("sends every field with the ticked duplicates", async () => {
    const duplicates = buildDuplicates(2, OWN_ASSIGNMENT);
    const { api, report } = await renderEditor({ duplicates });
    await fillField("Claim title", " Antibiotics cure a cold ");
    await press("False", "radio");
    await press(/^Category/);
    await press("Health", "radio");
    await fillField("Report", "Colds are caused by viruses.");
    await press("Add a source");
    await fillField("Link to the source", "health.example/cold");
    await press("Done");

    await press("Publish");
    await press("Publish for 3 reports");

    expect(getPublications(api)).toMatchObject([
      {
        claimTitle: "Antibiotics cure a cold",
        value: "false",
        categoryId: "health",
        body: "Colds are caused by viruses.",
        sources: [{ title: "", url: "https://health.example/cold" }],
        question: report.question,
        checkedUrl: report.publicUrl,
        duplicateReportIds: duplicates.map(({ id }) => id),
      },
    ]);
    expect(screen.getByText("Verdict published")).toBeOnTheScreen();
  });

  it("leaves out a duplicate that arrived during the writing, and says so", async () => {
    const duplicates = buildDuplicates(1, OWN_ASSIGNMENT);
    const { api, report, sockets } = await renderCompleteDraft({ duplicates });
    duplicates.push(buildReport({ createdAt: "2025-03-04T13:00:00Z" }));
    report.duplicateCount = 2;
    act(() => sockets[0].accept());

    await press("Publish");
    expect(await screen.findByText(/1 new report of this link arrived/)).toBeOnTheScreen();
    await press("Publish for 2 reports");

    expect(getPublications(api)).toMatchObject([{ duplicateReportIds: [duplicates[0].id] }]);
  });

  describe("whose response is lost", () => {
    async function publishWithoutResponse(publishedChanges) {
      const { api, report } = await renderCompleteDraft();
      const verdict = buildVerdict({ ...report.draftVerdict, ...publishedChanges });
      api.on("GET /verdicts/:id", verdict).on(VERDICT_ROUTE, () => {
        Object.assign(report, { status: "verified", verdictId: verdict.id, draftVerdict: null });
        return networkError("timeout");
      });
      await press("Publish");
      await press("Publish now");
    }

    it("is confirmed once the published verdict turns out to hold the text", async () => {
      await publishWithoutResponse();

      expect(await screen.findByText("Verdict published")).toBeOnTheScreen();
    });

    it("keeps the text when another verdict has closed the report", async () => {
      await publishWithoutResponse({ body: "An editor's report." });

      expect(screen.getByText("This report has been closed")).toBeOnTheScreen();
      expect(screen.getByLabelText("Report")).toHaveDisplayValue("Colds are caused by viruses.");
    });
  });

  it("can be repeated after a failed request", async () => {
    const { api } = await renderCompleteDraft();
    api.on(VERDICT_ROUTE, networkError());
    await press("Publish");
    await press("Publish now");
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();

    api.on(VERDICT_ROUTE, { id: "verdict-id", version: 2, reportCount: 1, skippedReportIds: [] });
    await press("Publish now");

    expect(screen.getByText("Verdict published")).toBeOnTheScreen();
  });

  it("shows the server's field error beside the field", async () => {
    const { api } = await renderCompleteDraft();
    const errors = [{ field: "sources[0].url", code: "invalid_url" }];
    api.on(VERDICT_ROUTE, problem(422, "validation_failed", { errors }));

    await press("Publish");
    await press("Publish now");

    expect(screen.getByText(/Enter a full link/)).toBeOnTheScreen();
    expect(screen.queryByText("Publish this verdict?")).toBeNull();
  });
});
