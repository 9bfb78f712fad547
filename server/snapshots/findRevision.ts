import type { Revision } from '@troyline/domain/api/history';
import type { StoredCatalyst } from '../catalog/queries';
import type { Database } from '../database/connect';

/** When the catalyst's content last changed, and the last value published before that. */
export async function findRevision(
  db: Database,
  catalyst: StoredCatalyst,
): Promise<Revision | null> {
  if (catalyst.contentRevisedAt === null) return null;
  const lastPublished = await db
    .selectFrom('valueSnapshots')
    .select(['day', 'netUsd'])
    .where('catalystId', '=', catalyst.id)
    .where('takenAt', '<', catalyst.contentRevisedAt)
    .orderBy('day', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { revisedAt: catalyst.contentRevisedAt, lastPublished: lastPublished ?? null };
}
