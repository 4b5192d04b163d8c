import compress from "@fastify/compress";
import { Refusal } from "@lake-trail/core/contracts";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { constants, gunzipSync } from "node:zlib";
import type { WaitForTurn } from "./turns";

/** Up to this size, packing a reply takes about a millisecond, and less than handing it to another thread. */
const PACKED_AT_ONCE_BYTES = 128 * 1024;

/** Unpacking stops at the route's size limit, so a small body cannot grow without end. */
function unpack({ headers, routeOptions: { bodyLimit } }: FastifyRequest, body: Buffer): Buffer {
  const encoding = headers["content-encoding"]?.toLowerCase() ?? "identity";
  if (encoding === "identity") return body;
  if (encoding !== "gzip") throw new Refusal("unsupported_media_type", "The body must be plain or packed with gzip.");
  try {
    return gunzipSync(body, { maxOutputLength: bodyLimit });
  } catch (error) {
    if (error instanceof RangeError) throw new Refusal("too_large", `The body is over ${bodyLimit} bytes unpacked.`);
    throw new Refusal("invalid_request", "The body is not valid gzip.");
  }
}

/** Bodies are JSON, and may be gzipped in both directions. A request's is unpacked only when its turn has come. */
export async function handleBodies(app: FastifyInstance, waitForTurn: WaitForTurn): Promise<void> {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>("application/json", { parseAs: "buffer" }, (request, body, done) => {
    waitForTurn(request, body.length)
      .then(() => unpack(request, body).toString())
      .then((text) => parseJson(request, text, done), done);
  });
  await app.register(compress, {
    globalDecompression: false,
    encodings: ["gzip"],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    syncThreshold: PACKED_AT_ONCE_BYTES,
  });
}
