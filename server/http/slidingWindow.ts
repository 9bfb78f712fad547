import { ApiError } from '@troyline/domain/api/errors';
import type { Timestamp } from '@troyline/domain/days';

interface WindowLimit {
  maxCount: number;
  windowMs: number;
  message: string;
}

export function createRateLimitError(message: string, waitMs: number): ApiError {
  return new ApiError(429, { code: 'rate_limited', message, retryAfter: Math.ceil(waitMs / 1000) });
}

export function getWindowStart({ windowMs }: Pick<WindowLimit, 'windowMs'>, now: Date): Timestamp {
  return new Date(now.getTime() - windowMs).toISOString();
}

/** Throws a 429, with the time until the next event is allowed, if `limit` is used up. */
export function assertWithinLimit(
  limit: WindowLimit,
  eventTimes: (Timestamp | Date)[],
  now: Date,
): void {
  const sortedTimes = eventTimes.map((time) => new Date(time).getTime()).sort((a, b) => a - b);
  const oldestCountedTime = sortedTimes.at(-limit.maxCount);
  if (oldestCountedTime === undefined) return;
  const waitMs = oldestCountedTime + limit.windowMs - now.getTime();
  if (waitMs > 0) throw createRateLimitError(limit.message, waitMs);
}
