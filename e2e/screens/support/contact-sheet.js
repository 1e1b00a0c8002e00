const STYLE = `
  body { display: inline-block; margin: 0; padding: 8px; background: #8b8a96; }
  section { display: flex; align-items: flex-start; }
  figure { margin: 8px; }
  figcaption { padding-bottom: 4px; font: bold 14px sans-serif; }
  img { display: block; }`;

/** Writes one PNG with a row for each element of `rows`, an array of { label, width, image }. */
export async function writeContactSheet(browser, rows, path) {
  const renderFigure = ({ label, width, image }) =>
    `<figure><figcaption>${label}</figcaption>
      <img width="${width}" src="data:image/png;base64,${image.toString("base64")}"></figure>`;
  const sections = rows.map((row) => `<section>${row.map(renderFigure).join("")}</section>`);

  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(`<!doctype html><style>${STYLE}</style>${sections.join("")}`);
  await page.screenshot({ path, fullPage: true });
  await page.close();
}
