import { createStaffScreens } from "../support/staff-screens";
import { expect, scene, screenshotPaths } from "./support";

const SIZES = ["small", "phone", "tablet"];
const PUBLICATION_URL = "https://weather-facts.example/p/8841?utm_source=share";
const QUESTIONS = [
  "Does lightning really never strike the same place twice?",
  "Is it safe to stand where lightning has already struck?",
  "Czy piorun naprawdę nigdy nie uderza dwa razy w to samo miejsce?",
  "The same page says that rubber soles protect you. Is that true?",
];
const MARKS = [
  { x: 0.02, y: 0.23, w: 0.9, h: 0.075 },
  { x: 0.04, y: 0.35, w: 0.5, h: 0.15 },
];
const SCIENCE = /Science|Nauka/;

/** Submits one report for each of QUESTIONS, and returns them oldest first. */
async function submitGroup(api) {
  const reports = [];
  for (const [index, question] of QUESTIONS.entries()) {
    const details = {
      description: "It is going round our family chat, and my aunt believes it.",
      screenshots: [
        { path: screenshotPaths[0], marks: MARKS },
        { path: screenshotPaths[1], marks: MARKS.slice(0, 1) },
      ],
    };
    reports.push(
      await api.submitReport({ url: PUBLICATION_URL, question, ...(!index && details) }),
    );
  }
  return reports;
}

scene("staff-sign-in", { hasSampleData: false }, async ({ page, t, capture }) => {
  const staff = createStaffScreens(page, t);
  await page.goto("/staff");
  await expect(staff.getField("email")).toBeVisible();
  await capture();

  await staff.getField("email").fill("nobody@team.example");
  await staff.getField("password").fill("an incorrect password");
  await staff.pressButton("staff.signIn.submit");
  await expect(staff.getText("common.errors.invalid_credentials")).toBeVisible();
  await capture("refused");
});

scene("staff-queue", { sizes: SIZES }, async ({ page, t, capture, api, createStaff, signIn }) => {
  const staff = createStaffScreens(page, t);
  await submitGroup(api);
  const editor = await createStaff({ role: "editor" });
  const { id } = await api.submitReport();
  await api.send("POST", `/staff/reports/${id}/assign`, { staff: editor, data: {} });
  await signIn(editor);
  await expect(staff.getText("staff.connection.live")).toBeVisible();
  await expect(page.getByText(QUESTIONS[0])).toBeVisible();
  await capture();

  await page.getByRole("radio", { name: t("report.status.in_review") }).click();
  await expect(staff.getText("staff.assignment.own")).toBeVisible();
  await page.context().setOffline(true);
  await expect(staff.getText("staff.connection.offline")).toBeVisible();
  await capture("in-review-offline");

  await page.context().setOffline(false);
  await staff.pressButton("staff.menu.open");
  await capture("menu");
  await staff.pressDialogButton("staff.signOut.action");
  await expect(staff.getText("staff.signOut.title")).toBeVisible();
  await capture("sign-out");
});

scene(
  "staff-states",
  { hasSampleData: false },
  async ({ page, t, capture, server, api, createStaff, signIn }) => {
    const staff = createStaffScreens(page, t);
    const expert = await createStaff();
    await signIn(expert);
    await expect(staff.getText("staff.queue.empty.received.title")).toBeVisible();
    await capture("queue-empty");

    const { id } = await api.submitReport();
    const heldRoutes = [];
    await page.route(`${server.url}/staff/reports/*`, (route) => heldRoutes.push(route));
    await page.goto(`/staff/report/${id}`);
    await expect(page.getByRole("progressbar")).toBeVisible();
    await capture("loading");

    await page.route(`${server.url}/staff/reports/*`, (route) => route.abort());
    await Promise.all(heldRoutes.map((route) => route.abort()));
    await expect(staff.getButton("common.retry")).toBeVisible();
    await capture("error");

    await page.goto("/staff/team");
    await expect(staff.getText("staff.refusals.forbidden.title")).toBeVisible();
    await capture("forbidden");

    const data = { currentPassword: expert.password, newPassword: `${expert.password}-2` };
    await api.send("PUT", "/staff/password", { staff: expert, data });
    await expect(staff.getText("staff.signIn.expiredTitle")).toBeVisible();
    await capture("session-ended");
  },
);

