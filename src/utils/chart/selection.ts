import { idSchema } from '@troyline/domain/api/fields';
import { MAX_CHARTED_CATALYSTS } from '@troyline/domain/api/history';
import { METALS } from '@troyline/domain/metals';
import { RANGES } from '@troyline/domain/ranges';
import { z } from 'zod';

export const selectionSchema = z.object({
  /** The drawn series: metals, catalyst ids, or the price list's id. Never empty. */
  activeKeys: z.array(z.string()).min(1),
  /** The catalysts that have a chip, drawn or not. */
  catalystIds: z.array(z.string()),
  priceListId: z.string().optional(),
  range: z.literal(RANGES),
  hasOfferBand: z.boolean(),
});

export type Selection = z.infer<typeof selectionSchema>;

/** A selection as it appears in a link. */
export interface SelectionParams {
  metal?: string;
  catalystId?: string;
  priceListId?: string;
  range?: string;
  band?: string;
}

export const DEFAULT_SELECTION: Selection = {
  activeKeys: [...METALS],
  catalystIds: [],
  range: 30,
  hasOfferBand: false,
};

function createParamSchema<Item extends string>(itemSchema: z.ZodType<Item, string>) {
  return z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(itemSchema))
    .transform((items) => [...new Set(items)])
    .default([]);
}

const linkedSeriesSchema = z.object({
  metal: createParamSchema(z.enum(METALS)),
  catalystId: createParamSchema(idSchema),
  priceListId: createParamSchema(idSchema),
});

/**
 * What a link leaves out is taken from `remembered`. Returns `null` if it names a series that
 * cannot be read, so that a damaged link never opens another chart.
 */
export function parseSelection(params: SelectionParams, remembered: Selection): Selection | null {
  const linked = linkedSeriesSchema.safeParse(params).data;
  if (!linked) return null;

  const range = RANGES.find((days) => String(days) === params.range) ?? remembered.range;
  const hasOfferBand = params.band === undefined ? remembered.hasOfferBand : params.band === '1';
  const catalystIds = linked.catalystId.slice(0, MAX_CHARTED_CATALYSTS);
  const priceListIds = linked.priceListId.slice(0, 1);
  const activeKeys = [...priceListIds, ...catalystIds, ...linked.metal];
  if (activeKeys.length === 0) return { ...remembered, range, hasOfferBand };
  return { activeKeys, catalystIds, priceListId: priceListIds[0], range, hasOfferBand };
}

export function listActiveCatalystIds({ catalystIds, activeKeys }: Selection): string[] {
  return catalystIds.filter((id) => activeKeys.includes(id));
}

function findActiveListId({ priceListId, activeKeys }: Selection): string | undefined {
  return activeKeys.find((key) => key === priceListId);
}

export function toSelectionParams(selection: Selection): SelectionParams {
  const { activeKeys, range, hasOfferBand } = selection;
  return {
    metal: METALS.filter((metal) => activeKeys.includes(metal)).join(',') || undefined,
    catalystId: listActiveCatalystIds(selection).join(',') || undefined,
    priceListId: findActiveListId(selection),
    range: String(range),
    band: hasOfferBand ? '1' : undefined,
  };
}

/** The remembered series are replaced only when the user changes the series themselves. */
export function rememberChange(
  remembered: Selection,
  previous: Selection,
  next: Selection,
): Selection {
  if (next.activeKeys === previous.activeKeys) {
    return { ...remembered, range: next.range, hasOfferBand: next.hasOfferBand };
  }
  return { ...next, catalystIds: listActiveCatalystIds(next), priceListId: findActiveListId(next) };
}

/** The last drawn series cannot be switched off. */
export function toggleSeries(selection: Selection, key: string): Selection {
  const { activeKeys } = selection;
  if (!activeKeys.includes(key)) return { ...selection, activeKeys: [...activeKeys, key] };
  if (activeKeys.length === 1) return selection;
  return { ...selection, activeKeys: activeKeys.filter((activeKey) => activeKey !== key) };
}

/** Catalysts that are switched off make room. With the most already drawn, nothing changes. */
export function addCatalyst(selection: Selection, id: string): Selection {
  if (selection.activeKeys.includes(id)) return selection;
  if (selection.catalystIds.includes(id)) return toggleSeries(selection, id);
  const isBelowLimit = selection.catalystIds.length < MAX_CHARTED_CATALYSTS;
  const keptIds = isBelowLimit ? selection.catalystIds : listActiveCatalystIds(selection);
  if (keptIds.length >= MAX_CHARTED_CATALYSTS) return selection;
  return toggleSeries({ ...selection, catalystIds: [...keptIds, id] }, id);
}

/** The chart holds one list, so `priceListId` replaces any other. `undefined` only removes it. */
export function setPriceList(selection: Selection, priceListId: string | undefined): Selection {
  const otherKeys = selection.activeKeys.filter((key) => key !== selection.priceListId);
  const activeKeys = priceListId ? [...otherKeys, priceListId] : otherKeys;
  return {
    ...selection,
    priceListId,
    activeKeys: activeKeys.length > 0 ? activeKeys : DEFAULT_SELECTION.activeKeys,
  };
}
