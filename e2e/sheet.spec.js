import { expect, test } from "./support";

test("a sheet closes on a double tap of its backdrop", async ({ page, t }) => {
  await page.goto("/report");
  await page.getByRole("textbox", { name: t("report.fields.question.label") }).fill("Is it true?");
  await page.getByRole("button", { name: t("report.form.clear") }).click();
  // A trial click waits until the opening animation has ended.
  await page.getByRole("dialog").getByRole("button").last().click({ trial: true });
  await expect(page.getByRole("dialog")).toBeInViewport({ ratio: 1 });

  await page.mouse.dblclick(195, 200, { delay: 30 });

  await expect(page.getByRole("dialog")).not.toBeAttached();
});
