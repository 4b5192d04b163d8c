import { FIELD_ERRORS, type FieldError, Refusal } from "@lake-trail/core/contracts";
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from "fastify";

/** A batch of points can have thousands of faults of one kind. */
const FAULTS_NAMED = 3;

/** Logs where an error arose, and never its message: the database and the mail server quote users' data in theirs. */
export function logFailure(log: FastifyBaseLogger, error: unknown, route?: string): void {
  const causes = [];
  for (let cause = error; cause instanceof Error; cause = cause.cause) {
    const frames = cause.stack?.replace(cause.message, "").match(/(?<=^ {4}at ).*/gm);
    causes.push({ type: cause.constructor.name, code: (cause as NodeJS.ErrnoException).code, frames });
  }
  log.error({ route, causes }, "failed");
}

function faultsOf({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, FAULTS_NAMED)
    .map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll("/", ".") || validationContext;
      return `${field}: ${FIELD_ERRORS[message as FieldError] ?? message}.`;
    })
    .join(" ");
}

function translate(error: FastifyError, request: FastifyRequest): Refusal {
  const status = error.statusCode ?? 500;
  if (error.validation) return new Refusal("invalid_request", faultsOf(error));
  if (status === 413) return new Refusal("too_large", `The body is over ${request.routeOptions.bodyLimit} bytes.`);
  if (status === 415) return new Refusal("unsupported_media_type", "The body must be sent as application/json.");
  if (status < 500) return new Refusal("invalid_request", `${error.message}.`);
  return new Refusal("internal", "The server failed. Try again later.");
}

/** Sets the reply's status and headers for any error, and logs one that is the server's own fault. */
export function refuse(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): Refusal {
  const refusal = error instanceof Refusal ? error : translate(error, request);
  if (refusal.status >= 500) logFailure(request.log, error, request.routeOptions.url);
  if (refusal.retryAfterSeconds) reply.header("retry-after", refusal.retryAfterSeconds);
  if (refusal.status === 401) reply.header("www-authenticate", "Bearer");
  reply.code(refusal.status);
  return refusal;
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  reply.send(refuse(error, request, reply).body);
}
