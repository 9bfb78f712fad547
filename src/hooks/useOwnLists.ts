import type { PriceListItem } from '@troyline/domain/api/priceLists';
import { createStore, useStore } from 'zustand';
import { useListSync } from '../context/priceLists';

export interface OwnList {
  id: string;
  title: string;
  /** Keeps its identity until an item or its catalyst changes. */
  items: PriceListItem[];
}

const NO_LISTS = createStore(() => ({ lists: null }));

/** The user's lists with their unsent edits; `null` while signed out, or while they are read. */
export function useOwnLists(): OwnList[] | null {
  return useStore(useListSync()?.store ?? NO_LISTS, ({ lists }) => lists);
}
