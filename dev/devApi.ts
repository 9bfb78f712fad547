/** What the dev entries of the app and the server agree on. */
import { NO_CONTENT, SIGNED_IN_ONLY, type Endpoint } from '@troyline/domain/api/endpoint';
import type { Clock } from '@troyline/domain/clock';
import { SUBSCRIPTION_EVENTS } from '@troyline/domain/subscription';
import { z } from 'zod';

export interface DevAppSettings {
  apiPort: number;
  clockOffsetMs: number;
  isSampleData: boolean;
}

export function createOffsetClock(offsetMs: number): Clock {
  return { now: () => new Date(Date.now() + offsetMs) };
}

export const getLastSmsEndpoint = {
  method: 'GET',
  url: '/dev/sms',
  schema: {
    summary: 'The last text message that would have been sent to a number',
    querystring: z.object({ phone: z.string() }),
    response: { 200: z.object({ text: z.string().nullable() }) },
  },
} satisfies Endpoint;

export const runSandboxActionEndpoint = {
  method: 'POST',
  url: '/dev/subscription',
  schema: {
    summary: "Apply a store event to the user's subscription, or let days pass for it",
    security: SIGNED_IN_ONLY,
    body: z.union([
      z.object({ event: z.enum(SUBSCRIPTION_EVENTS) }),
      z.object({ passDays: z.int().min(1).max(366) }),
    ]),
    response: NO_CONTENT,
  },
} satisfies Endpoint;

export type SandboxAction = z.infer<typeof runSandboxActionEndpoint.schema.body>;
