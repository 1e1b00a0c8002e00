import { router } from "expo-router";

const QUEUE_PATH = "/staff";

/** `screen` is "verdict", "duplicates", "link" or "screenshots"; without it, the review screen. */
export const getReportPath = (reportId, screen) =>
  ["/staff/report", reportId, screen].filter(Boolean).join("/");

export const getStaffVerdictPath = (verdictId) => `/staff/verdict/${verdictId}`;

// Unlike push, navigate opens a screen once when its button is tapped twice.
export function openReport(reportId, screen) {
  router.navigate(getReportPath(reportId, screen));
}

export function openStaffVerdict({ id }) {
  router.navigate(getStaffVerdictPath(id));
}

export function returnToQueue() {
  router.dismissTo(QUEUE_PATH);
}
