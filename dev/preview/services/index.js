import AsyncStorage from "@react-native-async-storage/async-storage";

import { imageFiles } from "./image-files";
import { photoPicker } from "./photo-picker";
import { shareIntent } from "./share-intent";

const DEFAULT_API_URL = "http://localhost:8080";

const network = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    notifyListener();
    window.addEventListener("online", notifyListener);
    window.addEventListener("offline", notifyListener);
    return () => {
      window.removeEventListener("online", notifyListener);
      window.removeEventListener("offline", notifyListener);
    };
  },
};

const secureStorage = {
  getItem: (key) => AsyncStorage.getItem(`secure:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure:${key}`),
};

const linking = {
  openUrl: async (url) => void window.open(url, "_blank", "noopener"),
  openSettings: async () => window.alert("A phone opens the app's system settings here."),
};

/** Browser stand-ins for the services of src/lib/device. */
export function createPreviewServices() {
  return {
    // Playwright sets the global, because each of its tests has a server on another port.
    apiBaseUrl: window.LAKMUS_API_URL ?? (process.env.EXPO_PUBLIC_API_URL || DEFAULT_API_URL),
    crashReporter: { captureError: (error) => console.error(error) },
    imageFiles,
    linking,
    network,
    outgoingShare: { shareText: async (text) => window.alert(text) },
    photoPicker,
    secureStorage,
    shareIntent,
    storage: AsyncStorage,
  };
}
