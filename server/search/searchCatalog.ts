import type { CatalystRecord } from '@troyline/domain/api/catalog';
import { MAX_PAGE } from '@troyline/domain/api/fields';
import { SEARCH_PAGE_SIZE, type SearchMode, type SearchResult } from '@troyline/domain/api/search';
import { parseCodeQuery } from '@troyline/domain/search/codeQuery';
import { findMatchedAlias } from '@troyline/domain/search/matchCode';
import { selectCatalysts } from '../catalog/queries';
import type { PreparedPool } from '../database/preparedPool';
import { findByCode, type SearchHits } from './findByCode';
import { findByVehicle } from './findByVehicle';

interface FoundPage {
  items: (CatalystRecord & Pick<SearchResult, 'match' | 'matchedAlias'>)[];
  nextPage: number | null;
}

export async function searchCatalog(
  pool: PreparedPool,
  { q, mode, page }: { q: string; mode: SearchMode; page: number },
): Promise<FoundPage> {
  const pageEnd = page * SEARCH_PAGE_SIZE;
  const codeQuery = mode === 'code' ? parseCodeQuery(q) : null;
  const { hits, prefetchedRows }: SearchHits = codeQuery
    ? await findByCode(pool, codeQuery, pageEnd + 1)
    : { hits: await findByVehicle(pool, q, pageEnd + 1), prefetchedRows: [] };

  const pageHits = hits.slice(pageEnd - SEARCH_PAGE_SIZE, pageEnd);
  const rowsById = new Map(prefetchedRows.map((row) => [row.id, row]));
  const missingIds = pageHits.map((hit) => hit.id).filter((id) => !rowsById.has(id));
  for (const row of await selectCatalysts(pool, missingIds)) rowsById.set(row.id, row);

  const items: FoundPage['items'] = [];
  for (const { id, kind = null } of pageHits) {
    const row = rowsById.get(id);
    if (!row || row.isWithdrawn) continue;
    items.push({
      match: kind,
      matchedAlias: codeQuery && findMatchedAlias(codeQuery, row),
      ...row,
    });
  }
  return { items, nextPage: hits.length > pageEnd && page < MAX_PAGE ? page + 1 : null };
}
