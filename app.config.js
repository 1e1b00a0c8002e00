const { version } = require("./package.json");
const { PALETTES } = require("./src/lib/theme/tokens");
const englishSystemText = require("./assets/locales/en.json");

const APPLICATION_ID = process.env.APP_APPLICATION_ID || "app.lakmus";
const MAX_SHARED_IMAGE_COUNT = 5;

/** Returns the host whose /verdict/ links open the app. Verified links need an https server. */
function getAppLinkHost() {
  const publicUrl = process.env.APP_PUBLIC_URL || process.env.EXPO_PUBLIC_API_URL;
  return publicUrl?.startsWith("https://") ? new URL(publicUrl).hostname : null;
}

const appLinkHost = getAppLinkHost();

const verdictIntentFilter = {
  action: "VIEW",
  autoVerify: true,
  category: ["BROWSABLE", "DEFAULT"],
  data: [{ scheme: "https", host: appLinkHost, pathPrefix: "/verdict/" }],
};

// This plugin only uploads source maps, and it fails a native build that has no Sentry project.
const sentryPlugins = process.env.SENTRY_PROJECT ? ["@sentry/react-native/expo"] : [];

module.exports = {
  name: "Lakmus",
  slug: "lakmus",
  scheme: "lakmus",
  version,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: { en: "./assets/locales/en.json", pl: "./assets/locales/pl.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APP_APPLE_TEAM_ID,
    supportsTablet: true,
    associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // Drafts hold e-mail addresses.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: PALETTES.light.primary,
    },
    intentFilters: appLinkHost ? [verdictIntentFilter] : [],
    // Libraries declare these. The system photo picker needs no access to the whole library.
    blockedPermissions: [
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.READ_MEDIA_VIDEO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    "expo-image",
    ["expo-localization", { supportedLocales: ["en", "pl"] }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 96,
        backgroundColor: PALETTES.light.background,
        dark: { backgroundColor: PALETTES.dark.background },
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: englishSystemText.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-share-intent",
      {
        // The web page rule is left out: it reports the page's baseURI in place of its address.
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: MAX_SHARED_IMAGE_COUNT,
        },
        iosShareExtensionName: "Send to Lakmus",
        iosHideView: false,
        androidIntentFilters: ["text/plain", "image/*"],
        androidMultiIntentFilters: ["image/*"],
      },
    ],
    ...sentryPlugins,
  ],
};
