import { MAX_UPLOAD_BYTES, Refusal } from "@lake-trail/core/contracts";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { setImmediate as otherRequests } from "node:timers/promises";

// A signed-in user's calls are served one at a time. They wait here, in memory and with their bodies still packed, so
// however many one user sends, they take one database connection and leave the event loop to others in between.

/** What one user's waiting calls may hold together. */
const MAX_WAITING_BYTES = 16 * MAX_UPLOAD_BYTES;
/** What a call counts as at least, which bounds the number of small ones at 256. */
const LEAST_CALL_BYTES = MAX_WAITING_BYTES / 256;
const RETRY_AFTER_SECONDS = 1;

interface Queue {
  /** Resolves when the newest call has been answered. */
  done?: Promise<void>;
  bytes: number;
}

/** Resolves once the request's turn has come, and at once for a public one. The turn ends with the reply. */
export type WaitForTurn = (request: FastifyRequest, bodyBytes?: number) => Promise<void>;

export function takeTurns(app: FastifyInstance): WaitForTurn {
  const queues = new Map<string, Queue>();
  const endOfTurn = new WeakMap<FastifyRequest, () => void>();

  // Unlike `onResponse`, this hook also runs when the caller has hung up.
  app.addHook("onSend", (request, _reply, _payload, done) => {
    endOfTurn.get(request)?.();
    endOfTurn.delete(request);
    done();
  });

  return async (request, bodyBytes = 0) => {
    const userId = request.getDecorator<string>("userId");
    if (!userId || endOfTurn.has(request)) return;
    const bytes = Math.max(bodyBytes, LEAST_CALL_BYTES);
    const queue = queues.get(userId) ?? { bytes: 0 };
    if (queue.bytes + bytes > MAX_WAITING_BYTES) {
      throw new Refusal("rate_limited", "Too many of your calls are waiting. Send fewer at once.", RETRY_AFTER_SECONDS);
    }

    const before = queue.done;
    queue.bytes += bytes;
    queue.done = new Promise((resolve) => {
      endOfTurn.set(request, () => {
        queue.bytes -= bytes;
        if (queue.bytes === 0) queues.delete(userId);
        resolve();
      });
    });
    queues.set(userId, queue);
    await before?.then(() => otherRequests());
  };
}
