import path from "node:path";

import { expect, findAccessibilityViolations, test as flowTest } from "../../support";
import { outputDirectory } from "../../support/environment";
import { writeContactSheet } from "./contact-sheet";
import { scaleText, waitUntilSettled } from "./page-state";
import { LOCALES, SIZES, languages, requestedSizes, schemes } from "./variants";

export { expect, screenshotPaths } from "../../support";

const screensDirectory = path.join(outputDirectory, "screens");

async function captureVariant(page, { sheetName, language, scheme, size, isFullPage }) {
  const { viewport, textScale } = SIZES[size];
  const label = `${language}-${scheme}-${size}`;
  await page.emulateMedia({ colorScheme: scheme });
  await page.setViewportSize(viewport);
  await waitUntilSettled(page);
  const restoreText = textScale && (await scaleText(page, textScale));
  if (restoreText) {
    await waitUntilSettled(page);
  }

  const image = await page.screenshot({
    path: path.join(screensDirectory, "variants", `${sheetName}-${label}.png`),
    fullPage: isFullPage,
  });
  const violations = await findAccessibilityViolations(page);
  await restoreText?.();
  return {
    label,
    width: viewport.width,
    image,
    violations: violations.map((line) => `${sheetName}: ${line}`),
  };
}

const test = flowTest.extend({
  // { name, sizes, sheets }; sheets maps a sheet's name to one row of variants per language.
  currentScene: [undefined, { option: true }],

  capture: async ({ page, language, currentScene, viewport, colorScheme }, use) => {
    await use(async (stateName, { isFullPage = false } = {}) => {
      const sheetName = stateName ? `${currentScene.name}-${stateName}` : currentScene.name;
      const row = [];
      for (const scheme of schemes) {
        for (const size of currentScene.sizes) {
          row.push(await captureVariant(page, { sheetName, language, scheme, size, isFullPage }));
        }
      }
      currentScene.sheets.set(sheetName, [...(currentScene.sheets.get(sheetName) ?? []), row]);
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      await waitUntilSettled(page);
    });
  },
});

/**
 * Declares a flow that runs once per language. Each `capture(stateName?)` in it writes the contact
 * sheet `.output/screens/<name>[-<stateName>].png`, with every color scheme and size.
 *
 * Call it as `scene(name, run)` or `scene(name, { sizes, hasSampleData }, run)`.
 */
export function scene(name, ...parameters) {
  const run = parameters.pop();
  const [{ sizes = ["small", "phone"], hasSampleData = true } = {}] = parameters;
  const currentScene = { name, sizes: requestedSizes ?? sizes, sheets: new Map() };

  test.describe(name, () => {
    // The languages share one worker, which collects their rows.
    test.describe.configure({ mode: "serial" });
    test.use({ currentScene, hasSampleData });

    for (const language of languages) {
      test.describe(() => {
        test.use({ locale: LOCALES[language] });
        test(language, run);
      });
    }

    test.afterAll(async ({ browser }) => {
      for (const [sheetName, rows] of currentScene.sheets) {
        await writeContactSheet(browser, rows, path.join(screensDirectory, `${sheetName}.png`));
      }
      const variants = [...currentScene.sheets.values()].flat(2);
      const violations = new Set(variants.flatMap((variant) => variant.violations));
      expect([...violations], "accessibility violations").toEqual([]);
    });
  });
}
