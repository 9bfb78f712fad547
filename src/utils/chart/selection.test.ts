import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { expect, test } from 'vitest';
import {
  DEFAULT_SELECTION,
  addCatalyst,
  parseSelection,
  toRememberedSelection,
  toSelectionParams,
  toggleSeries,
} from './selection';

const IDS = times(4, () => randomUUID());
const parseLink = (params) => parseSelection(params, DEFAULT_SELECTION);

test('a selection survives its link', () => {
  const params = { metal: 'Pt,Rh', catalystId: IDS[0], range: '90', band: '1' };
  expect(toSelectionParams(parseLink(params))).toEqual(params);
});

test('a garbled link falls back to the remembered selection', () => {
  expect(parseLink({ metal: 'Au', catalystId: '42', range: '14' })).toEqual(DEFAULT_SELECTION);
});

test('the last series cannot be switched off', () => {
  expect(toggleSeries(parseLink({ metal: 'Pt' }), 'Pt').activeKeys).toEqual(['Pt']);
});

test('a fourth catalyst replaces one that is switched off', () => {
  const selection = toggleSeries(parseLink({ catalystId: IDS.slice(0, 3).join() }), IDS[0]);
  expect(addCatalyst(selection, IDS[3]).catalystIds).toEqual(IDS.slice(1));
});

test("a user's price list is not remembered on the phone", () => {
  const remembered = toRememberedSelection(parseLink({ priceListId: IDS[0], metal: 'Pd' }));
  expect(JSON.stringify(remembered)).not.toContain(IDS[0]);
});
