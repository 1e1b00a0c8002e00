export const LOCALES = { en: "en-US", pl: "pl-PL" };

export const SIZES = {
  small: { viewport: { width: 320, height: 640 } },
  phone: { viewport: { width: 390, height: 844 } },
  "large-text": { viewport: { width: 390, height: 844 }, textScale: 2 },
  tablet: { viewport: { width: 820, height: 1180 } },
  desktop: { viewport: { width: 1280, height: 800 } },
};

/** Returns the names in a comma-separated environment variable, or undefined when it is not set. */
function readFilter(variableName, allowedNames) {
  if (!process.env[variableName]) {
    return undefined;
  }
  const names = process.env[variableName].split(",");
  const unknownName = names.find((name) => !allowedNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`${variableName} has "${unknownName}"; it takes ${allowedNames.join(", ")}`);
  }
  return names;
}

const ALL_LANGUAGES = Object.keys(LOCALES);
const ALL_SCHEMES = ["light", "dark"];

export const languages = readFilter("SCREEN_LANGUAGES", ALL_LANGUAGES) ?? ALL_LANGUAGES;
export const schemes = readFilter("SCREEN_SCHEMES", ALL_SCHEMES) ?? ALL_SCHEMES;
export const requestedSizes = readFilter("SCREEN_SIZES", Object.keys(SIZES));
