import { createImageFiles } from "./image-files";
import { createNetwork } from "./network";
import { createPhotoPicker } from "./photo-picker";
import { createShareIntent } from "./share-intent";
import { createStorage } from "./storage";

/** In-memory stand-ins for the services of src/lib/device. */
export function createTestServices(overrides = {}) {
  return {
    apiBaseUrl: "https://lakmus.example",
    crashReporter: { captureError: jest.fn() },
    imageFiles: createImageFiles(),
    linking: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    network: createNetwork(),
    outgoingShare: { shareText: jest.fn(async () => {}) },
    photoPicker: createPhotoPicker(),
    secureStorage: createStorage(),
    shareIntent: createShareIntent(),
    storage: createStorage(),
    ...overrides,
  };
}
