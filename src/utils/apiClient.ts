import type { Endpoint, EndpointInput, EndpointResponse } from '@troyline/domain/api/endpoint';
import { ApiError, errorBodySchema } from '@troyline/domain/api/errors';
import { ConnectionError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

interface RequestOptions {
  accessToken?: string;
  /** Sent instead of a JSON body. */
  formData?: FormData;
  signal?: AbortSignal;
}

export interface ApiClient {
  baseUrl: string;
  request<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options?: RequestOptions,
  ): Promise<EndpointResponse<E>>;
}

interface RequestParts {
  params?: Record<string, string>;
  querystring?: Record<string, string | number | undefined>;
  body?: unknown;
}

function buildPath(endpoint: Endpoint, { params = {}, querystring = {} }: RequestParts): string {
  const path = endpoint.url.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(querystring)) {
    if (value !== undefined) query.append(name, String(value));
  }
  const queryText = query.toString();
  return queryText ? `${path}?${queryText}` : path;
}

async function readBody(response: Response): Promise<unknown> {
  if (response.status === 204) return undefined;
  if (response.ok) return response.json();

  const { data: body } = errorBodySchema.safeParse(await response.json().catch(() => null));
  if (body) throw new ApiError(response.status, body);
  // Not the server's own answer: a proxy or a captive portal replied in its place.
  if (response.status < 500) throw new ConnectionError();
  throw new ApiError(response.status, { code: 'unavailable', message: `HTTP ${response.status}` });
}

/** A request rejects with an `ApiError` or a `ConnectionError`. */
export function createApiClient(apiUrl: string): ApiClient {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  return {
    baseUrl,
    async request<E extends Endpoint>(
      endpoint: E,
      input: EndpointInput<E>,
      { accessToken, formData, signal }: RequestOptions = {},
    ) {
      const parts = input as RequestParts;
      const headers: Record<string, string> = {};
      if (accessToken) headers.authorization = `Bearer ${accessToken}`;
      if (parts.body) headers['content-type'] = 'application/json';

      const abortController = new AbortController();
      const abortRequest = () => abortController.abort();
      const timeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      signal?.addEventListener('abort', abortRequest);
      try {
        const response = await fetch(baseUrl + buildPath(endpoint, parts), {
          method: endpoint.method,
          headers,
          body: formData ?? JSON.stringify(parts.body),
          signal: abortController.signal,
        });
        return (await readBody(response)) as EndpointResponse<E>;
      } catch (error) {
        throw error instanceof ApiError ? error : new ConnectionError({ cause: error });
      } finally {
        clearTimeout(timeout);
      }
    },
  };
}
