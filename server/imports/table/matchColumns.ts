import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { ImportError } from '../errors';
import { listDayReadings } from './dates';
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
  isMapped: boolean;
}

interface HeaderTexts {
  headers: string[];
  firstRowTexts: string[];
}

/** `--column ignore=Notes` assigns a column to a field that nothing reads. */
export const IGNORED_FIELD_NAME = 'ignore';

const MAX_HEADER_LENGTH = 200;

export function quoteTexts(texts: string[]): string {
  return texts.map((text) => `"${text}"`).join(', ');
}

/** A column without a header is named by its position, as in `#3`. */
export function getColumnName(headers: string[], index: number): string {
  return headers[index] || `#${index + 1}`;
}

/** Lists the file's headers, and a `--column` option for each of `mappings`. */
export function suggestMappings(headers: string[], mappings: string[]): string {
  const names = headers
    .slice(0, headers.findLastIndex(Boolean) + 1)
    .map((_, index) => getColumnName(headers, index));
  return (
    `The header has: ${quoteTexts(names).slice(0, 1000)}. ` +
    `Say which to read, with ${mappings.map((mapping) => `--column "${mapping}"`).join(' ')}`
  );
}

/** Parses `--column` values such as `code=Description`. */
export function parseColumnMappings(mappings: string[], fields: Field[]): MappedHeaders {
  return new Map(
    mappings.map((mapping) => {
      const [, name = '', header = ''] = /^([^=]+)=(.+)$/.exec(mapping) ?? [];
      if (name === IGNORED_FIELD_NAME) return [{ name }, header];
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
  return headers.flatMap((_, index): Candidate[] => {
    const header = getColumnName(headers, index);
    if (header.length > MAX_HEADER_LENGTH) return [];
    const mappings = [...mappedHeaders].filter(
      ([, mappedHeader]) => toHeaderKey(mappedHeader) === toHeaderKey(header),
    );
    if (mappings.length > 0) {
      return mappings.map(([field]) => ({
        field,
        index,
        header,
        isMapped: true,
        ...matchMappedHeader(header, field),
      }));
    }
    if (!/\p{L}/u.test(header)) return [];
    return fields.flatMap((field) => {
      const match = mappedHeaders.has(field) ? null : matchHeader(header, field);
      return match ? [{ field, index, header, isMapped: false, ...match }] : [];
    });
  });
}

function chooseColumn(field: Field, candidates: Candidate[]): Column | undefined {
  const [best, second] = sortBy(candidates, ({ unit }) => unit.type === 'unknown', 'rank');
  if (!best) return undefined;
  const { index, header, isMapped, unit, rank } = best;
  if (unit.type === 'unknown') throw new ImportError(`Column "${header}" ${unit.reason}.`);

  // Between two columns of numbers, only the documented name is a safe choice.
  const isTie = second?.rank === rank || (field.quantity !== undefined && rank > 0);
  if (second && second.unit.type !== 'unknown' && isTie) {
    throw new ImportError(
      `Columns "${header}" and "${second.header}" could both be ${field.name}. ` +
        `Rename one, or choose with --column "${field.name}=HEADER".`,
    );
  }
  return { index, header, isMapped, factor: unit.type === 'known' ? unit.factor : undefined };
}

/** The index of the only date in `texts`. A bare number can be a serial date, but is no evidence. */
function findDateIndex(texts: string[]): number | undefined {
  const indexes = texts.flatMap((text, index) =>
    /\D/.test(text) && Object.values(listDayReadings(text)).some(Boolean) ? index : [],
  );
  return indexes.length === 1 ? indexes[0] : undefined;
}

/** If no header names the date `field`, gives it the only column that starts with a date. */
function addDateCandidate(
  candidates: Candidate[],
  { headers, firstRowTexts }: HeaderTexts,
  field?: Field,
): Candidate[] {
  if (!field || candidates.some((candidate) => candidate.field === field)) return candidates;
  const index = findDateIndex(firstRowTexts);
  if (index === undefined) return candidates;
  const header = getColumnName(headers, index);
  return [
    ...candidates.filter((candidate) => candidate.index !== index),
    { field, index, header, isMapped: false, rank: 0, unit: { type: 'absent' } },
  ];
}

/** Throws if a required or mapped column is missing, ambiguous or in an unknown unit. */
export function matchColumns(
  headerTexts: HeaderTexts,
  fields: Field[],
  mappedHeaders: MappedHeaders,
): Columns {
  const { headers } = headerTexts;
  const namedCandidates = listCandidates(headers, fields, mappedHeaders);
  const dateField = fields.find((field) => field.isDate && !mappedHeaders.has(field));
  const allCandidates = addDateCandidate(namedCandidates, headerTexts, dateField);
  // "Price date" is a date, not a price in the unit "date".
  const recognizedIndexes = new Set(
    allCandidates.filter(({ unit }) => unit.type !== 'unknown').map(({ index }) => index),
  );
  const [candidates, looseCandidates] = partition(
    allCandidates.filter(
      ({ index, unit }) => unit.type !== 'unknown' || !recognizedIndexes.has(index),
    ),
    ({ field, header, isMapped, unit }) =>
      unit.type !== 'unknown' || isMapped || !hasOtherSubject(header, field),
  );

  const columns: Columns = new Map();
  for (const field of fields) {
    const column = chooseColumn(
      field,
      candidates.filter((candidate) => candidate.field === field),
    );
    if (column) columns.set(field, column);
  }

  const missingFields = fields.filter(
    (field) => (field.isRequired || mappedHeaders.has(field)) && !columns.has(field),
  );
  if (missingFields.length === 0) return columns;
  const names = missingFields.map((field) => mappedHeaders.get(field) ?? field.name);
  const mappings = missingFields.map((field) => {
    const likelyHeader = looseCandidates.find((candidate) => candidate.field === field)?.header;
    return `${field.name}=${likelyHeader ?? 'HEADER'}`;
  });
  throw new ImportError(
    `Missing columns: ${quoteTexts(names)}. ${suggestMappings(headers, mappings)}`,
  );
}
