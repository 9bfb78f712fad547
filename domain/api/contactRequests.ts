import { z } from 'zod';
import { SIGNED_IN_ONLY, type Endpoint } from './endpoint';
import { createTextSchema, idParamsSchema, idSchema, pageSchema, quantitySchema } from './fields';

export const CONTACT_REQUEST_STATUSES = ['open', 'replied', 'closed'] as const;
export const MAILBOXES = ['received', 'sent'] as const;
export const MAX_CONTACT_REQUESTS_PER_DAY = 20;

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

export const createContactRequestEndpoint = {
  method: 'POST',
  url: '/contact-requests',
  schema: {
    summary: 'Send an offer to a buyer; repeating the request sends nothing new',
    security: SIGNED_IN_ONLY,
    body: z.object({
      id: idSchema,
      buyerId: idSchema,
      catalystId: idSchema.nullable().default(null),
      quantity: quantitySchema,
      note: noteSchema.default(''),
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
    querystring: z.object({ box: z.enum(MAILBOXES, 'must be sent or received'), page: pageSchema }),
    response: {
      200: z.object({
        items: z.array(contactRequestSchema),
        nextPage: z.number().nullable(),
        openCount: z.number(),
      }),
    },
  },
} satisfies Endpoint;
