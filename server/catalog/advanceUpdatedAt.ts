import type { Timestamp } from '@troyline/domain/days';
import { sql, type RawBuilder } from 'kysely';

/** The expression of the index `catalysts_by_update`. */
export const CATALYST_UPDATED_AT = sql<Date>`greatest(catalysts.updated_at, catalysts.removed_at)`;

export const CATALOG_UPDATED_AT = sql<Timestamp>`(
  select coalesce(max(${CATALYST_UPDATED_AT}), 'epoch') from catalysts
)`;

/**
 * The `updated_at` for an update of `catalysts` under the catalog's lock. It is the latest in the
 * catalog even if `now` is behind, because a phone asks for the changes after the latest that it
 * knows, and keeps the copy with the latest one.
 */
export function advanceUpdatedAt(now: Date): RawBuilder<Date> {
  return sql`greatest(${now}, ${CATALOG_UPDATED_AT} + interval '1 millisecond')`;
}
