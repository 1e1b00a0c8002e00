import { act, fireEvent, screen } from "@testing-library/react-native";

import { createReportForm } from "@/lib/report/report-form";
import { draftSaved, selectDrafts } from "@/lib/store/drafts-slice";
import { advanceTime, renderApp } from "@tests/support/render-app";

import {
  buildScreenshot,
  createFilesFor,
  createReportApi,
  fillFields,
  getField,
  openTab,
  pressButton,
  REF_CODE,
  removeFirstScreenshot,
  renderForm,
  VALID_FIELDS,
} from "./support";

const EMPTY_TEXT = "No drafts. Use Save draft to finish a report later.";
const DRAFT_NAME = /Do antibiotics cure a cold/;
const FIELDS_WITH_SCREENSHOT = { ...VALID_FIELDS, screenshots: [buildScreenshot("a.jpg")] };

function renderDraft(fields) {
  return renderApp({
    url: "/drafts",
    api: createReportApi(),
    services: { imageFiles: createFilesFor(fields.screenshots ?? []) },
    actions: [draftSaved(createReportForm(fields))],
  });
}

async function requestDeletion() {
  fireEvent(screen.getByRole("button", { name: DRAFT_NAME }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await advanceTime(100);
}

describe("Save draft", () => {
  it("acceptance check 4: lists the draft after a restart and restores its fields", async () => {
    const app = await renderForm();
    fillFields({ url: VALID_FIELDS.url, question: VALID_FIELDS.question });
    await pressButton("Save draft");

    await app.restart({ url: "/drafts" });
    await pressButton(DRAFT_NAME);

    expect(getField("url")).toHaveDisplayValue(VALID_FIELDS.url);
    expect(getField("question")).toHaveDisplayValue(VALID_FIELDS.question);
  });

  it("empties the form, so that the next report is another draft", async () => {
    const { store } = await renderForm(VALID_FIELDS);
    await pressButton("Save draft");
    await openTab(/New report/);
    expect(getField("url")).toHaveDisplayValue("");

    fillFields({ question: "Another question" });
    await pressButton("Save draft");

    expect(selectDrafts(store.getState())).toHaveLength(2);
  });

  it("refuses an empty form", async () => {
    const { store } = await renderForm({ question: "  " });

    await pressButton("Save draft");

    expect(screen.getByText("Nothing to save yet")).toBeOnTheScreen();
    expect(selectDrafts(store.getState())).toEqual([]);
  });

  it("never says saved when the storage write fails, and keeps the form", async () => {
    const { services, store } = await renderForm(VALID_FIELDS);
    services.storage.failWrites();

    await pressButton("Save draft");

    expect(screen.queryByText(/saved/i)).toBeNull();
    expect(screen.getByText("Couldn't store the draft")).toBeOnTheScreen();
    expect(getField("question")).toHaveDisplayValue(VALID_FIELDS.question);
    expect(selectDrafts(store.getState())).toEqual([]);
  });

  it("updates a reopened draft instead of adding another", async () => {
    const { store } = await renderDraft(VALID_FIELDS);
    await pressButton(DRAFT_NAME);
    fillFields({ description: "Seen in a group chat" });

    await pressButton("Save draft");

    expect(selectDrafts(store.getState())).toMatchObject([{ description: "Seen in a group chat" }]);
  });

  it("deletes a removed screenshot's file only once the draft no longer has it", async () => {
    const { services } = await renderDraft(FIELDS_WITH_SCREENSHOT);
    await pressButton(DRAFT_NAME);
    await removeFirstScreenshot();
    expect(services.imageFiles.getFileNames()).toEqual(["a.jpg"]);

    await pressButton("Save draft");

    expect(services.imageFiles.getFileNames()).toEqual([]);
  });
});

describe("Drafts", () => {
  it("says when there are none", async () => {
    await renderApp({ url: "/drafts" });

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it("shows the link of a draft without a question, its age and its screenshot count", async () => {
    await renderDraft({ url: VALID_FIELDS.url, screenshots: [buildScreenshot("a.jpg")] });

    expect(screen.getByText("news.example/article/42")).toBeOnTheScreen();
    expect(screen.getByText("Just now · 1 screenshot")).toBeOnTheScreen();
  });

  it("brings a draft's age up to date on the next visit", async () => {
    await renderDraft(VALID_FIELDS);
    await openTab(/Search/);
    jest.setSystemTime(Date.now() + 5 * 60_000);

    await openTab(/Drafts/);

    expect(screen.getByText("5 minutes ago · No screenshots")).toBeOnTheScreen();
  });

  it("reopens a draft with an invalid URL as editable", async () => {
    await renderDraft({ ...VALID_FIELDS, url: "not a link" });
    await pressButton(DRAFT_NAME);
    expect(getField("url")).toHaveDisplayValue("not a link");

    fillFields({ url: VALID_FIELDS.url });
    await pressButton("Report");

    expect(screen.getByText(REF_CODE)).toBeOnTheScreen();
  });

  it("sends a draft whose image file is missing once that screenshot is removed", async () => {
    const { api, services } = await renderDraft(FIELDS_WITH_SCREENSHOT);
    services.imageFiles.deleteFile("a.jpg");
    await pressButton(DRAFT_NAME);
    await pressButton("Report");
    expect(screen.getByText("File missing")).toBeOnTheScreen();
    expect(screen.getByText("A screenshot is no longer on this phone")).toBeOnTheScreen();

    await removeFirstScreenshot();
    await pressButton("Report");

    expect([...api.reports.values()]).toMatchObject([{ images: [] }]);
  });

  it("saves a half-filled form before opening another draft", async () => {
    const actions = [draftSaved(createReportForm(VALID_FIELDS), "2025-01-01T00:00:00Z")];
    const { store } = await renderForm({ question: "Half a quest" }, { url: "/drafts", actions });

    await pressButton(DRAFT_NAME);

    const actual = selectDrafts(store.getState()).map(({ question }) => question);
    expect(actual).toEqual(["Half a quest", VALID_FIELDS.question]);
  });

  it("keeps unsaved edits when their own draft is opened again", async () => {
    await renderDraft(VALID_FIELDS);
    await pressButton(DRAFT_NAME);
    fillFields({ description: "An unsaved edit" });
    await openTab(/Drafts/);

    await pressButton(DRAFT_NAME);

    expect(getField("description")).toHaveDisplayValue("An unsaved edit");
  });
});

describe("deleting a draft", () => {
  it("removes it with its files after a confirmation", async () => {
    const { services } = await renderDraft(FIELDS_WITH_SCREENSHOT);
    await requestDeletion();

    await pressButton("Delete draft");

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(services.imageFiles.getFileNames()).toEqual([]);
  });

  it("keeps it without a confirmation", async () => {
    await renderDraft(VALID_FIELDS);
    await requestDeletion();

    await pressButton("Keep it");

    expect(screen.getByRole("button", { name: DRAFT_NAME })).toBeOnTheScreen();
  });

  it("keeps it and says so when the storage write fails", async () => {
    const { services } = await renderDraft(FIELDS_WITH_SCREENSHOT);
    await requestDeletion();
    act(() => services.storage.failWrites());

    await pressButton("Delete draft");

    expect(screen.getByText("Couldn't delete the draft. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: DRAFT_NAME })).toBeOnTheScreen();
  });

  it("leaves the form that has it open able to send", async () => {
    const { api } = await renderDraft(FIELDS_WITH_SCREENSHOT);
    await pressButton(DRAFT_NAME);
    await openTab(/Drafts/);
    await requestDeletion();
    await pressButton("Delete draft");

    await openTab(/New report/);
    await pressButton("Report");

    expect([...api.reports.values()]).toMatchObject([{ images: [{ storageKey: "key-1" }] }]);
  });
});
