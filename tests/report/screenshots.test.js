import { screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createPhotoPicker } from "@tests/services/photo-picker";
import { advanceTime } from "@tests/support/render-app";

import { buildScreenshot, pressButton, REF_CODE, renderForm, VALID_FIELDS } from "./support";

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

    const [, notifyAppState] = AppState.addEventListener.mock.lastCall;
    notifyAppState("active");
    await advanceTime(100);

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

describe("removing a screenshot", () => {
  it("deletes its file", async () => {
    const { services } = await renderForm({ screenshots: [buildScreenshot("a.jpg")] });

    await pressButton("Remove screenshot 1");

    expect(services.imageFiles.getFileNames()).toEqual([]);
  });

  it("asks first when it has marks", async () => {
    await renderForm({ screenshots: [buildScreenshot("a.jpg", [{ x: 0, y: 0, w: 1, h: 1 }])] });

    await pressButton("Remove screenshot 1");
    expect(screen.getByText("1 of 5")).toBeOnTheScreen();
    await pressButton("Remove screenshot");

    expect(screen.getByText("0 of 5")).toBeOnTheScreen();
  });

  it("keeps its file while storage still refers to it", async () => {
    const { services } = await renderForm({ screenshots: [buildScreenshot("a.jpg")] });
    services.storage.failWrites();

    await pressButton("Remove screenshot 1");

    expect(services.imageFiles.getFileNames()).toEqual(["a.jpg"]);
  });
});