scene(
  "staff-review",
  { sizes: SIZES },
  async ({ page, t, capture, server, api, createStaff, signIn }) => {
    const staff = createStaffScreens(page, t);
    const expert = await createStaff();
    await api.publishVerdict(expert);
    const [, second] = await submitGroup(api);
    await signIn(expert);
    await staff.pressRow(QUESTIONS[0]);
    await expect(staff.getText("staff.duplicates.allSelected", { count: 3 })).toBeVisible();
    await capture();

    await staff.pressButton("staff.screenshots.label", { number: 1, total: 2, count: 2 });
    await expect(staff.getText("staff.screenshots.zoomHint")).toBeVisible();
    await capture("screenshots");
    await staff.pressButton("common.close");

    await staff.pressRow(t("staff.duplicates.count", { count: 3 }));
    await page.getByRole("checkbox", { name: QUESTIONS[3] }).click();
    await capture("duplicates");
    await staff.pressButton("common.done");

    await staff.pressButton("staff.reject.action");
    await staff.pressDialogButton("staff.reject.confirm", { count: 3 });
    await expect(staff.getText("staff.fieldErrors.reason.required")).toBeVisible();
    await capture("reject");
    await staff.pressDialogButton("common.cancel");

    await staff.getButton("staff.link.openPicker").scrollIntoViewIfNeeded();
    await capture("similar");
    await staff.getText("staff.review.submittedUrl").scrollIntoViewIfNeeded();
    await capture("details");
    await staff.pressButton("staff.link.openPicker");
    await page.getByRole("searchbox").fill("lightning");
    await expect(page.getByRole("button", { name: /lightning/i }).first()).toBeVisible();
    await capture("picker");
    await staff.pressRow(/lightning/i);
    await expect(staff.getText("staff.link.confirmTitle")).toBeVisible();
    await capture("link");

    // A skipped report depends on a race with a colleague, so the response is altered instead.
    await page.route(`${server.url}/staff/reports/*/link`, async (route) => {
      const response = await route.fetch();
      const json = { ...(await response.json()), reportCount: 2, skippedReportIds: [second.id] };
      await route.fulfill({ response, json });
    });
    await staff.pressDialogButton("staff.link.confirm", { count: 3 });
    await expect(staff.getText("staff.result.skippedTitle", { count: 1 })).toBeVisible();
    await capture("linked");
  },
);

scene("staff-arrivals", async ({ page, t, capture, api, createStaff, signIn }) => {
  const staff = createStaffScreens(page, t);
  const [question, ...laterQuestions] = QUESTIONS;
  await api.submitReport({ url: PUBLICATION_URL, question });
  await signIn(await createStaff());
  await staff.pressRow(question);
  await expect(staff.getButton("staff.assignment.assign")).toBeEnabled();
  for (const laterQuestion of laterQuestions) {
    await api.submitReport({ url: PUBLICATION_URL, question: laterQuestion });
  }
  const count = laterQuestions.length;
  await expect(staff.getText("staff.duplicates.arrived", { count })).toBeVisible();
  await capture();

  await staff.pressButton("staff.editor.title");
  await staff.fillVerdict({ category: SCIENCE });
  await staff.pressButton("staff.publish.action");
  await capture("confirmation");

  await staff.pressDialogButton("staff.duplicates.showNew", { count });
  await expect(staff.getButton("staff.duplicates.tickNew", { count })).toBeVisible();
  await capture("list");
});

