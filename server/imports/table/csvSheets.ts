import { CsvError, parse } from 'csv-parse';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { ImportError } from '../errors';
import type { Sheet, SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const LINE_BREAKS = ['\r\n', '\n', '\r'];
const LINE_BREAK_PATTERN = new RegExp(LINE_BREAKS.join('|'));
const MAX_RECORD_BYTES = 1_000_000;

/** The width of a spreadsheet. Further delimiters are text, and so count toward the record's size. */
const MAX_COLUMN_COUNT = 16_384;

async function* decodeUtf8(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

function explainReadError(error: unknown): unknown {
  if (error instanceof CsvError) {
    const recordNumber = Number(error.records) + 1;
    const problem =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? 'is longer than the limit of 1 MB'
        : 'is not valid CSV';
    return new ImportError(
      `Row ${recordNumber} ${problem}; check its quotation marks. ${error.message}`,
    );
  }
  if ((error as NodeJS.ErrnoException).code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return new ImportError(
      'The file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8" or as .xlsx.',
    );
  }
  return error;
}

async function* readCsvRows(
  filePath: string,
  delimiter: string,
  previewCount?: number,
): AsyncGenerator<SheetRow> {
  const parser = parse({
    delimiter,
    record_delimiter: LINE_BREAKS,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    rtrim: true,
    max_record_size: MAX_RECORD_BYTES,
    ignore_last_delimiters: MAX_COLUMN_COUNT,
    to: previewCount,
    skip_records_with_error: previewCount !== undefined,
  });
  // An error at any stage destroys the parser, so the loop below throws it.
  pipeline(createReadStream(filePath), decodeUtf8, parser, () => {});

  let line = 1;
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      const lines = cells.join(delimiter).split(LINE_BREAK_PATTERN);
      const isWholeRow = (text: string) => text.split(delimiter).length >= cells.length;
      yield { line, cells, hasJoinedRows: lines.length > 1 && lines.filter(isWholeRow).length > 1 };
      line += lines.length;
    }
  } catch (error) {
    throw explainReadError(error);
  }
}

/** Counts the rows with text after `headerLine`, many times faster than parsing them. */
export async function estimateCsvRowCount(filePath: string, headerLine: number): Promise<number> {
  let line = 0;
  let rowCount = 0;
  let isInsideQuotes = false;
  const reader = createInterface({ input: createReadStream(filePath), crlfDelay: Infinity });
  reader.on('line', (text) => {
    if (++line > headerLine && !isInsideQuotes && /\w/.test(text)) rowCount++;
    const quoteCount = text.split('"').length - 1;
    if (quoteCount % 2 === 1) isInsideQuotes = !isInsideQuotes;
  });
  await once(reader, 'close');
  return rowCount;
}

/** One sheet for each delimiter. The right one is the one in which the header is found. */
export function listCsvSheets(filePath: string): Sheet[] {
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    readRows: (previewCount) => readCsvRows(filePath, delimiter, previewCount),
  }));
}
