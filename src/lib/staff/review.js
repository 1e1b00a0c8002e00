import { differenceInMinutes } from "date-fns/differenceInMinutes";

/** @typedef {import("@/lib/api/schema").components["schemas"]} Schemas */

export const REPORT_STATUSES = ["received", "in_review", "verified", "rejected"];
export const STAFF_ROLES = ["expert", "opinion_leader", "editor"];

// The word joiner keeps the ellipsis from ending up alone on a line.
const ELLIPSIS = "…\u2060";
const MAX_HOST_LENGTH = 32;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export const isReportOpen = ({ status }) => status === "received" || status === "in_review";

export const isEditor = (user) => user.role === "editor";

/**
 * Whether `user` may release, reject, link or answer `report`.
 *
 * @param {Schemas["StaffReport"]} report
 * @param {Schemas["StaffProfile"]} user
 */
export function canActOnReport(report, user) {
  const isHeldByColleague = report.assignee !== null && report.assignee.id !== user.id;
  return isReportOpen(report) && (!isHeldByColleague || isEditor(user));
}

/**
 * Whether an action of `user` on `report` can cover `duplicate`. The server skips a duplicate
 * that a third person holds.
 *
 * @param {Schemas["Duplicate"]} duplicate
 * @param {Schemas["StaffReport"]} report
 * @param {Schemas["StaffProfile"]} user
 */
export function canIncludeDuplicate({ assignee }, report, user) {
  return assignee === null || assignee.id === user.id || assignee.id === report.assignee?.id;
}

/** A long host loses its start, because its end says who owns it. */
export function abbreviateHost(urlHost) {
  const host = urlHost.replace(/^www\./, "");
  return host.length > MAX_HOST_LENGTH ? `${ELLIPSIS}${host.slice(-MAX_HOST_LENGTH)}` : host;
}

/** Returns the time from `createdAt` to `now` as `{unit, count}` in its largest whole unit. */
export function getWaitingTime(createdAt, now) {
  const minutes = Math.max(1, differenceInMinutes(now, createdAt));
  if (minutes < MINUTES_PER_HOUR) return { unit: "minutes", count: minutes };
  if (minutes < MINUTES_PER_DAY) {
    return { unit: "hours", count: Math.floor(minutes / MINUTES_PER_HOUR) };
  }
  return { unit: "days", count: Math.floor(minutes / MINUTES_PER_DAY) };
}

/**
 * Returns the props of MarkedImage and ImageViewer. The signature in the query changes between
 * responses, so the cache key leaves it out.
 *
 * @param {Schemas["MarkedImage"]} image
 */
export function toImageProps({ url, width, height, marks }, apiBaseUrl) {
  return { uri: apiBaseUrl + url, cacheKey: url.split("?")[0], width, height, marks };
}
