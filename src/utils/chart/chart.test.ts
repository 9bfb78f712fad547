import { listRangeDays } from '@troyline/domain/days';
import { computeHistory, createCatalystAsset } from '@troyline/domain/history';
import { METALS } from '@troyline/domain/metals';
import { RANGES } from '@troyline/domain/ranges';
import { buildMetalSeries } from '@troyline/domain/valuation';
import { computePayable } from '@troyline/domain/value';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DEFAULT_DEDUCTIONS, createMarket } from '../../../test/support/market';
import { formatDay } from '../dates';
import { formatChange } from '../describeChange';
import { FONT_SIZES, estimateTextWidth } from '../theme';
import { buildChartGeometry } from './chartGeometry';
import { buildChartModel, getReading } from './chartModel';
import { buildDateTicks } from './dateAxis';
import { describePeriod } from './describeChart';
import { buildSparkline } from './sparklineGeometry';
import { buildValueAxis } from './valueAxis';

const SIZE = { width: 262, height: 200 };
/** Worth nothing while platinum is under about 331 USD. */
const PLATINUM_CATALYST = { monolithWeightKg: '1', ptGpt: '1000', pdGpt: '0', rhGpt: '0' };

function buildChart(getPrices, { keys = ['Pt'], range = 7, today } = {}) {
  const market = createMarket(getPrices, { today });
  const catalystAsset = createCatalystAsset(computePayable(PLATINUM_CATALYST, DEFAULT_DEDUCTIONS));
  const series = [
    ...METALS.map((metal) => buildMetalSeries(metal, market, 365)),
    { key: 'catalyst', kind: 'catalyst', ...computeHistory(catalystAsset, market, 365) },
  ];
  const model = buildChartModel(
    { currency: 'USD', days: market.days.map(({ day }) => day), series },
    keys,
    range,
  );
  return { model, series: model.series[0], geometry: buildChartGeometry(model, SIZE, false) };
}

test('no data draws nothing', () => {
  expect(buildChart(() => ({})).geometry).toBeNull();
});

test('one point is drawn as a dot', () => {
  const { geometry } = buildChart((daysAgo) => ({ Pt: daysAgo === 0 && 1000 }));
  expect(geometry.lines[0].path).toMatch(/^M[\d.]+,[\d.]+Z$/);
});

test('a flat line lies in the middle of an axis with distinct labels', () => {
  const { geometry } = buildChart((daysAgo) => ({ Rh: daysAgo <= 4 && 1080 }), {
    keys: ['Rh'],
    today: '2013-01-11',
  });
  expect(geometry.lines[0].lastPoint.y).toBeCloseTo((geometry.plot.top + geometry.plot.bottom) / 2);
  expect(geometry.valueTicks.map(({ label }) => label)).toEqual([
    '1,070',
    '1,075',
    '1,080',
    '1,085',
    '1,090',
  ]);
});

test('a flat sparkline lies in the middle', () => {
  expect(buildSparkline(['5', '5'], 1, { width: 50, height: 20 }).periodPath).toBe('M3,10L47,10');
});

test('all zeros lie on an axis that starts at zero', () => {
  const { geometry } = buildChart(() => ({ Pt: 100 }), { keys: ['catalyst'] });
  expect(geometry.valueTicks[0]).toEqual({ label: '0.0', y: geometry.lines[0].lastPoint.y });
});

describe('a zero start', () => {
  const getPrices = (daysAgo) => ({ Pt: daysAgo > 2 ? 100 : 1000 });

  test('shows the change in money, without a percentage', () => {
    const { series } = buildChart(getPrices, { keys: ['catalyst'] });
    expect(formatChange(getReading(series, null).change, 'USD')).toBe('▲\u00a0US$20.23');
  });

  test('moves the start of a comparison to the first day on which all are above zero', () => {
    const { model } = buildChart(getPrices, { keys: ['catalyst', 'Pt'] });
    expect(model.series.map(({ start }) => start.day)).toEqual(['2024-09-28', '2024-09-28']);
  });
});

