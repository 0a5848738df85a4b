// What jest-expo leaves out of a phone's native side, or answers with nothing.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native-webview", () => {
  const { Component, createElement } = require("react");
  class WebView extends Component {
    postMessage() {}
    render() {
      return createElement("WebView", { ...this.props, testID: "web view" });
    }
  }
  return { WebView };
});

// Metro takes the sheet's source. In its CommonJS build a worklet captures all of React Native.
jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/src"));
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

// FlashList draws nothing until it has measured, and its own set-up for Jest does not load.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(200),
  };
});

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US" }],
  getCalendars: () => [{ timeZone: "UTC", firstWeekday: 2, uses24hourClock: true }],
}));

jest.mock("expo-crypto", () => {
  const { webcrypto } = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
    getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
    randomUUID: () => webcrypto.randomUUID(),
  };
});

// Real SQLite. As on a phone, opening it again gives the connection that is already open.
jest.mock("expo-sqlite", () => {
  const opening = require("../ports/sqlite")
    .createSqlite(":memory:")
    .open()
    .then(({ exec, run, all, close }) => ({
      execAsync: exec,
      runAsync: run,
      getAllAsync: jest.fn(all),
      closeAsync: close,
    }));
  return { openDatabaseAsync: () => opening };
});

// A build of its own, and not Expo Go.
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare", expoConfig: require("../../app.config") },
}));
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));

const keychain = new Map();
const answering = (answer) => jest.fn(async () => answer);

// The libraries' own JavaScript runs above these, and checks what the adapters give it.
Object.assign(globalThis.expo.modules, {
  ExpoCamera: { getCameraPermissionsAsync: answering({ granted: true }) },
  ExpoDocumentPicker: { getDocumentAsync: answering({ canceled: true, assets: null }) },
  ExpoNavigationBar: { setStyle: answering(), setHidden: answering() },
  ExpoNetwork: { getNetworkStateAsync: answering({ isConnected: false }) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: answering() },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: answering({ granted: true }),
    requestPermissionsAsync: answering({ granted: true }),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: answering(),
    cancelScheduledNotificationAsync: answering(),
    cancelAllScheduledNotificationsAsync: answering(),
  },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, removeListeners() {} },
  ExponentImagePicker: { launchImageLibraryAsync: answering({ canceled: true, assets: null }) },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (name) => keychain.get(name) ?? null,
    setValueWithKeyAsync: async (value, name) => keychain.set(name, value),
    deleteValueWithKeyAsync: async (name) => keychain.delete(name),
  },
  ExpoSharing: { shareAsync: answering() },
  ExpoSystemUI: { setBackgroundColorAsync: answering() },
  ExpoUI: { getMaterialColors: () => ({}) },
});

// Hermes lacks these, and ESLint cannot keep a library from them.
Reflect.deleteProperty(Array.prototype, "toSorted");
for (const name of ["ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"]) {
  delete Intl[name];
}
