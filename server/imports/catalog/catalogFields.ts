import { CONTENT_GPT_RANGE, WEIGHT_KG_RANGE } from '@troyline/domain/acceptedRanges';
import { METAL_NAMES, type Metal } from '@troyline/domain/metals';
import type { CatalystTable } from '../../database/tables';
import type { Field, QuantityField } from '../table/fields';
import { CONTENT_UNITS, WEIGHT_UNITS } from '../table/units';

function createContentField(metal: Metal): QuantityField {
  return {
    name: `${metal.toLowerCase()}_gpt`,
    synonyms: [metal, METAL_NAMES[metal]],
    isRequired: true,
    quantity: {
      ...CONTENT_GPT_RANGE,
      units: CONTENT_UNITS,
      storedUnit: 'g/t',
      neutralWords: ['content', 'grade', 'assay', metal.toLowerCase()],
    },
  };
}

/** The columns of a catalog file, in the order of an export, by their column in `catalysts`. */
export const CATALOG_FIELDS = {
  id: { name: 'id', synonyms: ['catalyst id'] },
  ref: {
    name: 'ref',
    synonyms: ['reference', 'ref no', 'reference no', 'reference number', 'sku'],
  },
  code: {
    name: 'code',
    synonyms: [
      'catalyst code',
      'converter code',
      'part number',
      'part no',
      'serial',
      'serial number',
      'serial no',
    ],
    isRequired: true,
  },
  serialAliases: { name: 'aliases', synonyms: ['serial aliases', 'alias', 'other codes'] },
  brand: { name: 'brand', synonyms: ['car brand', 'make', 'car make', 'company'] },
  carModels: { name: 'models', synonyms: ['car models', 'model', 'car model'] },
  manufacturer: { name: 'manufacturer', synonyms: ['maker'] },
  monolithType: { name: 'monolith_type', synonyms: ['monolith', 'substrate'] },
  bodyMetal: { name: 'body_metal', synonyms: ['body', 'body material'] },
  monolithWeightKg: {
    name: 'weight_kg',
    synonyms: ['monolith weight', 'weight', 'mass', 'wt'],
    isRequired: true,
    quantity: {
      ...WEIGHT_KG_RANGE,
      units: WEIGHT_UNITS,
      storedUnit: 'kg',
      neutralWords: ['monolith', 'ceramic', 'substrate', 'net', 'of'],
    },
  },
  ptGpt: createContentField('Pt'),
  pdGpt: createContentField('Pd'),
  rhGpt: createContentField('Rh'),
} satisfies Partial<Record<keyof CatalystTable, Field>>;

export type CatalogColumn = keyof typeof CATALOG_FIELDS;

export const CATALOG_COLUMNS = Object.keys(CATALOG_FIELDS) as CatalogColumn[];
export const CONTENT_COLUMNS: CatalogColumn[] = ['ptGpt', 'pdGpt', 'rhGpt'];

/** For files that give the unit of the weight, or of the contents, in each row. */
export const UNIT_FIELD: Field = {
  name: 'weight_unit',
  synonyms: ['weight units', 'weight uom', 'wt unit', 'unit', 'units', 'uom', 'unit of measure'],
};
