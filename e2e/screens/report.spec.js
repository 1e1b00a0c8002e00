import { createReportForm, VALID_FIELDS } from "../support/report-form";
import { expect, scene, screenshotPaths } from "./support";

const OPTIONS = { hasSampleData: false };
const MARKS = [
  { x: 0.02, y: 0.228, w: 0.86, h: 0.08 },
  { x: 0.04, y: 0.36, w: 0.42, h: 0.14 },
];
const QUESTIONS = {
  en: [
    VALID_FIELDS.question,
    "Do goldfish only remember three seconds?",
    "Is this the best film of the year?",
  ],
  pl: [
    "Czy piorun naprawdę nigdy nie uderza dwa razy w to samo miejsce?",
    "Czy złote rybki pamiętają tylko trzy sekundy?",
    "Czy to najlepszy film roku?",
  ],
};

async function openForm(page, t, path = "/report") {
  await page.goto(path);
  const form = createReportForm(page, t);
  await expect(form.getField("url")).toBeVisible();
  return form;
}

async function addMarkedScreenshots(form) {
  await form.addScreenshots(screenshotPaths.slice(0, 2));
  await form.openMarkup(1);
  for (const mark of MARKS) {
    await form.drawMark(mark);
  }
}

async function waitForText(page, text) {
  await expect(page.getByText(text)).toBeVisible();
}

scene("report-form", OPTIONS, async ({ page, t, capture }) => {
  const form = await openForm(page, t, "/report?photoPermission=denied");
  await capture("empty");

  await form.pressButton("report.form.saveDraft");
  await waitForText(page, t("report.notices.emptyForm.title"));
  await capture("empty-draft");

  await form.fillFields({ url: "not a link", question: "True?" });
  await form.pressButton("report.form.submit");
  await capture("invalid");

  await form.pressButton("report.screenshots.addLabel");
  await page.getByText(t("report.screenshots.openSettings")).scrollIntoViewIfNeeded();
  await capture("permission-denied");

  await form.pressButton("report.form.clear");
  await capture("start-over");

  await page.goto("/?shareText=");
  await waitForText(page, t("report.notices.unreadableShare.title"));
  await capture("unreadable-share");
});

scene("report-share", OPTIONS, async ({ page, t, capture, language }) => {
  const form = await openForm(page, t);
  await form.fillFields({ question: QUESTIONS[language][1] });
  await form.addScreenshots(screenshotPaths.slice(0, 1));
  const sharedText = `${VALID_FIELDS.url}\n${`${QUESTIONS[language][0]} `.repeat(40)}`;
  await page.goto(`/?shareText=${encodeURIComponent(sharedText)}`);
  await waitForText(page, t("report.toasts.previousSaved"));
  await capture("over-form");

  await page.getByText(t("report.fields.description.errors.too_long")).scrollIntoViewIfNeeded();
  await capture("long-text");

  // The file chooser stays unanswered, like a picker that is still loading its photos.
  const fileChooser = page.waitForEvent("filechooser");
  await form.pressButton("report.screenshots.addLabel");
  await fileChooser;
  await capture("importing");
});

scene("report-matches", async ({ page, t, capture, api, createStaff, language }) => {
  const report = await api.submitReport({ url: VALID_FIELDS.url });
  const claimTitle = {
    en: "Two days of onion syrup will cure any cold or flu",
    pl: "Dwa dni picia syropu z cebuli wyleczą każde przeziębienie i grypę",
  }[language];
  await api.publishVerdict(await createStaff(), { reportId: report.id, claimTitle });
  const form = await openForm(page, t, `/?shareText=${VALID_FIELDS.url}`);
  await waitForText(page, t("report.matches.urlTitle"));
  await capture("url");

  await form.fillFields({ url: "https://video.example/v/1", question: `${claimTitle}?` });
  await form.getField("question").blur();
  await waitForText(page, t("report.matches.textTitle"));
  await capture("text");
});

scene("report-markup", OPTIONS, async ({ page, t, capture, language }) => {
  const form = await openForm(page, t);
  await form.fillFields({ ...VALID_FIELDS, question: QUESTIONS[language][0] });
  await addMarkedScreenshots(form);
  await capture();

  await form.pressButton("common.close");
  await capture("discard");

  await form.pressButton("report.markup.discardCancel");
  await expect(page.getByRole("dialog")).toBeHidden();
  await form.pressButton("common.done");
  await capture("thumbnails");

  await form.pressButton("report.screenshots.removeLabel", { number: 1 });
  await capture("remove-screenshot");

  await form.pressButton("report.drafts.keep");
  await form.addScreenshots(screenshotPaths);
  await form.getField("email").focus();
  await capture("five-screenshots");

  await form.openMarkup(2);
  for (let index = 0; index < 10; index += 1) {
    await form.drawMark({ x: 0.1, y: 0.05 + index * 0.09, w: 0.4 + index * 0.04, h: 0.05 });
  }
  await waitForText(page, t("report.markup.limitHint"));
  await capture("limit");
});