scene("staff-notices", async ({ page, t, capture, api, createStaff, signIn }) => {
  const staff = createStaffScreens(page, t);
  const [first, second, third, fourth] = await submitGroup(api);
  const colleague = await createStaff({ role: "opinion_leader" });
  const post = (report, action, data = {}) =>
    api.send("POST", `/staff/reports/${report.id}/${action}`, { staff: colleague, data });
  await post(second, "assign");
  await api.publishVerdict(colleague, { reportId: third.id });
  await post(fourth, "reject", { reason: "The page no longer makes this claim." });
  await signIn(await createStaff());

  await page.goto(`/staff/report/${first.id}`);
  await expect(staff.getText("staff.notices.hasVerdict")).toBeVisible();
  await capture("same-publication");
  await page.goto(`/staff/report/${second.id}`);
  await expect(staff.getText("staff.assignment.readOnly")).toBeVisible();
  await capture("colleague");
  await page.goto(`/staff/report/${third.id}`);
  await expect(staff.getText("staff.notices.verified")).toBeVisible();
  await capture("verified");
  await page.goto(`/staff/report/${fourth.id}`);
  await expect(staff.getText("staff.notices.rejected")).toBeVisible();
  await capture("rejected");
});

scene("staff-editor", { sizes: SIZES }, async ({ page, t, capture, api, createStaff, signIn }) => {
  const staff = createStaffScreens(page, t);
  await submitGroup(api);
  await signIn(await createStaff());
  await staff.pressRow(QUESTIONS[0]);
  await staff.pressButton("staff.editor.title");
  await staff.pressButton("staff.publish.action");
  await expect(staff.getText("staff.fieldErrors.value.required")).toBeVisible();
  await capture("invalid");

  await staff.pressButton("staff.sources.add");
  await capture("source");
  await staff.pressDialogButton("common.cancel");

  await staff.fillVerdict({ category: SCIENCE });
  await expect(staff.getText("staff.editor.status.saving")).toBeHidden();
  await staff.getButton("staff.editor.preview").scrollIntoViewIfNeeded();
  await capture("end");
  await page.getByText(t("staff.fields.claimTitle")).scrollIntoViewIfNeeded();
  await capture();

  await staff.pressButton("staff.editor.preview");
  await capture("preview");
  await staff.pressDialogButton("common.close");

  await staff.pressButton("staff.publish.action");
  await capture("confirmation");
  await staff.pressDialogButton("staff.publish.confirm", { count: QUESTIONS.length });
  await expect(staff.getText("staff.result.publish.title")).toBeVisible();
  await capture("published");
});

scene("staff-conflict", async ({ page, t, capture, api, createStaff, signIn }) => {
  const staff = createStaffScreens(page, t);
  const report = await api.submitReport();
  const editor = await createStaff({ role: "editor" });
  await signIn(await createStaff());
  await page.goto(`/staff/report/${report.id}`);
  await staff.pressButton("staff.editor.title");
  await expect(staff.getField("claimTitle")).toBeVisible();

  await page.context().setOffline(true);
  await staff.getField("claimTitle").fill("Lightning never strikes the same place twice");
  const data = { claimTitle: "A place struck by lightning is safe", value: "false" };
  await api.send("POST", `/staff/reports/${report.id}/verdict`, { staff: editor, data });
  await page.context().setOffline(false);
  await expect(staff.getButton("staff.conflict.compare")).toBeVisible();
  await capture();
  await staff.pressButton("staff.conflict.compare");
  await capture("comparison");

  await api.publishVerdict(editor, { reportId: report.id, version: 1 });
  await expect(staff.getText("staff.editor.lockedClosed")).toBeVisible();
  await capture("closed");
});

