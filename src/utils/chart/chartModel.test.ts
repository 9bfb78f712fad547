import { describe, expect, test } from 'vitest';
import { buildChart } from '../../../test/support/chart';
import { PRICES } from '../../../test/support/fixtures';
import { formatChange } from '../describeChange';
import { getChangeAt, getValueAt } from './chartModel';
import { describeHeadline, describeOmission, describeSpan, formatPointDay } from './describeChart';

test('the headline equals the last point', () => {
  const { series } = buildChart((daysAgo) => ({ Pt: 1000 - daysAgo }), { keys: ['catalyst'] });
  expect(getValueAt(series, null)).toBe(getValueAt(series, 7));
});

test('a cursor left beyond a shorter range reads no price', () => {
  expect(getValueAt(buildChart(() => ({ Pt: 1000 })).series, 300)).toBeNull();
});

test('a single day of prices has no change', () => {
  expect(
    getChangeAt(buildChart((daysAgo) => ({ Pt: daysAgo === 0 && 1000 })).series, null),
  ).toBeNull();
});

describe('a catalyst that starts at zero', () => {
  const getPrices = (daysAgo) => ({ Pt: daysAgo > 2 ? 100 : 1000 });

  test('shows its change in money, without a percentage', () => {
    const { series } = buildChart(getPrices, { keys: ['catalyst'] });
    expect(formatChange(getChangeAt(series, null), 'USD')).toBe('▲\u00a0US$20.23');
  });

  test('is left out of a comparison, which keeps its whole range', () => {
    const { model } = buildChart(getPrices, { keys: ['catalyst', 'Pt'] });
    expect(model.series.map(({ start }) => start?.day)).toEqual([undefined, '2024-09-23']);
  });

  test('is named as left out', () => {
    const { model, series } = buildChart(getPrices, { keys: ['catalyst', 'Pt'] });
    expect(describeOmission(model, series)).toContain(
      'PT 1 is left out: it had no value on 23 Sep',
    );
  });
});

test('a catalyst that is always worth zero leaves the rest of a comparison drawn', () => {
  const { geometry } = buildChart(() => ({ Pt: 100 }), { keys: ['catalyst', 'Pt'] });
  expect(geometry.lines.map(({ ys }) => ys.length)).toEqual([0, 8]);
});

describe('with rhodium unquoted for three weeks', () => {
  const { model, series } = buildChart(
    (daysAgo) => ({ Pt: 1000, Pd: 900 + 10 * daysAgo, Rh: daysAgo >= 21 && 4750 }),
    { keys: ['threeMetals'], range: 30 },
  );

  test('the headline has no change', () => {
    expect(getChangeAt(series, null)).toBeNull();
  });

  test('the headline is marked stale', () => {
    expect(describeHeadline(model, series, null)).toBe('Stale: last fully quoted 9 Sep');
  });

  test('the statistics name the days that they cover', () => {
    expect(describeSpan(model, series.summary)).toBe('from 31 Aug to 16 Sep');
  });
});

test('six weeks of rates are not called a year', () => {
  const { model, series } = buildChart((daysAgo) => ({ Pt: 1000, ZAR: daysAgo <= 42 && 17 }), {
    range: 365,
    currency: 'ZAR',
  });
  expect(describeSpan(model, series.summary)).toBe('since 19 Aug');
});

test.each([7, 30, 90, 365])('the axis of %i days ends with "Now"', (range) => {
  expect(buildChart(() => PRICES, { range }).geometry.dateTicks.at(-1).label).toBe('Now');
});

test('the last point of a market from an earlier day has its date', () => {
  const { model } = buildChart(() => PRICES, { serverDay: '2024-10-02' });
  expect(formatPointDay(model, model.today, 'full')).toBe('Mon 30 Sep 2024');
});
