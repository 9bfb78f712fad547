/** The statements here only fetch candidates from indexes; `rankCandidates` holds the rules. */
import type { CatalystRecord } from '@troyline/domain/api/catalog';
import { SEARCH_PAGE_SIZE } from '@troyline/domain/api/search';
import type { CodeQuery } from '@troyline/domain/search/codeQuery';
import { rankCandidates, type Candidate } from '@troyline/domain/search/matchCode';
import { CATALYST_RECORD } from '../catalog/queries';
import type { PreparedPool } from '../database/preparedPool';
import { findByWildcard } from './findByWildcard';
import { selectFoldedSuffixes } from './foldedSuffixes';
import { matchPrefix } from './matchPrefix';
import type { SearchHit, SearchHits } from './searchHits';

/** Bounds on the index entries that one search reads for close matches. */
const MAX_RANGE_CANDIDATES = 20;
const MAX_VARIANT_CANDIDATES = 200;

const CANDIDATES = `
  with direct as materialized (
    (select catalyst_id, key as code from search_keys
      where ${matchPrefix('key', '$1')}
      order by key, catalyst_id limit $4)
    union all
    (select catalyst_id, null from search_suffixes
      where ${matchPrefix('suffix', '$1')}
      order by suffix, catalyst_id limit $4)
    limit $4
  )
  select catalyst_id as id, code, true as "isDirect" from direct
  union all
  select *, false from (
    (select catalyst_id, code from search_keys
      where ${matchPrefix('folded_key', '$2')} and not starts_with(key, $1)
      order by folded_key, catalyst_id limit ${MAX_RANGE_CANDIDATES})
    union all
    (select catalyst_id, code from search_keys
      where folded_key = any($3) limit ${MAX_VARIANT_CANDIDATES})
    union all
    (select catalyst_id, code from search_keys
      where list_key_variants(folded_code) && list_key_variants($2) and strpos(key, $1) = 0
      limit ${MAX_VARIANT_CANDIDATES})
    union all
    select catalyst_id, code
    from (${selectFoldedSuffixes('$2', MAX_RANGE_CANDIDATES, 'not starts_with(suffix, $1)')}) suffixes
    join search_keys using (catalyst_id)
  ) close
  where (select count(*) from direct) < $4`;

/** The first candidates come with their catalysts, so most searches need no second round trip. */
const SELECT_CANDIDATES = {
  name: 'select_code_candidates',
  text: `
    select *, case when row_number() over () <= ${SEARCH_PAGE_SIZE} then (
      select ${CATALYST_RECORD} from catalysts where id = candidate.id and removed_at is null
    ) end as catalyst
    from (${CANDIDATES}) candidate`,
};

interface CandidateRow {
  id: string;
  /** `null` for a partial match, which is found by a suffix of its key. */
  code: string | null;
  isDirect: boolean;
  catalyst: CatalystRecord | null;
}

function toHits(query: CodeQuery, rows: CandidateRow[]): SearchHit[] {
  const directHits = new Map<string, SearchHit>();
  const closeCandidates: Candidate[] = [];
  for (const { id, code, isDirect } of rows) {
    if (directHits.has(id)) continue;
    if (code === null) directHits.set(id, { id, match: 'partial' });
    else if (isDirect) directHits.set(id, { id, match: code === query.key ? 'exact' : 'prefix' });
    else closeCandidates.push({ id, code });
  }
  return [...directHits.values(), ...rankCandidates(query, closeCandidates)];
}

/** Returns the best matches in order: at least `count` of them, or all that exist. */
export async function findByCode(
  pool: PreparedPool,
  query: CodeQuery,
  count: number,
): Promise<SearchHits> {
  if (query.hasWildcard) return findByWildcard(pool, query);

  // One catalyst can fill several rows, through its aliases, so `count` rows may be too few.
  for (let rowLimit = Math.ceil(count * 1.1); ; rowLimit *= 2) {
    const { rows } = await pool.query<CandidateRow>({
      ...SELECT_CANDIDATES,
      values: [query.key, query.foldedKey, query.foldedPhrases, rowLimit],
    });
    const hits = toHits(query, rows);
    const isTruncated = rows[rowLimit - 1]?.isDirect ?? false;
    if (hits.length >= count || !isTruncated) {
      return {
        hits,
        prefetchedRows: rows.map((row) => row.catalyst).filter((row) => row !== null),
      };
    }
  }
}
