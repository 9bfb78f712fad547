import { z } from 'zod';
import { SIGNED_IN_ONLY, type Endpoint } from './endpoint';
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageSchema,
  quantitySchema,
  timestampSchema,
} from './fields';

export const CONTACT_REQUEST_STATUSES = ['open', 'replied', 'closed'] as const;
export const MAILBOXES = ['received', 'sent'] as const;
export const MAX_CONTACT_REQUESTS_PER_DAY = 20;

/** The error code for replacing an offer that its buyer has set to replied or closed. */
export const OFFER_ANSWERED_CODE = 'offer_answered';

export const noteSchema = createTextSchema(500);

const statusSchema = z.enum(CONTACT_REQUEST_STATUSES, 'must be open, replied or closed');

const contactRequestSchema = z.object({
  id: z.string(),
  buyerId: z.string(),
  companyName: z.string(),
  sellerPhone: z.string(),
  catalystId: z.string().nullable(),
  catalystCode: z.string().nullable(),
  quantity: z.number(),
  note: z.string(),
  status: statusSchema,
  createdAt: z.string(),
});

export type ContactRequestStatus = (typeof CONTACT_REQUEST_STATUSES)[number];
export type Mailbox = (typeof MAILBOXES)[number];
export type ContactRequest = z.infer<typeof contactRequestSchema>;

export const offerSchema = z.object({
  id: idSchema,
  buyerId: idSchema,
  catalystId: idSchema.nullable().default(null),
  quantity: quantitySchema,
  note: noteSchema.default(''),
});

export type Offer = z.infer<typeof offerSchema>;

/** A position in a mailbox. Unlike a page number, it does not shift when an offer arrives. */
export function toCursor({ createdAt, id }: ContactRequest): string {
  return `${createdAt}_${id}`;
}

const cursorSchema = z
  .string()
  .transform((text) => text.split('_'))
  .pipe(z.tuple([timestampSchema, idSchema], 'must be the nextCursor of a response'))
  .transform(([createdAt, id]) => ({ createdAt, id }));

export const createContactRequestEndpoint = {
  method: 'POST',
  url: '/contact-requests',
  schema: {
    summary: 'Send an offer to a buyer; repeating the request sends nothing new',
    security: SIGNED_IN_ONLY,
    body: offerSchema.extend({
      replace: z
        .boolean('must be true or false')
        .default(false)
        .describe('If an offer has this id, give it this catalyst, quantity and note'),
    }),
    response: { 200: contactRequestSchema },
  },
} satisfies Endpoint;

export const updateContactRequestEndpoint = {
  method: 'PATCH',
  url: '/contact-requests/:id',
  schema: {
    summary: 'Set the status of a received request',
    security: SIGNED_IN_ONLY,
    params: idParamsSchema,
    body: z.object({ status: statusSchema }),
    response: { 200: contactRequestSchema },
  },
} satisfies Endpoint;

export const listContactRequestsEndpoint = {
  method: 'GET',
  url: '/contact-requests',
  schema: {
    summary: 'Sent or received requests, newest first',
    security: SIGNED_IN_ONLY,
    querystring: z.object({
      box: z.enum(MAILBOXES, 'must be sent or received'),
      page: pageSchema,
      cursor: cursorSchema.optional(),
    }),
    response: {
      200: z.object({
        items: z.array(contactRequestSchema),
        nextPage: z.number().nullable(),
        nextCursor: z.string().nullable(),
        openCount: z.number(),
      }),
    },
  },
} satisfies Endpoint;
