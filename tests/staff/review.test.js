import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { router } from "expo-router";
import Svg, { Path } from "react-native-svg";

import { networkError, problem } from "@tests/support/fake-api";
import { buildVerdictCard } from "@tests/support/fixtures";
import { advanceTime } from "@tests/support/render-app";

import {
  buildActionResult,
  buildImage,
  buildPage,
  buildReport,
  buildVerdictVersion,
  COLLEAGUE,
  createReportApi,
  EDITOR,
  EXPERT,
  fillField,
  getBodies,
  press,
  renderStaffApp,
  signInAs,
} from "./support";

const REJECT_ROUTE = "POST /staff/reports/:id/reject";
const LINK_ROUTE = "POST /staff/reports/:id/link";

async function renderReview(
  report,
  { user = EXPERT, api = createReportApi(report, { user }) } = {},
) {
  return renderStaffApp({ url: `/staff/report/${report.id}`, user, api });
}

function createSuggestionApi(report, matchType = "text") {
  const verdict = buildVerdictCard();
  const api = createReportApi(report).on(
    "GET /staff/reports/:id/suggestions",
    buildPage([{ verdict, matchType, isStrongMatch: true }]),
  );
  return { api, verdict };
}

describe("the report", () => {
  it("acceptance check 6: shows both screenshots with their marks in place, and no e-mail", async () => {
    const images = [
      buildImage([{ x: 0.1, y: 0.2, w: 0.5, h: 0.05 }], "first"),
      buildImage([{ x: 0.25, y: 0.5, w: 0.75, h: 0.25 }], "second"),
    ];
    await renderReview(buildReport({ images }));

    const actual = screen.getAllByRole("button", { name: /^Screenshot/ }).map((screenshot) => ({
      uri: within(screenshot).UNSAFE_getByType(Image).props.source.uri,
      viewBox: within(screenshot).UNSAFE_getByType(Svg).props.viewBox,
      path: within(screenshot).UNSAFE_getAllByType(Path)[0].props.d,
    }));

    const viewBox = "0 0 1000 2000";
    expect(actual).toEqual([
      { uri: `https://lakmus.example${images[0].url}`, viewBox, path: "M100 400h500v100h-500Z" },
      { uri: `https://lakmus.example${images[1].url}`, viewBox, path: "M250 1000h750v500h-750Z" },
    ]);
    expect(screen.queryByText(/@/)).toBeNull();
  });

  it("steps through the screenshots in the viewer", async () => {
    await renderReview(buildReport({ images: [buildImage([]), buildImage([], "second")] }));

    await press("Screenshot 1 of 2, 0 marks");
    await press("Next screenshot");

    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next screenshot" })).toBeDisabled();
  });

  it("opens the reported link without its tracking parameters", async () => {
    const report = buildReport();
    const { services } = await renderReview(report);

    await press(/wellness.example/, "link");

    expect(services.linking.openUrl).toHaveBeenCalledWith(report.publicUrl);
  });

  it("shows the link exactly as it was sent", async () => {
    const report = buildReport();

    await renderReview(report);

    expect(screen.getByText(report.url)).toBeOnTheScreen();
  });

  it("reveals a look-alike host", async () => {
    const urlHost = "xn--nws-rdd.example";

    await renderReview(buildReport({ publicUrl: "https://n\u0435ws.example/story", urlHost }));

    expect(screen.getByText(urlHost)).toBeOnTheScreen();
  });

  it("says when the report does not exist", async () => {
    const report = buildReport();
    const api = createReportApi(report).on("GET /staff/reports/:id", problem(404, "not_found"));

    await renderReview(report, { api });

    expect(screen.getByText("Not found")).toBeOnTheScreen();
  });

  it("notes that a colleague has the same publication in review", async () => {
    await renderReview(buildReport({ duplicateAssignees: [COLLEAGUE] }));

    expect(screen.getByText(/already in review: Test Leader/)).toBeOnTheScreen();
  });

  it("notes that the same publication has a verdict", async () => {
    const report = buildReport();

    await renderReview(report, createSuggestionApi(report, "url"));

    expect(screen.getByText(/This publication already has a verdict/)).toBeOnTheScreen();
  });

  it("shows the reason of a rejected report, and no actions", async () => {
    await renderReview(buildReport({ status: "rejected", rejectReason: "It is satire." }));

    expect(screen.getByText("It is satire.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Reject|Write verdict|Assign/ })).toBeNull();
  });
});

describe("assignment", () => {
  it("assigns the report to the caller", async () => {
    await renderReview(buildReport());

    await press("Assign to me");

    expect(screen.getByText("Assigned to you")).toBeOnTheScreen();
  });

  it("releases the caller's report", async () => {
    await renderReview(buildReport({ status: "in_review", assignee: EXPERT }));

    await press("Release");

    expect(screen.getByText("Not assigned")).toBeOnTheScreen();
  });

  it("names the colleague who was faster, and stays out of the editor", async () => {
    const report = buildReport();
    const conflict = problem(409, "already_assigned", { assignee: COLLEAGUE });
    const api = createReportApi(report).on("POST /staff/reports/:id/assign", conflict);
    const app = await renderReview(report, { api });

    await press("Write verdict");

    expect(screen.getByText("Test Leader is already checking this report.")).toBeOnTheScreen();
    expect(app.getPathname()).toBe(`/staff/report/${report.id}`);
  });

  it("opens one editor for a double tap", async () => {
    const report = buildReport({ status: "in_review", assignee: EXPERT });
    const app = await renderReview(report);
    const button = screen.getByRole("button", { name: "Write verdict" });

    fireEvent.press(button);
    fireEvent.press(button);
    await press("Close");

    expect(app.getPathname()).toBe(`/staff/report/${report.id}`);
  });

  it("opens no editor after the review was left during the assignment", async () => {
    const report = buildReport();
    let finishRequest;
    const response = new Promise((resolve) => (finishRequest = resolve));
    const api = createReportApi(report).on("POST /staff/reports/:id/assign", () => response);
    const app = await renderReview(report, { api });
    await press("Write verdict");
    await press("Back");

    finishRequest(buildActionResult("in_review"));
    await advanceTime(100);

    expect(app.getPathname()).toBe("/staff");
  });

  it("removes the actions once a colleague takes the report", async () => {
    const report = buildReport();
    const { sockets } = await renderReview(report);
    Object.assign(report, { status: "in_review", assignee: COLLEAGUE });

    act(() => sockets[0].accept());

    expect(await screen.findByText("Test Leader is checking this")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Reject|Write verdict|Release/ })).toBeNull();
  });

  it("lets an editor release a colleague's report after a confirmation", async () => {
    const report = buildReport({ status: "in_review", assignee: COLLEAGUE });
    await renderReview(report, { user: EDITOR });

    await press("Release");
    expect(report.status).toBe("in_review");
    await press("Release");

    expect(report.status).toBe("received");
  });
});

