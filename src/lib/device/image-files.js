import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { encodeImage } from "@/lib/device/image-encoder";

const temporaryFiles = {
  getByteCount: (uri) => new File(uri).size,
  deleteFile: (uri) => new File(uri).delete(),
};

function getScreenshotDirectory() {
  return new Directory(Paths.document, "screenshots");
}

function getFile(fileName) {
  return new File(getScreenshotDirectory(), fileName);
}

function deleteIfExists(file) {
  if (file.exists) {
    file.delete();
  }
}

async function storePart({ uri, width, height }) {
  const fileName = `${randomUUID()}.jpg`;
  await new File(uri).move(getFile(fileName));
  return { fileName, width, height };
}

// The picker and the share target hand over a copy with the original's location metadata. It lies
// in the cache, or on iOS in the App Group container, which the system never purges.
function deleteSourceCopy(sourceUri) {
  const directories = [Paths.cache, ...Object.values(Paths.appleSharedContainers)];
  if (directories.some((directory) => sourceUri.startsWith(directory.uri))) {
    deleteIfExists(new File(sourceUri));
  }
}

/** The screenshots of the form and of drafts, in app storage. */
export const imageFiles = {
  /**
   * Compresses the image at `sourceUri` into app storage, as at most `maxPartCount` files.
   *
   * @returns {Promise<{ fileName: string, width: number, height: number }[]>}
   */
  async importImage(sourceUri, maxPartCount) {
    const parts = await encodeImage(sourceUri, maxPartCount, temporaryFiles);
    getScreenshotDirectory().create({ idempotent: true });
    const storedParts = await Promise.all(parts.map(storePart));
    deleteSourceCopy(sourceUri);
    return storedParts;
  },

  getUri(fileName) {
    return getFile(fileName).uri;
  },

  hasFile(fileName) {
    return getFile(fileName).exists;
  },

  deleteFile(fileName) {
    deleteIfExists(getFile(fileName));
  },

  /** Returns the FormData value of a file. Android refuses a part without `type`. */
  createUploadPart(fileName) {
    return { uri: getFile(fileName).uri, name: fileName, type: "image/jpeg" };
  },
};
