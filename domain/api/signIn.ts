import { z } from 'zod';
import { normalizePhone } from '../phone';
import { sessionSchema } from './accounts';
import type { Endpoint } from './endpoint';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 5;

const PHONE_MESSAGE = 'must be a full number with its country code, like +27 82 123 4567';

export const phoneSchema = z
  .string()
  .max(40, PHONE_MESSAGE)
  .transform(normalizePhone)
  .pipe(z.string(PHONE_MESSAGE));

export const requestSignInCodeEndpoint = {
  method: 'POST',
  url: '/auth/sms/request',
  schema: {
    summary: 'Send a sign-in code by SMS',
    body: z.object({ phone: phoneSchema }),
    response: {
      200: z.object({
        phone: z.string(),
        /** Set if the SMS gateway did not answer in time. The code is valid, should it arrive. */
        isDelayed: z.boolean().optional(),
      }),
    },
  },
} satisfies Endpoint;

export const verifySignInCodeEndpoint = {
  method: 'POST',
  url: '/auth/sms/verify',
  schema: {
    summary: 'Exchange a sign-in code for tokens, creating the user if needed',
    body: z.object({
      phone: phoneSchema,
      code: z
        .string(`must be ${SIGN_IN_CODE_LENGTH} digits`)
        .length(SIGN_IN_CODE_LENGTH)
        .regex(/^\d+$/),
    }),
    response: { 200: sessionSchema },
  },
} satisfies Endpoint;
