/** The server's search rules without its indexes, for the catalysts stored on a phone. */
import type { Catalyst } from '../api/catalog';
import type { SearchMatch, SearchOutcome, SearchRequest } from '../api/search';
import { memoizeByIdentity } from '../memoize';
import type { CodeQuery } from './codeQuery';
import { compareKeys } from './keys';
import { findMatchedAlias, isDirectMatch, listCandidates, rankCandidates } from './matchCode';
import { generateAttempts } from './searchAttempts';
import { meetsCondition, type VehicleQuery } from './vehicleQuery';
import { listVehicleTerms, toVehicleKey } from './vehicleWords';

type Searchable = Pick<Catalyst, 'id' | 'code' | 'serialAliases' | 'brand' | 'carModels'>;

const getVehicleTerms = memoizeByIdentity(listVehicleTerms);

function findByCode<Item extends Searchable>(catalysts: Item[], query: CodeQuery) {
  const catalystsById = new Map(catalysts.map((catalyst) => [catalyst.id, catalyst]));
  return rankCandidates(query, catalysts.flatMap(listCandidates)).flatMap(({ id, match }) => {
    const catalyst = catalystsById.get(id);
    if (!catalyst) return [];
    return { ...catalyst, match, matchedAlias: findMatchedAlias(query, catalyst) };
  });
}

function findByVehicle<Item extends Searchable>(catalysts: Item[], query: VehicleQuery) {
  const matches = catalysts.filter((item) => meetsCondition(getVehicleTerms(item), query.isMatch));
  if (!matches.some((item) => meetsCondition(getVehicleTerms(item), query.isRequiredMatch))) {
    return [];
  }
  return matches
    .map((catalyst) => ({
      catalyst,
      isWholeWordMatch: meetsCondition(getVehicleTerms(catalyst), query.isWholeWordMatch),
      vehicleKey: toVehicleKey(catalyst),
    }))
    .sort(
      (left, right) =>
        Number(right.isWholeWordMatch) - Number(left.isWholeWordMatch) ||
        left.catalyst.carModels.length - right.catalyst.carModels.length ||
        compareKeys(left.vehicleKey, right.vehicleKey) ||
        compareKeys(left.catalyst.code, right.catalyst.code) ||
        compareKeys(left.catalyst.id, right.catalyst.id),
    )
    .map(({ catalyst }) => ({ ...catalyst, match: null, matchedAlias: null }));
}

export function searchInMemory<Item extends Searchable>(
  catalysts: Item[],
  request: SearchRequest,
): SearchOutcome<Item & SearchMatch> {
  let closeMatches: (Item & SearchMatch)[] = [];
  for (const { mode, query, omittedText } of generateAttempts(request)) {
    const items = mode === 'code' ? findByCode(catalysts, query) : findByVehicle(catalysts, query);
    if (items.some(isDirectMatch)) return { items, mode, omittedText };
    if (mode === request.mode) closeMatches = items;
  }
  return { items: closeMatches, mode: request.mode, omittedText: null };
}
