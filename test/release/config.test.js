// Asks Expo what the config plugins would write into the native projects.
import { execFileSync } from "node:child_process";
import { join } from "node:path";

const { ios, android } = JSON.parse(
  execFileSync(process.execPath, ["scripts/expo.mjs", "config", "--type", "introspect", "--json"], {
    cwd: join(__dirname, "../.."),
  }),
)._internal.modResults;

describe("iOS", () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));

  test("gives these reasons alone, each in Dayhue's own words", () => {
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Dayhue/),
      NSFaceIDUsageDescription: expect.stringMatching(/^Dayhue/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Dayhue/),
      NSMotionUsageDescription: expect.stringMatching(/^Dayhue/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Dayhue/),
    });
  });

  test("backs the settings up with the journal", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe("Android", () => {
  const { "uses-permission": permissions, application } = android.manifest.manifest;

  test("declares these permissions alone", () => {
    const kept = permissions.filter(({ $ }) => $["tools:node"] !== "remove");
    expect(kept.map(({ $ }) => $["android:name"].split(".").at(-1)).sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "INTERNET",
      "SCHEDULE_EXACT_ALARM",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ]);
  });

  test("backs up by Dayhue's rules, and not a library's", () => {
    expect(application[0].$).toMatchObject({
      "android:allowBackup": "true",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
      "android:fullBackupContent": "@xml/backup_rules",
    });
  });
});
