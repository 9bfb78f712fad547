import { MAX_PAGE } from '@troyline/domain/api/fields';
import {
  SEARCH_PAGE_SIZE,
  type SearchOutcome,
  type SearchRequest,
  type SearchResult,
} from '@troyline/domain/api/search';
import { findMatchedAlias, isDirectMatch } from '@troyline/domain/search/matchCode';
import { generateAttempts, type SearchAttempt } from '@troyline/domain/search/searchAttempts';
import { selectCatalysts } from '../catalog/queries';
import type { PreparedPool } from '../database/preparedPool';
import { findByCode } from './findByCode';
import { findByVehicle } from './findByVehicle';
import type { SearchHits } from './searchHits';

/** Returns `null` if the query has no reading in the requested mode, and no match in the other. */
async function runAttempts(
  pool: PreparedPool,
  request: SearchRequest,
  count: number,
): Promise<(SearchHits & { attempt: SearchAttempt }) | null> {
  let closeMatches = null;
  for (const attempt of generateAttempts(request)) {
    const found =
      attempt.mode === 'code'
        ? await findByCode(pool, attempt.query, count)
        : await findByVehicle(pool, attempt.query, count);
    if (found.hits.some(isDirectMatch)) return { attempt, ...found };
    if (attempt.mode === request.mode) closeMatches ??= { attempt, ...found };
  }
  return closeMatches;
}

export async function searchCatalog(
  pool: PreparedPool,
  request: SearchRequest & { page: number },
): Promise<SearchOutcome<SearchResult> & { nextPage: number | null }> {
  const { page } = request;
  const pageEnd = page * SEARCH_PAGE_SIZE;
  const found = await runAttempts(pool, request, pageEnd + 1);
  if (!found) return { items: [], nextPage: null, mode: request.mode, omittedText: null };
  const { attempt, hits, prefetchedRows } = found;

  const pageHits = hits.slice(pageEnd - SEARCH_PAGE_SIZE, pageEnd);
  const rowsById = new Map(prefetchedRows.map((row) => [row.id, row]));
  const missingIds = pageHits.map((hit) => hit.id).filter((id) => !rowsById.has(id));
  for (const row of await selectCatalysts(pool, missingIds)) rowsById.set(row.id, row);

  const items: SearchResult[] = [];
  for (const { id, match } of pageHits) {
    const row = rowsById.get(id);
    if (!row || row.isWithdrawn) continue;
    const matchedAlias = attempt.mode === 'code' ? findMatchedAlias(attempt.query, row) : null;
    items.push(Object.assign(row, { match, matchedAlias }));
  }
  const nextPage = hits.length > pageEnd && page < MAX_PAGE ? page + 1 : null;
  return { items, nextPage, mode: attempt.mode, omittedText: attempt.omittedText };
}
