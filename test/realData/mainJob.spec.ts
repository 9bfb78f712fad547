import { formatMoney, formatSignedMoney } from '@troyline/domain/format';
import { computeHistory, createCatalystAsset } from '@troyline/domain/history';
import { roundToCents } from '@troyline/domain/money';
import { computePayable } from '@troyline/domain/value';
import { createMarketCache } from '../../server/market/marketCache';
import historyCases from '../cases/history.json' with { type: 'json' };
import { expect } from '../support/journeyTest';
import { test } from './realDataTest';

async function expectFirstPoint(phone, expectedText) {
  await phone.dragFingers(phone.getByTestId('price-chart'), [{ from: [0.5, 0.5], to: [0, 0.5] }]);
  await expect(phone.getByTestId('hero-amount')).toHaveText(expectedText);
  await phone.liftFingers();
}

test('6n0131701bl is worth R 3,093.45, and its four charts start at the worked answers', async ({
  openPhone,
}) => {
  const phone = await openPhone('/search');
  await phone.getByRole('searchbox').fill('6n0131701bl');
  await phone.tapButton(/6N0 131 701 BL.*R\s3,093.45/);
  await phone.tapButton(/Price history/);
  const firstAmounts = { '7D': '3,185.20', '30D': '3,080.24', '90D': '3,201.15', '1Y': '3,979.59' };
  for (const [range, amount] of Object.entries(firstAmounts)) {
    await phone.getByRole('radio', range).click();
    await expectFirstPoint(phone, `R ${amount}`);
  }
});

for (const { code, today, range, currency, catalyst, deductions, shown } of historyCases) {
  test.describe(`${code}: ${range} days to ${today} in ${currency}`, () => {
    test.use({ startTime: `${today}T15:00:00Z` });

    test('domain/ gives the worked answers', async ({ backend }) => {
      const marketCache = createMarketCache(backend.db, backend.clock);
      const { market } = await marketCache.getValuation({ query: { currency } });
      const asset = createCatalystAsset(computePayable(catalyst, deductions));
      const { first, last, high, low, average, quotedDays, moved } = computeHistory(
        asset,
        market,
        range,
      ).summaries.at(-1);
      expect({
        first: roundToCents(first.value),
        last: roundToCents(last.value),
        high: { day: high.day, value: roundToCents(high.value) },
        low: { day: low.day, value: roundToCents(low.value) },
        average: roundToCents(average),
        quotedDays,
        moved,
      }).toEqual(shown);
    });

    test('the screen shows the worked answers', async ({ seed, openPhone }) => {
      const { id } = await seed.addCatalyst(catalyst);
      const phone = await openPhone(`/history?catalystId=${id}&range=${range}`, {
        pricing: { region: 'ZA', currency },
      });
      const formatDatedValue = ({ value, day }) =>
        formatMoney(value, currency) + (day === today ? 'Now' : `${Number(day.slice(-2))} `);

      await expect(phone.getByTestId('hero-amount')).toHaveText(formatMoney(shown.last, currency));
      await expect(phone.getByTestId('statistic-High')).toContainText(formatDatedValue(shown.high));
      await expect(phone.getByTestId('statistic-Low')).toContainText(formatDatedValue(shown.low));
      await expect(phone.getByTestId('statistic-Average')).toContainText(
        `${formatMoney(shown.average, currency)}${shown.quotedDays} quoted days`,
      );
      for (const [cause, amount] of Object.entries(shown.moved)) {
        const line = phone.getByTestId(`moved-${cause}`);
        if (cause === 'floor' && amount === '0.00') await expect(line).toHaveCount(0);
        else await expect(line).toContainText(formatSignedMoney(amount, currency));
      }
      await expectFirstPoint(phone, formatMoney(shown.first, currency));
    });
  });
}
