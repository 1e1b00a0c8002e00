// The server applies the same rules. server/testdata/validation-cases.json keeps both in agreement.
// Each validate function returns a field error code of the API, or null for valid input.

export const URL_LIMITS = { min: 1, max: 2048 };
export const EMAIL_LIMITS = { min: 1, max: 254 };
export const QUESTION_LIMITS = { min: 10, max: 300 };
export const DESCRIPTION_LIMITS = { min: 0, max: 2000 };
export const MAX_SCREENSHOT_COUNT = 5;

const LABEL_PATTERN = "[\\p{L}\\p{N}_](?:[\\p{L}\\p{M}\\p{N}_-]{0,61}[\\p{L}\\p{M}\\p{N}_])?";
const HOST_PATTERN = `(?:${LABEL_PATTERN}\\.)+${LABEL_PATTERN}`;
const ATOM_PATTERN = "[A-Za-z0-9!#$%&'*+/=?^_`{|}~-]+";

// The groups are scheme, host, port, and the path with its query and fragment.
const URL_REGEXP = new RegExp(
  `^(?:([Hh][Tt][Tt][Pp][Ss]?)://)?(${HOST_PATTERN})\\.?(:\\d{1,5})?([/?#][^\\p{Z}\\p{Cc}]*)?$`,
  "u",
);
const EMAIL_REGEXP = new RegExp(`^${ATOM_PATTERN}(?:\\.${ATOM_PATTERN})*@${HOST_PATTERN}$`, "u");

// Anything but white space and the invisible marks that surround text copied from Contacts or a chat.
const VISIBLE_PATTERN = "[^\\s\\u0085\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2060\\u2066-\\u2069]";
const TRIMMED_TEXT_REGEXP = new RegExp(`${VISIBLE_PATTERN}(?:[^]*${VISIBLE_PATTERN})?`);

export function trimText(text) {
  return TRIMMED_TEXT_REGEXP.exec(text)?.[0] ?? "";
}

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text) {
  return [...trimText(text)].length;
}

/** A `min` of 0 makes the text optional. */
export function validateLength(text, { min = 0, max = Infinity }) {
  const length = countCharacters(text);
  if (text.includes("\0")) {
    return "invalid_characters";
  }
  if (length < min) {
    return length === 0 ? "required" : "too_short";
  }
  return length > max ? "too_long" : null;
}

/** Trims a link, lowercases its scheme and host, and adds a missing https://. Other text is only trimmed. */
export function normalizeUrl(text) {
  const match = URL_REGEXP.exec(trimText(text));
  if (!match) {
    return trimText(text);
  }
  const [, scheme = "https", host, port = "", path = ""] = match;
  return `${scheme}://${host}`.toLowerCase() + port + path;
}

export function validateUrl(text) {
  const url = normalizeUrl(text);
  return validateLength(url, URL_LIMITS) ?? (URL_REGEXP.test(url) ? null : "invalid_url");
}

export function validateEmail(text) {
  const isWellFormed = EMAIL_REGEXP.test(trimText(text));
  return validateLength(text, EMAIL_LIMITS) ?? (isWellFormed ? null : "invalid_email");
}

const REPORT_FIELD_VALIDATORS = {
  url: validateUrl,
  question: (text) => validateLength(text, QUESTION_LIMITS),
  description: (text) => validateLength(text, DESCRIPTION_LIMITS),
  email: validateEmail,
};

export function validateReportField(field, text) {
  return REPORT_FIELD_VALIDATORS[field](text);
}
