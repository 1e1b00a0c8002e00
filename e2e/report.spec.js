import { test as baseTest, expect, screenshotPaths } from "./support";
import { createReportForm, VALID_FIELDS } from "./support/report-form";

const FIRST_MARK = { x: 0.1, y: 0.2, w: 0.6, h: 0.15 };
const SECOND_MARK = { x: 0.3, y: 0.5, w: 0.5, h: 0.2 };
const SENT_TITLE = "Thank you, we will e-mail you the verdict";

const test = baseTest.extend({
  form: ({ page, t }, use) => use(createReportForm(page, t)),
});

function matchMark(mark) {
  return Object.fromEntries(
    Object.entries(mark).map(([key, value]) => [key, expect.closeTo(value, 2)]),
  );
}

test("acceptance check 2: a shared article opens New report with its URL", async ({
  page,
  form,
}) => {
  const url = "https://wiadomosci.example.pl/kraj/7,114883,31000001,tytul.html";

  await page.goto(`/?shareText=${encodeURIComponent(`Big headline\n${url}`)}`);

  await expect(form.getField("url")).toHaveValue(url);
  await expect(form.getField("description")).toHaveValue("Big headline");
});

test("shared text over the limit shows its counter and its error together", async ({ page }) => {
  await page.goto(`/?shareText=${encodeURIComponent("word ".repeat(500))}`);
  const error = page.getByText("Description must be at most 2,000 characters");

  await error.scrollIntoViewIfNeeded();

  await expect(error).toBeInViewport();
  await expect(page.getByText("2499 / 2000")).toBeInViewport();
});

test("acceptance check 3: a 5-character question is refused", async ({ page, form, database }) => {
  await page.goto("/report");
  await form.fillFields({ ...VALID_FIELDS, question: "True?" });

  await form.pressButton("report.form.submit");

  await expect(page.getByText("Question must be at least 10 characters")).toBeVisible();
  await expect(form.getField("question")).toBeFocused();
  expect(await database.query("SELECT id FROM reports")).toEqual([]);
});

test("acceptance check 4: a draft is restored after a restart", async ({ page, form }) => {
  await page.goto("/report");
  await form.fillFields({ url: VALID_FIELDS.url, question: VALID_FIELDS.question });
  await form.pressButton("report.form.saveDraft");
  await expect(page.getByText("Draft saved")).toBeVisible();

  await page.goto("/drafts");
  await page.getByRole("button", { name: VALID_FIELDS.question }).click();

  await expect(form.getField("url")).toHaveValue(VALID_FIELDS.url);
  await expect(form.getField("question")).toHaveValue(VALID_FIELDS.question);
});

test("a report typed right after a restart does not overwrite the saved draft", async ({
  page,
  form,
}) => {
  for (const question of ["The first question", "The second question"]) {
    await page.goto("/report");
    await form.fillFields({ question });
    await form.pressButton("report.form.saveDraft");
    await page.waitForURL("/drafts");
  }

  await expect(page.getByRole("button", { name: /The \w+ question/ })).toHaveCount(2);
});

test("acceptance check 5: marks reopen in place, and a tap deletes one", async ({ page, form }) => {
  const outline = page.getByTestId("markup-canvas").locator("path").last();
  await page.goto("/report");
  await form.addScreenshots([screenshotPaths[0]]);
  await form.openMarkup(1);
  await form.drawMark(FIRST_MARK);
  await form.drawMark(SECOND_MARK);
  await expect(page.getByText("2 of 10")).toBeVisible();
  await expect(outline).toHaveAttribute("d", /^(M[^M]+){2}$/);
  const expectedPath = await outline.getAttribute("d");
  await form.pressButton("common.done");

  await form.openMarkup(1, 2);
  await expect(outline).toHaveAttribute("d", expectedPath);
  await page.mouse.click(...(await form.getCanvasPoint(0.4, 0.25)));

  await expect(page.getByText("1 of 10")).toBeVisible();
  await expect(outline).toHaveAttribute("d", expectedPath.slice(expectedPath.lastIndexOf("M")));
});

