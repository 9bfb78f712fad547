import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connect';
import { createRowError, MAX_LISTED_ERRORS, type CellSource, type RowErrors } from './rowErrors';

export interface Rejection extends CellSource {
  reason: string;
}

/** Runs `deletion`, which returns the staged rows that it rejects, and adds them to `errors`. */
export async function rejectRows(
  transaction: Database,
  errors: RowErrors,
  deletion: RawBuilder<Rejection>,
): Promise<void> {
  const { rows } = await sql<Rejection & { totalCount: number }>`
    with rejections as (${deletion})
    select *, count(*) over ()::integer total_count
    from rejections order by line limit ${MAX_LISTED_ERRORS}`.execute(transaction);
  for (const row of rows) errors.add(createRowError(row, row.reason));
  errors.addUnlisted((rows[0]?.totalCount ?? 0) - rows.length);
}
