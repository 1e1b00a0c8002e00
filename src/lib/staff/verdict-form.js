import { validateStaffField } from "@/lib/staff/field-rules";
import { getDisplayHost } from "@/lib/url";
import { normalizeUrl } from "@/lib/validation";

/** @typedef {import("@/lib/api/schema").components["schemas"]} Schemas */

/** In the order of the form, so that the first error is the topmost one. */
const DRAFT_FIELDS = [
  "claimTitle",
  "value",
  "categoryId",
  "body",
  "sources",
  "question",
  "checkedUrl",
];
const CORRECTION_FIELDS = [...DRAFT_FIELDS, "correctionNote"];

/** A draft may be incomplete and hold half-typed links, but the server refuses these errors. */
const DRAFT_ERROR_CODES = ["too_long", "too_many", "invalid_characters"];

export const isBlankSource = ({ title, url }) => `${title}${url}`.trim() === "";

/**
 * Returns the draft that the server holds, or version 0 with the report's question and link.
 *
 * @param {Schemas["StaffReport"]} report
 */
export function getSavedDraft(report) {
  return (
    report.draftVerdict ?? {
      version: 0,
      claimTitle: "",
      value: null,
      categoryId: null,
      body: "",
      sources: [],
      question: report.question,
      checkedUrl: report.publicUrl,
    }
  );
}

/** @param {Schemas["VerdictVersion"]} verdict */
function toVerdictFields(verdict) {
  const entries = DRAFT_FIELDS.map((field) => [field, verdict[field]]);
  return { ...Object.fromEntries(entries), correctionNote: "" };
}

/** @returns {Schemas["VerdictInput"]} */
export function toVerdictInput(fields) {
  return {
    claimTitle: fields.claimTitle.trim(),
    value: fields.value,
    categoryId: fields.categoryId,
    body: fields.body.trim(),
    sources: fields.sources
      .filter((source) => !isBlankSource(source))
      .map(({ title, url }) => ({ title: title.trim(), url: normalizeUrl(url) })),
    question: fields.question.trim(),
    checkedUrl: normalizeUrl(fields.checkedUrl),
  };
}

/** Returns `fields` in the shape of a public verdict, for VerdictArticle. */
export function toArticle(fields, overrides) {
  const input = toVerdictInput(fields);
  const sources = input.sources.map(({ title, url }) => ({
    title: title || getDisplayHost(url),
    url,
  }));
  return { ...input, sources, ...overrides };
}

/** Returns the fields in which two versions differ. */
export function findChangedFields(first, second) {
  const [firstInput, secondInput] = [first, second].map(toVerdictInput);
  return DRAFT_FIELDS.filter(
    (field) => JSON.stringify(firstInput[field]) !== JSON.stringify(secondInput[field]),
  );
}

/**
 * Whether the verdict `published` holds the text of `fields`. Publishing gives a source without a
 * title its host and removes tracking from the link, so those two are not compared.
 */
export function isTextPublished(fields, published) {
  const omitRewrittenParts = (verdict) => ({
    ...verdict,
    sources: verdict.sources.map(({ url }) => ({ title: "", url })),
    checkedUrl: "",
  });
  return findChangedFields(omitRewrittenParts(fields), omitRewrittenParts(published)).length === 0;
}

/** Returns the error codes that block publishing, keyed by the API's field paths. */
export function validateVerdict(fields, { isCorrection = false } = {}) {
  const values = { ...fields, sources: fields.sources.filter((source) => !isBlankSource(source)) };
  const fieldErrors = (isCorrection ? CORRECTION_FIELDS : DRAFT_FIELDS).map((field) => [
    field,
    validateStaffField(field, values[field]),
  ]);
  const sourceErrors = fields.sources.flatMap(({ title, url }, index) => [
    [`sources[${index}].url`, validateStaffField("sourceUrl", url)],
    [`sources[${index}].title`, validateStaffField("sourceTitle", title)],
  ]);
  return Object.fromEntries([...fieldErrors, ...sourceErrors].filter(([, code]) => code));
}

/** Returns those of `errors` that also block saving a draft. */
export function filterDraftErrors(errors) {
  return Object.fromEntries(
    Object.entries(errors).filter(([, code]) => DRAFT_ERROR_CODES.includes(code)),
  );
}

/** Returns the topmost field with an error; an error of one source counts as "sources". */
export function findFirstInvalidField(errors) {
  const paths = Object.keys(errors);
  return CORRECTION_FIELDS.find((field) => paths.some((path) => path.startsWith(field)));
}

/**
 * Decides between the text on this phone and the version on the server. Typed text always stays;
 * `hasConflict` is set when somebody else has saved a newer version meanwhile.
 *
 * @param {import("@/lib/store/verdict-edits-slice").VerdictEdit | undefined} edit
 * @param {Schemas["VerdictVersion"]} saved
 */
export function resolveVerdictEdit(edit, saved) {
  const isSavedNewer = !edit || saved.version > edit.baseVersion;
  if (isSavedNewer && (!edit || edit.isSynchronized)) {
    const fields = toVerdictFields(saved);
    return { fields, version: saved.version, isSynchronized: true, hasConflict: false };
  }

  // The newer version is this phone's own save when the response to it was lost.
  const isOwnSave =
    isSavedNewer &&
    edit.unconfirmedInput !== null &&
    findChangedFields(edit.unconfirmedInput, saved).length === 0;
  return {
    fields: edit.fields,
    version: isOwnSave ? saved.version : edit.baseVersion,
    isSynchronized: edit.isSynchronized,
    hasConflict: isSavedNewer && !isOwnSave,
  };
}

export function formatSources(sources) {
  return sources.map(({ title, url }) => `${title} ${url}`.trim()).join("\n");
}

/** Returns everything that the author wrote as plain text, for the clipboard. */
export function formatVerdictText({ claimTitle, body, sources, correctionNote }) {
  return [claimTitle, body, formatSources(sources), correctionNote].filter(Boolean).join("\n\n");
}
