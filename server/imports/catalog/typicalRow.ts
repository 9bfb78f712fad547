import { formatNumber } from '@troyline/domain/format';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connect';
import { ImportError } from '../errors';
import type { Columns } from '../table/fields';
import { quoteTexts } from '../table/matchColumns';
import { CATALOG_FIELDS, CONTENT_COLUMNS, type CatalogColumn } from './catalogFields';

/** Contents in % or g/kg that are read as g/t would value every catalyst at nothing. */
const MIN_TYPICAL_CONTENT_GPT = 10;

/** Weights in grams that are read as kg are in range up to 100 g. */
const MAX_TYPICAL_WEIGHT_KG = 10;

const TOTAL_CONTENT = sql`pt_gpt + pd_gpt + rh_gpt`;

/** Whether `comparison` holds for more than half of the staged rows in which `value` is not 0. */
async function isTypical(
  transaction: Database,
  value: RawBuilder<unknown>,
  comparison: RawBuilder<unknown>,
): Promise<boolean> {
  const { rows } = await sql`
    select from staged_catalysts where ${value} > 0
    having count(*) filter (where ${value} ${comparison}) * 2 > count(*)`.execute(transaction);
  return rows.length > 0;
}

/** Throws if the typical row of `staged_catalysts` suggests another unit than the one assumed. */
export async function assertPlausibleUnits(transaction: Database, columns: Columns): Promise<void> {
  const isTooLow = sql`< ${MIN_TYPICAL_CONTENT_GPT}`;

  async function assertUnitIsNamed(
    checkedColumns: CatalogColumn[],
    comparison: RawBuilder<unknown>,
    finding: string,
    units: string[],
  ) {
    const headers: string[] = [];
    for (const name of checkedColumns) {
      const column = columns.get(CATALOG_FIELDS[name]);
      if (!column || column.factor !== undefined) continue;
      if (await isTypical(transaction, sql.ref(name), comparison)) headers.push(column.header);
    }
    if (headers.length === 0) return;
    throw new ImportError(
      `Most values of ${quoteTexts(headers)} read as ${finding}. Name the unit in the header, ` +
        `as one of: ${quoteTexts(units.map((unit) => `${headers[0]} ${unit}`))}.`,
    );
  }

  const lowContent = `under ${MIN_TYPICAL_CONTENT_GPT} g/t`;
  await assertUnitIsNamed(CONTENT_COLUMNS, isTooLow, lowContent, ['%', 'g/kg', 'g/t']);
  await assertUnitIsNamed(
    ['monolithWeightKg'],
    sql`> ${MAX_TYPICAL_WEIGHT_KG}`,
    `over ${MAX_TYPICAL_WEIGHT_KG} kg`,
    ['g', 'lb', 'kg'],
  );
  if (await isTypical(transaction, TOTAL_CONTENT, isTooLow)) {
    throw new ImportError(
      `Most rows read as ${lowContent} of all three metals together, which cannot be right. ` +
        'Correct the unit in the headers, as in "Pt %" or "Pt g/kg".',
    );
  }
}

/** Describes the valid row with the median total content. */
export async function describeTypicalRow(transaction: Database): Promise<string[]> {
  const { rows } = await sql<Record<CatalogColumn | 'line', string>>`
    select * from staged_catalysts where line = (
      select line from matches join staged_catalysts using (line)
      order by ${TOTAL_CONTENT}, line offset (select count(*) / 2 from matches) limit 1
    )`.execute(transaction);
  return rows.map(
    (row) =>
      `A typical catalyst, on line ${row.line}: ${`${row.brand} ${row.code}`.trim()}, ` +
      `${row.monolithWeightKg} kg, with Pt ${formatNumber(row.ptGpt)}, ` +
      `Pd ${formatNumber(row.pdGpt)} and Rh ${formatNumber(row.rhGpt)} g/t`,
  );
}
