import { z } from 'zod';
import type { Endpoint } from './endpoint';

export const PRIVACY_PATH = '/privacy';

export const getHealthEndpoint = {
  method: 'GET',
  url: '/health',
  schema: {
    summary: '200 while the database answers, otherwise 503',
    response: { 200: z.object({ status: z.literal('ok') }) },
  },
} satisfies Endpoint;

export const getOperatorEndpoint = {
  method: 'GET',
  url: '/operator',
  schema: {
    summary: "The catalog operator's contact address",
    response: { 200: z.object({ email: z.string() }) },
  },
} satisfies Endpoint;
