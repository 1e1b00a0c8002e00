import { PALETTES } from "./tokens";

const TONES = ["link", "success", "info", "warning", "danger", "neutral"];
const BACKGROUNDS = ["background", "surface", ...TONES.map((tone) => `${tone}-background`)];

const TEXT_PAIRS = [
  ...BACKGROUNDS.flatMap((background) => [
    ["foreground", background],
    ["foreground-muted", background],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, "background"],
    [tone, "surface"],
    [tone, `${tone}-background`],
  ]),
  ["primary-foreground", "primary"],
  ["on-primary", "primary"],
  ["on-primary", "destructive"],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(["light", "dark"])("has no text pair under 4.5:1 in the %s palette", (scheme) => {
  const failingPairs = TEXT_PAIRS.filter(
    (pair) => getContrast(pair.map((name) => PALETTES[scheme][name])) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
