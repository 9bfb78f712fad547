import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { expect, test } from 'vitest';
import {
  DEFAULT_SELECTION,
  addCatalyst,
  parseSelection,
  rememberChange,
  setPriceList,
  toSelectionParams,
  toggleSeries,
} from './selection';

const IDS = times(4, () => randomUUID());
const parseLink = (params) => parseSelection(params, DEFAULT_SELECTION);

test('a selection survives its link', () => {
  const params = { metal: 'Pt,Rh', catalystId: IDS[0], range: '90', band: '1' };
  expect(toSelectionParams(parseLink(params))).toEqual(params);
});

test('the last series cannot be switched off', () => {
  expect(toggleSeries(parseLink({ metal: 'Pt' }), 'Pt').activeKeys).toEqual(['Pt']);
});

test('a fourth catalyst replaces one that is switched off', () => {
  const selection = toggleSeries(parseLink({ catalystId: IDS.slice(0, 3).join() }), IDS[0]);
  expect(addCatalyst(selection, IDS[3]).catalystIds).toEqual(IDS.slice(1));
});

test.each([
  { metal: 'Au' },
  { metal: '' },
  { catalystId: '0b6f1c1e-52aa-4f' },
  { metal: 'Pt', priceListId: '' },
])('the damaged link %j opens no chart', (params) => {
  expect(parseLink(params)).toBeNull();
});

test('a link without series opens the remembered ones', () => {
  expect(parseLink({ range: '90' })).toEqual({ ...DEFAULT_SELECTION, range: 90 });
});

test('a change of range on a linked chart keeps the remembered series', () => {
  const linked = parseLink({ metal: 'Pt' });
  expect(rememberChange(DEFAULT_SELECTION, linked, { ...linked, range: 7 })).toEqual({
    ...DEFAULT_SELECTION,
    range: 7,
  });
});

test('a change of series replaces the remembered ones', () => {
  const linked = parseLink({ metal: 'Pt' });
  expect(rememberChange(DEFAULT_SELECTION, linked, toggleSeries(linked, 'Rh')).activeKeys).toEqual([
    'Pt',
    'Rh',
  ]);
});

test('a second list replaces the first', () => {
  expect(setPriceList(parseLink({ priceListId: IDS[0], metal: 'Pd' }), IDS[1]).activeKeys).toEqual([
    'Pd',
    IDS[1],
  ]);
});
