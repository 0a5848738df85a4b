// Reads what `npm run build` made.
import { readFileSync } from "node:fs";
import { join } from "node:path";

const read = (path) => readFileSync(join(__dirname, "../../dist/release", path));
const HERMES_MAGIC = "c61fbc03c103191f";

describe.each(["ios", "android"])("the %s release", (platform) => {
  const { bundle } = JSON.parse(read("metadata.json")).fileMetadata[platform];
  const { sources } = JSON.parse(read(`${bundle}.map`));
  const ownFiles = sources.filter((path) => !path.includes("node_modules"));

  test("is Hermes bytecode", () => {
    expect(read(bundle).subarray(0, 8).toString("hex")).toBe(HERMES_MAGIC);
  });

  test("holds the app, and of dev/ and the tests only the phone's Notifier", () => {
    expect(ownFiles).toContain("/launch.js");
    expect(ownFiles.filter((path) => /^\/(dev|test|__tests__|scripts)\//.test(path))).toEqual([
      "/dev/localNotifier.js",
    ]);
  });

  test.each(["dayhueDev", "standin:", "Slept badly and it showed"])(
    "has no trace of %p",
    (text) => {
      expect(read(bundle).includes("How was your day?")).toBe(true);
      expect(read(bundle).includes(text)).toBe(false);
    },
  );

  test("takes its icons one by one", () => {
    const icons = sources.filter((path) => /lucide-react-native\/.*\/icons\//.test(path));
    expect(icons.length).toBeGreaterThan(40);
    expect(icons.length).toBeLessThan(200);
  });
});
