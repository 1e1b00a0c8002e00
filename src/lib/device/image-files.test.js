import { imageFiles } from "@/lib/device/image-files";

const mockDevice = {};

// Like the real module: move() is asynchronous and needs its directory, and delete() throws on a missing file.
jest.mock("expo-file-system", () => {
  const joinPath = (parts) => parts.map((part) => part.uri ?? part).join("/");
  class Directory {
    constructor(...parts) {
      this.uri = joinPath(parts);
    }
    create({ idempotent }) {
      if (mockDevice.directories.has(this.uri) && !idempotent) throw new Error("directory exists");
      mockDevice.directories.add(this.uri);
    }
  }
  class File {
    constructor(...parts) {
      this.uri = joinPath(parts);
    }
    get exists() {
      return mockDevice.byteCounts.has(this.uri);
    }
    get size() {
      return mockDevice.byteCounts.get(this.uri);
    }
    delete() {
      if (!mockDevice.byteCounts.delete(this.uri)) throw new Error("file does not exist");
    }
    async move(destination) {
      await new Promise((resolve) => setTimeout(resolve));
      if (!mockDevice.directories.has(destination.uri.replace(/\/[^/]+$/, ""))) {
        throw new Error("directory does not exist");
      }
      mockDevice.byteCounts.set(destination.uri, this.size);
      this.delete();
    }
  }
  const Paths = {
    appleSharedContainers: { "group.lakmus": new Directory("file:///app-group/") },
    cache: new Directory("file:///cache/"),
    get document() {
      return new Directory(mockDevice.documentUri);
    },
  };
  return { Directory, File, Paths };
});

// Like the real module: resize() also scales up, and each rendered bitmap must be released.
jest.mock("expo-image-manipulator", () => {
  function renderImage({ width, height }) {
    mockDevice.bitmapCount += 1;
    return {
      width,
      height,
      release: () => (mockDevice.bitmapCount -= 1),
      async saveAsync({ format, compress }) {
        const uri = `file:///cache/${(mockDevice.savedCount += 1)}.${format}`;
        mockDevice.byteCounts.set(uri, width * height * compress * mockDevice.bytesPerPixel);
        return { uri, width, height };
      },
    };
  }
  function createContext(size) {
    return {
      crop: createContext,
      resize: createContext,
      release() {},
      async renderAsync() {
        if (!size) throw new Error("image cannot be decoded");
        return renderImage(size);
      },
    };
  }
  return {
    SaveFormat: { JPEG: "jpeg" },
    ImageManipulator: {
      manipulate: (source) =>
        createContext(typeof source === "string" ? mockDevice.sourceSize : source),
    },
  };
});

beforeEach(() => {
  Object.assign(mockDevice, {
    bitmapCount: 0,
    byteCounts: new Map(),
    bytesPerPixel: 0.2,
    directories: new Set(),
    documentUri: "file:///container-1/Documents",
    savedCount: 0,
    sourceSize: { width: 3000, height: 4000 },
  });
});

function importImage(maxPartCount = 5) {
  return imageFiles.importImage("file:///library/photo.heic", maxPartCount);
}

describe("imageFiles", () => {
  it("stores a photo with a long edge of 2,000 px", async () => {
    const [part] = await importImage();

    expect(part).toMatchObject({ width: 1500, height: 2000 });
    expect(imageFiles.hasFile(part.fileName)).toBe(true);
  });

  it("does not enlarge a small image", async () => {
    mockDevice.sourceSize = { width: 600, height: 400 };

    expect(await importImage()).toMatchObject([{ width: 600, height: 400 }]);
  });

  it("compresses further until the file fits, and leaves no other file", async () => {
    mockDevice.bytesPerPixel = 1.2;

    const [{ fileName }] = await importImage();

    expect([...mockDevice.byteCounts.keys()]).toEqual([imageFiles.getUri(fileName)]);
    expect(mockDevice.byteCounts.get(imageFiles.getUri(fileName))).toBeLessThanOrEqual(1_500_000);
  });

  it("cuts a scrolling screenshot into readable parts", async () => {
    mockDevice.sourceSize = { width: 1080, height: 7000 };

    const parts = await importImage();

    expect(parts).toHaveLength(3);
    expect(Math.min(...parts.map(({ width }) => width))).toBeGreaterThan(800);
  });

  it.each([
    ["deletes the share extension's copy", "file:///app-group/shared.png", false],
    ["deletes the picker's copy", "file:///cache/ImagePicker/photo.jpg", false],
    ["keeps a source that belongs to the user", "file:///pictures/photo.png", true],
  ])("%s", async (_name, sourceUri, expectedToExist) => {
    mockDevice.byteCounts.set(sourceUri, 1000);

    await imageFiles.importImage(sourceUri, 1);

    expect(mockDevice.byteCounts.has(sourceUri)).toBe(expectedToExist);
  });

  it("releases every bitmap", async () => {
    await importImage();

    expect(mockDevice.bitmapCount).toBe(0);
  });

  it("rejects an image that cannot be decoded", async () => {
    mockDevice.sourceSize = null;

    await expect(importImage()).rejects.toThrow("cannot be decoded");
  });

  it("follows the document directory when an update moves it", async () => {
    const [{ fileName }] = await importImage();
    mockDevice.documentUri = "file:///container-2/Documents";

    expect(imageFiles.getUri(fileName)).toBe(
      `file:///container-2/Documents/screenshots/${fileName}`,
    );
  });

  it("deletes a file, and ignores one that is already gone", async () => {
    const [{ fileName }] = await importImage();

    imageFiles.deleteFile(fileName);
    imageFiles.deleteFile(fileName);

    expect(imageFiles.hasFile(fileName)).toBe(false);
  });

  it("gives an upload part the type that Android needs", () => {
    expect(imageFiles.createUploadPart("a.jpg")).toEqual({
      uri: "file:///container-1/Documents/screenshots/a.jpg",
      name: "a.jpg",
      type: "image/jpeg",
    });
  });
});
