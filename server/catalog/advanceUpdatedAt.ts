import { sql, type RawBuilder } from 'kysely';

/**
 * The `updated_at` for an update of `catalysts`. It always increases, even if `now` is behind it,
 * because the phone keeps the copy with the latest one.
 */
export function advanceUpdatedAt(now: Date): RawBuilder<Date> {
  return sql`greatest(${now}, updated_at + interval '1 millisecond')`;
}
