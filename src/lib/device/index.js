import AsyncStorage from "@react-native-async-storage/async-storage";

import { getApiBaseUrl } from "./api-base-url";
import { createCrashReporter } from "./crash-reporter";
import { imageFiles } from "./image-files";
import { linking } from "./linking";
import { createNetwork } from "./network";
import { outgoingShare } from "./outgoing-share";
import { photoPicker } from "./photo-picker";
import { secureStorage } from "./secure-storage";
import { shareIntent } from "./share-intent";

/** Everything that only a phone has. Other entry points pass the app stand-ins of the same shape. */
export function createDeviceServices() {
  return {
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    apiBaseUrl: getApiBaseUrl({
      configuredUrl: process.env.EXPO_PUBLIC_API_URL,
      isDevelopment: __DEV__,
    }),
    imageFiles,
    linking,
    network: createNetwork(),
    outgoingShare,
    photoPicker,
    secureStorage,
    shareIntent,
    storage: AsyncStorage,
  };
}
