import type { Catalyst } from '../api/catalog';
import type { SearchRequest, SearchResult } from '../api/search';
import { parseCodeQuery } from './codeQuery';
import { findMatchedAlias, listCandidates, rankCandidates } from './matchCode';
import { listVehicleWords, matchesVehicle, toVehicleWords } from './vehicleWords';

type Searchable = Pick<Catalyst, 'id' | 'code' | 'serialAliases' | 'brand' | 'carModels'>;

/** The server's search rules without its indexes, for the catalysts saved on a phone. */
export function searchInMemory<Item extends Searchable>(
  catalysts: Item[],
  { q, mode }: SearchRequest,
): (Item & Pick<SearchResult, 'match' | 'matchedAlias'>)[] {
  if (mode === 'model') {
    const words = toVehicleWords(q);
    return catalysts
      .filter((catalyst) => matchesVehicle(words, listVehicleWords(catalyst)))
      .map((catalyst) => ({ ...catalyst, match: null, matchedAlias: null }));
  }

  const query = parseCodeQuery(q);
  return rankCandidates(query, catalysts.flatMap(listCandidates)).flatMap(({ id, kind }) =>
    catalysts
      .filter((catalyst) => catalyst.id === id)
      .map((catalyst) => ({
        ...catalyst,
        match: kind,
        matchedAlias: findMatchedAlias(query, catalyst),
      })),
  );
}
