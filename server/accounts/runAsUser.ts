import { createUnauthorizedError } from '@troyline/domain/api/errors';
import type { Database } from '../database/connect';

/**
 * Runs `work` in a transaction that locks the user's row. Per-user limits therefore hold under
 * parallel requests, and the account cannot be deleted midway.
 */
export function runAsUser<Result>(
  db: Database,
  userId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createUnauthorizedError);
    return work(transaction);
  });
}
