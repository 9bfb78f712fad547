import { listRangeDays } from '@troyline/domain/days';
import { RANGES } from '@troyline/domain/ranges';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CHART_SIZE, buildChart } from '../../../test/support/chart';
import { FONT_SIZES, estimateTextWidth } from '../theme';
import { buildDateTicks } from './dateAxis';
import { listReferences } from './referenceLines';
import { buildSparkline } from './sparklineGeometry';
import { buildValueAxis } from './valueAxis';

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

test('a gap breaks the line and does not pull the axis to zero', () => {
  const { geometry } = buildChart(
    (daysAgo) => ({ Pt: (daysAgo > 20 || daysAgo < 5) && 1000 + daysAgo }),
    { range: 30 },
  );
  expect(geometry.lines[0].path.match(/M/g)).toHaveLength(2);
  expect(geometry.valueTicks[0].label).toBe('1,000');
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
  expect(CHART_SIZE.width - geometry.plot.right).toBeGreaterThan(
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
        const ticks = buildDateTicks(listRangeDays(today, range), width, 'Now');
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

test('only the period of a sparkline is in its coloured part', () => {
  const { earlierPath, periodPath } = buildSparkline(['5', '5', '5'], 1, { width: 50, height: 20 });
  expect([earlierPath, periodPath]).toEqual(['M3,10L25,10', 'M25,10L47,10']);
});

test("a list's offer band starts from its value before markdowns", () => {
  const { geometry } = buildChart(() => ({ Pt: 1000 }), { keys: ['list'], hasOfferBand: true });
  const bandYs = [...geometry.bandPath.matchAll(/,([\d.]+)/g)].map(([, y]) => Number(y));
  expect(Math.max(...bandYs)).toBeLessThan(geometry.lines[0].lastPoint.y);
});

test('an offer band above the line stays inside the plot', () => {
  const { geometry } = buildChart(() => ({ Pt: 1000 }), { keys: ['list'], hasOfferBand: true });
  const bandYs = [...geometry.bandPath.matchAll(/,([\d.-]+)/g)].map(([, y]) => Number(y));
  expect(Math.min(...bandYs)).toBeGreaterThanOrEqual(geometry.plot.top);
});

describe('references on a curve from 930 to 1000', () => {
  function placeMarks(targetAmount, paidAmount) {
    const watch = {
      target: { amount: targetAmount, currency: 'USD' },
      paid: paidAmount && { amount: paidAmount, currency: 'USD' },
    };
    const references = listReferences(watch, 'USD');
    return buildChart((daysAgo) => ({ Pt: 1000 - 10 * Math.min(daysAgo, 7) }), { references })
      .geometry;
  }

  test('a near target is a line inside the plot', () => {
    const { referenceMarks, plot } = placeMarks('1050');
    expect(referenceMarks[0].lineY).toBeGreaterThan(plot.top);
  });

  test.each([
    ['2000', '↑ Target US$2,000.00'],
    ['100', '↓ Target US$100.00'],
  ])('a target of %s is only named at the edge', (amount, label) => {
    expect(placeMarks(amount).referenceMarks).toMatchObject([{ label, lineY: null }]);
  });

  test('a far target leaves the axis as it is', () => {
    expect(placeMarks('2000').valueTicks).toEqual(placeMarks('950').valueTicks);
  });

  test.each(['2000', '960', '100'])('two labels at %s do not overlap', (amount) => {
    const [upper, lower] = placeMarks(amount, amount).referenceMarks;
    expect(lower.labelY - upper.labelY).toBeGreaterThan(FONT_SIZES.caption);
  });

  test('a label goes under its line where the curve runs just above it', () => {
    const [{ lineY, labelY }] = placeMarks('927', '880').referenceMarks;
    expect(labelY).toBeGreaterThan(lineY);
  });

  test('an amount in another currency is not drawn', () => {
    expect(listReferences({ target: { amount: '950', currency: 'EUR' } }, 'USD')).toEqual([]);
  });
});
