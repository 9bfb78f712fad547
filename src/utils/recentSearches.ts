import type { SearchRequest } from '@troyline/domain/api/search';
import { toQueryKey } from '@troyline/domain/search/keys';
import isEqual from 'lodash/isEqual';
import type { z } from 'zod';
import type { ENTRIES } from './storage/entries';

const MAX_RECENT_SEARCHES = 8;

export type RecentSearch = z.infer<typeof ENTRIES.recentSearches.schema>[number];

const isSameQuery = (left: string, right: string) => toQueryKey(left) === toQueryKey(right);

/** The first page that the server last returned for this query in this mode. */
export function findResultIds(searches: RecentSearch[], { q, mode }: SearchRequest): string[] {
  const search = searches.find((recent) => recent.mode === mode && isSameQuery(recent.q, q));
  return search?.resultIds ?? [];
}

/**
 * Puts `search` first, in place of the same query in either mode, and of `replacedQuery`. Returns
 * `searches` itself if nothing changes.
 */
export function addRecentSearch(
  searches: RecentSearch[],
  search: RecentSearch,
  replacedQuery: string | undefined,
): RecentSearch[] {
  const resultIds = search.resultIds ?? findResultIds(searches, search);
  const others = searches.filter(({ q }) => q !== replacedQuery && !isSameQuery(q, search.q));
  const nextSearches = [{ ...search, resultIds }, ...others].slice(0, MAX_RECENT_SEARCHES);
  return isEqual(nextSearches, searches) ? searches : nextSearches;
}
