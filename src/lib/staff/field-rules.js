import {
  EMAIL_LIMITS,
  QUESTION_LIMITS,
  URL_LIMITS,
  validateEmail,
  validateLength,
  validateUrl,
} from "@/lib/validation";

export const MAX_SOURCE_COUNT = 30;

const NOTE_LIMITS = { min: 1, max: 1000 };
// `max` is in UTF-8 bytes, which is all that bcrypt reads.
const PASSWORD_LIMITS = { min: 10, max: 72 };

const validatePresence = (value) => (value ? null : "required");

function validateNewPassword(password, { min, max }) {
  if (password === "") return "required";
  if ([...password].length < min) return "too_short";
  return new TextEncoder().encode(password).length > max ? "too_long" : null;
}

function validateSourceCount(sources, { max }) {
  if (sources.length === 0) return "required";
  return sources.length > max ? "too_many" : null;
}

const FIELD_RULES = {
  email: { limits: EMAIL_LIMITS, validate: validateEmail },
  password: { validate: validatePresence },
  currentPassword: { validate: validatePresence },
  newPassword: { limits: PASSWORD_LIMITS, validate: validateNewPassword },
  displayName: { limits: { min: 1, max: 100 }, validate: validateLength },
  reason: { limits: NOTE_LIMITS, validate: validateLength },
  correctionNote: { limits: NOTE_LIMITS, validate: validateLength },
  claimTitle: { limits: { min: 1, max: 1000 }, validate: validateLength },
  value: { validate: validatePresence },
  categoryId: { validate: validatePresence },
  body: { limits: { min: 1, max: 20000 }, validate: validateLength },
  sources: { limits: { max: MAX_SOURCE_COUNT }, validate: validateSourceCount },
  sourceTitle: { limits: { max: 300 }, validate: validateLength },
  sourceUrl: { limits: URL_LIMITS, validate: validateUrl },
  question: { limits: { max: QUESTION_LIMITS.max }, validate: validateLength },
  checkedUrl: { limits: URL_LIMITS, validate: (url) => (url.trim() ? validateUrl(url) : null) },
};

/** Returns a field error code of the API, or null when `value` is valid for `field`. */
export function validateStaffField(field, value) {
  const { validate, limits } = FIELD_RULES[field];
  return validate(value, limits);
}

export const getFieldLimits = (field) => FIELD_RULES[field]?.limits;

/** Returns the text of the field error `code`, or undefined without a code. */
export function getFieldErrorMessage(t, field, code) {
  if (!code) return undefined;
  const keys = [`staff.fieldErrors.${field}.${code}`, `staff.fieldErrors.any.${code}`];
  return t([...keys, "staff.fieldErrors.any.invalid_value"], getFieldLimits(field));
}
