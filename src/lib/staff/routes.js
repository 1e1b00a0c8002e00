import { router } from "expo-router";

export const QUEUE_PATH = "/staff";

/** `screen` is "verdict", "duplicates", "link" or "screenshots"; without it, the review screen. */
export const getReportPath = (reportId, screen) =>
  ["/staff/report", reportId, screen].filter(Boolean).join("/");

export const getStaffVerdictPath = (verdictId) => `/staff/verdict/${verdictId}`;

export function openStaffVerdict({ id }) {
  router.push(getStaffVerdictPath(id));
}

export function returnToQueue() {
  router.dismissTo(QUEUE_PATH);
}
