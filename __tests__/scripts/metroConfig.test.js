import { execFileSync } from "node:child_process";

test.each(["./metro.config.js", "./dev/metro.config.js"])(
  "under %s, builds for different backup servers share nothing in the cache",
  (config) => {
    const versions = ["", "https://one.example", "https://two.example"].map((address) =>
      execFileSync(process.execPath, ["--print", `require("${config}").cacheVersion`], {
        env: { ...process.env, EXPO_PUBLIC_BACKUP_URL: address },
        encoding: "utf8",
      }),
    );
    expect(new Set(versions).size).toBe(3);
  },
);
