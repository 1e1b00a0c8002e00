import { uploadImage } from "@/lib/api/report-requests";
import {
  imageUploaded,
  selectStorageKey,
  uploadProgressed,
} from "@/lib/store/report-session-slice";

const RETRY_DELAYS_MS = [300, 900];

export class UploadError extends Error {}

function sleep(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

async function uploadWithRetries({ httpClient, imageFiles }, fileName, onProgress) {
  for (let retryCount = 0; ; retryCount += 1) {
    onProgress(0);
    try {
      return await uploadImage(httpClient, imageFiles.createUploadPart(fileName), onProgress);
    } catch (error) {
      if (retryCount === RETRY_DELAYS_MS.length) {
        throw new UploadError(`upload of ${fileName} failed: ${error.message}`);
      }
      await sleep(RETRY_DELAYS_MS[retryCount]);
    }
  }
}

/**
 * Uploads the screenshots that have no storage key yet, and returns the `images` of a submission.
 *
 * @throws {UploadError} when one screenshot fails on every attempt.
 */
export function uploadScreenshots(screenshots) {
  return async (dispatch, getState, services) => {
    const imageCount = screenshots.length;
    const images = [];
    for (const [imageIndex, { fileName, marks }] of screenshots.entries()) {
      let storageKey = selectStorageKey(getState(), fileName);
      if (!storageKey) {
        storageKey = await uploadWithRetries(services, fileName, (imageFraction) => {
          const fraction = (imageIndex + imageFraction) / imageCount;
          dispatch(uploadProgressed({ imageIndex, imageCount, fraction }));
        });
        dispatch(imageUploaded({ fileName, storageKey }));
      }
      images.push({ storageKey, marks });
    }
    return images;
  };
}
