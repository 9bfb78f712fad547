import { randomUUID } from 'node:crypto';
import {
  ApiError,
  createInvalidRequestError,
  createNotFoundError,
} from '@troyline/domain/api/errors';
import { idParamsSchema } from '@troyline/domain/api/fields';
import {
  MAX_UPLOADS_PER_DAY,
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_MEGAPIXELS,
  MEDIA_SIZES,
  getMediaUrl,
  uploadMediaEndpoint,
} from '@troyline/domain/api/media';
import { MS_PER_DAY } from '@troyline/domain/days';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { runAsUser } from '../accounts/runAsUser';
import { requireUser } from '../auth/authentication';
import type { Database } from '../database/connect';
import type { RouteContext, Server } from '../http/server';
import { assertWithinLimit } from '../http/slidingWindow';
import { IMAGE_CONTENT_TYPE, InvalidImageError, encodeImage } from './encodeImage';

const UPLOAD_LIMIT = {
  maxCount: MAX_UPLOADS_PER_DAY,
  windowMs: MS_PER_DAY,
  message: `You can upload ${MAX_UPLOADS_PER_DAY} pictures in 24 hours. Try again tomorrow.`,
};

async function assertUploadAllowed(db: Database, userId: string, now: Date): Promise<void> {
  const uploads = await db
    .selectFrom('media')
    .select('createdAt')
    .where('uploaderId', '=', userId)
    .execute();
  const uploadTimes = uploads.map((upload) => upload.createdAt);
  assertWithinLimit(UPLOAD_LIMIT, uploadTimes, now);
}

function createInvalidFileError(reason: string): ApiError {
  return createInvalidRequestError(`file: ${reason}`);
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 5 } });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      const message = `file: must have at most ${MAX_UPLOAD_BYTES} bytes`;
      throw new ApiError(413, { code: 'too_large', message });
    }
  }
  throw createInvalidFileError('must be a part of a well-formed multipart/form-data body');
}

export function registerMediaRoutes(server: Server, { db, clock, settings }: RouteContext): void {
  server.route({
    method: 'GET',
    url: '/media/:id',
    schema: {
      summary: 'A catalyst photo or buyer logo, as WebP',
      params: idParamsSchema,
      querystring: z.object({
        size: z.enum(MEDIA_SIZES, 'must be full or thumbnail').default('full'),
      }),
    },
    async handler({ params, query }, reply) {
      const media = await db
        .selectFrom('media')
        .select(query.size === 'full' ? 'image as bytes' : 'thumbnail as bytes')
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!media) throw createNotFoundError('No picture has this id.');
      return reply
        .type(IMAGE_CONTENT_TYPE)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(media.bytes);
    },
  });

  server.route({
    ...uploadMediaEndpoint,
    async handler(request) {
      const uploaderId = requireUser(request).id;
      const source = await readUpload(request);
      // Checked before the costly encoding, and again under the user's lock.
      await assertUploadAllowed(db, uploaderId, clock.now());
      const encoded = await encodeImage(source, MAX_UPLOAD_MEGAPIXELS).catch((error: unknown) => {
        throw error instanceof InvalidImageError ? createInvalidFileError(error.message) : error;
      });

      const id = randomUUID();
      await runAsUser(db, uploaderId, async (transaction) => {
        const createdAt = clock.now();
        await assertUploadAllowed(transaction, uploaderId, createdAt);
        await transaction
          .insertInto('media')
          .values({ id, uploaderId, createdAt, ...encoded })
          .execute();
      });
      return { id, url: getMediaUrl(settings.PUBLIC_URL, id) };
    },
  });
}
