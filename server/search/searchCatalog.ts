import { MAX_PAGE } from '@troyline/domain/api/fields';
import { SEARCH_PAGE_SIZE, type SearchMode, type SearchResult } from '@troyline/domain/api/search';
import { parseCodeQuery } from '@troyline/domain/search/codeQuery';
import { findMatchedAlias, type MatchKind } from '@troyline/domain/search/matchCode';
import { selectCatalystRows, type CatalystRow } from '../catalog/queries';
import type { PreparedPool } from '../database/preparedPool';
import { findByCode } from './findByCode';
import { findByVehicle } from './findByVehicle';

interface FoundPage {
  items: (CatalystRow & Pick<SearchResult, 'match' | 'matchedAlias'>)[];
  nextPage: number | null;
}

export async function searchCatalog(
  pool: PreparedPool,
  { q, mode, page }: { q: string; mode: SearchMode; page: number },
): Promise<FoundPage> {
  const pageEnd = page * SEARCH_PAGE_SIZE;
  const codeQuery = mode === 'code' ? parseCodeQuery(q) : null;
  const hits: { id: string; kind?: MatchKind }[] = codeQuery
    ? await findByCode(pool, codeQuery, pageEnd + 1)
    : await findByVehicle(pool, q, pageEnd + 1);

  const pageHits = hits.slice(pageEnd - SEARCH_PAGE_SIZE, pageEnd);
  const kindsById = new Map(pageHits.map((hit) => [hit.id, hit.kind]));
  const rows = await selectCatalystRows(pool, [...kindsById.keys()]);
  return {
    items: rows.map((row) => ({
      ...row,
      match: kindsById.get(row.id) ?? null,
      matchedAlias: codeQuery && findMatchedAlias(codeQuery, row),
    })),
    nextPage: hits.length > pageEnd && page < MAX_PAGE ? page + 1 : null,
  };
}
