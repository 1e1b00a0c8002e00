import * as ImagePicker from "expo-image-picker";

import { photoPicker } from "@/lib/device/photo-picker";

jest.mock("expo-image-picker", () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

describe("photoPicker", () => {
  it.each([
    [{ granted: true, accessPrivileges: "all" }, true],
    [{ granted: false, accessPrivileges: "limited" }, true],
    [{ granted: false, accessPrivileges: "none" }, false],
  ])("reads the permission %j as %s", async (permission, expected) => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(permission);
    ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(permission);

    expect(await photoPicker.requestPermission()).toBe(expected);
    expect(await photoPicker.hasPermission()).toBe(expected);
  });

  it("picks images up to the limit", async () => {
    const assets = [{ uri: "file:///a.heic" }, { uri: "file:///b.png" }];
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    expect(await photoPicker.pickImages(3)).toEqual(["file:///a.heic", "file:///b.png"]);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ mediaTypes: ["images"], selectionLimit: 3 }),
    );
  });

  it("returns no images when the picker is canceled", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickImages(3)).toEqual([]);
  });

  it.each([
    [{ canceled: false, assets: [{ uri: "file:///a.png" }] }, ["file:///a.png"]],
    [{ code: "ERR_PICK", message: "failed" }, []],
    [null, []],
  ])("reads the pending result %j", async (result, expected) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.getPendingImages()).toEqual(expected);
  });
});
