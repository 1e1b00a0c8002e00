import { CanceledError } from "axios";

import { createHttpClient } from "@/lib/api/http-client";
import { fetchReportStatuses, uploadImage } from "@/lib/api/report-requests";
import { createFakeApi } from "@tests/support/fake-api";

async function startUpload() {
  jest.useFakeTimers();
  const upload = {};
  const adapter = (config) =>
    new Promise((resolve, reject) => {
      upload.config = config;
      upload.finish = () => resolve({ status: 201, data: { storageKey: "key" } });
      config.signal.addEventListener("abort", () => reject(new CanceledError()));
    });
  upload.result = uploadImage(createHttpClient({ adapter }), "file", jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  return upload;
}

afterEach(() => jest.useRealTimers());

describe("uploadImage", () => {
  it("outlasts 15 s while it makes progress", async () => {
    const upload = await startUpload();

    for (const progress of [0.2, 0.4, 0.6, 1]) {
      await jest.advanceTimersByTimeAsync(14_000);
      upload.config.onUploadProgress({ progress });
    }
    upload.finish();

    expect(await upload.result).toBe("key");
    expect(upload.config.timeout).toBe(0);
  });

  it("fails after 15 s without progress", async () => {
    const upload = await startUpload();

    upload.config.onUploadProgress({ progress: 0.5 });
    jest.advanceTimersByTime(15_000);

    await expect(upload.result).rejects.toThrow(CanceledError);
  });
});

describe("fetchReportStatuses", () => {
  it("asks for at most 50 ids in one request", async () => {
    const api = createFakeApi().on("GET /reports/status", ({ query }) => ({
      items: query.ids.split(",").map((id) => ({ id })),
    }));
    const ids = Array.from({ length: 120 }, (_, index) => `id-${index}`);

    const statuses = await fetchReportStatuses(createHttpClient({ adapter: api.adapter }), ids);

    const requests = api.getRequests("GET /reports/status");
    expect(requests.map(({ query }) => query.ids.split(",").length)).toEqual([50, 50, 20]);
    expect(statuses.map(({ id }) => id)).toEqual(ids);
  });
});
