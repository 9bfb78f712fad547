import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createDeliveryArbitrary,
  createItemEditArbitrary,
  toTimestamp,
} from '../../test/support/listEdits';
import { mergeItem } from './mergeItem';

const ITEM = { itemId: 'item', catalystId: 'catalyst' };
const editArbitrary = createItemEditArbitrary(ITEM);

const mergeAll = (edits) => edits.reduce(mergeItem, undefined);
const stampInOrder = (edits) =>
  edits.map((edit, index) => ({ ...edit, updatedAt: toTimestamp(index + 1) }));

/** Merges `edits`, oldest first, into 10 at 5% as release 1.0.0 stored it. */
function mergeIntoStoredItem(...edits) {
  const stored = { quantity: 10, markdownPct: '5', updatedAt: toTimestamp(0), mergeState: null };
  return stampInOrder(edits).reduce(mergeItem, { ...ITEM, ...stored });
}

const addUnit = (additionId) => ({ ...ITEM, type: 'addUnit', additionId });
const putItem = (fields) => ({ ...ITEM, type: 'putItem', ...fields });
const setMarkdown = (markdownPct) => ({ type: 'setMarkdown', markdownPct });
const DELETION = { type: 'deleteItem' };

test('any order of arrival, with repeats, gives one result', () => {
  fc.assert(
    fc.property(createDeliveryArbitrary(editArbitrary), ({ edits, deliveries }) => {
      expect(mergeAll(deliveries)).toEqual({ ...mergeAll(edits), mergeState: expect.anything() });
    }),
    { numRuns: 1000 },
  );
});

test('edits give the result of making them one after another on one phone', () => {
  fc.assert(
    fc.property(fc.array(editArbitrary, { minLength: 1 }), (unstampedEdits) => {
      const edits = stampInOrder(unstampedEdits);
      const expected = { quantity: 0, markdownPct: '0' };
      let typedMarkdownPct;
      for (const { type, quantity, markdownPct, shownMarkdownPct } of edits) {
        typedMarkdownPct = type === 'deleteItem' ? undefined : (markdownPct ?? typedMarkdownPct);
        expected.quantity = quantity ?? expected.quantity;
        expected.markdownPct = typedMarkdownPct ?? shownMarkdownPct ?? expected.markdownPct;
        if (type === 'addUnit') expected.quantity = Math.min(expected.quantity + 1, 9999);
        if (type === 'deleteItem') Object.assign(expected, { quantity: 0, markdownPct: '0' });
      }
      expect(mergeAll(edits.toReversed())).toMatchObject(expected);
    }),
  );
});

test('a unit added after 50 at 30% gives 51 at 30%', () => {
  const item = mergeIntoStoredItem(putItem({ quantity: 50, markdownPct: '30' }), addUnit('a'));
  expect(item).toMatchObject({ quantity: 51, markdownPct: '30' });
});

test('a markdown leaves the quantity alone', () => {
  const item = mergeIntoStoredItem(putItem({ quantity: 50 }), setMarkdown('15'));
  expect(item).toMatchObject({ quantity: 50, markdownPct: '15' });
});

test('a typed quantity replaces the units added before it', () => {
  expect(mergeIntoStoredItem(addUnit('a'), putItem({ quantity: 50 })).quantity).toBe(50);
});

test('an addition sent again with a later time counts once', () => {
  expect(mergeIntoStoredItem(addUnit('a'), addUnit('b'), addUnit('a')).quantity).toBe(12);
});

test('additions stop at 9,999', () => {
  const item = mergeIntoStoredItem(putItem({ quantity: 9998 }), addUnit('a'), addUnit('b'));
  expect(item.quantity).toBe(9999);
});

test('a unit added after a deletion starts the item afresh', () => {
  expect(mergeIntoStoredItem(DELETION, addUnit('a'))).toMatchObject({
    catalystId: ITEM.catalystId,
    quantity: 1,
    markdownPct: '0',
  });
});

test('a markdown does not restore a deleted item', () => {
  expect(mergeIntoStoredItem(DELETION, setMarkdown('15')).catalystId).toBeNull();
});

test.each([putItem({ quantity: 7 }), addUnit('a')])(
  '$type restores a deleted item with the markdown that its phone showed',
  (edit) => {
    const item = mergeIntoStoredItem(DELETION, { ...edit, shownMarkdownPct: '5' });
    expect(item.markdownPct).toBe('5');
  },
);

test.each(['0', '15'])('a shown markdown does not replace a typed one of %s', (markdownPct) => {
  const edit = putItem({ quantity: 7, shownMarkdownPct: '5' });
  expect(mergeIntoStoredItem(setMarkdown(markdownPct), edit).markdownPct).toBe(markdownPct);
});
