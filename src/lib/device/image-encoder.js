import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { limitSize, MAX_IMAGE_BYTES, MAX_IMAGE_EDGE, splitImage } from "@/lib/report/image-parts";

// Tried in order until the file fits MAX_IMAGE_BYTES. The last one fits even pure noise.
const ENCODER_SETTINGS = [
  { maxEdge: MAX_IMAGE_EDGE, quality: 0.85 },
  { maxEdge: MAX_IMAGE_EDGE, quality: 0.65 },
  { maxEdge: 1600, quality: 0.55 },
  { maxEdge: 1000, quality: 0.5 },
];

// Bitmaps are released explicitly: the garbage collector does not see their native memory.
async function withRenderedImage(context, consumeImage) {
  let image;
  try {
    image = await context.renderAsync();
    return await consumeImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

async function encodePart(sourceImage, crop, temporaryFiles) {
  for (const { maxEdge, quality } of ENCODER_SETTINGS) {
    const context = ImageManipulator.manipulate(sourceImage)
      .crop(crop)
      .resize(limitSize(crop, maxEdge));
    const { uri, width, height } = await withRenderedImage(context, (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
    );
    if ((await temporaryFiles.getByteCount(uri)) <= MAX_IMAGE_BYTES) {
      return { uri, width, height };
    }
    temporaryFiles.deleteFile(uri);
  }
  throw new Error(`JPEG of ${crop.width}x${crop.height} px exceeds ${MAX_IMAGE_BYTES} bytes`);
}

/**
 * Encodes an image as at most `maxPartCount` temporary JPEG files within the upload limits.
 * Decoding applies the EXIF orientation and encoding drops all metadata.
 *
 * @param {{ getByteCount: (uri: string) => number | Promise<number>, deleteFile: (uri: string) => void }} temporaryFiles
 * @returns {Promise<{ uri: string, width: number, height: number }[]>}
 */
export function encodeImage(sourceUri, maxPartCount, temporaryFiles) {
  // The size comes from the rendered bitmap: a share can report none, or the size before rotation.
  return withRenderedImage(ImageManipulator.manipulate(sourceUri), async (sourceImage) => {
    const parts = [];
    for (const crop of splitImage(sourceImage, maxPartCount)) {
      parts.push(await encodePart(sourceImage, crop, temporaryFiles));
    }
    return parts;
  });
}
