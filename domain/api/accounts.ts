import { z } from 'zod';
import { NO_CONTENT, SIGNED_IN_ONLY, type Endpoint } from './endpoint';
import { currencyCodeSchema, idParamsSchema, regionOrDefaultSchema } from './fields';

const userSchema = z.object({
  id: z.string(),
  phone: z.string(),
  /** `default` until the user has chosen one. */
  regionCode: z.string(),
  currency: z.string(),
  createdAt: z.string(),
});

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });

export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;

export const refreshSessionEndpoint = {
  method: 'POST',
  url: '/auth/refresh',
  schema: {
    summary: 'Exchange a refresh token for new tokens',
    body: refreshTokenBodySchema,
    response: { 200: sessionSchema },
  },
} satisfies Endpoint;

export const signOutEndpoint = {
  method: 'POST',
  url: '/auth/logout',
  schema: { summary: 'End a session', body: refreshTokenBodySchema, response: NO_CONTENT },
} satisfies Endpoint;

export const getUserEndpoint = {
  method: 'GET',
  url: '/me',
  schema: {
    summary: 'The signed-in user',
    security: SIGNED_IN_ONLY,
    response: { 200: userSchema },
  },
} satisfies Endpoint;

export const updateUserEndpoint = {
  method: 'PATCH',
  url: '/me',
  schema: {
    summary: "Change the user's region or currency",
    security: SIGNED_IN_ONLY,
    body: z
      .object({ regionCode: regionOrDefaultSchema, currency: currencyCodeSchema })
      .partial()
      .refine((body) => body.regionCode ?? body.currency, 'must have regionCode or currency'),
    response: { 200: userSchema },
  },
} satisfies Endpoint;

export const deleteUserEndpoint = {
  method: 'DELETE',
  url: '/me',
  schema: {
    summary: 'Delete the user with their sessions, lists, requests, buyer profile and uploads',
    security: SIGNED_IN_ONLY,
    response: NO_CONTENT,
  },
} satisfies Endpoint;

export const getAccountStatusEndpoint = {
  method: 'GET',
  url: '/accounts/:id/status',
  schema: {
    summary: "Whether a user's id no longer exists, so that a signed-out phone can drop their data",
    params: idParamsSchema,
    response: { 200: z.object({ isDeleted: z.boolean() }) },
  },
} satisfies Endpoint;
