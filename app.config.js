const { version } = require("./package.json");

const APP_ID = "app.dayhue.journal";
// The stores want a higher one with every upload.
const BUILD = 1;
const LIGHT_PAGE = "#F6F6F6";
const DARK_PAGE = "#0E0E10";
const CAMERA_REASON = "Dayhue uses the camera to take photos for your journal.";

module.exports = {
  name: "Dayhue",
  slug: "dayhue",
  version,
  scheme: "dayhue",
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Otherwise a new iPhone would get the journal without its settings.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD,
    // Without it a reminder may come an hour late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Libraries and the template add these. Photos come through the system's picker.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: DARK_PAGE,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    // The words are English, and a mirrored page would not match the drawings on it.
    ["expo-localization", { supportsRTL: false }],
    "expo-sqlite",
    require.resolve("./scripts/withBackupRules"),
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 96,
        backgroundColor: LIGHT_PAGE,
        dark: { image: "./assets/mark.png", backgroundColor: DARK_PAGE },
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#36B767" }],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Dayhue adds the photos you choose to your journal.",
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Dayhue pins a day to where you are, only when you ask it to.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Apple wants a reason because the library links Core Motion. It is never asked for.
        motionUsagePermission: "Dayhue does not use your motion activity.",
      },
    ],
    [
      "expo-local-authentication",
      { faceIDPermission: "Dayhue uses Face ID to unlock your journal." },
    ],
  ],
};
