import { normalizeIP } from "@fastify/rate-limit";
import {
  type Endpoint,
  type EndpointName,
  ENDPOINTS,
  type Endpoints,
  errorSchema,
  type RequestOf,
  type ResponseOf,
} from "@lake-trail/core/contracts";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Context } from "../services/context";
import { authenticate } from "../services/tokens";
import type { WaitForTurn } from "./turns";

type Caller<Name extends EndpointName> = Endpoints[Name]["access"] extends "private"
  ? { userId: string }
  : { network: string };

type Handler<Name extends EndpointName> = (request: RequestOf<Name> & Caller<Name>) => Promise<ResponseOf<Name>>;

/** Serves one row of the endpoint table, which gives it its path, guard, size limit, validation and documentation. */
export type ServeEndpoint = <Name extends EndpointName>(name: Name, handler: Handler<Name>) => void;

/** Whom a limit counts: one IPv4 address, or one IPv6 network, whose owner has addresses without end. */
export function networkOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export function endpointsOn(app: FastifyInstance, context: Context, waitForTurn: WaitForTurn): ServeEndpoint {
  app.decorateRequest("userId", "");
  const guard = async (request: FastifyRequest): Promise<void> => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    request.setDecorator("userId", await authenticate(context, token));
  };

  return (name, handler) => {
    const { method, path, access, summary, params, query, body, maxBodyBytes, response }: Endpoint = ENDPOINTS[name];
    const isPrivate = access === "private";
    app.route({
      method,
      url: path,
      bodyLimit: maxBodyBytes,
      // The earliest hook: it runs before the body is read.
      onRequest: isPrivate ? [guard] : [],
      schema: {
        operationId: name,
        summary,
        security: isPrivate ? [{ accessToken: [] }] : [],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: response, default: errorSchema },
      },
      handler: async (request, reply) => {
        await waitForTurn(request);
        reply.header("cache-control", "no-store");
        const caller = isPrivate ? { userId: request.getDecorator("userId") } : { network: networkOf(request) };
        const parts = { params: request.params, query: request.query, body: request.body };
        return handler({ ...parts, ...caller } as unknown as Parameters<typeof handler>[0]);
      },
    });
  };
}

/** Compiles a schema at its first use, which keeps the start short. It then checks a batch of points many times faster. */
function lazilyCompiled(schema: z.ZodType): () => z.ZodType {
  let compiled: z.ZodType | undefined;
  return () => (compiled ??= z.compile(schema));
}

/** A reply is parsed too: that drops every field which the contract does not name, such as a row's private ones. */
export function checkByContracts(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) => {
    const schema = lazilyCompiled(route.schema);
    return (data) => validatorCompiler({ ...route, schema: schema() })(data);
  });
  app.setSerializerCompiler<z.ZodType>((route) => {
    const schema = lazilyCompiled(route.schema);
    return (data) => JSON.stringify(schema().parse(data));
  });
}
