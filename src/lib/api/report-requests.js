// These calls bypass RTK Query: its state would keep the e-mail address as a request argument,
// and a submission needs the upload progress and the response status.

/** @typedef {import("@/lib/api/schema").components["schemas"]} Schemas */

const UPLOAD_STALL_TIMEOUT_MS = 15_000;
const MAX_STATUS_ID_COUNT = 50;

/**
 * Uploads one JPEG and returns its storage key. It fails after UPLOAD_STALL_TIMEOUT_MS without
 * progress; the client's timeout covers the whole call on Android and would end a slow upload.
 *
 * @param {(fraction: number) => void} onProgress
 */
export async function uploadImage(httpClient, filePart, onProgress) {
  const controller = new AbortController();
  let stallTimer;
  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
  }

  const formData = new FormData();
  formData.append("file", filePart);
  restartStallTimer();
  try {
    const response = await httpClient.post("/uploads", formData, {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        restartStallTimer();
        onProgress(progress);
      },
    });
    return response.data.storageKey;
  } finally {
    clearTimeout(stallTimer);
  }
}

/**
 * @param {Schemas["Submission"]} submission
 * @returns {Promise<{ refCode: string, isRepeat: boolean }>} `isRepeat` is true when the server
 * already had a report with this id, and so ignored the content.
 */
export async function createReport(httpClient, submission) {
  const response = await httpClient.post("/reports", submission);
  return { refCode: response.data.refCode, isRepeat: response.status === 200 };
}

/** @returns {Promise<Schemas["ReportProgress"][]>} Unknown ids are left out. */
export async function fetchReportStatuses(httpClient, reportIds) {
  const statuses = [];
  for (let index = 0; index < reportIds.length; index += MAX_STATUS_ID_COUNT) {
    const ids = reportIds.slice(index, index + MAX_STATUS_ID_COUNT).join(",");
    const response = await httpClient.get("/reports/status", { params: { ids } });
    statuses.push(...response.data.items);
  }
  return statuses;
}
