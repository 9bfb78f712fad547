/** Reads the catalysts and prices out of the server responses that release 1.0.0 cached. */
import { catalystSchema, type CatalystRecord } from '@troyline/domain/api/catalog';
import { pricingInputsSchema, type PricingInputs } from '@troyline/domain/api/market';
import type { Pricing } from '@troyline/domain/regions';
import { z } from 'zod';
import type { DeviceStorage } from './deviceStorage';

export const RESPONSE_CACHE_KEY =
  /^cache:(catalysts|quotes|watchlist|searches|history|private-history)(:|$)/;

/** A user's lists were stored with the prices of their last sync. */
export const LIST_INDEX_KEY = /^user:[^:]+:lists$/;

export interface CachedPrices extends PricingInputs {
  /** What the prices were requested for. A list's copy does not name the region. */
  pricing: Partial<Pricing>;
}

/** A row lacks these fields. Its empty `updatedAt` loses against any whole record. */
export const ROW_DEFAULTS = {
  serialAliases: [],
  manufacturer: '',
  monolithType: null,
  bodyMetal: '',
  updatedAt: '',
};

const recordSchema = z
  .preprocess((fields: object) => ({ ...ROW_DEFAULTS, ...fields }), catalystSchema)
  .transform((catalyst): CatalystRecord => ({ ...catalyst, revision: null, isWithdrawn: false }));

const detailSchema = z.preprocess(
  (detail) => ({ record: detail, inputs: detail }),
  z.object({ record: recordSchema, inputs: pricingInputsSchema }),
);
const watchedRowsSchema = z.object({
  summaries: z.array(recordSchema),
  withdrawnIds: z.array(z.string()),
});
const searchPageSchema = z.object({ items: z.array(recordSchema) });
const listIndexSchema = z.object({
  inputs: pricingInputsSchema.extend({ requestedCurrency: z.string() }).nullish(),
});

export async function readResponseCaches(storage: DeviceStorage) {
  /** A group's index lists its keys, most recent first, as `region:currency:subject`. */
  async function readGroup<Response>(name: string, schema: z.ZodType<Response>) {
    const keys = await storage.readEntry({ key: `cache:${name}`, schema: z.array(z.string()) });
    const entries = [];
    for (const key of keys ?? []) {
      const [region, currency, subject] = key.split(':');
      const entry = { key: `cache:${name}:${key}`, schema, isCompressed: true };
      const response = await storage.readEntry(entry);
      if (response) entries.push({ ...response, pricing: { region, currency }, subject });
    }
    return entries;
  }

  const details = await readGroup('catalysts', detailSchema);
  const watchedRows = await readGroup('watchlist', watchedRowsSchema);
  const prices: CachedPrices[] = [
    ...(await readGroup('quotes', pricingInputsSchema)),
    ...details.map(({ inputs, pricing }) => ({ ...inputs, pricing })),
  ];
  for (const key of await storage.listKeys()) {
    if (!LIST_INDEX_KEY.test(key)) continue;
    const { inputs } = (await storage.readEntry({ key, schema: listIndexSchema })) ?? {};
    if (inputs) prices.push({ ...inputs, pricing: { currency: inputs.requestedCurrency } });
  }

  return {
    prices,
    viewed: details.map(({ record }) => record),
    watched: watchedRows.flatMap(({ summaries }) => summaries),
    withdrawnIds: watchedRows[0]?.withdrawnIds ?? [],
    searches: await readGroup('searches', searchPageSchema),
  };
}
