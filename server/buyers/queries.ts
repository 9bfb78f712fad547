import { createNotFoundError, type ApiError } from '@troyline/domain/api/errors';
import type { Database } from '../database/connect';

/** Buyers whose subscription is active or in grace. */
export function selectListedBuyers(db: Database, now: Date) {
  return db.selectFrom('buyerProfiles').where('subscriptionListedUntil', '>', now.toISOString());
}

export function createBuyerNotFoundError(): ApiError {
  return createNotFoundError('This buyer is not available.');
}
