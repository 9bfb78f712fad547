import { z } from 'zod';
import { NO_CONTENT, SIGNED_IN_ONLY, type Endpoint, type EndpointResponse } from './endpoint';
import { idParamsSchema } from './fields';

export const NO_LONGER_SHARED_MESSAGE = 'This list is no longer shared';

export const sharePriceListEndpoint = {
  method: 'POST',
  url: '/price-lists/:id/share',
  schema: {
    summary: 'Share a price list; an unshared list gets a new token',
    security: SIGNED_IN_ONLY,
    params: idParamsSchema,
    response: { 200: z.object({ token: z.string(), url: z.string() }) },
  },
} satisfies Endpoint;

export const unsharePriceListEndpoint = {
  method: 'DELETE',
  url: '/price-lists/:id/share',
  schema: {
    summary: "Revoke a price list's token",
    security: SIGNED_IN_ONLY,
    params: idParamsSchema,
    response: NO_CONTENT,
  },
} satisfies Endpoint;

export const getSharedListEndpoint = {
  method: 'GET',
  url: '/shared/:token',
  schema: {
    summary: "A shared list, priced after markdown in its owner's region and currency",
    params: z.object({ token: z.string() }),
    response: {
      200: z.object({
        title: z.string(),
        items: z.array(
          z.object({
            code: z.string(),
            vehicle: z.string(),
            isWithdrawn: z.boolean(),
            quantity: z.number(),
            unitPrice: z.string().nullable(),
            total: z.string().nullable(),
          }),
        ),
        total: z.string().nullable(),
        currency: z.string(),
        quotedAt: z.string().nullable(),
      }),
    },
  },
} satisfies Endpoint;

export type SharedList = EndpointResponse<typeof getSharedListEndpoint>;
