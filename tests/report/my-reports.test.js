import { act, screen } from "@testing-library/react-native";

import { reportSent } from "@/lib/store/sent-reports-slice";
import { createFakeApi, networkError } from "@tests/support/fake-api";
import { buildVerdict } from "@tests/support/fixtures";
import { renderApp } from "@tests/support/render-app";

import { pressButton, REF_CODE, VALID_FIELDS } from "./support";

const REPORT = { reportId: "report-1", refCode: REF_CODE, question: VALID_FIELDS.question };

function renderWithStatus(fields, url = "/my-reports") {
  const api = createFakeApi().on("GET /reports/status", {
    items: [{ id: REPORT.reportId, ...fields }],
  });
  return renderApp({ url, api, actions: [reportSent(REPORT)] });
}

describe("My reports", () => {
  const verdict = buildVerdict();
  const verifiedStatus = { status: "verified", verdictId: verdict.id };

  it("says when nothing was sent", async () => {
    await renderApp({ url: "/my-reports" });

    expect(screen.getByText("No reports yet")).toBeOnTheScreen();
  });

  it.each([
    ["received", "Received"],
    ["in_review", "In review"],
    ["verified", "Verified"],
    ["rejected", "Rejected"],
  ])("shows the status %s", async (status, expectedLabel) => {
    await renderWithStatus({ status });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it("shows the reason for a rejection", async () => {
    await renderWithStatus({ status: "rejected", rejectReason: "This is an opinion." });

    expect(await screen.findByText("This is an opinion.")).toBeOnTheScreen();
  });

  it("links a verified report to its verdict", async () => {
    const app = await renderWithStatus(verifiedStatus);
    app.api.on("GET /verdicts/:id", verdict);

    await pressButton(/Read the verdict/);

    expect(app.getPathname()).toBe(`/verdict/${verdict.id}`);
  });

  it("marks news for one visit, here and in Settings", async () => {
    await renderWithStatus(verifiedStatus, "/settings");
    await pressButton(/1 new verdict/);
    expect(screen.getByText("New")).toBeOnTheScreen();

    await pressButton("Back");
    expect(screen.queryByText("1 new verdict")).toBeNull();
    await pressButton(/My reports/);

    expect(screen.queryByText("New")).toBeNull();
  });

  it("shows the last known status offline after a restart", async () => {
    const app = await renderWithStatus({ status: "in_review" });
    act(() => app.services.network.setOnline(false));

    await app.restart({ url: "/my-reports" });

    expect(screen.getByText("Offline – showing the last known status")).toBeOnTheScreen();
    expect(screen.getByText("In review")).toBeOnTheScreen();
  });

  it("offers Retry when the refresh fails", async () => {
    const api = createFakeApi().on("GET /reports/status", () => networkError());
    await renderApp({ url: "/my-reports", api, actions: [reportSent(REPORT)] });
    api.on("GET /reports/status", { items: [{ id: REPORT.reportId, status: "in_review" }] });

    await pressButton("Retry");

    expect(screen.getByText("In review")).toBeOnTheScreen();
    expect(screen.queryByText(/Couldn't refresh/)).toBeNull();
  });

  it("does not ask again about a closed report", async () => {
    const app = await renderWithStatus(verifiedStatus);

    await app.restart({ url: "/my-reports" });

    expect(app.api.getRequests("GET /reports/status")).toHaveLength(1);
  });
});
