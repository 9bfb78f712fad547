import { createNotFoundError } from '@troyline/domain/api/errors';
import { toDay } from '@troyline/domain/days';
import find from 'lodash/find.js';
import { DEFAULT_DEDUCTIONS, createMarket } from '../support/market';

export function requireRecord(records, fields, message = 'Not found.') {
  const record = find(records, fields);
  if (!record) throw createNotFoundError(message);
  return record;
}

export function getValuation({ clock, getPrices }, { query, user }) {
  const currency = query?.currency ?? user?.currency;
  return {
    market: createMarket(getPrices, { currency, today: toDay(clock.now()) }),
    deductions: DEFAULT_DEDUCTIONS,
  };
}

export function requireOwnList({ lists }, user, id) {
  return requireRecord(lists, { id, ownerId: user?.id, isDeleted: false });
}

export function listLiveItems({ catalysts }, list) {
  return Object.entries(list.itemsById)
    .filter(([, item]) => item.catalystId !== null)
    .map(([id, item]) => ({
      ...item,
      id,
      catalyst: { ...requireRecord(catalysts, { id: item.catalystId }), isWithdrawn: false },
    }));
}
