import { MS_PER_DAY } from '@troyline/domain/days';
import type { Database } from '../database/connect';

/** Deletes expired sessions, and the sign-in codes and unused uploads that no limit counts. */
export async function deleteExpiredRows(db: Database, now: Date): Promise<void> {
  const dayAgo = new Date(now.getTime() - MS_PER_DAY).toISOString();
  const twoDaysAgo = new Date(now.getTime() - 2 * MS_PER_DAY).toISOString();
  const logoIds = db.selectFrom('buyerProfiles').select('logoId').where('logoId', 'is not', null);

  await db.deleteFrom('sessions').where('expiresAt', '<', now.toISOString()).execute();
  await db.deleteFrom('signInCodes').where('requestedAt', '<', twoDaysAgo).execute();
  await db
    .deleteFrom('media')
    .where('uploaderId', 'is not', null)
    .where('createdAt', '<', dayAgo)
    .where('id', 'not in', logoIds)
    .execute();
}
