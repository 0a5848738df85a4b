// The tests that need PostgreSQL: the server's own, then the app in a browser against the server.
import { spawnSync } from "node:child_process";

function run(command, env) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: "inherit",
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

if (process.env.DATABASE_URL) {
  run("jest --selectProjects server");
  // The address is a path on the test's own site, which passes it on to that test's server.
  run("node scripts/expo.mjs export --platform web --output-dir ../dist/with-server dev", {
    EXPO_PUBLIC_BACKUP_URL: "/backup-server",
  });
  run("playwright test --config test/server");
} else if (process.env.CI === "true") {
  console.error("The server’s tests must run under CI, but DATABASE_URL is not set.");
  process.exit(1);
} else {
  console.log("Skipped the server’s tests, since DATABASE_URL is not set.");
}
