import { DEDUCTION_RANGES } from '@troyline/domain/acceptedRanges';
import { Decimal } from '@troyline/domain/decimal';
import { METAL_NAMES, METALS, type Metal } from '@troyline/domain/metals';
import { DEFAULT_REGION, isRegionCode } from '@troyline/domain/regions';
import type { Deductions } from '@troyline/domain/value';
import mapValues from 'lodash/mapValues.js';
import uniqBy from 'lodash/uniqBy.js';
import { runExclusively } from '../../database/locks';
import { CellError } from '../errors';
import { shouldWrite, type ImportReport, type ImportServices } from '../importRun';
import type { Field, QuantityField } from '../table/fields';
import { splitNumber } from '../table/numbers';
import { openTable, type Table, type TableOptions } from '../table/openTable';
import { getCellText, type Cell } from '../table/sheet';
import type { TableRow } from '../table/tableRow';
import {
  COST_PER_KG_UNITS,
  COST_PER_UNIT_UNITS,
  FRACTION_UNITS,
  PERCENT_UNITS,
} from '../table/units';

/** A fraction under a header that says %, such as 0.95%, is at most this. */
const MAX_MISREAD_RECOVERY = '0.01';

/** A moisture up to this, without a % sign in its cell, may be a fraction: 0.01 for 1%. */
const MAX_MISREAD_MOISTURE = '0.2';

function createRecoveryField(metal: Metal): QuantityField {
  const metalName = METAL_NAMES[metal];
  return {
    name: `recovery_${metal.toLowerCase()}`,
    synonyms: [`${metal} recovery`, `recovery ${metalName}`, `${metalName} recovery`],
    isRequired: true,
    quantity: {
      ...DEDUCTION_RANGES[`recovery${metal}`],
      units: FRACTION_UNITS,
      storedUnit: '(1 is 100%)',
    },
  };
}

const REGION_FIELD: Field = {
  name: 'region',
  synonyms: ['region code', 'country code', 'country'],
  isRequired: true,
};

const DEDUCTION_FIELDS: Record<keyof Deductions, QuantityField> = {
  recyclingCostPerKg: {
    name: 'recycling_per_kg',
    synonyms: ['recycling cost', 'recycling'],
    isRequired: true,
    quantity: {
      ...DEDUCTION_RANGES.recyclingCostPerKg,
      units: COST_PER_KG_UNITS,
      storedUnit: 'USD per kg',
    },
  },
  moisturePct: {
    name: 'moisture_pct',
    synonyms: ['moisture'],
    isRequired: true,
    quantity: { ...DEDUCTION_RANGES.moisturePct, units: PERCENT_UNITS, storedUnit: '%' },
  },
  recoveryPt: createRecoveryField('Pt'),
  recoveryPd: createRecoveryField('Pd'),
  recoveryRh: createRecoveryField('Rh'),
  logisticsPerUnit: {
    name: 'logistics_per_unit',
    synonyms: ['logistics cost', 'logistics'],
    isRequired: true,
    quantity: {
      ...DEDUCTION_RANGES.logisticsPerUnit,
      units: COST_PER_UNIT_UNITS,
      storedUnit: 'USD per unit',
    },
  },
};

const DEDUCTION_KEYS = Object.keys(DEDUCTION_FIELDS) as (keyof Deductions)[];

function parseRegion(cell: Cell): string {
  const text = getCellText(cell);
  if (text.toLowerCase() === DEFAULT_REGION) return DEFAULT_REGION;
  if (isRegionCode(text.toUpperCase())) return text.toUpperCase();
  throw new CellError(`must be an ISO 3166 country code, such as ZA, or "${DEFAULT_REGION}"`);
}