test('a gap breaks the line and does not pull the axis to zero', () => {
  const { geometry } = buildChart(
    (daysAgo) => ({ Pt: (daysAgo > 20 || daysAgo < 5) && 1000 + daysAgo }),
    { range: 30 },
  );
  expect(geometry.lines[0].path.match(/M/g)).toHaveLength(2);
  expect(geometry.valueTicks[0].label).toBe('1,000');
});

test('the headline equals the last point', () => {
  const { series } = buildChart((daysAgo) => ({ Pt: 1000 - daysAgo }), { keys: ['catalyst'] });
  expect(getReading(series, null)).toEqual(getReading(series, 7));
});

test('if the last point is a gap, the headline keeps the latest value and dates it', () => {
  const { model, series } = buildChart((daysAgo) => ({ Pt: daysAgo >= 10 && 1000 }));
  expect(getReading(series, null).value).toBe('1000.0000');
  expect(describePeriod(model, series)).toContain('last quoted 20 Sep');
});

test('a cursor left beyond a shorter range reads no price, not NaN', () => {
  expect(getReading(buildChart(() => ({ Pt: 1000 })).series, 300)).toEqual({
    value: null,
    change: null,
  });
});

test('any mix of series and range stays inside the plot', () => {
  const pricesArbitrary = fc.array(fc.option(fc.integer({ min: 1, max: 30_000 }), { freq: 2 }), {
    minLength: 1,
  });
  const keysArbitrary = fc.subarray(['Pt', 'Pd', 'Rh', 'catalyst'], { minLength: 1 });
  fc.assert(
    fc.property(
      pricesArbitrary,
      keysArbitrary,
      fc.constantFrom(...RANGES),
      (prices, keys, range) => {
        const getPrice = (daysAgo) => prices[Math.floor(daysAgo / 5) % prices.length];
        const { geometry } = buildChart(
          (daysAgo) => ({ Pt: getPrice(daysAgo), Pd: getPrice(daysAgo + 9) }),
          { keys, range },
        );
        fc.pre(geometry !== null);
        const ys = geometry.lines.flatMap((line) => line.ys).filter((y) => y !== null);
        expect(ys.every((y) => y >= geometry.plot.top && y <= geometry.plot.bottom)).toBe(true);
      },
    ),
    { numRuns: 60 },
  );
});

test('nine-digit amounts get room beside the plot', () => {
  const { geometry } = buildChart((daysAgo) => ({ Pt: 429_000_000 + daysAgo * 1e6 }));
  expect(SIZE.width - geometry.plot.right).toBeGreaterThan(
    estimateTextWidth('430,000,000', FONT_SIZES.caption),
  );
});

test('a percent axis has round, signed labels', () => {
  expect(buildValueAxis([-23.4, 36.2], 'percent').ticks.map(({ label }) => label)).toEqual([
    '−20%',
    '0%',
    '+20%',
  ]);
});

test('date labels never collide', () => {
  const dayArbitrary = fc.constantFrom(...listRangeDays('2024-12-31', 365));
  const getHalfWidth = ({ label }) => estimateTextWidth(label, FONT_SIZES.caption) / 2;
  fc.assert(
    fc.property(
      dayArbitrary,
      fc.constantFrom(...RANGES),
      fc.integer({ min: 160, max: 440 }),
      (today, range, width) => {
        const ticks = buildDateTicks(listRangeDays(today, range), width);
        const gaps = ticks
          .slice(1)
          .map(
            (tick, index) =>
              tick.x - getHalfWidth(tick) - ticks[index].x - getHalfWidth(ticks[index]),
          );
        expect(ticks.length).toBeGreaterThan(1);
        expect(Math.min(...gaps)).toBeGreaterThan(0);
      },
    ),
  );
});

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati', 'Europe/Berlin'])(
  'days across a clock change are the same in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());
    expect(new Date().getTimezoneOffset()).not.toBe(0);
    expect(listRangeDays('2024-04-01', 2).map((day) => formatDay(day, 'weekday'))).toEqual([
      'Sat 30 Mar',
      'Sun 31 Mar',
      'Mon 1 Apr',
    ]);
  },
);
