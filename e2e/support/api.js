import { randomUUID } from "node:crypto";
import fs from "node:fs";

/** Creates helpers that arrange a test's data through the HTTP API. */
export function createApi(request, serverUrl) {
  async function send(method, path, { staff, ...options } = {}) {
    const response = await request.fetch(serverUrl + path, {
      method,
      headers: staff && { Authorization: `Bearer ${staff.token}` },
      failOnStatusCode: true,
      ...options,
    });
    return response.status() === 204 ? null : response.json();
  }

  async function uploadScreenshot({ path, marks = [] }) {
    const file = { name: "screenshot.jpg", mimeType: "image/jpeg", buffer: fs.readFileSync(path) };
    const { storageKey } = await send("POST", "/uploads", { multipart: { file } });
    return { storageKey, marks };
  }

  async function submitReport({ screenshots = [], ...fields } = {}) {
    const id = randomUUID();
    const submission = {
      id,
      deviceId: randomUUID(),
      url: `https://news.example/articles/${id}`,
      question: "Is it true that lightning never strikes the same place twice?",
      email: `reader-${id.slice(0, 8)}@mail.example`,
      locale: "en",
      images: await Promise.all(screenshots.map(uploadScreenshot)),
      ...fields,
    };
    return { ...submission, ...(await send("POST", "/reports", { data: submission })) };
  }

  async function publishVerdict(staff, { reportId, ...fields } = {}) {
    reportId ??= (await submitReport()).id;
    const content = {
      claimTitle: "Lightning never strikes the same place twice",
      value: "false",
      categoryId: "science",
      body: "Tall structures are struck many times a year.",
      sources: [{ title: "Lightning statistics", url: "https://weather.example/lightning" }],
      ...fields,
    };
    const verdict = await send("POST", `/staff/reports/${reportId}/verdict`, {
      staff,
      data: { ...content, publish: true },
    });
    return { ...content, ...verdict, reportId };
  }

  return { send, submitReport, publishVerdict };
}
