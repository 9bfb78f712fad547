import { expect, test } from 'vitest';
import { NO_ZOOM, computePageStep, constrainZoom, scaleZoom } from './photoZoom';

const VIEWPORT = { width: 400, height: 800 };
const WIDE_PHOTO = { width: 1600, height: 800 };

test.each([
  [2, { x: 200, y: 0 }],
  [5, { x: 800, y: 100 }],
])('at scale %i a drag stops at the edge of the photo, not of its frame', (scale, expected) => {
  expect(constrainZoom({ scale, x: 9999, y: 9999 }, VIEWPORT, WIDE_PHOTO)).toMatchObject(expected);
});

test('scaling keeps the point under the fingers still', () => {
  expect(scaleZoom(NO_ZOOM, 3, { x: 300, y: 400 }, VIEWPORT)).toEqual({ scale: 3, x: -200, y: 0 });
});

test.each([
  ['a long drag', 0.4, 0, 1],
  ['a short drag', 0.1, 0, 0],
  ['a flick back', -0.1, -3, -1],
  ['a drag that is flicked back', 0.4, -9, 0],
])('%s of %f pages at %f a second turns %i', (_, draggedPages, pagesPerSecond, expected) => {
  expect(computePageStep(draggedPages, pagesPerSecond)).toBe(expected);
});
