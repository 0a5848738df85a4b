const { version } = require("./package.json");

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
  ios: { bundleIdentifier: "app.dayhue.journal", supportsTablet: true },
  android: {
    package: "app.dayhue.journal",
    // Photos come through the system's picker, so the app never asks to read the library.
    blockedPermissions: [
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
    "expo-localization",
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
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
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
      },
    ],
    [
      "expo-local-authentication",
      { faceIDPermission: "Dayhue uses Face ID to unlock your journal." },
    ],
  ],
};
