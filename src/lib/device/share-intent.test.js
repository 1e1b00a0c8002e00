import { renderHook } from "@testing-library/react-native";
import { useShareIntent } from "expo-share-intent";
import { Platform } from "react-native";

import { redirectSystemPath } from "@/app/+native-intent";
import { shareIntent } from "@/lib/device/share-intent";
import { addCleanup } from "@tests/support/cleanups";

jest.mock("expo-share-intent", () => ({ useShareIntent: jest.fn() }));

function readShare({
  text = null,
  webUrl = null,
  files = null,
  error = null,
  type = text || files ? "media" : null,
}) {
  useShareIntent.mockReturnValue({
    hasShareIntent: Boolean(text || files),
    shareIntent: { text, webUrl, files, type },
    error,
  });
  return renderHook(shareIntent.useShare).result.current.share;
}

describe("shareIntent", () => {
  it("has no share until one arrives", () => {
    expect(readShare({})).toBeNull();
  });

  it("takes the whole text and not the library's truncated link", () => {
    const text = "https://news.example/7,114883,tytuł.html";

    expect(readShare({ text, webUrl: "https://news.example/7" })).toEqual({ text, imageUris: [] });
  });

  it("takes only the images among shared files", () => {
    const files = [
      { path: "file:///a.png", mimeType: "image/png", width: null, height: null, fileName: null },
      { path: "file:///b.pdf", mimeType: "application/pdf" },
      { path: "file:///c", mimeType: null },
    ];

    expect(readShare({ files })).toEqual({ text: "", imageUris: ["file:///a.png"] });
  });

  it.each([
    ["android", "file:///cache/100% true #1.png"],
    ["ios", "file:///cache/100%25%20true%20%231.png"],
  ])("gives an image path from %s as a percent-encoded URI", (platform, path) => {
    const replacedProperty = jest.replaceProperty(Platform, "OS", platform);
    addCleanup(() => replacedProperty.restore());

    const { imageUris } = readShare({ files: [{ path, mimeType: "image/png" }] });

    expect(imageUris).toEqual(["file:///cache/100%25%20true%20%231.png"]);
  });

  it("turns a share with neither text nor files into an empty share", () => {
    expect(readShare({ type: "media" })).toEqual({ text: "", imageUris: [] });
  });

  it("turns a native error into an empty share", () => {
    expect(readShare({ error: "empty uri" })).toEqual({ text: "", imageUris: [] });
  });

  it("keeps a share while the app is in the background", () => {
    readShare({});

    expect(useShareIntent).toHaveBeenLastCalledWith({ resetOnBackground: false });
  });
});

describe("redirectSystemPath", () => {
  const shareUrl = "lakmus://dataUrl=lakmusShareKey#weburl";

  it("starts on the form after a cold share on iOS", () => {
    expect(redirectSystemPath({ path: shareUrl, initial: true })).toBe("/report");
  });

  it("does not navigate on a warm share", () => {
    expect(redirectSystemPath({ path: shareUrl, initial: false })).toBeNull();
  });

  it("leaves a verdict link alone", () => {
    const path = "lakmus://verdict/42";

    expect(redirectSystemPath({ path, initial: true })).toBe(path);
  });
});
