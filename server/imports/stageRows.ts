import { sql } from 'kysely';
import type { Database } from '../database/connect';

const BATCH_SIZE = 2000;

async function takeBatch<Row>(iterator: AsyncIterator<Row>): Promise<Row[]> {
  const batch: Row[] = [];
  while (batch.length < BATCH_SIZE) {
    const next = await iterator.next();
    if (next.done) break;
    batch.push(next.value);
  }
  return batch;
}

/**
 * Streams `rows` into a temporary table that lasts until `transaction` ends, so that the memory of
 * an import does not grow with its file. `columnTypes` maps each property to its SQL type.
 */
export async function stageRows<Row>(
  transaction: Database,
  tableName: string,
  columnTypes: Record<keyof Row & string, string>,
  rows: AsyncIterable<Row>,
): Promise<void> {
  const table = sql.table(tableName);
  const types = Object.entries<string>(columnTypes);
  const columns = sql.join(types.map(([name, type]) => sql`${sql.ref(name)} ${sql.raw(type)}`));
  const properties = sql.raw(types.map(([name, type]) => `"${name}" ${type}`).join(', '));
  const insertBatch = (batch: Row[]) =>
    sql`
      insert into ${table}
      select * from json_to_recordset(${JSON.stringify(batch)}) as batch (${properties})
    `.execute(transaction);

  // The default work_mem moves a large file's sorts to disk, and JIT costs more than it saves here.
  await sql`set local work_mem = '64MB'; set local jit = off`.execute(transaction);
  await sql`create temporary table ${table} (${columns}) on commit drop`.execute(transaction);

  const iterator = rows[Symbol.asyncIterator]();
  let batch = await takeBatch(iterator);
  while (batch.length > 0) {
    // PostgreSQL inserts one batch while the next is parsed.
    [, batch] = await Promise.all([insertBatch(batch), takeBatch(iterator)]);
  }
}
