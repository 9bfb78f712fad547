import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connect';

const BATCH_SIZE = 5000;

/** Unlike Kysely's `stream`, leaves `transaction` free for other statements between batches. */
export async function* readBatches<Row>(
  transaction: Database,
  query: RawBuilder<Row>,
): AsyncGenerator<Row[]> {
  await sql`declare batches no scroll cursor for ${query}`.execute(transaction);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_SIZE)} from batches`.execute(transaction);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(transaction);
}
