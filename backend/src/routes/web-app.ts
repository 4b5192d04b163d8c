import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { existsSync } from "node:fs";
import { webFolder } from "../paths";

/** The export names these files by their content. */
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** The headers of every reply, and the browser app if it has been exported. */
export async function serveWebApp(app: FastifyInstance, production: boolean): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The app's SQLite is WebAssembly in a worker, and it draws certificates through blob and data addresses.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", "blob:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:"],
        fontSrc: ["'self'", "data:"],
        connectSrc: ["'self'", "blob:", "data:"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // With the default opener policy, this gives that worker its shared memory.
    crossOriginEmbedderPolicy: true,
    strictTransportSecurity: production && { includeSubDomains: false },
  });

  const root = webFolder(production);
  if (!existsSync(root)) return;
  await app.register(fastifyStatic, {
    root,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader("cache-control", HASHED_FILE.test(path) ? "max-age=31536000, immutable" : "no-cache"),
  });
}
