import { toDay } from '@troyline/domain/days';
import { toAmount } from '@troyline/domain/exact';
import { buildMarkets } from '@troyline/domain/market';
import { scalePrices } from '@troyline/domain/prices';
import { DEFAULT_REGION } from '@troyline/domain/regions';
import { computeNetValue, computePayable } from '@troyline/domain/value';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { loadDeductions, loadMetalCloses } from '../market/loadMarket';

/** Small enough that valuing one batch does not delay requests noticeably. */
const BATCH_SIZE = 500;

/** Records today's published value of every catalyst that has none yet, so it is safe to repeat. */
export async function takeSnapshots(db: Database, now: Date): Promise<void> {
  const day = toDay(now);
  const { usdMarket } = buildMarkets(await loadMetalCloses(db, now));
  const prices = scalePrices(usdMarket.current);
  const deductions = await loadDeductions(db, DEFAULT_REGION);

  const selectBatch = db
    .selectFrom('catalysts')
    .select(['id', 'monolithWeightKg', 'ptGpt', 'pdGpt', 'rhGpt'])
    .where('removedAt', 'is', null)
    .where(
      sql<boolean>`(select 1 from value_snapshots where catalyst_id = id and day = ${day}) is null`,
    )
    .orderBy('id')
    .limit(BATCH_SIZE);

  let batch = await selectBatch.execute();
  for (let lastRow = batch.at(-1); lastRow; lastRow = batch.at(-1)) {
    const snapshots = batch.flatMap((catalyst) => {
      const net = computeNetValue(computePayable(catalyst, deductions), prices);
      return net === null ? [] : [{ id: catalyst.id, net: toAmount(net) }];
    });
    await sql`
      insert into value_snapshots (catalyst_id, day, net_usd, taken_at)
      select id, ${day}, net, ${now}
      from json_to_recordset(${JSON.stringify(snapshots)}) as snapshot (id uuid, net numeric)
      on conflict do nothing`.execute(db);
    batch = await selectBatch.where('id', '>', lastRow.id).execute();
  }
}
