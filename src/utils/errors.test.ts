import { ApiError, createNotFoundError } from '@troyline/domain/api/errors';
import { expect, test } from 'vitest';
import { getErrorMessage } from './errors';

test.each([
  [400, 'invalid_request', 'lat: Invalid input: expected number, received null'],
  [413, 'too_large', 'Request body is too large'],
])('the %i %s message, which is for API users, is not shown', (statusCode, code, message) => {
  expect(getErrorMessage(new ApiError(statusCode, { code, message }))).toMatch(
    /^Troyline couldn't accept that/,
  );
});

test('a rejection that the server words for users is shown unchanged', () => {
  const message = 'This list is no longer shared.';
  expect(getErrorMessage(createNotFoundError(message))).toBe(message);
});
