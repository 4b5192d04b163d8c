import swagger from "@fastify/swagger";
import { MAX_BODY_BYTES, Refusal } from "@lake-trail/core/contracts";
import Fastify, { type FastifyInstance, LogController } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { Config } from "../config";
import type { Context } from "../services/context";
import { serveApi } from "./api";
import { handleBodies } from "./bodies";
import { checkByContracts, endpointsOn } from "./endpoint";
import { sendError } from "./errors";
import { servePages } from "./pages";
import { takeTurns } from "./turns";
import { serveWebApp } from "./web-app";

/** Lets a full upload through on a weak signal, and frees a connection that has stalled. */
const STALLED_REQUEST_MS = 120_000;

export async function buildApp(context: Context, config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: STALLED_REQUEST_MS,
    trustProxy: config.trustProxy,
    logger: { level: config.logLevel },
    // Fastify's own lines hold the caller's address and the full path, which may be a certificate's secret one.
    logController: new LogController({ disableRequestLogging: true }),
    // People and apps add a slash to the links that they pass on.
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: sendError,
  });
  app.addHook("onResponse", async ({ method, routeOptions, log }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, "served");
  });
  const waitForTurn = takeTurns(app);
  await handleBodies(app, waitForTurn);
  checkByContracts(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw new Refusal("not_found", "There is no such path. /openapi.json lists them all.");
  });

  await serveWebApp(app, config.production);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Lake Trail Tracker", version: "1" },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer", bearerFormat: "JWT" } } },
    },
  });
  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());

  serveApi(endpointsOn(app, context, waitForTurn), context, config);
  await app.register(async (scope) => servePages(scope, context, config));
  return app;
}
