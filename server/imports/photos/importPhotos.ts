import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { advanceUpdatedAt } from '../../catalog/advanceUpdatedAt';
import type { Database } from '../../database/connect';
import { runExclusively } from '../../database/locks';
import { encodeImage, InvalidImageError, type EncodedImage } from '../../media/encodeImage';
import {
  shouldWrite,
  type ImportReport,
  type ImportServices,
  type WriteOptions,
} from '../importRun';
import { MAX_FILE_BYTES, MAX_FILE_MB } from '../limits';
import { RowErrors, type RowError } from '../rowErrors';
import { matchPhotos, type MatchedPhoto } from './matchPhotos';

const MAX_MEGAPIXELS = 120;
const CONCURRENT_PHOTO_COUNT = 4;
const PROGRESS_INTERVAL_PHOTOS = 20;

type PreparedPhoto =
  | { type: 'new'; id: string; catalystId: string; encoded: EncodedImage }
  | { type: 'stored' }
  | { type: 'invalid'; error: RowError };

/** A version 8 UUID from the content, so that the same file for the same catalyst is one photo. */
function derivePhotoId(catalystId: string, source: Buffer): string {
  const hash = createHash('sha256').update(catalystId).update(source).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

async function preparePhoto(
  db: Database,
  directory: string,
  { fileName, catalystId }: MatchedPhoto,
): Promise<PreparedPhoto> {
  const filePath = path.join(directory, fileName);
  try {
    const stats = await stat(filePath);
    if (!stats.isFile() || stats.size > MAX_FILE_BYTES) {
      throw new InvalidImageError(`must be a file of at most ${MAX_FILE_MB} MB`);
    }
    const source = await readFile(filePath);
    const id = derivePhotoId(catalystId, source);
    const stored = await db
      .selectFrom('media')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst();
    if (stored) return { type: 'stored' };
    return { type: 'new', id, catalystId, encoded: await encodeImage(source, MAX_MEGAPIXELS) };
  } catch (error) {
    if (!(error instanceof InvalidImageError)) throw error;
    return { type: 'invalid', error: { message: `"${fileName}" ${error.message}` } };
  }
}

/** Returns false if a copy of the same file was stored a moment before. */
async function storePhoto(
  transaction: Database,
  { id, catalystId, encoded }: Extract<PreparedPhoto, { type: 'new' }>,
  now: Date,
): Promise<boolean> {
  const inserted = await transaction
    .insertInto('media')
    .values({ id, ...encoded, uploaderId: null, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return false;
  await transaction
    .updateTable('catalysts')
    .set({ photoIds: sql`array_append(photo_ids, ${id})`, updatedAt: advanceUpdatedAt(now) })
    .where('id', '=', catalystId)
    .execute();
  return true;
}

async function describePhoto(
  db: Database,
  { fileName, catalystId }: MatchedPhoto,
): Promise<string> {
  const { brand, code } = await db
    .selectFrom('catalysts')
    .select(['brand', 'code'])
    .where('id', '=', catalystId)
    .executeTakeFirstOrThrow();
  return `"${fileName}" is named after ${`${brand} ${code}`.trim()}`;
}

export function importPhotos(
  { db, clock, reportProgress }: ImportServices,
  directory: string,
  options: WriteOptions,
): Promise<ImportReport> {
  return runExclusively(db, 'catalog', async (transaction) => {
    const { photos, notes } = await matchPhotos(transaction, directory);
    const counts = { added: 0, changed: 0, unchanged: 0 };
    const errors = new RowErrors();
    let readCount = 0;

    // Only encoding shows that a file is undamaged, so photos are stored as they are checked.
    await sql`savepoint photos`.execute(transaction);
    for (const batch of chunk(photos, CONCURRENT_PHOTO_COUNT)) {
      const preparedPhotos = await Promise.all(
        batch.map((photo) => preparePhoto(db, directory, photo)),
      );
      for (const photo of preparedPhotos) {
        if (photo.type === 'invalid') errors.add(photo.error);
        else if (photo.type === 'new' && (await storePhoto(transaction, photo, clock.now())))
          counts.added++;
        else counts.unchanged++;
        if (++readCount % PROGRESS_INTERVAL_PHOTOS === 0)
          reportProgress(`Read ${readCount} of ${photos.length} photos`);
      }
    }
    if (!shouldWrite(errors, options)) await sql`rollback to savepoint photos`.execute(transaction);
    const summary = photos[0] ? [await describePhoto(transaction, photos[0])] : [];
    return { counts, errors, notes, summary };
  });
}
