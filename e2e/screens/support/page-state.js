const SETTLE_DELAY_MS = 400;

/** Waits for fonts and images, and for the layout and animations that JavaScript drives. */
export async function waitUntilSettled(page) {
  await page.waitForFunction(
    () =>
      document.fonts.status === "loaded" &&
      [...document.images].every((image) => image.complete || image.loading === "lazy"),
  );
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/**
 * Imitates the phone's text size setting, which scales text but not icons or spacing. The web
 * drops `maxFontSizeMultiplier`, so text that a phone caps is scaled too. Returns a function that
 * restores the page.
 */
export async function scaleText(page, scale) {
  const scaledElements = await page.evaluateHandle((scale) => {
    const hasText = (element) =>
      element.matches("input, textarea") ||
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    const entries = [...document.body.querySelectorAll("*")]
      .filter(hasText)
      // Tab labels and decorative text set allowFontScaling={false}.
      .filter((element) => !element.closest("[role=tablist], [aria-hidden=true]"))
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight, cssText: element.style.cssText };
      })
      .filter(({ fontFamily }) => !/feather/i.test(fontFamily));
    for (const { element, fontSize, lineHeight } of entries) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
    return entries;
  }, scale);

  return () =>
    scaledElements.evaluate((entries) => {
      for (const { element, cssText } of entries) {
        element.style.cssText = cssText;
      }
    });
}
