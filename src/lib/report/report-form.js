import { randomUUID } from "expo-crypto";

/**
 * @typedef {object} Screenshot
 * @property {string} fileName Relative to the screenshot directory, whose path changes on iOS updates.
 * @property {number} width
 * @property {number} height
 * @property {import("@/lib/api/schema").components["schemas"]["Mark"][]} marks
 *
 * @typedef {object} ReportContent Everything that the user enters.
 * @property {string} url
 * @property {string} question
 * @property {string} description
 * @property {string} email
 * @property {Screenshot[]} screenshots
 *
 * @typedef {ReportContent & { id: string, unconfirmedVersions: ReportContent[] }} ReportForm
 * `id` identifies the draft and is the idempotency key of the report. `unconfirmedVersions` holds
 * each distinct content that was posted under `id` without a definite response.
 */

/** In the order of the form. */
export const TEXT_FIELDS = ["url", "question", "description", "email"];

/** @returns {ReportForm} */
export function createReportForm(fields = {}) {
  return {
    id: randomUUID(),
    url: "",
    question: "",
    description: "",
    email: "",
    screenshots: [],
    unconfirmedVersions: [],
    ...fields,
  };
}

/** @returns {ReportContent} */
export function getReportContent({ url, question, description, email, screenshots }) {
  return { url, question, description, email, screenshots };
}

/** Returns the form fields of `source`, without draft timestamps or persistence metadata. */
export function getReportForm(source) {
  return {
    id: source.id,
    ...getReportContent(source),
    unconfirmedVersions: source.unconfirmedVersions,
  };
}

export function isFormEmpty(form) {
  return form.screenshots.length === 0 && TEXT_FIELDS.every((field) => form[field].trim() === "");
}

export function hasSameContent(first, second) {
  return (
    TEXT_FIELDS.every((field) => first[field].trim() === second[field].trim()) &&
    JSON.stringify(first.screenshots) === JSON.stringify(second.screenshots)
  );
}