describe("rejection", () => {
  it("acceptance check 10: is blocked without a reason", async () => {
    const { api } = await renderReview(buildReport());

    await press("Reject");
    await fillField("Reason", "  \n");
    await press("Reject report");

    expect(screen.getByText("Reason required")).toBeOnTheScreen();
    expect(api.getRequests(REJECT_ROUTE)).toEqual([]);
  });

  it("sends the reason and returns to the queue", async () => {
    const app = await renderReview(buildReport());

    await press("Reject");
    await fillField("Reason", "It is satire.");
    await press("Reject report");
    await press("Back to queue");

    const expected = [{ reason: "It is satire.", duplicateReportIds: [] }];
    expect(getBodies(app.api, REJECT_ROUTE)).toEqual(expected);
    expect(app.getPathname()).toBe("/staff");
  });

  it("keeps the reason when the request fails", async () => {
    const report = buildReport();
    await renderReview(report, { api: createReportApi(report).on(REJECT_ROUTE, networkError()) });

    await press("Reject");
    await fillField("Reason", "It is satire.");
    await press("Reject report");

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("It is satire.");
  });

  it("asks before leaving with a reason that was not sent", async () => {
    const app = await renderReview(buildReport());
    await press("Reject");
    await fillField("Reason", "It is satire.");
    await press("Cancel");

    await press("Back");
    expect(screen.getByText("Discard your text?")).toBeOnTheScreen();
    await press("Discard");

    expect(app.getPathname()).toBe("/staff");
  });

  it("keeps the reason when the session expires", async () => {
    const { api, sockets } = await renderReview(buildReport());
    await press("Reject");
    await fillField("Reason", "It is satire.");
    act(() => sockets[0].closeFromServer(4401));

    await signInAs(api, EXPERT);
    await press("Reject");

    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("It is satire.");
  });

  it("does not block a share while the editor covers an unsent reason", async () => {
    const app = await renderReview(buildReport());
    await press("Reject");
    await fillField("Reason", "It is satire.");
    await press("Cancel");
    await press("Write verdict");

    act(() => router.dismissTo("/report"));
    await advanceTime(100);

    expect(app.getPathname()).toBe("/report");
  });

  it("forgets a reason that was discarded", async () => {
    const report = buildReport();
    const app = await renderReview(report);
    await press("Reject");
    await fillField("Reason", "It is satire.");
    await press("Cancel");
    await press("Back");
    await press("Discard");

    await app.restart({ url: `/staff/report/${report.id}` });
    await screen.findByText("Not assigned");
    await press("Reject");

    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("");
  });

  it("warns that a draft verdict will be deleted", async () => {
    await renderReview(buildReport({ draftVerdict: buildVerdictVersion() }));

    await press("Reject");

    expect(screen.getByText("This report's draft verdict will be deleted.")).toBeOnTheScreen();
  });
});

describe("linking", () => {
  it("links a similar verdict only after a confirmation", async () => {
    const report = buildReport();
    const { api, verdict } = createSuggestionApi(report);
    await renderReview(report, { api });

    await press(`Link: ${verdict.claimTitle}`);
    expect(api.getRequests(LINK_ROUTE)).toEqual([]);
    await press("Link report");

    expect(getBodies(api, LINK_ROUTE)).toEqual([{ verdictId: verdict.id, duplicateReportIds: [] }]);
    expect(screen.getByText("Linked to the verdict")).toBeOnTheScreen();
  });

  it("links a verdict found by a search", async () => {
    const report = buildReport();
    const verdict = buildVerdictCard({ claimTitle: "Goldfish forget in seconds" });
    const api = createReportApi(report).on("GET /verdicts", ({ query }) =>
      buildPage(query.q === "goldfish" ? [verdict] : []),
    );
    const app = await renderReview(report, { api });

    await press("Find a verdict to link");
    await fillField("Search verdicts", "goldfish");
    await press(/Goldfish forget/);
    await press("Link report");

    expect(report.verdictId).toBe(verdict.id);
    expect(app.getPathname()).toBe(`/staff/report/${report.id}`);
  });

  it("explains that the verdict was retracted meanwhile", async () => {
    const report = buildReport();
    const { api, verdict } = createSuggestionApi(report);
    await renderReview(report, { api: api.on(LINK_ROUTE, problem(409, "verdict_retracted")) });

    await press(`Link: ${verdict.claimTitle}`);
    await press("Link report");

    expect(screen.getByText("This verdict has been retracted.")).toBeOnTheScreen();
  });
});
