import sortBy from 'lodash/sortBy.js';
import { ImportError } from '../errors';
import type { Column, Columns, Field } from './fields';
import {
  hasOtherSubject,
  matchHeader,
  matchMappedHeader,
  toHeaderKey,
  type HeaderMatch,
} from './matchHeader';

/** The header that `--column` gives for a field. */
export type MappedHeaders = Map<Field, string>;

export interface Candidate extends HeaderMatch {
  field: Field;
  index: number;
  header: string;
}

const MAX_HEADER_LENGTH = 200;

export function quoteTexts(texts: string[]): string {
  return texts.map((text) => `"${text}"`).join(', ');
}

/** Parses `--column` values such as `code=Description`. */
export function parseColumnMappings(mappings: string[], fields: Field[]): MappedHeaders {
  return new Map(
    mappings.map((mapping) => {
      const [, name = '', header = ''] = /^([^=]+)=(.+)$/.exec(mapping) ?? [];
      const field = fields.find((candidate) => {
        const match = matchHeader(name, candidate);
        return (
          match?.unit.type === 'absent' ||
          (match?.unit.type === 'known' && match.unit.factor === '1')
        );
      });
      if (field) return [field, header];
      const names = fields.map((candidate) => candidate.name).join(', ');
      throw new ImportError(`--column ${mapping} must be NAME=HEADER, with NAME one of: ${names}`);
    }),
  );
}

/** Every pairing of a header with a field that it could stand for. */
export function listCandidates(
  headers: string[],
  fields: Field[],
  mappedHeaders: MappedHeaders,
): Candidate[] {
  return headers.flatMap((header, index) => {
    if (header === '' || header.length > MAX_HEADER_LENGTH) return [];
    const mappings = [...mappedHeaders].filter(
      ([, mappedHeader]) => toHeaderKey(mappedHeader) === toHeaderKey(header),
    );
    if (mappings.length > 0) {
      return mappings.map(([field]) => ({
        field,
        index,
        header,
        ...matchMappedHeader(header, field),
      }));
    }
    return fields.flatMap((field) => {
      const match = mappedHeaders.has(field) ? null : matchHeader(header, field);
      return match ? [{ field, index, header, ...match }] : [];
    });
  });
}

function chooseColumn(field: Field, candidates: Candidate[]): Column | undefined {
  const [best, second] = sortBy(candidates, ({ unit }) => unit.type === 'unknown', 'rank');
  if (!best) return undefined;
  const { index, header, unit, rank } = best;
  if (unit.type === 'unknown') throw new ImportError(`Column "${header}" ${unit.reason}.`);

  // Between two columns of numbers, only the documented name is a safe choice.
  const isTie = second?.rank === rank || (field.quantity !== undefined && rank > 0);
  if (second && second.unit.type !== 'unknown' && isTie) {
    throw new ImportError(
      `Columns "${header}" and "${second.header}" could both be ${field.name}. ` +
        `Rename one, or choose with --column "${field.name}=HEADER".`,
    );
  }
  return { index, header, factor: unit.type === 'known' ? unit.factor : undefined };
}

/** Throws if a required or mapped column is missing, ambiguous or in an unknown unit. */
export function matchColumns(
  headers: string[],
  fields: Field[],
  mappedHeaders: MappedHeaders,
): Columns {
  const allCandidates = listCandidates(headers, fields, mappedHeaders);
  // "Price date" is a date, not a price in the unit "date".
  const recognizedIndexes = new Set(
    allCandidates.filter(({ unit }) => unit.type !== 'unknown').map(({ index }) => index),
  );
  const isExpected = (field: Field) => field.isRequired === true || mappedHeaders.has(field);
  const candidates = allCandidates.filter(({ field, header, index, unit }) => {
    if (unit.type !== 'unknown') return true;
    return !recognizedIndexes.has(index) && (isExpected(field) || !hasOtherSubject(header, field));
  });

  const columns: Columns = new Map();
  for (const field of fields) {
    const column = chooseColumn(
      field,
      candidates.filter((candidate) => candidate.field === field),
    );
    if (column) columns.set(field, column);
  }

  const missingNames = fields
    .filter((field) => isExpected(field) && !columns.has(field))
    .map((field) => mappedHeaders.get(field) ?? field.name);
  if (missingNames.length > 0) {
    throw new ImportError(
      `Missing columns: ${quoteTexts(missingNames)}. ` +
        `The header has: ${quoteTexts(headers.filter(Boolean)).slice(0, 1000)}. ` +
        'Map a column with --column NAME=HEADER.',
    );
  }
  return columns;
}
