import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LIFETIME_MINUTES, SIGN_IN_CODE_LENGTH } from '@troyline/domain/api/signIn';
import { ApiError } from '@troyline/domain/api/errors';
import { isPremiumPhone } from '@troyline/domain/premiumPhone';
import type { FastifyBaseLogger } from 'fastify';
import { closeIncidents, openIncident } from '../alerts/incidents';
import type { Database } from '../database/connect';
import { runExclusively } from '../database/locks';
import { describeError } from '../describeError';
import type { RouteContext } from '../http/server';
import { computeKeyedHash } from './keyedHash';
import {
  MAX_MISSES_PER_CODE,
  assertNotLockedOut,
  assertSendAllowed,
  type SignInCode,
} from './signInLimits';

const SMS_FAILURE_KEY = 'sms-failure';

function selectSentCodes(db: Database, phoneHash: string): Promise<SignInCode[]> {
  return db
    .selectFrom('signInCodes')
    .selectAll()
    .where('phoneHash', '=', phoneHash)
    .where('isSent', '=', true)
    .orderBy('sequence', 'desc')
    .execute();
}

function isUsable(code: SignInCode, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(code.requestedAt);
  return (
    code.codeHash !== null &&
    code.missedAt.length < MAX_MISSES_PER_CODE &&
    ageMs < CODE_LIFETIME_MINUTES * 60_000
  );
}

/** A premium number that already has an account can still sign in. */
async function assertPhoneSupported(db: Database, phone: string): Promise<void> {
  if (!isPremiumPhone(phone)) return;
  const message = "We can't text premium-rate or satellite numbers. Use a mobile number.";
  await db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .executeTakeFirstOrThrow(() => new ApiError(400, { code: 'unsupported_phone', message }));
}

export async function sendSignInCode(
  { db, clock, settings, smsSender }: RouteContext,
  { phone, address, log }: { phone: string; address: string; log: FastifyBaseLogger },
): Promise<{ isDelayed?: true }> {
  await assertPhoneSupported(db, phone);
  const id = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const phoneHash = computeKeyedHash(settings.AUTH_SECRET, 'phone', phone);
  const addressHash = computeKeyedHash(settings.AUTH_SECRET, 'address', address);
  const codeHash = computeKeyedHash(settings.AUTH_SECRET, 'sign-in-code', id + code);

  // The row reserves this send against the limits; the lock is released before the slow gateway.
  await runExclusively(db, 'send-sign-in-code', async (transaction) => {
    const now = clock.now();
    assertNotLockedOut(await selectSentCodes(transaction, phoneHash), now);
    await assertSendAllowed(transaction, settings, { phoneHash, addressHash, now });
    await transaction
      .insertInto('signInCodes')
      .values({ id, phoneHash, addressHash, codeHash, isSent: false, requestedAt: now })
      .execute();
  });

  const markSent = db.updateTable('signInCodes').set({ isSent: true }).where('id', '=', id);
  try {
    const text = `${code} is your Troyline code. It is good for ${CODE_LIFETIME_MINUTES} minutes.`;
    await smsSender.sendSms({ to: phone, text });
  } catch (error) {
    const description = `The SMS gateway did not send a sign-in code: ${describeError(error)}`;
    log.error(description);
    // A gateway that timed out may still deliver, so that code stays valid and counted.
    const isDelayed = error instanceof Error && error.name === 'TimeoutError';
    if (isDelayed) await markSent.execute();
    else await db.deleteFrom('signInCodes').where('id', '=', id).execute();
    await openIncident(db, { key: SMS_FAILURE_KEY, message: description, openedAt: clock.now() });
    if (isDelayed) return { isDelayed };
    const message = "We couldn't send the text message. Check the number and try again.";
    throw new ApiError(502, { code: 'sms_failed', message });
  }
  await markSent.execute();
  await closeIncidents(db, [SMS_FAILURE_KEY]);
  return {};
}

/** Consumes the phone's latest code if it equals `code`, else records a failed attempt and throws. */
export async function consumeSignInCode(
  { db, clock, settings }: RouteContext,
  { phone, code }: { phone: string; code: string },
): Promise<void> {
  const phoneHash = computeKeyedHash(settings.AUTH_SECRET, 'phone', phone);

  // A failed attempt is returned, not thrown, so the transaction that records it commits.
  const miss = await runExclusively(db, `sign-in:${phoneHash}`, async (transaction) => {
    const now = clock.now();
    const codes = await selectSentCodes(transaction, phoneHash);
    assertNotLockedOut(codes, now);
    const [latest] = codes;
    if (!latest || !isUsable(latest, now)) {
      const message = 'This code is no longer good. Ask for a new one.';
      throw new ApiError(400, { code: 'code_expired', message });
    }

    const updateLatest = transaction.updateTable('signInCodes').where('id', '=', latest.id);
    const codeHash = computeKeyedHash(settings.AUTH_SECRET, 'sign-in-code', latest.id + code);
    if (codeHash === latest.codeHash) {
      await updateLatest.set({ codeHash: null }).execute();
      return null;
    }
    await updateLatest.set({ missedAt: [...latest.missedAt, now] }).execute();
    return { now, codes: await selectSentCodes(transaction, phoneHash) };
  });

  if (!miss) return;
  assertNotLockedOut(miss.codes, miss.now);
  const message = "That code isn't right. Check the text message and try again.";
  throw new ApiError(400, { code: 'wrong_code', message });
}
