import Constants from "expo-constants";

const DEVELOPMENT_API_PORT = 8080;

/** In development the server defaults to the computer that runs Metro: localhost is the phone. */
export function getApiBaseUrl({ configuredUrl, isDevelopment }) {
  if (isDevelopment && !configuredUrl) {
    const metroHost = Constants.expoConfig.hostUri.replace(/:\d+$/, "");
    return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
  }
  if (!isDevelopment && !configuredUrl?.startsWith("https://")) {
    throw new Error("EXPO_PUBLIC_API_URL must be an https URL in a release build");
  }
  return configuredUrl.replace(/\/+$/, "");
}
