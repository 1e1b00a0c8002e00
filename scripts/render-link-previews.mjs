// Draws the link preview images of the public pages from the app's wording and the pages' theme.
// Run it after changing either: CHROMIUM_PATH=$(which chromium) node scripts/render-link-previews.mjs
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { chromium } from "@playwright/test";

import { verdicts as englishText } from "../src/lib/i18n/en/verdicts.js";
import { verdicts as polishText } from "../src/lib/i18n/pl/verdicts.js";
import { VERDICT_SCALE, VERDICT_STYLES, VERDICT_VALUES } from "../src/lib/verdict-values.js";

const webDirectory = path.resolve(import.meta.dirname, "../server/internal/web");
const assetsUrl = pathToFileURL(path.join(webDirectory, "assets/"));
const iconTemplate = fs.readFileSync(path.join(webDirectory, "templates/icons.html"), "utf8");

// Chat apps crop a preview to its central square, so everything is centered.
const STYLE = `
  * { box-sizing: border-box; margin: 0; }
  body { height: 100vh; padding: 36px; background: var(--primary); font: 30px var(--font-text); }
  main { display: grid; place-content: center; justify-items: center; gap: 24px; height: 100%;
    border-radius: 40px; background: var(--tone-background); color: var(--tone, var(--on-primary)); }
  h1 { max-width: 620px; font: 700 72px/1.1 var(--font-title); text-align: center; }
  p { color: var(--primary-foreground); font-size: 40px; font-weight: 600; }
  svg, img { width: 190px; fill: none; stroke: currentcolor; stroke-width: 2; stroke-linecap: round;
    stroke-linejoin: round; }
  .scale { display: flex; gap: 12px; margin-top: 24px; }
  .scale span { width: 130px; height: 22px; border-radius: 11px; background: var(--tone); opacity: 0.18; }
  .scale .is-current { opacity: 1; }`;

// A rating's image has no logo, because it also illustrates other publishers' verdicts.
function renderRating(text, value) {
  const { tone, icon } = VERDICT_STYLES[value];
  const [, shapes] = iconTemplate.match(new RegExp(`"${icon}"}}(.*)`));
  const steps = VERDICT_SCALE.map(
    (step) => `<span class="${step === value ? "is-current" : ""}"></span>`,
  );
  return `<main class="tone-${tone}"><svg viewBox="0 0 24 24">${shapes}</svg>
    <h1>${text.values[value]}</h1><div class="scale">${steps.join("")}</div></main>`;
}

function renderSite(text) {
  return `<main><img src="images/logo.svg"><h1>Lakmus</h1><p>${text.intro.label}</p></main>`;
}

async function saveImage(page, markup, fileName) {
  const head = `<meta charset="utf-8"><base href="${assetsUrl}"><link rel="stylesheet" href="theme.css">`;
  await page.setContent(`<!doctype html>${head}<style>${STYLE}</style>${markup}`);
  await page.evaluate("document.fonts.ready");
  await page.screenshot({ path: path.join(webDirectory, "assets/images", fileName) });
}

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: 1200, height: 630 } });
// Only a page on a file URL may load the fonts from disk.
await page.goto(new URL("theme.css", assetsUrl).href);
for (const [language, text] of Object.entries({ en: englishText, pl: polishText })) {
  await saveImage(page, renderSite(text), `preview-site-${language}.png`);
  for (const value of VERDICT_VALUES) {
    await saveImage(page, renderRating(text, value), `preview-${value}-${language}.png`);
  }
}
await browser.close();
