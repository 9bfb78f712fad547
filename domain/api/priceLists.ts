import { z } from 'zod';
import { assaySchema, catalystRecordSchema, catalystSchema } from './catalog';
import { SIGNED_IN_ONLY, narrowResponse, type Endpoint } from './endpoint';
import {
  createDecimalSchema,
  createRequiredTextSchema,
  dailyValuesSchema,
  idParamsSchema,
  idSchema,
  pricingQuerySchema,
  quantitySchema,
  timestampSchema,
  valuesQuerySchema,
} from './fields';
import { pricingInputsSchema } from './market';

export const titleSchema = createRequiredTextSchema(80);
export const markdownPctSchema = createDecimalSchema({ min: '0', max: '50', decimals: 4 });

export const listedCatalystSchema = catalystSchema
  .pick({ code: true, brand: true, carModels: true })
  .extend({ ...assaySchema.shape, isWithdrawn: z.boolean() });

export const itemFieldsSchema = z.object({
  id: z.string(),
  catalystId: z.string(),
  quantity: z.number(),
  markdownPct: z.string(),
  updatedAt: z.string(),
});

const priceListItemSchema = itemFieldsSchema.extend({ catalyst: listedCatalystSchema });

const pricedItemSchema = priceListItemSchema.extend({
  unitPrice: z.string().nullable(),
  total: z.string().nullable(),
});

const priceListSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  isShared: z.boolean(),
  shareUrl: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
  /** Changes whenever an item, or the catalyst of an item, changes. */
  version: z.string(),
  itemCount: z.number(),
  total: z.string().nullable(),
  currency: z.string(),
  quotedAt: z.string().nullable(),
  sparkline: dailyValuesSchema,
});

const priceListSchema = priceListSummarySchema.extend({ items: z.array(pricedItemSchema) });

/** A list without its items and amounts. */
export const listHeaderSchema = priceListSummarySchema
  .pick({ id: true, title: true, shareUrl: true, updatedAt: true })
  .extend({
    /** Changes with every edit to the list, and with every change to the catalog. */
    cursor: z.string(),
  });

/** What changed after the cursor in `since`; without `since`, the whole list. */
export const listChangesSchema = listHeaderSchema.extend({
  items: z.array(itemFieldsSchema),
  deletedItemIds: z.array(z.string()),
  /** The catalysts of added items, and those that changed in the catalog. */
  catalysts: z.array(catalystRecordSchema),
  /** `computeChecksum` of all the list's items. */
  checksum: z.number(),
});

const listHeadersSchema = z.object({
  items: z.array(listHeaderSchema),
  /** The owner's region and currency, in which shared lists are priced. */
  pricing: z.object({ region: z.string(), currency: z.string() }),
});

export const sinceQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,9}-\d{1,14}$/, "must be a list's cursor")
    .optional(),
});

const itemParamsSchema = idParamsSchema.extend({ itemId: idSchema });
const deletionQuerySchema = z.object({ updatedAt: timestampSchema.optional() });
/** `isDeleted` is false if a newer edit outranks the deletion. */
const deletionSchema = z.object({ id: z.string(), isDeleted: z.boolean() });

export type ListedCatalyst = z.infer<typeof listedCatalystSchema>;
export type ItemFields = z.infer<typeof itemFieldsSchema>;
export type PriceListItem = z.infer<typeof priceListItemSchema>;
export type PricedItem = z.infer<typeof pricedItemSchema>;
export type PriceListSummary = z.infer<typeof priceListSummarySchema>;
export type PriceList = z.infer<typeof priceListSchema>;
export type ListHeader = z.infer<typeof listHeaderSchema>;
export type ListChanges = z.infer<typeof listChangesSchema>;

export const listPriceListsEndpoint = {
  method: 'GET',
  url: '/price-lists',
  schema: {
    summary: "The user's price lists, newest first, and the inputs for valuing them offline",
    security: SIGNED_IN_ONLY,
    querystring: valuesQuerySchema,
    response: {
      200: z.union([
        pricingInputsSchema.extend({ items: z.array(priceListSummarySchema) }),
        listHeadersSchema,
      ]),
    },
  },
} satisfies Endpoint;

export const getListHeadersEndpoint = narrowResponse(listPriceListsEndpoint, listHeadersSchema);

export const createPriceListEndpoint = {
  method: 'POST',
  url: '/price-lists',
  schema: {
    summary: 'Create a price list; repeating the request creates nothing new',
    security: SIGNED_IN_ONLY,
    querystring: pricingQuerySchema,
    body: z.object({ id: idSchema, title: titleSchema, updatedAt: timestampSchema }),
    response: { 200: priceListSchema },
  },
} satisfies Endpoint;

export const getPriceListEndpoint = {
  method: 'GET',
  url: '/price-lists/:id',
  schema: {
    summary: 'A price list with its items and totals; with values=false, its changes after since',
    security: SIGNED_IN_ONLY,
    params: idParamsSchema,
    querystring: valuesQuerySchema.extend(sinceQuerySchema.shape),
    response: { 200: z.union([priceListSchema, listChangesSchema]) },
  },
} satisfies Endpoint;

export const getListChangesEndpoint = narrowResponse(getPriceListEndpoint, listChangesSchema);

export const renamePriceListEndpoint = {
  method: 'PATCH',
  url: '/price-lists/:id',
  schema: {
    summary: 'Rename a price list, unless its title has a newer updatedAt',
    security: SIGNED_IN_ONLY,
    params: idParamsSchema,
    querystring: pricingQuerySchema,
    body: z.object({ title: titleSchema, updatedAt: timestampSchema }),
    response: { 200: priceListSchema },
  },
} satisfies Endpoint;

export const deletePriceListEndpoint = {
  method: 'DELETE',
  url: '/price-lists/:id',
  schema: {
    summary: 'Delete a price list, unless it has a newer updatedAt',
    security: SIGNED_IN_ONLY,
    params: idParamsSchema,
    querystring: deletionQuerySchema,
    response: { 200: deletionSchema },
  },
} satisfies Endpoint;

export const putPriceListItemEndpoint = {
  method: 'PUT',
  url: '/price-lists/:id/items/:itemId',
  schema: {
    summary: 'Add or change an item, unless it has a newer updatedAt; returns the stored item',
    security: SIGNED_IN_ONLY,
    params: itemParamsSchema,
    querystring: pricingQuerySchema,
    body: z.object({
      catalystId: idSchema,
      quantity: quantitySchema,
      markdownPct: markdownPctSchema.default('0'),
      updatedAt: timestampSchema,
    }),
    response: { 200: z.union([pricedItemSchema, deletionSchema]) },
  },
} satisfies Endpoint;

export const deletePriceListItemEndpoint = {
  method: 'DELETE',
  url: '/price-lists/:id/items/:itemId',
  schema: {
    summary: 'Delete an item, unless it has a newer updatedAt',
    security: SIGNED_IN_ONLY,
    params: itemParamsSchema,
    querystring: deletionQuerySchema,
    response: { 200: deletionSchema },
  },
} satisfies Endpoint;
