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

function parseIds(list = ''): string[] {
  return [...new Set(list.split(',').flatMap((id) => idSchema.safeParse(id).data ?? []))];
}

/** What a link leaves out, or gets wrong, is taken from `remembered`. */
export function parseSelection(params: SelectionParams, remembered: Selection): Selection {
  const range = RANGES.find((days) => String(days) === params.range) ?? remembered.range;
  const hasOfferBand = params.band === undefined ? remembered.hasOfferBand : params.band === '1';
  const metals = METALS.filter((metal) => params.metal?.split(',').includes(metal));
  const catalystIds = parseIds(params.catalystId).slice(0, MAX_CHARTED_CATALYSTS);
  const priceListIds = parseIds(params.priceListId).slice(0, 1);
  const activeKeys = [...priceListIds, ...catalystIds, ...metals];
  if (activeKeys.length === 0) return { ...remembered, range, hasOfferBand };
  return { activeKeys, catalystIds, priceListId: priceListIds[0], range, hasOfferBand };
}

export function listActiveCatalystIds({ catalystIds, activeKeys }: Selection): string[] {
  return catalystIds.filter((id) => activeKeys.includes(id));
}

export function toSelectionParams(selection: Selection): SelectionParams {
  const { activeKeys, priceListId, range, hasOfferBand } = selection;
  return {
    metal: METALS.filter((metal) => activeKeys.includes(metal)).join(',') || undefined,
    catalystId: listActiveCatalystIds(selection).join(',') || undefined,
    priceListId: activeKeys.find((key) => key === priceListId),
    range: String(range),
    band: hasOfferBand ? '1' : undefined,
  };
}

/** Drops the price list, which belongs to one user, and the catalysts that are switched off. */
export function toRememberedSelection(selection: Selection): Selection {
  const activeKeys = selection.activeKeys.filter((key) => key !== selection.priceListId);
  return {
    activeKeys: activeKeys.length > 0 ? activeKeys : DEFAULT_SELECTION.activeKeys,
    catalystIds: listActiveCatalystIds(selection),
    range: selection.range,
    hasOfferBand: selection.hasOfferBand,
  };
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
