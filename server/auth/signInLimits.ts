import { MS_PER_DAY } from '@troyline/domain/days';
import type { Selectable } from 'kysely';
import type { Database } from '../database/connect';
import type { Tables } from '../database/tables';
import { assertWithinLimit, createRateLimitError, getWindowStart } from '../http/slidingWindow';
import type { Settings } from '../settings';

export type SignInCode = Selectable<Tables['signInCodes']>;

export const MAX_MISSES_PER_CODE = 3;

const LOCKOUT_MS = 60_000;
const MS_PER_HOUR = 3_600_000;

const MISSES_PER_PHONE = {
  maxCount: 15,
  windowMs: MS_PER_DAY,
  message: 'Too many wrong codes for this number today.',
};

const SENDS_PER_PHONE = {
  maxCount: 5,
  windowMs: MS_PER_HOUR,
  message: 'Too many codes were sent to this number.',
};

/** `codes` are those of one phone number, newest first. */
export function assertNotLockedOut(codes: SignInCode[], now: Date): void {
  const missTimes = codes.flatMap((code) => code.missedAt);
  assertWithinLimit(MISSES_PER_PHONE, missTimes, now);

  const finalMissAt = codes[0]?.missedAt[MAX_MISSES_PER_CODE - 1];
  const waitMs = finalMissAt ? finalMissAt.getTime() + LOCKOUT_MS - now.getTime() : 0;
  if (waitMs > 0) throw createRateLimitError('That was the third wrong code.', waitMs);
}

export async function assertSendAllowed(
  db: Database,
  settings: Settings,
  { phoneHash, addressHash, now }: { phoneHash: string; addressHash: string; now: Date },
): Promise<void> {
  const sends = await db
    .selectFrom('signInCodes')
    .select(['phoneHash', 'addressHash', 'requestedAt'])
    .where('requestedAt', '>', getWindowStart({ windowMs: MS_PER_HOUR }, now))
    .execute();

  const limits = [
    { ...SENDS_PER_PHONE, counted: sends.filter((send) => send.phoneHash === phoneHash) },
    {
      maxCount: settings.SMS_PER_ADDRESS_PER_HOUR,
      windowMs: MS_PER_HOUR,
      message: 'Too many codes were requested from this network.',
      counted: sends.filter((send) => send.addressHash === addressHash),
    },
    {
      maxCount: settings.SMS_TOTAL_PER_HOUR,
      windowMs: MS_PER_HOUR,
      message: 'Troyline is sending too many codes right now.',
      counted: sends,
    },
  ];
  for (const limit of limits) {
    const sendTimes = limit.counted.map((send) => send.requestedAt);
    assertWithinLimit(limit, sendTimes, now);
  }
}
