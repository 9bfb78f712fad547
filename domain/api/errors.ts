import { z } from 'zod';

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  retryAfter: z.number().optional(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** An HTTP error response: thrown by route handlers, and thrown again by the app's client. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly body: ErrorBody;

  constructor(statusCode: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.body = body;
  }
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, { code: 'unauthorized', message: 'Sign in to continue.' });
}

export function createInvalidRequestError(message: string): ApiError {
  return new ApiError(400, { code: 'invalid_request', message });
}

export function createNotFoundError(message: string): ApiError {
  return new ApiError(404, { code: 'not_found', message });
}
