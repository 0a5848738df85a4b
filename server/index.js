import { createApp } from "./app.js";
import { migrate } from "./database.js";
import { readSettings } from "./settings.js";

const STOP_LIMIT = 20_000;

/** Takes no more calls, and lets those under way finish. */
async function stop(app) {
  setTimeout(() => app.server.closeAllConnections(), STOP_LIMIT).unref();
  await app.close();
  app.log.info("Stopped");
}

try {
  const settings = readSettings(process.env);
  await migrate(settings);
  const app = createApp(settings);
  let stopping;
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (stopping ??= stop(app)));
  await app.listen({ host: settings.host, port: settings.port });
} catch (error) {
  console.error(`The backup server cannot start: ${error.message || error.code}`);
  process.exit(1);
}