scene("staff-verdict", async ({ page, t, capture, api, createStaff, signIn }) => {
  const staff = createStaffScreens(page, t);
  const editor = await createStaff({ role: "editor" });
  const verdict = await api.publishVerdict(editor);
  await signIn(editor);
  await staff.openMenuItem("staff.published.title");
  await staff.pressRow(verdict.claimTitle);
  await staff.pressButton("staff.correction.action");
  await staff.getField("body").fill("Tall structures are struck about 25 times a year.");
  await staff.getField("correctionNote").fill("We added the number of strikes.");
  await capture("correction");

  await staff.pressButton("staff.publish.action");
  await capture("confirmation");
  await staff.pressDialogButton("staff.correction.confirm");
  await expect(staff.getText("staff.published.currentVersion", { number: 2 })).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await capture();

  await staff.pressRow(t("staff.published.firstVersion"));
  await capture("earlier-version");
  await staff.pressDialogButton("common.close");

  await staff.pressButton("staff.retraction.action");
  await staff.getField("reason").fill("The source that we relied on was withdrawn.");
  await capture("retraction");
  await staff.pressDialogButton("staff.retraction.confirm");
  await expect(staff.getText("staff.retraction.badge")).toBeVisible();
  await capture("retracted");
});

scene("staff-team", { sizes: SIZES }, async ({ page, t, capture, createStaff, signIn }) => {
  const staff = createStaffScreens(page, t);
  const member = await createStaff();
  await signIn(await createStaff({ role: "editor" }));
  await staff.openMenuItem("staff.team.title");
  await staff.pressRow(member.displayName);
  await expect(staff.getText("staff.team.access")).toBeVisible();
  await capture("member");

  await staff.pressButton("staff.team.resetPassword.action");
  await capture("reset-password");
  await staff.pressDialogButton("common.cancel");
  await staff.pressButton("staff.team.deactivate.action");
  await capture("deactivate");
  await staff.pressDialogButton("staff.team.deactivate.action");
  await expect(staff.getText("staff.team.deactivatedNotice")).toBeVisible();
  await staff.pressButton("common.back");
  await capture();

  await staff.pressButton("staff.team.add");
  await expect(staff.getField("displayName")).toBeVisible();
  await capture("new");

  await page.goto("/staff/password");
  await staff.getField("newPassword").fill("short");
  await staff.pressButton("staff.password.submit");
  await capture("own-password");
  await staff.pressButton("common.back");
  await expect(staff.getText("staff.discard.title")).toBeVisible();
  await capture("discard");
});

scene(
  "staff-long-text",
  { sizes: ["small", "large-text"], hasSampleData: false },
  async ({ page, t, capture, api, createStaff, signIn }) => {
    const staff = createStaffScreens(page, t);
    const displayName = "Test expert with a very long display name ".repeat(3).slice(0, 100);
    const colleague = await createStaff({ displayName });
    const question = QUESTIONS.join(" ").repeat(2).slice(0, 300);
    const url = `https://${"subdomain.".repeat(6)}example/${"path/".repeat(100)}story`;
    const screenshots = [{ path: screenshotPaths[0], marks: MARKS }];
    const report = await api.submitReport({ url, question, screenshots });
    await api.submitReport({ url, question });
    await signIn(await createStaff({ role: "editor" }));
    await expect(page.getByText(question)).toBeVisible();
    await capture("queue");

    await api.send("POST", `/staff/reports/${report.id}/assign`, { staff: colleague, data: {} });
    await page.goto(`/staff/report/${report.id}`);
    await expect(staff.getButton("staff.assignment.release")).toBeEnabled();
    await capture("review");
    await staff.pressButton("staff.assignment.release");
    await capture("release");
    await staff.pressDialogButton("common.cancel");

    await staff.pressRow(t("staff.duplicates.count", { count: 1 }));
    await capture("duplicates");
    await page.goto(`/staff/report/${report.id}/verdict`);
    await staff.getField("claimTitle").fill(question);
    await capture("editor");
    await page.goto("/staff/team");
    await expect(page.getByText(displayName)).toBeVisible();
    await capture("team");
  },
);
