import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeItem, mergeList } from './merge';

const toTimestamp = (second) => new Date(second * 1000).toISOString();

const itemEditsArbitrary = fc
  .array(
    fc.record({
      type: fc.constantFrom('putItem', 'deleteItem'),
      quantity: fc.integer({ min: 1, max: 9999 }),
    }),
    { minLength: 1 },
  )
  .map((edits) =>
    edits.map((edit, index) => ({
      ...edit,
      catalystId: 'c',
      markdownPct: '0',
      updatedAt: toTimestamp(index),
    })),
  );

const mergeAll = (edits) => edits.reduce(mergeItem, undefined);

test("an item's edits give the same result in any order", () => {
  const orderingsArbitrary = itemEditsArbitrary.chain((edits) =>
    fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length })),
  );
  fc.assert(
    fc.property(orderingsArbitrary, ([edits, shuffledEdits]) => {
      expect(mergeAll(shuffledEdits)).toEqual(mergeAll([edits.at(-1)]));
    }),
  );
});

test("replaying an item's edits changes nothing", () => {
  fc.assert(
    fc.property(itemEditsArbitrary, fc.nat(10), (edits, replayCount) => {
      expect(mergeAll([...edits, ...edits.slice(0, replayCount)])).toEqual(mergeAll(edits));
    }),
  );
});

const CREATION = { type: 'createList', title: 'Yard May', updatedAt: toTimestamp(1) };
const DELETED_LIST = mergeList(mergeList(undefined, CREATION), {
  type: 'deleteList',
  updatedAt: toTimestamp(5),
});

test('replaying a creation does not restore a deleted list', () => {
  expect(mergeList(DELETED_LIST, CREATION)).toEqual(DELETED_LIST);
});

test('an edit newer than the deletion restores the list', () => {
  const edit = { type: 'renameList', title: 'Yard June', updatedAt: toTimestamp(6) };
  expect(mergeList(DELETED_LIST, edit)).toMatchObject({ isDeleted: false, title: 'Yard June' });
});

test('a newer item edit does not outrank a rename', () => {
  const list = mergeList(mergeList(undefined, CREATION), {
    type: 'putItem',
    updatedAt: toTimestamp(9),
  });
  const rename = { type: 'renameList', title: 'Yard June', updatedAt: toTimestamp(6) };
  expect(mergeList(list, rename).title).toBe('Yard June');
});
