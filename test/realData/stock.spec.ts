import { MS_PER_DAY, countDaysBetween } from '@troyline/domain/days';
import { formatMoney, formatSignedMoney } from '@troyline/domain/format';
import { computeHistory } from '@troyline/domain/history';
import { roundToCents } from '@troyline/domain/money';
import { findTargetCourse, isAtOrBeyond } from '@troyline/domain/target';
import { computeTrend } from '@troyline/domain/trend';
import { createPriceListAssetForMarket } from '@troyline/domain/priceLists/totals';
import dayjs from 'dayjs';
import { createMarketCache } from '../../server/market/marketCache';
import stockCases from '../cases/stock.json' with { type: 'json' };
import { expect } from '../support/journeyTest';
import { test } from './realDataTest';

function findItems(db, caseItems) {
  return Promise.all(
    caseItems.map(async ({ ref, quantity, markdownPct }) => {
      const catalyst = await db
        .selectFrom('catalysts')
        .selectAll()
        .where('ref', '=', ref)
        .executeTakeFirstOrThrow();
      return { catalyst, quantity, markdownPct };
    }),
  );
}

const formatShortDay = (day) => dayjs(day).format('D MMM');

for (const { name, today, currency, items, target, shown } of stockCases) {
  test.describe(`${name}: domain/`, () => {
    test.use({ startTime: `${today}T15:00:00Z` });

    test('gives the worked answers', async ({ backend: { db, clock } }) => {
      const { market, deductions } = await createMarketCache(db, clock).getValuation({
        query: { currency },
      });
      const asset = createPriceListAssetForMarket(await findItems(db, items), deductions, market);
      const { value, movement } = computeTrend(asset, market, 'day');
      const threshold = { amount: target.amount, direction: shown.target.direction };
      const { firstDay, furthest } = findTargetCourse(threshold, asset, market, target.setOn);
      expect({
        total: roundToCents(value),
        previousDay: movement.startDay,
        dayChange: movement.change.amount,
        movedIn30Days: computeHistory(asset, market, 30).summaries.at(-1).moved,
        target: {
          direction: threshold.direction,
          isReachedNow: isAtOrBeyond(value, threshold),
          firstReachedOn: firstDay,
          furthest: { day: furthest.day, value: roundToCents(furthest.value) },
        },
      }).toEqual(shown);
    });
  });

  test.describe(`${name}: the screens`, () => {
    test.use({ startTime: `${target.setOn}T15:00:00Z` });
    const formatAmount = (amount) => formatMoney(amount, currency);

    /** Sets the target on the day of the case, and opens Home on its `today`. */
    async function openHomeWithTarget({ db, clock, seed }, openPhone) {
      const session = await seed.addUser({ regionCode: 'ZA', currency });
      const listItems = (await findItems(db, items)).map(({ catalyst, ...item }) => ({
        ...item,
        catalystId: catalyst.id,
      }));
      const list = await seed.addPriceList(session, { items: listItems });
      const phone = await openPhone(`/history?priceListId=${list.id}`, {
        session,
        pricing: { region: 'ZA', currency },
      });
      await phone.tapButton('Set a target value');
      await phone.getField(`Target, ${currency}`).fill(target.amount);
      await phone.tapButton('Save');
      await expect(phone.getByText('Your target')).toBeVisible();

      const elapsedMs = countDaysBetween(target.setOn, today) * MS_PER_DAY;
      clock.advanceBy(elapsedMs);
      await phone.page.clock.install({ time: Date.now() + elapsedMs });
      await phone.page.goto('/');
      return phone;
    }

    test('show the worked answers', async ({ backend, openPhone }) => {
      const phone = await openHomeWithTarget(backend, openPhone);
      const stockCard = phone.getByTestId('stock-card');
      const arrow = shown.dayChange.startsWith('-') ? '▼' : '▲';
      await expect(stockCard).toContainText(
        `${formatAmount(shown.total)}${arrow} ${formatAmount(shown.dayChange.replace('-', ''))}`,
      );
      await expect(stockCard).toContainText(formatShortDay(shown.previousDay));

      await phone.getByRole('radio', '30D').tap();
      await stockCard.getByTestId('hero-amount').tap();
      for (const cause of ['Pt', 'Pd', 'Rh', 'exchangeRate']) {
        await expect(phone.getByTestId(`moved-${cause}`)).toContainText(
          formatSignedMoney(shown.movedIn30Days[cause], currency),
        );
      }

      const { isReachedNow, firstReachedOn, furthest, direction } = shown.target;
      const watchCard = phone.getByTestId('watch-card');
      const extreme = direction === 'up' ? 'Highest' : 'Lowest';
      await expect(watchCard).toContainText(isReachedNow ? 'Target reached' : 'Your target');
      await expect(watchCard).toContainText(
        firstReachedOn
          ? `Passed on ${formatShortDay(firstReachedOn)}. ${extreme} close since: ${formatAmount(furthest.value)} on ${formatShortDay(furthest.day)}`
          : 'to target',
      );
    });
  });
}