function readDeductions(row: TableRow): Deductions | null {
  const deductions = mapValues(DEDUCTION_FIELDS, (field) => {
    const value = row.readQuantity(field);
    if (value === undefined || value === '0') return value;
    if (field.quantity.units === FRACTION_UNITS && new Decimal(value).lte(MAX_MISREAD_RECOVERY)) {
      row.rejectCell(field, 'reads as a recovery of 1% or less; check the unit');
    }
    const isUnitlessMoisture =
      field === DEDUCTION_FIELDS.moisturePct && !row.readCell(field, splitNumber)?.unit;
    if (isUnitlessMoisture && new Decimal(value).lte(MAX_MISREAD_MOISTURE)) {
      row.rejectCell(field, `reads as a moisture of ${value}%; write the percentage with a % sign`);
    }
    return value;
  });
  return row.isValid ? (deductions as Deductions) : null;
}

function findDifferentKey(first: Deductions, second: Deductions): keyof Deductions | undefined {
  return DEDUCTION_KEYS.find((key) => !new Decimal(first[key]).equals(second[key]));
}

function describeRegion(regionCode: string, deductions: Deductions): string {
  const recoveries = METALS.map(
    (metal) => `${metal} ${Decimal.mul(deductions[`recovery${metal}`], 100).toFixed()}%`,
  );
  return (
    `${regionCode}: recovery ${recoveries.join(', ')}; moisture ${deductions.moisturePct}%; ` +
    `${deductions.recyclingCostPerKg} USD per kg and ${deductions.logisticsPerUnit} USD per unit`
  );
}

interface RegionRow {
  row: TableRow;
  deductions: Deductions;
}

/** Rejects all of a region's `rows` if any two differ, since either may be the wrong one. */
function rejectConflictingRows(regionCode: string, rows: RegionRow[]): void {
  const distinctRows = uniqBy(rows, ({ deductions }) => JSON.stringify(deductions));
  for (const { row, deductions } of rows) {
    for (const other of distinctRows) {
      const differentKey = findDifferentKey(deductions, other.deductions);
      if (!differentKey) continue;
      row.rejectCell(
        DEDUCTION_FIELDS[differentKey],
        `differs from line ${other.row.line}, which is also for ${regionCode}`,
      );
      break;
    }
  }
}

async function readRegions(table: Table) {
  const rowsByRegion: Record<string, RegionRow[]> = {};
  for await (const row of table.readRows()) {
    const regionCode = row.readCell(REGION_FIELD, parseRegion);
    const deductions = readDeductions(row);
    if (regionCode && deductions) (rowsByRegion[regionCode] ??= []).push({ row, deductions });
  }

  const regions = new Map<string, Deductions>();
  let repeatCount = 0;
  for (const [regionCode, rows] of Object.entries(rowsByRegion)) {
    rejectConflictingRows(regionCode, rows);
    if (!rows[0]?.row.isValid) continue;
    regions.set(regionCode, rows[0].deductions);
    repeatCount += rows.length - 1;
  }
  return { regions, repeatCount };
}

export async function importDeductions(
  { db, reportProgress }: ImportServices,
  filePath: string,
  options: TableOptions,
): Promise<ImportReport> {
  const fields = [REGION_FIELD, ...Object.values(DEDUCTION_FIELDS)];
  const table = await openTable(filePath, fields, options, reportProgress);
  const { regions, repeatCount } = await readRegions(table);

  return runExclusively(db, 'market', async (transaction) => {
    const storedRows = await transaction.selectFrom('deductionSettings').selectAll().execute();
    const counts = { added: 0, changed: 0, unchanged: repeatCount };
    for (const [regionCode, deductions] of regions) {
      const stored = storedRows.find((row) => row.regionCode === regionCode);
      if (stored && !findDifferentKey(stored, deductions)) {
        counts.unchanged++;
        continue;
      }
      counts[stored ? 'changed' : 'added']++;
      if (!shouldWrite(table.errors, options)) continue;
      await transaction
        .insertInto('deductionSettings')
        .values({ regionCode, ...deductions })
        .onConflict((conflict) => conflict.column('regionCode').doUpdateSet(deductions))
        .execute();
    }
    const summary = [...regions].map(([code, deductions]) => describeRegion(code, deductions));
    return { counts, errors: table.errors, notes: table.notes, summary };
  });
}
