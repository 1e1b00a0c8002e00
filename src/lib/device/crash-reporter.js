import * as Sentry from "@sentry/react-native";

import { scrubEvent } from "@/lib/crash-scrubbing";

/** Without `dsn`, Sentry is never started and nothing is sent. */
export function createCrashReporter(dsn) {
  if (!dsn) return { captureError: () => undefined };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    // Breadcrumbs hold request URLs and console text, and native events bypass `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { captureError: (error) => void Sentry.captureException(error) };
}
