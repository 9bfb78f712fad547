import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createDeliveryArbitrary,
  createItemEditArbitrary,
  listEditArbitrary,
  toTimestamp,
} from '../../test/support/listEdits';
import { mergeList } from './merge';

const CREATION = { type: 'createList', title: 'Yard May', updatedAt: toTimestamp(1) };
const DELETED_LIST = mergeList(mergeList(undefined, CREATION), {
  type: 'deleteList',
  updatedAt: toTimestamp(5),
});

function createSharedList(sharedAt) {
  return { ...mergeList(undefined, CREATION), shareToken: 'token', sharedAt };
}

test('any order of arrival, with repeats, gives one title, deletion and share link', () => {
  const editArbitrary = fc.oneof(listEditArbitrary, createItemEditArbitrary({ itemId: 'item' }));
  const list = createSharedList(null);
  fc.assert(
    fc.property(createDeliveryArbitrary(editArbitrary), ({ edits, deliveries }) => {
      expect(deliveries.reduce(mergeList, list)).toEqual(edits.reduce(mergeList, list));
    }),
  );
});

test('a deletion that loses to a newer edit still revokes the share link', () => {
  const edits = [
    { type: 'putItem', updatedAt: toTimestamp(4) },
    { type: 'deleteList', updatedAt: toTimestamp(3) },
  ];
  const list = edits.reduce(mergeList, createSharedList(toTimestamp(2)));
  expect(list).toMatchObject({ isDeleted: false, shareToken: null });
});

test('a deletion that loses to a newer edit keeps a link that was shared after it', () => {
  const edits = [
    { type: 'putItem', updatedAt: toTimestamp(4) },
    { type: 'deleteList', updatedAt: toTimestamp(3) },
  ];
  expect(edits.reduce(mergeList, createSharedList(toTimestamp(5))).shareToken).toBe('token');
});

test('a restored list has no link, even if a slow clock stamped its deletion before the share', () => {
  const edits = [
    { type: 'deleteList', updatedAt: toTimestamp(3) },
    { type: 'putItem', updatedAt: toTimestamp(6) },
  ];
  const list = edits.reduce(mergeList, createSharedList(toTimestamp(5)));
  expect(list).toMatchObject({ isDeleted: false, shareToken: null });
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
