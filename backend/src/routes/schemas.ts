import type { FastifyInstance } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";

/** At its first use, which keeps the start short. A compiled schema checks a batch of points many times faster. */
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