scene("report-sending", OPTIONS, async ({ page, context, t, capture, language }) => {
  const form = await openForm(page, t);
  await form.fillFields({ ...VALID_FIELDS, question: QUESTIONS[language][0] });
  await form.addScreenshots(screenshotPaths.slice(0, 2));

  await context.setOffline(true);
  await form.pressButton("report.form.submit");
  await waitForText(page, t("report.notices.offline.title"));
  await capture("offline");
  await context.setOffline(false);

  await page.route("**/uploads", (route) => route.abort());
  await form.pressButton("report.form.submit");
  await waitForText(page, t("report.notices.uploadFailed.title"));
  await capture("upload-failed");
  await page.unroute("**/uploads");

  // The server stores the report, and its response is held back and then dropped.
  const heldRoute = new Promise((resolve) => page.route("**/reports", resolve, { times: 1 }));
  await form.pressButton("report.form.submit");
  const route = await heldRoute;
  await route.fetch();
  await capture("progress");
  await route.abort();
  await waitForText(page, t("report.notices.requestFailed.title"));
  await capture("failed");

  await form.fillFields({ question: QUESTIONS[language][1] });
  await form.pressButton("report.form.submit");
  await waitForText(page, t("report.earlierVersion.title"));
  await capture("earlier-version");

  const limitResponse = {
    status: 429,
    json: { code: "daily_limit_reached" },
    headers: { "Access-Control-Allow-Origin": "*" },
  };
  await page.route("**/reports", (route) => route.fulfill(limitResponse), { times: 1 });
  await form.pressButton("report.earlierVersion.confirm");
  await waitForText(page, t("report.notices.dailyLimit.title"));
  await capture("daily-limit");

  await form.pressButton("report.form.submit");
  await waitForText(page, t("report.sent.title"));
  await capture("sent");
});

scene("report-drafts", OPTIONS, async ({ page, t, capture, language }) => {
  await page.goto("/drafts");
  await waitForText(page, t("report.drafts.emptyTitle"));
  await capture("empty");

  let form = await openForm(page, t);
  await form.fillFields({ url: "https://news.example/flood-photo-2027" });
  await form.pressButton("report.form.saveDraft");
  await waitForText(page, t("report.toasts.draftSaved"));
  form = await openForm(page, t);
  await form.fillFields({ question: QUESTIONS[language][0] });
  await addMarkedScreenshots(form);
  await form.pressButton("common.done");
  await form.pressButton("report.form.saveDraft");
  await waitForText(page, t("report.toasts.draftSaved"));
  await expect(page.getByText(t("report.toasts.draftSaved"))).toBeHidden();
  await capture();

  await form.swipeLeft(page.getByRole("button", { name: "flood-photo" }));
  await waitForText(page, t("report.drafts.deleteTitle"));
  await capture("delete");

  await page.evaluate(() => caches.delete("screenshots"));
  await page.reload();
  await page.getByRole("button", { name: QUESTIONS[language][0] }).click();
  await capture("missing-file");
});

scene(
  "report-my-reports",
  OPTIONS,
  async ({ page, context, t, capture, api, createStaff, language }) => {
    await page.goto("/my-reports");
    await waitForText(page, t("report.myReports.emptyTitle"));
    await capture("empty");

    const reportIds = [];
    for (const question of QUESTIONS[language].toReversed()) {
      const form = await openForm(page, t);
      await form.fillFields({ ...VALID_FIELDS, question });
      await form.pressButton("report.form.submit");
      await waitForText(page, t("report.sent.title"));
      reportIds.push(new URL(page.url()).searchParams.get("reportId"));
    }
    const staff = await createStaff();
    const reason = {
      en: "This is an opinion, so there is no fact that we could check.",
      pl: "To opinia, więc nie ma tu faktu, który moglibyśmy sprawdzić.",
    }[language];
    await api.send("POST", `/staff/reports/${reportIds[1]}/reject`, { staff, data: { reason } });
    await api.publishVerdict(staff, { reportId: reportIds[2] });
    await page.goto("/settings");
    await waitForText(page, t("report.myReports.newVerdicts", { count: 1 }));
    await capture("settings-row");

    await page.getByText(t("report.myReports.title")).click();
    await waitForText(page, reason);
    await capture();

    await context.setOffline(true);
    await waitForText(page, t("report.myReports.offline"));
    await capture("offline");

    await page.route("**/reports/status?*", (route) => route.abort());
    await context.setOffline(false);
    await waitForText(page, t("report.myReports.refreshFailed"));
    await capture("refresh-failed");
  },
);
