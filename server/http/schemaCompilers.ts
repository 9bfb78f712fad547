import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { ResponseSerializationError, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) =>
  validatorCompiler({ ...route, schema: z.compile(route.schema) });

/**
 * Checks a reply and strips the fields that its schema does not list. The type provider's own
 * serializer encodes instead of parsing, which zod cannot compile.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
  method,
  url,
}) => {
  const compiledSchema = z.compile(schema);
  return (reply) => {
    const { data, error } = compiledSchema.safeParse(reply);
    if (error) throw new ResponseSerializationError(method, url, { cause: error });
    return JSON.stringify(data);
  };
};
