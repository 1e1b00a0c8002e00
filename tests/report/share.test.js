import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { selectDrafts } from "@/lib/store/drafts-slice";
import { createShareIntent } from "@tests/services/share-intent";
import { advanceTime, renderApp } from "@tests/support/render-app";

import {
  buildScreenshot,
  createDeferred,
  emitShare,
  fillFields,
  getField,
  pressButton,
  renderForm,
  VALID_FIELDS,
} from "./support";

const SHARED_URL = "https://wiadomosci.example.pl/kraj/7,114883,31000001,tytul.html";

function createColdShare(share) {
  const shareIntent = createShareIntent();
  shareIntent.emitShare(share);
  return shareIntent;
}

describe("an incoming share", () => {
  it("acceptance check 2: opens New report with the article's URL on a cold start", async () => {
    const app = await renderApp({
      services: { shareIntent: createColdShare({ text: SHARED_URL }) },
    });

    expect(app.getPathname()).toBe("/report");
    expect(getField("url")).toHaveDisplayValue(SHARED_URL);
  });

  it("closes the screen above the tabs on a warm start", async () => {
    const app = await renderForm({ screenshots: [buildScreenshot("a.jpg")] });
    await pressButton("Screenshot 1, 0 marks");

    await emitShare(app, { text: SHARED_URL });

    expect(getField("url")).toHaveDisplayValue(SHARED_URL);
    expect(router.canDismiss()).toBe(false);
  });

  it("puts the text around a link in the description", async () => {
    await emitShare(await renderApp(), { text: `Look at this ${SHARED_URL} is it real?` });

    expect(getField("description")).toHaveDisplayValue("Look at this is it real?");
  });

  it("keeps text over the limit and flags it", async () => {
    const text = "a".repeat(2500);

    await emitShare(await renderApp(), { text });

    expect(getField("description")).toHaveDisplayValue(text);
    expect(screen.getByText("Description must be at most 2,000 characters")).toBeOnTheScreen();
  });

  it("takes five images and says how many were left out", async () => {
    const imageUris = Array.from({ length: 7 }, (_, index) => `file:///shared/${index}.png`);

    await emitShare(await renderApp(), { imageUris });

    expect(screen.getByText("5 of 5")).toBeOnTheScreen();
    expect(screen.getByText(/2 images were left out/)).toBeOnTheScreen();
  });

  it("leaves the form alone when its content is unsupported", async () => {
    await emitShare(await renderForm(VALID_FIELDS), {});

    expect(screen.getByText("Couldn't read shared content")).toBeOnTheScreen();
    expect(getField("url")).toHaveDisplayValue(VALID_FIELDS.url);
  });

  it("first saves a half-filled form as a draft and says so", async () => {
    const app = await renderForm({ question: "Half a quest" });

    await emitShare(app, { text: SHARED_URL });

    expect(selectDrafts(app.store.getState())).toMatchObject([{ question: "Half a quest" }]);
    expect(screen.getByText("Your unfinished report was saved as a draft.")).toBeOnTheScreen();
  });

  it("is taken once when the system delivers it twice", async () => {
    const app = await renderApp();

    await emitShare(app, { text: SHARED_URL });
    await emitShare(app, { text: SHARED_URL });

    expect(selectDrafts(app.store.getState())).toEqual([]);
  });

  it("imports an image once when the system delivers it twice", async () => {
    const app = await renderApp();
    app.services.imageFiles.importImage.mockReturnValueOnce(createDeferred().promise);

    await emitShare(app, { imageUris: ["file:///shared/image.png"] });
    await emitShare(app, { imageUris: ["file:///shared/image.png"] });

    expect(app.services.imageFiles.importImage).toHaveBeenCalledTimes(1);
  });

  it("takes another image that Android copied to the same path", async () => {
    const app = await renderApp();

    await emitShare(app, { imageUris: ["file:///cache/image.png"] });
    await emitShare(app, { imageUris: ["file:///cache/image.png"] });

    expect(app.services.imageFiles.getFileNames()).toHaveLength(2);
  });

  it("fills in the same link again after the field was cleared", async () => {
    const app = await renderApp();
    await emitShare(app, { text: SHARED_URL });
    await pressButton("Clear the link");

    await emitShare(app, { text: SHARED_URL });

    expect(getField("url")).toHaveDisplayValue(SHARED_URL);
  });

  it("keeps the typed question when Android repeats the share after a restart", async () => {
    const firstApp = await renderApp();
    await emitShare(firstApp, { text: SHARED_URL });
    fillFields({ question: "Half a quest" });
    const shareIntent = createColdShare({ text: SHARED_URL });

    await firstApp.restart({ services: { ...firstApp.services, shareIntent } });

    expect(getField("question")).toHaveDisplayValue("Half a quest");
  });

  it("saves the form of the previous run on a cold start", async () => {
    const firstApp = await renderForm({ question: "Half a quest" });
    const shareIntent = createColdShare({ text: SHARED_URL });

    const { store } = await firstApp.restart({ services: { ...firstApp.services, shareIntent } });

    expect(selectDrafts(store.getState())).toMatchObject([{ question: "Half a quest" }]);
  });

  it("never says saved when the storage write fails", async () => {
    const app = await renderForm({ question: "Half a quest" });
    app.services.storage.failWrites();

    await emitShare(app, { text: SHARED_URL });

    expect(screen.queryByText(/saved/)).toBeNull();
    expect(screen.getByText(/It stays in Drafts until you close the app/)).toBeOnTheScreen();
  });

  it("keeps an image that was still importing when the next share came", async () => {
    const app = await renderApp();
    const slowImport = createDeferred();
    app.services.imageFiles.importImage.mockReturnValueOnce(slowImport.promise);
    await emitShare(app, { imageUris: ["file:///shared/slow.png"] });
    await emitShare(app, { text: SHARED_URL });

    slowImport.resolve([{ fileName: "slow.jpg", width: 10, height: 20 }]);
    await advanceTime(100);

    expect(selectDrafts(app.store.getState())).toMatchObject([
      { screenshots: [{ fileName: "slow.jpg" }] },
    ]);
    expect(screen.getByText("0 of 5")).toBeOnTheScreen();
  });
});
