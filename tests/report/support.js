import { act, fireEvent, screen } from "@testing-library/react-native";

import { createReportForm } from "@/lib/report/report-form";
import { formReplaced } from "@/lib/store/report-form-slice";
import { createImageFiles } from "@tests/services/image-files";
import { createFakeApi, reply } from "@tests/support/fake-api";
import { advanceTime, renderApp } from "@tests/support/render-app";

export const REF_CODE = "7K4MQ9XD";
export const SENT_TITLE = "Thank you, we will e-mail you the verdict";

export const VALID_FIELDS = {
  url: "https://news.example/article/42",
  question: "Do antibiotics cure a cold?",
  email: "reader@mail.example",
};

const FIELD_LABELS = {
  url: "Link to the publication",
  question: "Your question",
  description: "Description",
  email: "Your e-mail",
};

export function getField(field) {
  return screen.getByLabelText(FIELD_LABELS[field]);
}

export function fillFields(values) {
  for (const [field, value] of Object.entries(values)) {
    fireEvent.changeText(getField(field), value);
  }
}

export async function pressButton(name, durationMs = 100) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(durationMs);
}

export async function removeFirstScreenshot() {
  await pressButton("Remove screenshot 1");
  await pressButton("Remove screenshot");
}

export async function openTab(name) {
  fireEvent.press(screen.getByRole("tab", { name }));
  await advanceTime(100);
}

export async function emitShare(app, share) {
  act(() => app.services.shareIntent.emitShare(share));
  await advanceTime(100);
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

export function buildScreenshot(fileName, marks = []) {
  return { fileName, width: 1000, height: 2000, marks };
}

/** Returns the `imageFiles` service with a file for each of `screenshots`. */
export function createFilesFor(screenshots) {
  const imageFiles = createImageFiles();
  screenshots.forEach(({ fileName }) => imageFiles.addFile(fileName));
  return imageFiles;
}

/** A fake API that stores reports by id, as the server does. `reports` holds the stored bodies. */
export function createReportApi() {
  const api = createFakeApi();
  const reports = new Map();

  function storeReport({ body }) {
    const isRepeat = reports.has(body.id);
    if (!isRepeat) reports.set(body.id, body);
    return reply(isRepeat ? 200 : 201, { id: body.id, refCode: REF_CODE });
  }

  function storeUpload() {
    return reply(201, { storageKey: `key-${api.getRequests("POST /uploads").length}` });
  }

  api.on("POST /uploads", storeUpload);
  api.on("POST /reports", storeReport);
  api.on("GET /reports/status", ({ query }) => ({
    items: query.ids
      .split(",")
      .filter((id) => reports.has(id))
      .map((id) => ({ id, refCode: REF_CODE, status: "received" })),
  }));
  return Object.assign(api, { reports, storeReport, storeUpload });
}

/** Opens New report with `fields` in the form, and with the files of its screenshots. */
export function renderForm(fields = {}, { services, actions = [], ...options } = {}) {
  return renderApp({
    url: "/report",
    api: createReportApi(),
    services: { imageFiles: createFilesFor(fields.screenshots ?? []), ...services },
    actions: [...actions, formReplaced(createReportForm(fields))],
    ...options,
  });
}
