import { act, fireEvent, screen } from "@testing-library/react-native";

import { selectDrafts } from "@/lib/store/drafts-slice";
import { networkError, problem } from "@tests/support/fake-api";
import { advanceTime } from "@tests/support/render-app";

import {
  buildScreenshot,
  emitShare,
  getField,
  openTab,
  pressButton,
  REF_CODE,
  renderForm,
  SENT_TITLE,
  VALID_FIELDS,
} from "./support";

const OFFLINE_TITLE = "You're offline – saved as draft";
const RETRY_DURATION_MS = 2000;
const MARK = { x: 0.1, y: 0.2, w: 0.3, h: 0.4 };
const FIELDS_WITH_SCREENSHOTS = {
  ...VALID_FIELDS,
  screenshots: [buildScreenshot("a.jpg", [MARK]), buildScreenshot("b.jpg")],
};

/** Holds back the response of `route` until the returned function is called with it. */
function deferResponse(api, route) {
  let respond;
  api.on(
    route,
    (request) => new Promise((resolve) => (respond = (handler) => resolve(handler(request)))),
  );
  return async (handler) => {
    respond(handler);
    await advanceTime(100);
  };
}

describe("a successful report", () => {
  it("uploads the screenshots, sends their marks and shows the reference code", async () => {
    const { api } = await renderForm(FIELDS_WITH_SCREENSHOTS);

    await pressButton("Report");

    expect(api.getRequests("POST /reports")[0].body).toEqual({
      ...VALID_FIELDS,
      id: expect.any(String),
      deviceId: expect.any(String),
      description: "",
      locale: "en",
      images: [
        { storageKey: "key-1", marks: [MARK] },
        { storageKey: "key-2", marks: [] },
      ],
    });
    expect(screen.getByText(SENT_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(REF_CODE)).toBeOnTheScreen();
  });

  it("leaves neither the address nor the screenshots on the phone", async () => {
    const { services } = await renderForm(FIELDS_WITH_SCREENSHOTS);

    await pressButton("Report");

    expect([...services.storage.values.values()].join()).not.toContain(VALID_FIELDS.email);
    expect(services.imageFiles.getFileNames()).toEqual([]);
  });

  it("shows Sent even when a screenshot's file cannot be deleted", async () => {
    const { services } = await renderForm(FIELDS_WITH_SCREENSHOTS);
    services.imageFiles.deleteFile = () => {
      throw new Error("file is locked");
    };

    await pressButton("Report");

    expect(screen.getByText(SENT_TITLE)).toBeOnTheScreen();
  });

  it("leads to an empty form", async () => {
    await renderForm(VALID_FIELDS);
    await pressButton("Report");

    await pressButton("New report");

    expect(getField("question")).toHaveDisplayValue("");
  });

  it("leads to Verdicts", async () => {
    const app = await renderForm(VALID_FIELDS);
    await pressButton("Report");

    await pressButton("Verdicts");

    expect(app.getPathname()).toBe("/");
  });

  it("is sent once on a double tap", async () => {
    const { api } = await renderForm(VALID_FIELDS);
    const button = screen.getByRole("button", { name: "Report" });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(100);

    expect(api.getRequests("POST /reports")).toHaveLength(1);
  });
});

describe("offline", () => {
  it("acceptance check 7: saves a draft and says so", async () => {
    const { services } = await renderForm(VALID_FIELDS);
    act(() => services.network.setOnline(false));

    await pressButton("Report");

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
    await openTab(/Drafts/);
    expect(screen.getByText(VALID_FIELDS.question)).toBeOnTheScreen();
  });

  it("queues nothing for when the connection returns", async () => {
    const { api, services } = await renderForm(VALID_FIELDS);
    act(() => services.network.setOnline(false));
    await pressButton("Report");

    act(() => services.network.setOnline(true));
    await advanceTime(60_000);

    expect(api.getRequests("POST /reports")).toEqual([]);
  });

  it("removes the draft once the report is sent", async () => {
    const { services, store } = await renderForm(VALID_FIELDS);
    act(() => services.network.setOnline(false));
    await pressButton("Report");
    act(() => services.network.setOnline(true));

    await pressButton("Report");

    expect(selectDrafts(store.getState())).toEqual([]);
  });

  it("never says saved when the storage write fails", async () => {
    const { services } = await renderForm(VALID_FIELDS);
    act(() => services.network.setOnline(false));
    services.storage.failWrites();

    await pressButton("Report");

    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
    expect(screen.getByText("You're offline, and the draft couldn't be stored")).toBeOnTheScreen();
  });

  it("saves a draft when the connection drops during the request", async () => {
    const { api, services } = await renderForm(VALID_FIELDS);
    const respond = deferResponse(api, "POST /reports");
    await pressButton("Report");

    act(() => services.network.setOnline(false));
    await respond(() => networkError());

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });
});

describe("uploads", () => {
  it("shows their progress", async () => {
    const { api } = await renderForm(FIELDS_WITH_SCREENSHOTS);
    deferResponse(api, "POST /uploads");
    await pressButton("Report");

    act(() => api.getRequests("POST /uploads")[0].config.onUploadProgress({ progress: 0.5 }));

    const progressBar = screen.getByRole("progressbar", { name: "Uploading screenshot 1 of 2…" });
    expect(progressBar).toHaveAccessibilityValue({ now: 25 });
  });

  it("retries twice, then keeps the form and offers Save draft", async () => {
    const { api } = await renderForm(FIELDS_WITH_SCREENSHOTS);
    api.on("POST /uploads", () => networkError());

    await pressButton("Report", RETRY_DURATION_MS);

    expect(api.getRequests("POST /uploads")).toHaveLength(3);
    expect(api.getRequests("POST /reports")).toEqual([]);
    expect(screen.getByText("Upload failed, try again")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save draft" })).toBeEnabled();
    expect(getField("question")).toHaveDisplayValue(VALID_FIELDS.question);
  });

  it("does not repeat a finished upload on the next try", async () => {
    const { api } = await renderForm(FIELDS_WITH_SCREENSHOTS);
    api.on("POST /reports", () => problem(503, "unavailable"));
    await pressButton("Report");
    api.on("POST /reports", api.storeReport);

    await pressButton("Report");

    expect(api.getRequests("POST /uploads")).toHaveLength(2);
    expect(screen.getByText(SENT_TITLE)).toBeOnTheScreen();
  });

  it("uploads again when the storage keys have expired", async () => {
    const { api } = await renderForm(FIELDS_WITH_SCREENSHOTS);
    api.on("POST /reports", (request) =>
      request.body.images[0].storageKey === "key-1"
        ? problem(422, "upload_expired")
        : api.storeReport(request),
    );

    await pressButton("Report");

    const [report] = api.reports.values();
    expect(report.images.map(({ storageKey }) => storageKey)).toEqual(["key-3", "key-4"]);
  });
});

describe("a refused report", () => {
  it("shows the daily limit and keeps the form", async () => {
    const { api } = await renderForm(VALID_FIELDS);
    api.on("POST /reports", () => problem(429, "daily_limit_reached"));

    await pressButton("Report");

    expect(screen.getByText("Daily limit reached")).toBeOnTheScreen();
    expect(getField("url")).toHaveDisplayValue(VALID_FIELDS.url);
  });

  it("is announced on the tab that the user has moved to", async () => {
    const { api } = await renderForm(VALID_FIELDS);
    const respond = deferResponse(api, "POST /reports");
    await pressButton("Report");
    await openTab(/Verdicts/);

    await respond(() => problem(503, "unavailable"));

    expect(screen.getByText(/^Your report was not sent/)).toBeOnTheScreen();
  });

  it("shows the server's field error beside the field", async () => {
    const { api } = await renderForm(VALID_FIELDS);
    const errors = [{ field: "email", code: "invalid_email" }];
    api.on("POST /reports", () => problem(422, "validation_failed", { errors }));

    await pressButton("Report");

    expect(screen.getByText("Enter a valid e-mail address")).toBeOnTheScreen();
  });
});

describe("a share that arrives while a report is being sent", () => {
  async function shareDuringRequest() {
    const app = await renderForm(VALID_FIELDS);
    const respond = deferResponse(app.api, "POST /reports");
    await pressButton("Report");
    await emitShare(app, { text: "https://other.example/post" });
    return { ...app, respond };
  }

  it("stays in the form when the report succeeds", async () => {
    const { api, respond, store } = await shareDuringRequest();

    await respond(api.storeReport);

    expect(getField("url")).toHaveDisplayValue("https://other.example/post");
    expect(screen.getByText(`Your previous report was sent as ${REF_CODE}.`)).toBeOnTheScreen();
    expect(selectDrafts(store.getState())).toEqual([]);
  });

  it("can be edited at once", async () => {
    await shareDuringRequest();

    expect(getField("question")).toHaveProp("readOnly", false);
  });

  it("does not unlock the report when that is reopened from Drafts", async () => {
    await shareDuringRequest();

    await openTab(/Drafts/);
    await pressButton(/Do antibiotics cure a cold/);

    expect(getField("question")).toHaveProp("readOnly", true);
  });

  it("leaves the report in Drafts when it fails", async () => {
    const { respond, store } = await shareDuringRequest();

    await respond(() => networkError());

    expect(selectDrafts(store.getState())).toMatchObject([VALID_FIELDS]);
    expect(screen.getByText(/Your previous report was not sent/)).toBeOnTheScreen();
  });
});
