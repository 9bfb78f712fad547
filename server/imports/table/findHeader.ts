import maxBy from 'lodash/maxBy.js';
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
  /** The text above the header. */
  title: string;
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

/** Moves a row of units, such as `kg` and `ppm`, from under the header into the header. */
function mergeUnitRow(row: PreviewRow, nextRow: PreviewRow | undefined, candidates: Candidate[]) {
  const numericCandidates = candidates.filter(({ field }) => field.quantity);
  const isUnitRow =
    nextRow?.texts.every((text) => !/\d/.test(text)) &&
    numericCandidates.some(({ index }) => splitWords(nextRow.texts[index] ?? '').some(isUnitWord));
  if (!nextRow || !isUnitRow) return { headers: row.texts, lastLine: row.line };

  const headers = row.texts.map((header, index) => {
    const unit = nextRow.texts[index];
    const isNumeric = numericCandidates.some((candidate) => candidate.index === index);
    return unit && isNumeric ? `${header} (${unit})` : header;
  });
  return { headers, lastLine: nextRow.line };
}

/**
 * Returns the first row, in any sheet, that names every required field. If there is none, returns
 * the row with the most known names, from which `matchColumns` reports what is missing.
 */
export async function findHeader(
  sheets: Sheet[],
  fields: Field[],
  mappedHeaders: MappedHeaders,
): Promise<Header> {
  const requiredFields = fields.filter((field) => field.isRequired);
  const incompleteHeaders: { header: Header; matchCount: number }[] = [];

  for (const sheet of sheets) {
    const rows = await readPreview(sheet);
    for (const [rowIndex, row] of rows.entries()) {
      const candidates = listCandidates(row.texts, fields, mappedHeaders);
      const titleTexts = rows.slice(0, rowIndex).flatMap(({ texts }) => texts.filter(Boolean));
      const header = {
        sheet,
        title: titleTexts.join(' '),
        ...mergeUnitRow(row, rows[rowIndex + 1], candidates),
      };
      const matchedFields = new Set(candidates.map(({ field }) => field));
      const matchCount = new Set(candidates.map(({ index }) => index)).size;
      if (matchCount > 1 && requiredFields.every((field) => matchedFields.has(field)))
        return header;
      incompleteHeaders.push({ header, matchCount });
    }
  }

  const closest = maxBy(incompleteHeaders, 'matchCount');
  if (!closest)
    throw new ImportError(
      `The file is empty, or has no header in its first ${PREVIEW_ROW_COUNT} rows.`,
    );
  return closest.header;
}
