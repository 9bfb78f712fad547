import type { Day } from '@troyline/domain/days';
import { formatCount } from '@troyline/domain/text';
import type { Command } from 'commander';
import { sql } from 'kysely';
import { advanceUpdatedAt } from '../catalog/advanceUpdatedAt';
import type { Database } from '../database/connect';
import { runExclusively } from '../database/locks';
import { QUOTE_SERIES, RATE_SERIES, type PriceSeries } from '../imports/market/priceSeries';
import { getDayPeriod } from '../imports/market/priceTime';
import { updateSearchIndex } from '../search/searchIndex';
import { printLines, runWithDatabase, type OperatorContext } from './context';
import { parseCurrency, parseDay, parseId, parseMetal } from './parseArguments';

/** The row stays, because price lists and snapshots refer to it. */
async function removeCatalyst(transaction: Database, id: string, now: Date): Promise<string> {
  const catalyst = await transaction
    .updateTable('catalysts')
    .set({ removedAt: now, updatedAt: advanceUpdatedAt(now) })
    .where('id', '=', id)
    .where('removedAt', 'is', null)
    .returning('code')
    .executeTakeFirstOrThrow(() => new Error(`The catalog has no catalyst with the id ${id}.`));
  await updateSearchIndex(transaction, sql`select ${id}::uuid`);
  return `Removed the catalyst ${catalyst.code}. Price lists show it as withdrawn.`;
}

async function removePhoto(transaction: Database, id: string, now: Date): Promise<string> {
  const catalyst = await transaction
    .updateTable('catalysts')
    .set({ photoIds: sql`array_remove(photo_ids, ${id})`, updatedAt: advanceUpdatedAt(now) })
    .where(sql<boolean>`${id} = any(photo_ids)`)
    .returning('code')
    .executeTakeFirstOrThrow(() => new Error(`No catalyst has a photo with the id ${id}.`));
  await transaction.deleteFrom('media').where('id', '=', id).execute();
  return `Removed a photo of ${catalyst.code}.`;
}

async function removePrices(
  transaction: Database,
  series: PriceSeries,
  symbol: string,
  day: Day,
): Promise<string> {
  const { periodStart, periodEnd } = getDayPeriod(day);
  const { numAffectedRows } = await sql`
    delete from ${series.table}
    where ${series.symbol} = ${symbol} and ${series.time} between ${periodStart} and ${periodEnd}
  `.execute(transaction);
  const noun = `${symbol} ${series.noun}`;
  if (!numAffectedRows) throw new Error(`There is no ${noun} on ${day}.`);
  return `Removed ${formatCount(Number(numAffectedRows), noun)} of ${day}.`;
}

export function addRemoveCommands(program: Command, context: OperatorContext): void {
  async function runRemoval(
    lockName: string,
    removeRows: (transaction: Database) => Promise<string>,
  ) {
    const message = await runWithDatabase(context, (db) =>
      runExclusively(db, lockName, removeRows),
    );
    printLines(context.stdout, [message]);
  }

  const parent = program.command('remove').description('remove a catalyst, photo, quote or rate');

  parent
    .command('catalyst')
    .description('take a catalyst out of the catalog; price lists show it as withdrawn')
    .argument('<id>', 'from the id column of the catalog export', parseId)
    .action((id: string) =>
      runRemoval('catalog', (db) => removeCatalyst(db, id, context.clock.now())),
    );

  parent
    .command('photo')
    .description("delete a catalyst's photo")
    .argument('<id>', 'from the photo_ids column of the catalog export', parseId)
    .action((id: string) =>
      runRemoval('catalog', (db) => removePhoto(db, id, context.clock.now())),
    );

  parent
    .command('quote')
    .description("delete a metal's quotes of one day, imported or from the feed")
    .argument('<metal>', 'Pt, Pd or Rh', parseMetal)
    .argument('<day>', 'a UTC day, such as 2024-09-30', parseDay)
    .action((metal: string, day: Day) =>
      runRemoval('market', (db) => removePrices(db, QUOTE_SERIES, metal, day)),
    );

  parent
    .command('rate')
    .description("delete a currency's rates of one day, imported or from the feed")
    .argument('<currency>', 'a currency code, such as ZAR', parseCurrency)
    .argument('<day>', 'a UTC day, such as 2024-09-30', parseDay)
    .action((currency: string, day: Day) =>
      runRemoval('market', (db) => removePrices(db, RATE_SERIES, currency, day)),
    );
}
