import { ApiError } from '@troyline/domain/api/errors';

/** The request got no answer from the server: the phone is offline, or the request timed out. */
export class ConnectionError extends Error {
  constructor(options?: ErrorOptions) {
    super('The server did not answer', options);
    this.name = 'ConnectionError';
  }
}

/** These errors' messages are for API users: they name request fields, in a library's words. */
const REQUEST_FORMAT_CODES = ['invalid_request', 'too_large'];

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

export function hasStatus(error: unknown, statusCode: number): boolean {
  return error instanceof ApiError && error.statusCode === statusCode;
}

export function isServerError(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode >= 500;
}

/** The server refused the request itself, so sending it again would not help. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.statusCode < 500 && ![401, 429].includes(error.statusCode)
  );
}

/** For a promise's `catch`: resolves to `null` on a 404, and rethrows anything else. */
export function mapNotFoundToNull(error: unknown): null {
  if (hasStatus(error, 404)) return null;
  throw error;
}

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/** What happened and what to do next, in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) return 'No connection. Check your signal and try again.';
  if (!(error instanceof ApiError)) return "That didn't work. Try again.";
  if (REQUEST_FORMAT_CODES.includes(error.body.code)) {
    return "Troyline couldn't accept that. Check it and try again.";
  }
  const hasOwnMessage = error.statusCode < 500 || error.body.code === 'sms_failed';
  return hasOwnMessage ? error.message : 'Troyline is having trouble. Try again in a moment.';
}
