import cors from "@fastify/cors";
import Fastify, { LogController } from "fastify";
import { forgetPastCallers } from "./access.js";
import { openDatabase } from "./database.js";
import { Refusal, answerError, loggable } from "./refusals.js";
import { photoRoutes } from "./routes.js";

const REQUEST_LIMIT = 90_000;
const SWEEP_INTERVAL = 60_000;

export function createApp(settings) {
  const app = Fastify({
    requestTimeout: REQUEST_LIMIT,
    connectionTimeout: REQUEST_LIMIT,
    trustProxy: settings.trustProxy,
    logger: { level: settings.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    // However long a bad id is, it is the routes' to refuse.
    routerOptions: { maxParamLength: Number.MAX_SAFE_INTEGER },
  });
  const database = openDatabase(settings, app.log);

  const sweeper = setInterval(
    () => forgetPastCallers(database).catch((error) => app.log.warn(loggable(error.cause))),
    SWEEP_INTERVAL,
  );
  app.addHook("onClose", async () => {
    clearInterval(sweeper);
    await database.close();
  });

  // Only what was checked is logged, so a key that a caller put in the wrong place is not.
  app.addHook("onResponse", async ({ call, log, method, routeOptions }, reply) => {
    log.info({
      method,
      route: routeOptions.url,
      installId: call?.installId,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
  });
  // A connection that was busy when the server began to stop would otherwise stay open, idle.
  app.addHook("onSend", async (_request, reply) => {
    if (!app.server.listening) reply.header("Connection", "close");
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => {
    throw new Refusal(404);
  });

  // Any page may call, since a call carries its own key and the server sets no cookies.
  app.register(cors, {
    methods: ["GET", "PUT", "DELETE"],
    exposedHeaders: ["Retry-After"],
  });
  app.register(photoRoutes, { database, settings });
  app.get("/health", async () => {
    await database.rows("health", "SELECT");
    return { status: "ok" };
  });
  return app;
}
