import { stringify } from 'csv-stringify';
import { open, rename, rm } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { isWorkbookPath } from '../imports/table/sheet';

/** The library builds a workbook in memory, and a larger one could exceed the import's limit. */
const MAX_WORKBOOK_ROWS = 100_000;
const TEXT_FORMAT = '@';
const COLUMN_WIDTH = 18;

interface OutputColumn {
  header: string;
  isNumeric?: boolean;
}

type Rows = AsyncIterable<string[]>;

/** The byte-order mark makes spreadsheets read the file as UTF-8. */
function writeCsv(output: Writable, columns: OutputColumn[], rows: Rows): Promise<void> {
  const headers = columns.map(({ header }) => header);
  return pipeline(
    rows,
    stringify({ bom: true, header: true, columns: headers, escape_formulas: true }),
    output,
  );
}

async function writeWorkbook(output: Writable, columns: OutputColumn[], rows: Rows): Promise<void> {
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream: output,
    useStyles: true,
    useSharedStrings: true,
  });
  const worksheet = workbook.addWorksheet('Troyline');
  worksheet.columns = columns.map(({ header, isNumeric }) => ({
    header,
    width: COLUMN_WIDTH,
    style: isNumeric ? {} : { numFmt: TEXT_FORMAT },
  }));
  for await (const texts of rows) {
    const row = worksheet.addRow(
      texts.map((text, index) => (columns[index]?.isNumeric ? Number(text) : text)),
    );
    if (row.number - 1 > MAX_WORKBOOK_ROWS) {
      throw new Error(
        `A workbook export holds at most ${MAX_WORKBOOK_ROWS} rows. Export to a .csv file.`,
      );
    }
    row.commit();
  }
  await workbook.commit();
}

/** Writes XLSX if `filePath` ends in `.xlsx`, else CSV. Returns the number of rows. */
export async function writeTable<Row>(
  filePath: string,
  columns: OutputColumn[],
  records: AsyncIterable<Row>,
  formatRecord: (record: Row) => string[],
): Promise<number> {
  let rowCount = 0;
  async function* formatRows() {
    for await (const record of records) {
      rowCount++;
      yield formatRecord(record);
    }
  }

  // A failed export must not replace an earlier one with half a file.
  const partialPath = `${filePath}.partial`;
  const output = (await open(partialPath, 'w')).createWriteStream();
  const writeRows = isWorkbookPath(filePath) ? writeWorkbook : writeCsv;
  try {
    await Promise.all([writeRows(output, columns, formatRows()), finished(output)]);
    await rename(partialPath, filePath);
  } finally {
    output.destroy();
    await rm(partialPath, { force: true });
  }
  return rowCount;
}
