import type { CatalystSummary } from '@troyline/domain/api/catalog';
import { computeChange, type Change } from '@troyline/domain/money';
import { z } from 'zod';

const targetSchema = z.object({ amount: z.string().regex(/^\d+(\.\d+)?$/), currency: z.string() });

const watchedCatalystSchema = z.object({
  id: z.string(),
  /** Shown while the catalog's own row is unavailable. */
  code: z.string(),
  target: targetSchema.nullable(),
});

export const watchlistSchema = z.array(watchedCatalystSchema);

export type Target = z.infer<typeof targetSchema>;
export type WatchedCatalyst = z.infer<typeof watchedCatalystSchema>;

type TargetProgress =
  | { status: 'none' }
  | { status: 'unknown' | 'reached'; target: Target }
  | { status: 'below'; target: Target; shortfall: Change };

export interface WatchlistRow extends WatchedCatalyst {
  summary: CatalystSummary | undefined;
  progress: TargetProgress;
}

/** A target is compared only with a value in the target's own currency. */
function getTargetProgress(target: Target | null, summaries: CatalystSummary[]): TargetProgress {
  if (!target) return { status: 'none' };
  const value = summaries.find((summary) => summary.value?.currency === target.currency)?.value;
  if (!value) return { status: 'unknown', target };
  const shortfall = computeChange(value.net, target.amount);
  return shortfall.direction === 'up'
    ? { status: 'below', target, shortfall }
    : { status: 'reached', target };
}

/**
 * Puts catalysts at or above their target first. `summaries` holds the rows in the viewer's
 * currency, followed by rows in each other currency that a target has.
 */
export function buildWatchlistRows(
  watchlist: WatchedCatalyst[],
  summaries: CatalystSummary[],
): WatchlistRow[] {
  const rows = watchlist.map((watched) => {
    const ownSummaries = summaries.filter((summary) => summary.id === watched.id);
    const progress = getTargetProgress(watched.target, ownSummaries);
    return { ...watched, summary: ownSummaries[0], progress };
  });
  const reachedRows = rows.filter((row) => row.progress.status === 'reached');
  return [...reachedRows, ...rows.filter((row) => !reachedRows.includes(row))];
}

export function listWatchCurrencies(watchlist: WatchedCatalyst[]): string[] {
  return [...new Set(watchlist.flatMap(({ target }) => target?.currency ?? []))].sort();
}
