import { expect } from "@playwright/test";

export const VALID_FIELDS = {
  url: "https://wellness.example/p/8841",
  question: "Does lightning really never strike the same place twice?",
  email: "reader@mail.example",
};

/** Creates helpers that work the report form and Markup through the interface, in any language. */
export function createReportForm(page, t) {
  const getField = (field) =>
    page.getByRole("textbox", { name: t(`report.fields.${field}.label`) });
  const getCanvasImage = () => page.getByTestId("markup-canvas").locator("img").last();

  async function pressButton(key, options) {
    await page.getByRole("button", { name: t(key, options), exact: true }).click();
  }

  async function fillFields(values) {
    for (const [field, value] of Object.entries(values)) {
      await getField(field).fill(value);
    }
  }

  async function addScreenshots(paths) {
    const fileChooser = page.waitForEvent("filechooser");
    await pressButton("report.screenshots.addLabel");
    await (await fileChooser).setFiles(paths);
    const firstTileLabel = t("report.screenshots.removeLabel", { number: 1 });
    await expect(page.getByRole("button", { name: firstTileLabel })).toBeVisible({
      timeout: 30_000,
    });
    const submitButton = page.getByRole("button", { name: t("report.form.submit"), exact: true });
    await expect(submitButton).toBeEnabled({ timeout: 30_000 });
  }

  async function openMarkup(number, markCount = 0) {
    await pressButton("report.screenshots.openLabel", { number, count: markCount });
    await expect(getCanvasImage()).toBeVisible();
  }

  /** Returns the page coordinates of a point given in fractions of the image. */
  async function getCanvasPoint(xFraction, yFraction) {
    const { x, y, width, height } = await getCanvasImage().boundingBox();
    return [x + xFraction * width, y + yFraction * height];
  }

  async function drawMark({ x, y, w, h }) {
    await page.mouse.move(...(await getCanvasPoint(x, y)));
    await page.mouse.down();
    await page.mouse.move(...(await getCanvasPoint(x + w, y + h)), { steps: 8 });
    await page.mouse.up();
  }

  async function swipeLeft(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    await page.mouse.move(x + width - 30, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width - 180, y + height / 2, { steps: 8 });
    await page.mouse.up();
  }

  return {
    addScreenshots,
    drawMark,
    fillFields,
    getCanvasPoint,
    getField,
    openMarkup,
    pressButton,
    swipeLeft,
  };
}
