import { z } from 'zod';

/** As an endpoint's `security`, makes the server require an access token. */
export const SIGNED_IN_ONLY = [{ accessToken: [] }];

export const NO_CONTENT = { 204: z.undefined() };

/** One route's contract. The server validates with it and the app's client is typed by it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path parameters are written `:name`. */
  url: string;
  schema: {
    summary: string;
    security?: typeof SIGNED_IN_ONLY;
    params?: z.ZodType;
    querystring?: z.ZodType;
    body?: z.ZodType;
    response: { 200: z.ZodType } | { 204: z.ZodType };
  };
}

/** The same route for a client that always gets one of its responses, as with `values=false`. */
export function narrowResponse<E extends Endpoint, Response extends z.ZodType>(
  { method, url, schema }: E,
  response: Response,
) {
  const requestSchema = schema as Omit<E['schema'], 'response'>;
  return { method, url, schema: { ...requestSchema, response: { 200: response } } };
}

type RequestPart = 'params' | 'querystring' | 'body';

export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E['schema'] & RequestPart]: z.input<E['schema'][Part]>;
};

export type EndpointResponse<E extends Endpoint> = z.output<
  E['schema']['response'][keyof E['schema']['response']]
>;
