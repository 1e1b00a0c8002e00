import { expect, screenshotPaths, test } from "./support";
import { createReportForm, VALID_FIELDS } from "./support/report-form";
import { createStaffScreens, VERDICT_FIELDS } from "./support/staff-screens";

const MARKS = [
  { x: 0.1, y: 0.15, w: 0.7, h: 0.1 },
  { x: 0.3, y: 0.5, w: 0.4, h: 0.25 },
];

/** Returns where the mark is drawn inside `screenshot`, in fractions of the image. */
function measureMark(screenshot) {
  return screenshot.evaluate((element) => {
    const image = element.querySelector("img").getBoundingClientRect();
    const mark = element.querySelector("path").getBoundingClientRect();
    return {
      x: (mark.x - image.x) / image.width,
      y: (mark.y - image.y) / image.height,
      w: mark.width / image.width,
      h: mark.height / image.height,
    };
  });
}

test("acceptance checks 6, 8 and 9: a report becomes a verdict that its sender can read", async ({
  page,
  t,
  server,
  database,
  inbox,
  createStaff,
}) => {
  test.slow();
  const form = createReportForm(page, t);
  const staff = createStaffScreens(page, t);
  const expert = await createStaff();
  let refCode;

  await test.step("send a report with two marked screenshots", async () => {
    await page.goto("/report");
    await form.fillFields({ ...VALID_FIELDS, url: `${VALID_FIELDS.url}?utm_source=share` });
    await form.addScreenshots(screenshotPaths.slice(0, 2));
    for (const [index, mark] of MARKS.entries()) {
      await form.openMarkup(index + 1);
      await form.drawMark(mark);
      await form.pressButton("common.done");
    }
    await form.pressButton("report.form.submit");
    refCode = await page.getByText(/^[2-9A-HJKMNP-Z]{8}$/).textContent();

    expect(await database.dump()).not.toContain(VALID_FIELDS.email);
    expect(await database.query("SELECT 1 FROM notification_tickets")).toHaveLength(1);
  });

  await test.step("sign in behind the long press on the version", async () => {
    await page.goto("/settings");
    await page.getByText(/^Lakmus \d/).click({ delay: 1200 });
    await staff.getField("email").filter({ visible: true }).fill(expert.email);
    await staff.getField("password").fill(expert.password);
    await staff.pressButton("staff.signIn.submit");
  });

  await test.step("check 6: staff see both images with their marks, and no address", async () => {
    await staff.pressRow(refCode);
    for (const [index, { x, y, w, h }] of MARKS.entries()) {
      const label = { number: index + 1, total: 2, count: 1 };
      const screenshot = staff.getButton("staff.screenshots.label", label);
      await expect(screenshot.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
      const closeTo = (value) => expect.closeTo(value, 1.5);
      const expected = { x: closeTo(x), y: closeTo(y), w: closeTo(w), h: closeTo(h) };
      expect(await measureMark(screenshot)).toEqual(expected);
    }
    expect(await page.content()).not.toContain(VALID_FIELDS.email);
  });

  await test.step("assign the report and publish a verdict", async () => {
    await staff.pressButton("staff.assignment.assign");
    await expect(staff.getText("staff.assignment.own")).toBeVisible();
    await staff.pressButton("staff.editor.title");
    await staff.fillVerdict({ category: "Health" });
    await staff.publishVerdict();
  });

  await test.step("check 8: the mail's link opens the verdict, and the ticket is gone", async () => {
    const mail = await inbox.waitForMessage(VALID_FIELDS.email);
    expect(mail.text).toContain(refCode);
    await expect.poll(() => database.query("SELECT 1 FROM notification_tickets")).toEqual([]);
    expect(server.getLog()).not.toContain(VALID_FIELDS.email);

    // A phone hands an app link's path to the router; the preview has another origin.
    await page.goto(new URL(mail.link).pathname);
    await expect(page.getByRole("heading", { name: VERDICT_FIELDS.claimTitle })).toBeVisible();
    await expect(page.getByText(VALID_FIELDS.question)).toBeVisible();
    await expect(page.getByRole("link", { name: VERDICT_FIELDS.sourceTitle })).toBeVisible();
  });

  await test.step("check 9: the verdict is listed under its category only", async () => {
    const card = page.getByRole("button", { name: VERDICT_FIELDS.claimTitle });
    await page.goto("/");
    await page.getByRole("radio", { name: "Economy" }).click();
    await expect(page.getByText("No verdicts in this category yet.")).toBeVisible();
    await expect(card).toBeHidden();
    await page.getByRole("radio", { name: "Health" }).click();
    await expect(card).toBeVisible();
  });
});
