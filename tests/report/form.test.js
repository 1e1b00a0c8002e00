import { fireEvent, screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { Platform } from "react-native";

import { selectDrafts } from "@/lib/store/drafts-slice";
import { addCleanup } from "@tests/support/cleanups";

import {
  buildScreenshot,
  emitShare,
  fillFields,
  getField,
  pressButton,
  renderForm,
  VALID_FIELDS,
} from "./support";

jest.mock("expo-clipboard", () => ({
  getStringAsync: jest.fn(),
  getUrlAsync: jest.fn(),
  hasStringAsync: jest.fn(),
}));

describe("validation", () => {
  it("acceptance check 3: refuses a 5-character question and sends nothing", async () => {
    const { api } = await renderForm();
    fillFields({ ...VALID_FIELDS, question: "True?" });

    await pressButton("Report");

    expect(screen.getByText("Question must be at least 10 characters")).toBeOnTheScreen();
    expect(api.getRequests("POST /reports")).toEqual([]);
  });

  it("focuses the first invalid field", async () => {
    await renderForm({ url: VALID_FIELDS.url });
    // The TextInput mock has one focus() for all instances, which records each call's receiver.
    const { focus } = getField("url").parent.instance;

    await pressButton("Report");

    expect(focus.mock.contexts.at(-1).props["aria-label"]).toBe("Your question");
  });

  it("waits with an error until the field is left", async () => {
    await renderForm();
    fillFields({ email: "reader@" });
    expect(screen.queryByText("Enter a valid e-mail address")).toBeNull();

    fireEvent(getField("email"), "blur");

    expect(screen.getByText("Enter a valid e-mail address")).toBeOnTheScreen();
  });

  it("removes an error as soon as the field is valid", async () => {
    await renderForm({ ...VALID_FIELDS, question: "True?" });
    await pressButton("Report");

    fillFields({ question: "Is it really true?" });

    expect(screen.queryByText("Question must be at least 10 characters")).toBeNull();
  });

  it("counts an emoji as one character", async () => {
    await renderForm({ question: "True? 🤔" });

    expect(screen.getByText("7 / 300")).toBeOnTheScreen();
  });

  it("accepts a link without a scheme and an address with a trailing space", async () => {
    const { api } = await renderForm({
      ...VALID_FIELDS,
      url: " News.Example/Story ",
      email: "reader@mail.example ",
    });

    await pressButton("Report");

    expect(api.getRequests("POST /reports")[0].body).toMatchObject({
      url: "https://news.example/Story",
      email: "reader@mail.example",
    });
  });
});

describe("a notice", () => {
  it("makes room for the keyboard when a field gains focus", async () => {
    await renderForm();
    await pressButton("Save draft");

    fireEvent(getField("question"), "focus");

    expect(screen.queryByText("Nothing to save yet")).toBeNull();
  });
});

describe("Paste", () => {
  function setClipboard({ text = "", url = null }) {
    Clipboard.hasStringAsync.mockResolvedValue(text !== "");
    Clipboard.getStringAsync.mockResolvedValue(text);
    Clipboard.getUrlAsync.mockResolvedValue(url);
  }

  it("puts the copied link in its field and the text around it in the description", async () => {
    setClipboard({ text: "Big headline https://news.example/a" });
    await renderForm({ description: "From a group chat" });

    await pressButton("Paste");

    expect(getField("url")).toHaveDisplayValue("https://news.example/a");
    expect(getField("description").props.value).toBe("From a group chat\nBig headline");
  });

  it("takes a link that iOS holds as a URL item", async () => {
    await renderForm();
    const replacedProperty = jest.replaceProperty(Platform, "OS", "ios");
    addCleanup(() => replacedProperty.restore());
    setClipboard({ url: VALID_FIELDS.url });

    await pressButton("Paste");

    expect(getField("url")).toHaveDisplayValue(VALID_FIELDS.url);
  });

  it("also splits text that the system's menu pastes into the link field", async () => {
    await renderForm();

    fillFields({ url: "Big headline https://news.example/a" });

    expect(getField("url")).toHaveDisplayValue("https://news.example/a");
    expect(getField("description")).toHaveDisplayValue("Big headline");
  });

  it("says when the clipboard is empty", async () => {
    setClipboard({});
    await renderForm();

    await pressButton("Paste");

    expect(screen.getByText("Nothing to paste. Copy a link first.")).toBeOnTheScreen();
  });
});

describe("unsaved content", () => {
  it("survives the app being killed", async () => {
    const app = await renderForm({ screenshots: [buildScreenshot("a.jpg")] });
    fillFields({ question: "Half a quest" });

    await app.restart({ url: "/report" });

    expect(getField("question")).toHaveDisplayValue("Half a quest");
    expect(screen.getByRole("button", { name: "Screenshot 1, 0 marks" })).toBeOnTheScreen();
  });

  it("stays when Start over is not confirmed", async () => {
    await renderForm(VALID_FIELDS);

    await pressButton("Start over");
    await pressButton("Keep editing");

    expect(getField("question")).toHaveDisplayValue(VALID_FIELDS.question);
  });

  it("of a share is not offered to a Start over question that was already open", async () => {
    const app = await renderForm(VALID_FIELDS);
    await pressButton("Start over");

    await emitShare(app, { text: "https://other.example/post" });

    expect(screen.queryByText("Start over?")).toBeNull();
  });

  it("is removed with its files when Start over is confirmed", async () => {
    const app = await renderForm({ ...VALID_FIELDS, screenshots: [buildScreenshot("a.jpg")] });

    await pressButton("Start over");
    await pressButton("Clear the form");

    expect(getField("question")).toHaveDisplayValue("");
    expect(app.services.imageFiles.getFileNames()).toEqual([]);
    expect(selectDrafts(app.store.getState())).toEqual([]);
  });
});
