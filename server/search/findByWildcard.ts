import type { CodeQuery } from '@troyline/domain/search/codeQuery';
import { WILDCARD } from '@troyline/domain/search/keys';
import { rankCandidates, type Candidate } from '@troyline/domain/search/matchCode';
import type { PreparedPool } from '../database/preparedPool';
import { selectFoldedSuffixes } from './foldedSuffixes';
import { matchPrefix } from './matchPrefix';
import type { SearchHits } from './searchHits';

/** Bounds on the work of one search. */
const MAX_SCANNED_ENTRIES = 5000;
const MAX_CANDIDATES = 200;

const SELECT_CANDIDATES = {
  name: 'select_wildcard_candidates',
  text: `
    select catalyst_id as id, code from (
      (select catalyst_id, code, folded_key from search_keys
        where ${matchPrefix('folded_key', '$1')} and $1 <> ''
        order by folded_key limit ${MAX_SCANNED_ENTRIES})
      union all
      (select catalyst_id, code, folded_key
        from (${selectFoldedSuffixes('$2', MAX_SCANNED_ENTRIES)} limit ${MAX_SCANNED_ENTRIES}) suffixes
        join search_keys using (catalyst_id))
      union all
      (select catalyst_id, code, folded_key from search_keys
        where list_key_variants(folded_code) && array[hashtext(replace($3, '_', ''))])
    ) scanned
    where folded_key like '%' || $3 || '%'
    group by catalyst_id, code, folded_key
    order by folded_key not like $3 || '%', length(folded_key), code, catalyst_id
    limit ${MAX_CANDIDATES}`,
};

/** Looks up the characters before the first wildcard, and the longest legible run. */
export async function findByWildcard(pool: PreparedPool, query: CodeQuery): Promise<SearchHits> {
  const runs = query.foldedKey.split(WILDCARD);
  const longestRun = runs.reduce((longest, run) => (run.length > longest.length ? run : longest));
  const { rows } = await pool.query<Candidate>({
    ...SELECT_CANDIDATES,
    values: [runs[0], longestRun, query.foldedKey.replaceAll(WILDCARD, '_')],
  });
  return { hits: rankCandidates(query, rows), prefetchedRows: [] };
}
