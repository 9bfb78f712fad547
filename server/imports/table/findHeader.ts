import orderBy from 'lodash/orderBy.js';
import takeWhile from 'lodash/takeWhile.js';
import { ImportError } from '../errors';
import type { Field } from './fields';
import { listCandidates, type Candidate, type MappedHeaders } from './matchColumns';
import { getCellText, type Sheet } from './sheet';
import { isUnitWord, splitWords } from './units';

const PREVIEW_ROW_COUNT = 50;

export interface Header {
  sheet: Sheet;
  headers: string[];
  /** Data rows start after this line. */
  lastLine: number;
  /** The text above the header, and any between the header and the data. */
  title: string;
  firstRowTexts: string[];
}

interface PreviewRow {
  line: number;
  texts: string[];
}

async function readPreview(sheet: Sheet): Promise<PreviewRow[]> {
  const rows: PreviewRow[] = [];
  for await (const { line, cells } of sheet.readRows(PREVIEW_ROW_COUNT)) {
    const texts = cells.map((cell) => getCellText(cell));
    if (texts.some(Boolean)) rows.push({ line, texts });
  }
  return rows;
}

/**
 * Reads `row` as the header. A row of units below it, such as `kg` and `ppm`, is merged into it. In
 * a table with dates no row without a digit is data, so any others below it count as title.
 */
function buildHeader(
  rows: PreviewRow[],
  row: PreviewRow,
  candidates: Candidate[],
  hasDates: boolean,
): Omit<Header, 'sheet'> {
  const laterRows = rows.filter(({ line }) => line > row.line);
  const textRows = takeWhile(hasDates ? laterRows : laterRows.slice(0, 1), ({ texts }) =>
    texts.every((text) => !/\p{Nd}/u.test(text)),
  );
  const unitIndexes = candidates
    .filter(({ field }) => field.quantity?.units.factors.length)
    .map(({ index }) => index);
  const unitRow = textRows.find(({ texts }) =>
    unitIndexes.some((index) => splitWords(texts[index] ?? '').some(isUnitWord)),
  );
  const lastLine = ((hasDates ? textRows.at(-1) : unitRow) ?? row).line;
  const titleRows = rows.filter(
    (other) => other.line <= lastLine && other !== row && other !== unitRow,
  );
  return {
    headers: row.texts.map((header, index) => {
      const unit = unitRow?.texts[index];
      return unit && unitIndexes.includes(index) ? `${header} (${unit})` : header;
    }),
    lastLine,
    title: titleRows.flatMap(({ texts }) => texts.filter(Boolean)).join(' '),
    firstRowTexts: laterRows.find(({ line }) => line > lastLine)?.texts ?? [],
  };
}

const countColumns = (candidates: Candidate[]) =>
  new Set(candidates.map(({ index }) => index)).size;

/**
 * Returns the first row, in any sheet, that names every required field. If there is none, returns
 * the row with the most known names, then the most names, for `matchColumns` to complete or reject.
 */
export async function findHeader(
  sheets: Sheet[],
  fields: Field[],
  mappedHeaders: MappedHeaders,
): Promise<Header> {
  const requiredFields = fields.filter((field) => field.isRequired);
  const hasDates = fields.some((field) => field.isDate);
  const incompleteHeaders: { header: Header; knownCount: number; nameCount: number }[] = [];

  for (const sheet of sheets) {
    const rows = await readPreview(sheet);
    for (const row of rows) {
      const candidates = listCandidates(row.texts, fields, mappedHeaders);
      const header = { sheet, ...buildHeader(rows, row, candidates, hasDates) };
      const matchedFields = new Set(candidates.map(({ field }) => field));
      if (countColumns(candidates) > 1 && requiredFields.every((field) => matchedFields.has(field)))
        return header;
      incompleteHeaders.push({
        header,
        knownCount: countColumns(candidates.filter(({ unit }) => unit.type !== 'unknown')),
        nameCount: row.texts.filter((text) => /^\p{L}/u.test(text)).length,
      });
    }
  }

  const [closest] = orderBy(incompleteHeaders, ['knownCount', 'nameCount'], ['desc', 'desc']);
  if (!closest)
    throw new ImportError(
      `The file is empty, or has no header in its first ${PREVIEW_ROW_COUNT} rows.`,
    );
  return closest.header;
}
