import { Decimal, type DecimalString } from '@troyline/domain/decimal';
import { formatNumber } from '@troyline/domain/format';
import { METALS, mapMetals, type Metal } from '@troyline/domain/metals';
import { formatNumberInput, parseNumberInput, type Magnitude } from '@troyline/domain/numberInput';
import { findOldestTimestamp, scalePrices, type CurrentPrices } from '@troyline/domain/prices';
import { GPT_PER_PERCENT, KG_PER_POUND } from '@troyline/domain/units';
import { CONTENT_FIELDS, type Assay, type ScaledPrices } from '@troyline/domain/value';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const CONTENT_UNITS = ['g/t', '%'] as const;
const PRICE_UNIT = 'US$/oz';

/** `factor` converts to kg, g/t or USD per ounce. */
const UNITS = {
  kg: { factor: '1', magnitude: 'small', max: '100000' },
  lb: { factor: KG_PER_POUND, magnitude: 'small', max: '220000' },
  'g/t': { factor: '1', magnitude: 'large', max: '1000000' },
  '%': { factor: GPT_PER_PERCENT, magnitude: 'percent', max: '100' },
  [PRICE_UNIT]: { factor: '1', magnitude: 'large', max: '1000000' },
} as const;

const PREFILL_SIGNIFICANT_DIGITS = 9;

/** A metal names the field of its price. */
export type FigureName = keyof Assay | Metal;

export interface Units {
  weightUnit: (typeof WEIGHT_UNITS)[number];
  contentUnit: (typeof CONTENT_UNITS)[number];
}

export interface FigureInputs extends Units {
  /** Only the fields that the user has typed in. The others follow the catalog and the market. */
  texts: Partial<Record<FigureName, string>>;
}

export interface Figure {
  name: FigureName;
  text: string;
  unit: string;
  magnitude: Magnitude;
  /** In kg, g/t or USD per ounce; `null` if the field is empty or has an error. */
  value: DecimalString | null;
  error?: string;
  isOwn: boolean;
}

interface OwnFigures {
  weight: Figure;
  contents: Record<Metal, Figure>;
  prices: Record<Metal, Figure>;
  isAnyOwn: boolean;
  /** The oldest market quote that the value uses. */
  quotedAt: string | null;
  /** `null` until the figures are enough for a value. An empty content counts as none. */
  formulaInputs: { assay: Assay; prices: ScaledPrices } | null;
}

function formatInUnit(value: DecimalString, unit: keyof typeof UNITS): string {
  const { factor, magnitude } = UNITS[unit];
  const converted = Decimal.div(value, factor).toSignificantDigits(PREFILL_SIGNIFICANT_DIGITS);
  return formatNumberInput(converted.toFixed(), magnitude);
}

function readFigure(
  name: FigureName,
  unit: keyof typeof UNITS,
  { text, prefill }: { text: string | undefined; prefill: DecimalString | undefined },
): Figure {
  const { factor, magnitude, max } = UNITS[unit];
  const emptyFigure = { name, unit, magnitude, text: text ?? '', value: null, isOwn: false };

  if (text === undefined) {
    if (prefill === undefined) return emptyFigure;
    return { ...emptyFigure, text: formatInUnit(prefill, unit), value: prefill };
  }
  if (text.trim() === '') return { ...emptyFigure, isOwn: prefill !== undefined };

  const typed = parseNumberInput(text, magnitude);
  if (typed === null) return { ...emptyFigure, error: 'must be a number' };
  if (new Decimal(typed).greaterThan(max)) {
    return { ...emptyFigure, error: `must be at most ${formatNumber(max)} ${unit}` };
  }
  const value = Decimal.mul(typed, factor);
  return {
    ...emptyFigure,
    value: value.toFixed(),
    isOwn: prefill === undefined || !value.eq(prefill),
  };
}

export function readOwnFigures(
  { weightUnit, contentUnit, texts }: FigureInputs,
  catalogAssay: Assay | undefined,
  marketPrices: CurrentPrices,
): OwnFigures {
  const readAssayFigure = (name: keyof Assay, unit: keyof typeof UNITS) =>
    readFigure(name, unit, { text: texts[name], prefill: catalogAssay?.[name] });

  const weight = readAssayFigure('monolithWeightKg', weightUnit);
  const contents = mapMetals((metal) => readAssayFigure(CONTENT_FIELDS[metal], contentUnit));
  const prices = mapMetals((metal) =>
    readFigure(metal, PRICE_UNIT, {
      text: texts[metal],
      prefill: marketPrices.quotes[metal]?.usdPerOz,
    }),
  );

  const allFigures = [weight, ...Object.values(contents), ...Object.values(prices)];
  const isAnyOwn = allFigures.some(({ isOwn }) => isOwn);
  const marketPricedMetals = METALS.filter(
    (metal) => !prices[metal].isOwn && !new Decimal(contents[metal].value ?? 0).isZero(),
  );
  const quotedAt = findOldestTimestamp(
    marketPricedMetals.map((metal) => marketPrices.quotes[metal]?.quotedAt),
  );
  const figures = { weight, contents, prices, isAnyOwn, quotedAt };
  const hasContent = METALS.some((metal) => contents[metal].value !== null);
  if (weight.value === null || !hasContent || allFigures.some(({ error }) => error)) {
    return { ...figures, formulaInputs: null };
  }

  const assay = {
    monolithWeightKg: weight.value,
    ptGpt: contents.Pt.value ?? '0',
    pdGpt: contents.Pd.value ?? '0',
    rhGpt: contents.Rh.value ?? '0',
  };
  const quotes = mapMetals((metal) => {
    const usdPerOz = prices[metal].value;
    return usdPerOz === null ? null : { usdPerOz };
  });
  const scaledPrices = scalePrices({ quotes, perUsd: marketPrices.perUsd });
  return { ...figures, formulaInputs: { assay, prices: scaledPrices } };
}

/** Converts what was typed, as prefilled figures are, so that the value stays the same. */
export function changeUnits(
  inputs: FigureInputs,
  { weight, contents }: OwnFigures,
  units: Partial<Units>,
): FigureInputs {
  const changed = { ...inputs, ...units, texts: { ...inputs.texts } };
  for (const figure of [weight, ...Object.values(contents)]) {
    const unit = figure === weight ? changed.weightUnit : changed.contentUnit;
    if (inputs.texts[figure.name] && figure.value !== null && unit !== figure.unit) {
      changed.texts[figure.name] = formatInUnit(figure.value, unit);
    }
  }
  return changed;
}
