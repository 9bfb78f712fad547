import { formatCount } from '@troyline/domain/text';
import type { Command } from 'commander';
import { createHttpRatesFeed } from '../feed/ratesFeed';
import { refreshRates } from '../feed/refreshRates';
import { readSettings, settingsSchema } from '../settings';
import { printLines, runWithDatabase, type OperatorContext } from './context';

const feedSettingsSchema = settingsSchema.pick({ RATES_FEED_URL: true }).required();

export function addRefreshCommand(program: Command, context: OperatorContext): void {
  program
    .command('refresh')
    .description('fetch quotes and rates from RATES_FEED_URL now')
    .option('--accept-jumps', 'also store prices that are held back as jumps')
    .action(async (options: { acceptJumps?: boolean }) => {
      const settings = readSettings(feedSettingsSchema, context.environment);
      const ratesFeed = createHttpRatesFeed(settings.RATES_FEED_URL);
      const result = await runWithDatabase(context, (db) =>
        refreshRates({ db, clock: context.clock, ratesFeed }, options),
      );
      if (result.status === 'failed') {
        throw new Error(`The feed failed, and nothing was stored: ${result.reason}`);
      }

      const { newPrices, heldPrices, quotedAt } = result;
      printLines(context.stdout, [
        `Stored ${formatCount(newPrices.length, 'price')} of ${quotedAt}.`,
      ]);
      if (heldPrices.length === 0) return;
      printLines(
        context.stderr,
        heldPrices.map(
          ({ symbol, value, storedValue }) =>
            `Held back: ${symbol} at ${value}, after ${storedValue}`,
        ),
      );
      throw new Error('If the held prices are right, run: operator refresh --accept-jumps');
    });
}
