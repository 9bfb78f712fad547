import type { CatalystRecord } from '@troyline/domain/api/catalog';
import type { SearchMatch } from '@troyline/domain/api/search';

export interface SearchHit extends Pick<SearchMatch, 'match'> {
  id: string;
}

export interface SearchHits {
  hits: SearchHit[];
  /** The catalysts that were fetched along with the hits. */
  prefetchedRows: CatalystRecord[];
}
