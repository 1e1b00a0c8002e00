import { encodeImage } from "@/lib/device/image-encoder";

const CACHE_NAME = "screenshots";

const filesByName = new Map();

async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

const temporaryFiles = {
  getByteCount: async (uri) => (await readBlob(uri)).size,
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};

async function storePart({ uri, width, height }) {
  const fileName = `${crypto.randomUUID()}.jpg`;
  const blob = await readBlob(uri);
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${fileName}`, new Response(blob));
  filesByName.set(fileName, { blob, uri });
  return { fileName, width, height };
}

/** Reads the stored files into memory, because the service looks them up synchronously. */
export async function loadImageFiles() {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const blob = await response.blob();
    const fileName = new URL(request.url).pathname.slice(1);
    filesByName.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  }
}

/** Keeps screenshots in the browser's Cache Storage, so that they survive a reload. */
export const imageFiles = {
  async importImage(sourceUri, maxPartCount) {
    const parts = await encodeImage(sourceUri, maxPartCount, temporaryFiles);
    return Promise.all(parts.map(storePart));
  },

  getUri: (fileName) => filesByName.get(fileName)?.uri,

  hasFile: (fileName) => filesByName.has(fileName),

  deleteFile(fileName) {
    filesByName.delete(fileName);
    caches.open(CACHE_NAME).then((cache) => cache.delete(`/${fileName}`));
  },

  createUploadPart: (fileName) =>
    new File([filesByName.get(fileName).blob], fileName, { type: "image/jpeg" }),
};
