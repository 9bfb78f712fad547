import type { SearchRequest } from '../api/search';
import { parseCodeQuery, type CodeQuery } from './codeQuery';
import { listVehicleQueries, type VehicleQuery } from './vehicleQuery';

export type SearchAttempt =
  | { mode: 'code'; query: CodeQuery; omittedText: null }
  | { mode: 'model'; query: VehicleQuery; omittedText: string | null };

function listModelAttempts(q: string): SearchAttempt[] {
  return listVehicleQueries(q).map((query) => ({
    mode: 'model',
    query,
    omittedText: query.omittedText,
  }));
}

/**
 * The readings of a request, in order. A search returns the results of the first one that has a
 * direct match, or else those of the requested mode. Most searches need only the first.
 */
export function* generateAttempts({ q, mode, fallback }: SearchRequest): Generator<SearchAttempt> {
  if (mode === 'model') yield* listModelAttempts(q);
  const query = parseCodeQuery(q);
  if (mode === 'code' || fallback) yield { mode: 'code', query, omittedText: null };
  if (mode === 'code' && fallback && !query.hasWildcard) yield* listModelAttempts(q);
}
