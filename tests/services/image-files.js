import { limitSize, MAX_IMAGE_EDGE, splitImage } from "@/lib/report/image-parts";

const DEFAULT_SOURCE_SIZE = { width: 1000, height: 2000 };

/**
 * In-memory screenshot files, named screenshot-1.jpg, screenshot-2.jpg and so on.
 * `setSourceSize(uri, null)` makes a source image undecodable.
 */
export function createImageFiles() {
  const fileNames = new Set();
  const sourceSizesByUri = new Map();
  let importedFileCount = 0;

  function storePart(crop) {
    importedFileCount += 1;
    const fileName = `screenshot-${importedFileCount}.jpg`;
    fileNames.add(fileName);
    return { fileName, ...limitSize(crop, MAX_IMAGE_EDGE) };
  }

  return {
    importImage: jest.fn(async (sourceUri, maxPartCount) => {
      const size = sourceSizesByUri.get(sourceUri);
      if (size === null) {
        throw new Error(`cannot decode ${sourceUri}`);
      }
      return splitImage(size ?? DEFAULT_SOURCE_SIZE, maxPartCount).map(storePart);
    }),
    getUri: jest.fn((fileName) => `file:///screenshots/${fileName}`),
    hasFile: (fileName) => fileNames.has(fileName),
    deleteFile: (fileName) => fileNames.delete(fileName),
    createUploadPart: jest.fn((fileName) => fileName),

    addFile: (fileName) => fileNames.add(fileName),
    getFileNames: () => [...fileNames],
    setSourceSize: (sourceUri, size) => sourceSizesByUri.set(sourceUri, size),
  };
}
