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

async function storePart({ uri, width, height }) {
  const fileName = `${randomUUID()}.jpg`;
  await new File(uri).move(getFile(fileName));
  return { fileName, width, height };
}

// The iOS share extension leaves its copy in the App Group container, which the system never purges.
function deleteSharedCopy(sourceUri) {
  const containers = Object.values(Paths.appleSharedContainers);
  if (containers.some((container) => sourceUri.startsWith(container.uri))) {
    new File(sourceUri).delete();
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
    deleteSharedCopy(sourceUri);
    return storedParts;
  },

  getUri(fileName) {
    return getFile(fileName).uri;
  },

  hasFile(fileName) {
    return getFile(fileName).exists;
  },

  deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },

  /** Returns the FormData value of a file. Android refuses a part without `type`. */
  createUploadPart(fileName) {
    return { uri: getFile(fileName).uri, name: fileName, type: "image/jpeg" };
  },
};
