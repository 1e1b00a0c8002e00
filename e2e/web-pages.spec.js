import { AxeBuilder } from "@axe-core/playwright";

import { VERDICT_VALUES } from "../src/lib/verdict-values";
import { expect, test } from "./support";
import { importReviews, seedPublicPages } from "./support/web-pages";

const VIEWPORTS = { phone: { width: 320, height: 568 }, desktop: { width: 1280, height: 800 } };

/** Runs all of axe's default rules, which add landmarks and heading order to WCAG's. */
async function listViolatedRules(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

// Each language, color scheme and width meets each of the others at least once.
for (const [locale, colorScheme, size] of [
  ["en-US", "light", "phone"],
  ["en-US", "dark", "desktop"],
  ["pl-PL", "light", "desktop"],
  ["pl-PL", "dark", "phone"],
]) {
  test.describe(`${locale}, ${colorScheme}, ${size}`, () => {
    test.use({ locale, colorScheme, viewport: VIEWPORTS[size] });

    test("every page passes axe and fits the screen", async ({
      page,
      api,
      server,
      createStaff,
    }) => {
      test.slow();
      const archivePath = test.info().outputPath("archive.jsonl");
      const paths = await seedPublicPages({ api, server, createStaff }, archivePath);

      for (const [name, path] of Object.entries(paths)) {
        await page.goto(server.url + path);
        expect.soft(await listViolatedRules(page), name).toEqual([]);
        const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
        expect.soft(pageWidth, name).toBe(VIEWPORTS[size].width);
      }
    });
  });
}

for (const locale of ["en-US", "pl-PL"]) {
  test.describe(locale, () => {
    test.use({ locale });

    test("ratings have the app's wording", async ({ page, server, t }) => {
      await page.goto(server.url);

      await expect(page.getByRole("term")).toHaveText(
        VERDICT_VALUES.map((value) => t(`verdicts.values.${value}`)),
      );
      await expect(page.getByRole("definition")).toHaveText(
        VERDICT_VALUES.map((value) => t(`verdicts.summaries.${value}`)),
      );
    });
  });
}

test("a page loads its own resources and no others", async ({ page, api, server, createStaff }) => {
  const verdict = await api.publishVerdict(await createStaff());
  const origins = new Set();
  const consoleMessages = [];
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  page.on("console", (message) => consoleMessages.push(message.text()));

  await page.goto(`${server.url}/verdict/${verdict.id}`, { waitUntil: "networkidle" });

  expect([...origins]).toEqual([server.url]);
  expect(consoleMessages).toEqual([]);
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("a reader switches language and opens an imported verdict", async ({ page, server }) => {
    await page.goto(server.url);
    await importReviews(server, test.info().outputPath("archive.jsonl"), [
      { claimReviewed: "Czosnek leczy grypę" },
    ]);

    await page.getByRole("link", { name: "Polski" }).click();
    await page.getByRole("link", { name: "Inne", exact: true }).click();
    await page.getByRole("link", { name: "Czosnek leczy grypę" }).click();

    await expect(page).toHaveTitle("Wprowadza w błąd: Czosnek leczy grypę · Lakmus");
    await expect(page.getByRole("link", { name: "Weryfikacja: Checker" })).toBeVisible();
  });
});
