import { LOOK_ALIKES } from '@troyline/domain/search/keys';
import { matchPrefix } from './matchPrefix';

const FOLDED_SUFFIX = `translate(suffix, '${LOOK_ALIKES.from}', '${LOOK_ALIKES.to}')`;

/**
 * Selects the `catalyst_id` of keys that contain `foldedText`, after their first character, once
 * look-alikes are folded. Only suffixes that folding changes are in `search_suffixes_by_folded`.
 */
export function selectFoldedSuffixes(foldedText: string, limit: number, filter = 'true'): string {
  return `
    (select catalyst_id from search_suffixes
      where ${matchPrefix('suffix', foldedText)} and ${filter}
      order by suffix, catalyst_id limit ${limit})
    union all
    (select catalyst_id from search_suffixes
      where ${matchPrefix(FOLDED_SUFFIX, foldedText)} and suffix ~ '[${LOOK_ALIKES.from}]'
        and ${filter}
      order by ${FOLDED_SUFFIX}, catalyst_id limit ${limit})`;
}
