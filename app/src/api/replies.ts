import { type EndpointName, ENDPOINTS, errorSchema } from "@lake-trail/core/contracts";
import { z } from "zod";
import { CallFailure } from "./call-failure";

// An installed app cannot be mended, so it must get along with every later server.

/** Compiled on first use, which checks a page of points or records ten times as fast. */
const checkers = new Map<EndpointName, z.ZodType>();

const refusalSchema = errorSchema.extend({ code: z.string() });

type Json = Record<PropertyKey, unknown>;

const valueAt = (answer: unknown, path: PropertyKey[]): unknown =>
  path.reduce((value, key) => (value as Json)[key], answer);

/** Takes out of its list each item that holds a word which this version does not know. Says whether there was one. */
function dropUnknownItems(answer: unknown, { issues }: z.ZodError): boolean {
  const unknown = new Map<unknown, unknown[]>();
  for (const issue of issues) {
    const isWord =
      issue.code === "invalid_value" || (issue.code === "invalid_format" && issue.format === "template_literal");
    const depth = issue.path.map((key) => typeof key).lastIndexOf("number");
    if (!isWord || depth < 0 || typeof valueAt(answer, issue.path) !== "string") return false;
    unknown.set(
      valueAt(answer, issue.path.slice(0, depth + 1)),
      valueAt(answer, issue.path.slice(0, depth)) as unknown[],
    );
  }
  for (const [item, list] of unknown) list.splice(list.indexOf(item), 1);
  return true;
}

/** Leaves out new fields, and records of a new lake, mode, challenge, status and the like. */
export function readReply(name: EndpointName, answer: unknown): unknown {
  const checker = checkers.get(name) ?? z.compile(ENDPOINTS[name].response);
  checkers.set(name, checker);
  const { data, error } = checker.safeParse(answer);
  if (!error) return data;
  if (dropUnknownItems(answer, error)) return checker.parse(answer);
  // As a fault of the server's, it holds up only what depends on this request.
  throw new CallFailure("unreachable", { code: "internal", message: z.prettifyError(error) });
}

/** A code that this version does not know is left out. */
export function readRefusal(status: number, answer: unknown): CallFailure {
  const { code, ...refusal } = refusalSchema.parse(answer);
  const known = errorSchema.shape.code.safeParse(code).data;
  return new CallFailure(status < 500 ? "refused" : "unreachable", { ...refusal, code: known });
}
