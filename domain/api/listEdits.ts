import { z } from 'zod';
import { MAX_PRICE_LIST_ITEMS } from '../priceLists/merge';
import { SIGNED_IN_ONLY, type Endpoint } from './endpoint';
import { idParamsSchema, idSchema, quantitySchema, timestampSchema } from './fields';
import { listChangesSchema, markdownPctSchema, sinceQuerySchema, titleSchema } from './priceLists';

const listEditSchema = z.object({ updatedAt: timestampSchema });
const itemEditSchema = listEditSchema.extend({ itemId: idSchema });
const quantityEditSchema = itemEditSchema.extend({
  catalystId: idSchema,
  /** The item's markdown on the client. It applies only if the item was deleted meanwhile. */
  shownMarkdownPct: markdownPctSchema.optional(),
});

const editBodySchema = z.discriminatedUnion('type', [
  listEditSchema.extend({ type: z.literal('createList'), title: titleSchema }),
  listEditSchema.extend({ type: z.literal('renameList'), title: titleSchema }),
  listEditSchema.extend({ type: z.literal('deleteList') }),
  quantityEditSchema.extend({
    type: z.literal('addUnit'),
    /** Chosen by the client, so that a replay counts once. */
    additionId: idSchema,
  }),
  quantityEditSchema.extend({
    type: z.literal('putItem'),
    quantity: quantitySchema,
    /** If absent, the item keeps its markdown. */
    markdownPct: markdownPctSchema.optional(),
  }),
  listEditSchema.extend({
    type: z.literal('setMarkdown'),
    itemIds: z.array(idSchema).min(1).max(MAX_PRICE_LIST_ITEMS),
    markdownPct: markdownPctSchema,
  }),
  itemEditSchema.extend({ type: z.literal('deleteItem') }),
]);

export type Edit = z.output<typeof editBodySchema> & { listId: string };

export const editPriceListEndpoint = {
  method: 'POST',
  url: '/price-lists/:id/edits',
  schema: {
    summary: "Merge one edit into a price list; returns the list's changes after since",
    security: SIGNED_IN_ONLY,
    params: idParamsSchema,
    querystring: sinceQuerySchema,
    body: editBodySchema,
    response: {
      200: z.object({
        /** False if a newer edit outranks this one. */
        isApplied: z.boolean(),
        /** `null` if the edit deleted the list. */
        changes: listChangesSchema.nullable(),
      }),
    },
  },
} satisfies Endpoint;