test("a pinch zooms Markup without drawing a mark", async ({ page, context, form }) => {
  await page.goto("/report");
  await form.addScreenshots([screenshotPaths[0]]);
  await form.openMarkup(1);
  const [centerX, y] = await form.getCanvasPoint(0.5, 0.25);
  const session = await context.newCDPSession(page);
  async function dispatchTouch(type, offset) {
    const touchPoints = [-offset, offset].map((x, id) => ({ id, x: centerX + x, y }));
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  await dispatchTouch("touchStart", 30);
  for (let offset = 40; offset <= 140; offset += 10) {
    await dispatchTouch("touchMove", offset);
  }
  await dispatchTouch("touchEnd", 140);

  const [imageLeft] = await form.getCanvasPoint(0, 0);
  expect(imageLeft).toBeLessThan(-100);
  await expect(page.getByText("0 of 10")).toBeVisible();
});

test("acceptance check 7: an offline report becomes a draft", async ({ page, context, form }) => {
  await page.goto("/report");
  await form.fillFields(VALID_FIELDS);
  await context.setOffline(true);

  await form.pressButton("report.form.submit");

  await expect(page.getByText("You're offline – saved as draft")).toBeVisible();
  await page.getByRole("tab", { name: "Drafts" }).click();
  await expect(page.getByRole("button", { name: VALID_FIELDS.question })).toBeVisible();
});

test("acceptance check 12: refused photo access links to Settings", async ({ page, form }) => {
  await page.goto("/report?photoPermission=denied");

  await form.pressButton("report.screenshots.addLabel");

  await expect(page.getByText("Allow photo access in Settings")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
});

test("screenshots and marks survive a restart and reach staff", async ({
  page,
  form,
  api,
  createStaff,
}) => {
  const staff = await createStaff();
  await page.goto("/report");
  await form.fillFields(VALID_FIELDS);
  await form.addScreenshots(screenshotPaths.slice(0, 2));
  await form.openMarkup(2);
  await form.drawMark(FIRST_MARK);
  await form.pressButton("common.done");
  await expect(page.getByRole("button", { name: "Screenshot 2, 1 mark" })).toBeVisible();
  await page.reload();

  await form.pressButton("report.form.submit");

  await expect(page.getByText(SENT_TITLE)).toBeVisible();
  const [row] = (await api.send("GET", "/staff/queue?status=received", { staff })).items;
  await expect(page.getByText(row.refCode)).toBeVisible();
  const { images } = await api.send("GET", `/staff/reports/${row.id}`, { staff });
  expect(images.map(({ marks }) => marks)).toEqual([[], [matchMark(FIRST_MARK)]]);
});

test("a scrolling screenshot is cut into parts that the server accepts", async ({
  page,
  context,
  form,
}) => {
  const articlePage = await context.newPage();
  await articlePage.setContent(
    `<div style="height: 2800px; background: linear-gradient(red, blue)">`,
  );
  const buffer = await articlePage.screenshot({ fullPage: true });
  await page.goto("/report");
  await form.fillFields(VALID_FIELDS);

  await form.addScreenshots({ name: "article.png", mimeType: "image/png", buffer });
  await expect(page.getByText(/cut into \d parts/)).toBeVisible();
  await form.pressButton("report.form.submit");

  await expect(page.getByText(SENT_TITLE)).toBeVisible();
});

test("a retry after a lost response stores one report", async ({ page, form, database }) => {
  await page.goto("/report");
  await form.fillFields(VALID_FIELDS);
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route("**/reports", dropResponse, { times: 1 });
  await form.pressButton("report.form.submit");
  await expect(page.getByText("Couldn't send the report")).toBeVisible();

  await form.pressButton("report.form.submit");

  await expect(page.getByText(SENT_TITLE)).toBeVisible();
  expect(await database.query("SELECT id FROM reports")).toHaveLength(1);
});

test("the 11th report of a day is refused and stays in the form", async ({ page, form, api }) => {
  await page.goto("/report");
  await form.fillFields(VALID_FIELDS);
  const firstRequest = page.waitForRequest("**/reports");
  await form.pressButton("report.form.submit");
  const { deviceId } = (await firstRequest).postDataJSON();
  await form.pressButton("report.form.title");
  for (let reportCount = 1; reportCount < 10; reportCount += 1) {
    await api.submitReport({ deviceId });
  }

  await form.fillFields(VALID_FIELDS);
  await form.pressButton("report.form.submit");

  await expect(page.getByText("Daily limit reached")).toBeVisible();
  await expect(form.getField("question")).toHaveValue(VALID_FIELDS.question);
});

test("a swipe deletes a draft after a confirmation", async ({ page, form }) => {
  await page.goto("/report");
  await form.fillFields({ question: VALID_FIELDS.question });
  await form.pressButton("report.form.saveDraft");

  await form.swipeLeft(page.getByRole("button", { name: VALID_FIELDS.question }));
  await form.pressButton("report.drafts.deleteConfirm");

  await expect(page.getByText("No drafts. Use Save draft to finish a report later.")).toBeVisible();
});

test("a swiped draft that is kept opens on the next tap, and not before", async ({
  page,
  form,
}) => {
  const row = page.getByRole("button", { name: VALID_FIELDS.question });
  await page.goto("/report");
  await form.fillFields({ question: VALID_FIELDS.question });
  await form.pressButton("report.form.saveDraft");

  await form.swipeLeft(row);
  await form.pressButton("report.drafts.keep");
  await expect(page).toHaveURL("/drafts");
  await row.click();

  await expect(form.getField("question")).toHaveValue(VALID_FIELDS.question);
});

test("a shared link with a verdict shows Already checked", async ({ page, api, createStaff }) => {
  const report = await api.submitReport();
  const verdict = await api.publishVerdict(await createStaff(), { reportId: report.id });

  await page.goto(`/?shareText=${encodeURIComponent(`${report.url}?utm_source=app`)}`);

  await expect(page.getByRole("heading", { name: "Already checked" })).toBeVisible();
  await page.getByRole("button", { name: verdict.claimTitle }).click();
  await expect(page).toHaveURL(`/verdict/${verdict.id}`);
});

test("My reports leads to the verdict of a sent report", async ({
  page,
  form,
  api,
  createStaff,
}) => {
  await page.goto("/report");
  await form.fillFields(VALID_FIELDS);
  await form.pressButton("report.form.submit");
  await expect(page.getByText(SENT_TITLE)).toBeVisible();
  const reportId = new URL(page.url()).searchParams.get("reportId");
  const verdict = await api.publishVerdict(await createStaff(), { reportId });

  await page.goto("/settings");
  await page.getByRole("button", { name: "1 new verdict" }).click();
  await page.getByRole("button", { name: "Read the verdict" }).click();

  await expect(page).toHaveURL(`/verdict/${verdict.id}`);
});
