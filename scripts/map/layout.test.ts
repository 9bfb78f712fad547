import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MARKER_SIZE_PX, findLabelBox, groupOverlapping } from './layout';

const pointsArbitrary = fc.array(fc.record({ x: fc.nat(300), y: fc.nat(300) }), { size: 'medium' });
const groupPoints = (points) => groupOverlapping(points, (point) => point);
const getDistance = (a, b) => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));

test('the touch targets of two groups never overlap', () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      const groups = groupPoints(points);
      return groups.every((group, index) =>
        groups
          .slice(0, index)
          .every(({ point }) => getDistance(point, group.point) >= MARKER_SIZE_PX),
      );
    }),
  );
});

test('the groups count every pin once', () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      expect(groupPoints(points).flatMap((group) => group.items)).toHaveLength(points.length);
    }),
  );
});

test.each([
  ['is above its anchor', { x: 150, y: 150 }, [], { x: 100, y: 120 }],
  ['slides inside at the left edge', { x: 10, y: 150 }, [], { x: 4, y: 120 }],
  ['slides inside at the right edge', { x: 290, y: 150 }, [], { x: 196, y: 120 }],
  ['is below its anchor at the top edge', { x: 150, y: 10 }, [], { x: 100, y: 20 }],
  [
    'avoids an obstacle',
    { x: 150, y: 150 },
    [{ x: 0, y: 0, width: 300, height: 130 }],
    { x: 100, y: 160 },
  ],
  [
    'is left out if no side is free',
    { x: 150, y: 150 },
    [{ x: 0, y: 0, width: 300, height: 300 }],
    undefined,
  ],
])('a label %s', (_, anchor, obstacles, expectedCorner) => {
  const size = { width: 100, height: 20 };
  const viewport = { width: 300, height: 300 };
  expect(findLabelBox({ size, anchor, gap: 10, viewport, obstacles })).toEqual(
    expectedCorner && { ...expectedCorner, ...size },
  );
});
