import { sql } from 'kysely';
import type { Database } from '../database/connect';

const BATCH_SIZE = 2000;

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

  // The default of 4 MB would move every sort and join of a large file to disk.
  await sql`set local work_mem = '64MB'`.execute(transaction);
  await sql`create temporary table ${table} (${columns}) on commit drop`.execute(transaction);

  let batch: Row[] = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length < BATCH_SIZE) continue;
    await insertBatch(batch);
    batch = [];
  }
  await insertBatch(batch);
  await sql`analyze ${table}`.execute(transaction);
}
