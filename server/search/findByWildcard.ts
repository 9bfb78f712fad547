import type { CodeQuery } from '@troyline/domain/search/codeQuery';
import {
  LOOK_ALIKES,
  MIN_KEY_LENGTH,
  WILDCARD,
  foldLookAlikes,
} from '@troyline/domain/search/keys';
import { rankCandidates, type Candidate, type CodeMatch } from '@troyline/domain/search/matchCode';
import type { PreparedPool } from '../database/preparedPool';
import { matchPrefix } from './matchPrefix';

/** Bounds on the work of one search. */
const MAX_SCANNED_ENTRIES = 5000;
const MAX_CANDIDATES = 200;
const MAX_RESPELLED_LENGTH = 8;

const SELECT_CANDIDATES = {
  name: 'select_wildcard_candidates',
  text: `
    select catalyst_id as id, code from (
      (select catalyst_id, code, folded_key from search_keys
        where ${matchPrefix('folded_key', '$1')} and $1 <> ''
        order by folded_key limit ${MAX_SCANNED_ENTRIES})
      union all
      (select catalyst_id, code, folded_key from (
        select catalyst_id from unnest($2::text[]) spelling, lateral (
          select catalyst_id from search_suffixes
          where ${matchPrefix('suffix', 'spelling')}
          order by suffix limit ${MAX_SCANNED_ENTRIES}
        ) entries
        limit ${MAX_SCANNED_ENTRIES}
      ) suffixes join search_keys using (catalyst_id))
      union all
      (select catalyst_id, code, folded_key from search_keys
        where list_key_variants(folded_code) && array[hashtext(replace($3, '_', ''))])
    ) scanned
    where folded_key like '%' || $3 || '%'
    order by folded_key not like $3 || '%', length(folded_key), code, catalyst_id
    limit ${MAX_CANDIDATES}`,
};

/** Every way to write `text` with its look-alike characters as letters or as digits. */
function listSpellings(text: string): string[] {
  let spellings = [''];
  for (const character of foldLookAlikes(text)) {
    const letter = LOOK_ALIKES.from[LOOK_ALIKES.to.indexOf(character)];
    const alternatives = letter ? [character, letter] : [character];
    spellings = spellings.flatMap((start) => alternatives.map((next) => start + next));
  }
  return spellings;
}

/** Looks up the longest legible run as typed, and if that finds nothing, in every spelling. */
export async function findByWildcard(pool: PreparedPool, query: CodeQuery): Promise<CodeMatch[]> {
  const [foldedPrefix] = query.foldedKey.split(WILDCARD);
  const likePattern = query.foldedKey.replaceAll(WILDCARD, '_');
  const [longestRun] = query.key
    .split(WILDCARD)
    .filter((run) => run.length >= MIN_KEY_LENGTH)
    .sort((left, right) => right.length - left.length);

  async function findBySpellings(spellings: string[]): Promise<CodeMatch[]> {
    const values = [foldedPrefix, spellings, likePattern];
    return rankCandidates(
      query,
      (await pool.query<Candidate>({ ...SELECT_CANDIDATES, values })).rows,
    );
  }

  if (!longestRun) return findBySpellings([]);
  const matches = await findBySpellings([longestRun]);
  if (matches.length > 0) return matches;
  return findBySpellings(listSpellings(longestRun.slice(0, MAX_RESPELLED_LENGTH)));
}
