import { countDaysBetween, toDay, type Timestamp } from '@troyline/domain/days';
import type { DecimalString } from '@troyline/domain/decimal';
import { MAX_CARRY_DAYS } from '@troyline/domain/market';
import { METALS } from '@troyline/domain/metals';
import { isStale } from '@troyline/domain/prices';
import { formatCount } from '@troyline/domain/text';
import type { Command } from 'commander';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { QUOTE_SERIES, RATE_SERIES, type PriceSeries } from '../imports/market/priceSeries';
import { printLines, runWithDatabase, type OperatorContext } from './context';

const HOURS_PER_DAY = 24;

interface SeriesSummary {
  symbol: string;
  priceCount: number;
  firstAt: Timestamp;
  lastAt: Timestamp;
  lastValue: DecimalString;
}

function describeTime(timestamp: Timestamp | null, now: Date): string {
  if (timestamp === null) return 'never';
  const hourCount = dayjs(now).diff(timestamp, 'hour');
  const dayCount = Math.floor(hourCount / HOURS_PER_DAY);
  const age = dayCount >= 2 ? formatCount(dayCount, 'day') : formatCount(hourCount, 'hour');
  return `${timestamp.slice(0, 16).replace('T', ' ')} UTC (${hourCount < 1 ? 'under an hour' : age} ago)`;
}

async function describeIncidents(db: Database, now: Date): Promise<string[]> {
  const incidents = await db.selectFrom('incidents').selectAll().orderBy('openedAt').execute();
  return [
    `Open incidents: ${incidents.length}`,
    ...incidents.map(
      ({ openedAt, message }) => `  Since ${describeTime(openedAt, now)}: ${message}`,
    ),
  ];
}

async function describeCounts(db: Database, now: Date): Promise<string[]> {
  const { rows } = await sql<{ label: string; value: string }>`
    select * from (values
      ('Catalysts', (select count(*) from catalysts where removed_at is null)),
      ('Removed catalysts', (select count(*) from catalysts where removed_at is not null)),
      ('Photos', (select count(*) from media where uploader_id is null)),
      ('Deduction settings', (select count(*) from deduction_settings)),
      ('Value snapshots', (select count(*) from value_snapshots)),
      ('Users', (select count(*) from users)),
      ('Buyers', (select count(*) from buyer_profiles)),
      ('Listed buyers',
        (select count(*) from buyer_profiles where subscription_listed_until > ${now}))
    ) counts (label, value)`.execute(db);
  return rows.map(({ label, value }) => `${label}: ${value}`);
}

async function summarizeSeries(
  db: Database,
  { table, symbol, time, value }: PriceSeries,
  now: Date,
): Promise<SeriesSummary[]> {
  const { rows } = await sql<SeriesSummary>`
    select summary.*, (
      select trim_scale(${value}) from ${table} where ${symbol} = summary.symbol and ${time} = last_at
      order by is_from_feed desc limit 1
    ) as last_value
    from (
      select ${symbol} symbol, count(*)::integer price_count,
        min(${time}) first_at, max(${time}) last_at
      from ${table} where ${time} <= ${now} group by 1
    ) summary
    order by symbol`.execute(db);
  return rows;
}

function describeSummary(summary: SeriesSummary, now: Date): string {
  const { symbol, lastValue, lastAt, priceCount, firstAt } = summary;
  return `  ${symbol} ${lastValue} at ${describeTime(lastAt, now)}, ${priceCount} since ${toDay(firstAt)}`;
}

async function describeQuotes(db: Database, now: Date): Promise<string[]> {
  const summaries = await summarizeSeries(db, QUOTE_SERIES, now);
  const lines = METALS.map((metal) => {
    const summary = summaries.find(({ symbol }) => symbol === metal);
    if (!summary) return `  ${metal} has no quote, so catalysts that contain it have no value`;
    return describeSummary(summary, now) + (isStale(summary.lastAt, now) ? '; stale' : '');
  });
  return ['Quotes, in USD per troy ounce:', ...lines];
}

async function describeRates(db: Database, now: Date): Promise<string[]> {
  const summaries = await summarizeSeries(db, RATE_SERIES, now);
  if (summaries.length === 0) return ['Rates: none, so every amount is shown in USD'];
  const lines = summaries.map((summary) => {
    const isExpired = countDaysBetween(toDay(summary.lastAt), toDay(now)) > MAX_CARRY_DAYS;
    return describeSummary(summary, now) + (isExpired ? '; too old to use' : '');
  });
  return ['Rates, per USD:', ...lines];
}

async function describeFeed(db: Database, now: Date): Promise<string[]> {
  const feed = await db.selectFrom('feedState').selectAll().executeTakeFirstOrThrow();
  return [
    'Feed:',
    `  Last attempt: ${describeTime(feed.lastAttemptAt, now)}`,
    `  Last success: ${describeTime(feed.lastSuccessAt, now)}`,
  ];
}

export function addStatusCommand(program: Command, context: OperatorContext): void {
  program
    .command('status')
    .description("show open incidents, counts, the age of quotes and rates, and the feed's state")
    .action(() =>
      runWithDatabase(context, async (db) => {
        const now = context.clock.now();
        for (const describeSection of [
          describeIncidents,
          describeCounts,
          describeQuotes,
          describeRates,
          describeFeed,
        ]) {
          printLines(context.stdout, await describeSection(db, now));
        }
      }),
    );
}
