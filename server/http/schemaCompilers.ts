import type { FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) =>
  validatorCompiler({ ...route, schema: z.compile(route.schema) });

/**
 * The serializer checks a reply and strips the fields that `schema` does not list. The type
 * provider's own serializer encodes instead of parsing, which zod cannot compile.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }): (reply: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (reply) => JSON.stringify(compiledSchema.parse(reply));
}
