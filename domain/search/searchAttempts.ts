import type { SearchRequest } from '../api/search';
import { parseCodeQuery, type CodeQuery } from './codeQuery';
import { listVehicleQueries, type VehicleQuery } from './vehicleQuery';

/** A wildcard, or a word with five digits, which no car's name has. */
const CODE_ONLY_TEXT = /\?|(\d[a-z]*){5}/i;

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
  if (mode === 'code' || fallback)
    yield { mode: 'code', query: parseCodeQuery(q), omittedText: null };
  if (mode === 'code' && fallback && !CODE_ONLY_TEXT.test(q)) yield* listModelAttempts(q);
}
