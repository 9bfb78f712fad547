import { createNotFoundError, type ApiError } from '@troyline/domain/api/errors';
import type { Database } from '../database/connect';

/** Buyers whose subscription is active or in grace. */
export function selectListedBuyers(db: Database, now: Date) {
  return db.selectFrom('buyerProfiles').where('subscriptionListedUntil', '>', now.toISOString());
}

export function createBuyerNotFoundError(): ApiError {
  return createNotFoundError('This buyer is not available.');
}

export function requireProfile(db: Database, ownerId: string) {
  return db
    .selectFrom('buyerProfiles')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('You have no buyer profile.'));
}
