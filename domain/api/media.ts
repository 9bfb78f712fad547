import { z } from 'zod';
import { SIGNED_IN_ONLY, type Endpoint } from './endpoint';

export const MEDIA_SIZES = ['full', 'thumbnail'] as const;
export type MediaSize = (typeof MEDIA_SIZES)[number];

export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const MAX_UPLOAD_MEGAPIXELS = 25;
export const MAX_UPLOADS_PER_DAY = 20;

export function getMediaUrl(baseUrl: string, id: string, size: MediaSize = 'full'): string {
  return `${baseUrl}/media/${id}${size === 'full' ? '' : `?size=${size}`}`;
}

export const uploadMediaEndpoint = {
  method: 'POST',
  url: '/media',
  schema: {
    summary: 'Upload a JPEG, PNG or WebP logo as the multipart part "file"',
    security: SIGNED_IN_ONLY,
    response: { 200: z.object({ id: z.string(), url: z.string() }) },
  },
} satisfies Endpoint;
