import { moneySchema, targetSchema } from '@troyline/domain/target';
import { z } from 'zod';

/** `itemsChecksum` is that of the list when the amount was last confirmed; 0 for a catalyst. */
const paidSchema = moneySchema.extend({ itemsChecksum: z.number() });

const watchBaseSchema = z.object({
  id: z.string(),
  target: targetSchema.nullable(),
  paid: paidSchema.nullable().default(null),
});

/** `code` is shown while the phone lacks the catalyst. */
const catalystWatchSchema = watchBaseSchema.extend({ code: z.string() });
const listWatchSchema = watchBaseSchema.extend({ ownerId: z.string() });

export const watchlistSchema = z.array(z.union([catalystWatchSchema, listWatchSchema]));

export type Paid = z.infer<typeof paidSchema>;
export type CatalystWatch = z.infer<typeof catalystWatchSchema>;
export type Watch = z.infer<typeof watchlistSchema>[number];

export function isCatalystWatch(watch: Watch): watch is CatalystWatch {
  return 'code' in watch;
}

export function listWatchCurrencies(watchlist: Watch[]): string[] {
  const amounts = watchlist.flatMap(({ target, paid }) => [target, paid]);
  return [...new Set(amounts.flatMap((money) => money?.currency ?? []))].sort();
}
