import { screen } from "@testing-library/react-native";

import { selectDrafts } from "@/lib/store/drafts-slice";
import { createPhotoPicker } from "@tests/services/photo-picker";
import { changeAppState } from "@tests/support/app-state";
import { advanceTime } from "@tests/support/render-app";

import {
  buildScreenshot,
  createDeferred,
  emitShare,
  pressButton,
  REF_CODE,
  removeFirstScreenshot,
  renderForm,
  VALID_FIELDS,
} from "./support";

const PERMISSION_MESSAGE = "Allow photo access in Settings";

async function renderWithDeniedPermission() {
  const app = await renderForm(VALID_FIELDS);
  app.services.photoPicker.setPermissionGranted(false);
  await pressButton("Add screenshot");
  return app;
}

describe("refused photo access", () => {
  it("acceptance check 12: shows a message with a link to Settings", async () => {
    const { services } = await renderWithDeniedPermission();

    await pressButton("Open Settings");

    expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();
    expect(services.linking.openSettings).toHaveBeenCalledTimes(1);
    expect(services.photoPicker.pickImages).not.toHaveBeenCalled();
  });

  it("does not block a report", async () => {
    await renderWithDeniedPermission();

    await pressButton("Report");

    expect(screen.getByText(REF_CODE)).toBeOnTheScreen();
  });

  it("is checked again on return from Settings", async () => {
    const { services } = await renderWithDeniedPermission();
    services.photoPicker.setPermissionGranted(true);

    await changeAppState("active");

    expect(screen.queryByText(PERMISSION_MESSAGE)).toBeNull();
  });
});

describe("adding screenshots", () => {
  it("limits the picker to the free slots", async () => {
    const { services } = await renderForm({ screenshots: [buildScreenshot("a.jpg")] });

    await pressButton("Add screenshot");

    expect(services.photoPicker.pickImages).toHaveBeenCalledWith(4);
    expect(screen.getByText("2 of 5")).toBeOnTheScreen();
  });

  it("leaves a slot for each image after a scrolling screenshot", async () => {
    const { services } = await renderForm();
    services.imageFiles.setSourceSize("long.png", { width: 1080, height: 30_000 });
    services.photoPicker.pickImages.mockResolvedValue(["long.png", "short.png"]);

    await pressButton("Add screenshot");

    expect(screen.getByText(/cut into 4 parts/)).toBeOnTheScreen();
    expect(screen.getByText("5 of 5")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add screenshot" })).toBeNull();
  });

  it("keeps the readable images when one cannot be read", async () => {
    const { services } = await renderForm();
    services.imageFiles.setSourceSize("corrupt.png", null);
    services.photoPicker.pickImages.mockResolvedValue(["corrupt.png", "photo.png"]);

    await pressButton("Add screenshot");

    expect(screen.getByText("Couldn't read 1 image. Try another one.")).toBeOnTheScreen();
    expect(screen.getByText("1 of 5")).toBeOnTheScreen();
  });

  it("recovers images picked while Android had destroyed the activity", async () => {
    const photoPicker = createPhotoPicker();
    photoPicker.getPendingImages.mockResolvedValueOnce(["photo.png"]);

    await renderForm(VALID_FIELDS, { url: "/", services: { photoPicker } });

    expect(await screen.findByText("1 of 5")).toBeOnTheScreen();
  });
});

describe("a picker that is still loading the chosen photos", () => {
  async function openSlowPicker() {
    const app = await renderForm(VALID_FIELDS);
    const picking = createDeferred();
    app.services.photoPicker.pickImages.mockReturnValue(picking.promise);
    await pressButton("Add screenshot");
    return { ...app, picking };
  }

  it("holds back Report", async () => {
    await openSlowPicker();

    expect(screen.getByRole("button", { name: "Report" })).toBeDisabled();
  });

  it("frees Report when it fails", async () => {
    const { picking } = await openSlowPicker();

    picking.reject(new Error("iCloud download failed"));
    await advanceTime(100);

    expect(screen.getByText("Couldn't open your photos. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Report" })).toBeEnabled();
  });

  it("adds the photos to their own report after a share has replaced it", async () => {
    const app = await openSlowPicker();
    await emitShare(app, { text: "https://other.example/post" });

    app.picking.resolve(["photo.png"]);
    await advanceTime(100);

    expect(selectDrafts(app.store.getState())).toMatchObject([
      { ...VALID_FIELDS, screenshots: [{ fileName: "screenshot-1.jpg" }] },
    ]);
  });
});

describe("a thumbnail", () => {
  it("shows the number of its marks, which its crop may hide", async () => {
    const marks = Array(3).fill({ x: 0, y: 0.9, w: 1, h: 0.1 });

    await renderForm({ screenshots: [buildScreenshot("a.jpg", marks)] });

    expect(screen.getByText("3", { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe("removing a screenshot", () => {
  it("deletes its file", async () => {
    const { services } = await renderForm({ screenshots: [buildScreenshot("a.jpg")] });

    await removeFirstScreenshot();

    expect(services.imageFiles.getFileNames()).toEqual([]);
  });

  it("asks first, because a shared image may exist nowhere else", async () => {
    await renderForm({ screenshots: [buildScreenshot("a.jpg")] });

    await pressButton("Remove screenshot 1");
    await pressButton("Keep it");

    expect(screen.getByText("1 of 5")).toBeOnTheScreen();
  });

  it("says that its marks go with it", async () => {
    await renderForm({ screenshots: [buildScreenshot("a.jpg", [{ x: 0, y: 0, w: 1, h: 1 }])] });

    await pressButton("Remove screenshot 1");
    expect(screen.getByText("Its marks will be removed too.")).toBeOnTheScreen();
    await pressButton("Remove screenshot");

    expect(screen.getByText("0 of 5")).toBeOnTheScreen();
  });

  it("keeps its file while storage still refers to it", async () => {
    const { services } = await renderForm({ screenshots: [buildScreenshot("a.jpg")] });
    services.storage.failWrites();

    await removeFirstScreenshot();

    expect(services.imageFiles.getFileNames()).toEqual(["a.jpg"]);
  });
});
