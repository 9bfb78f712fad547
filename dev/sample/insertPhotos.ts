import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import type { Database } from '../../server/database/connect';
import { encodeImage } from '../../server/media/encodeImage';
import { BODY_SHAPES, FINISHES, drawBody, drawShellCloseUp } from './drawConverter';
import { createRandom, type Random } from './random';

const STAMP_FONT_PATH = path.join(
  import.meta.dirname,
  '../../assets/fonts/IBMPlexMono-SemiBold.ttf',
);

const BODIES = FINISHES.flatMap((finish) =>
  Object.values(BODY_SHAPES).map((shape) => ({ shape, finish })),
);

/** Its first pick is the catalyst's body, so both of its photos have the same finish. */
function createCatalystRandom(catalystId: string): Random {
  return createRandom(parseInt(catalystId.slice(0, 7), 16));
}

async function insertImage(
  db: Database,
  id: string,
  image: Sharp,
  createdAt: Date,
): Promise<string> {
  const encodedImage = await encodeImage(await image.png().toBuffer(), 1);
  await db
    .insertInto('media')
    .values({ id, createdAt, ...encodedImage })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return id;
}

/** Stores a drawing of each body shape in each finish, and returns their ids. */
export function insertPhotos(db: Database, random: Random, createdAt: Date): Promise<string[]> {
  return Promise.all(
    BODIES.map(({ shape, finish }) =>
      insertImage(db, random.nextUuid(), sharp(Buffer.from(drawBody(shape, finish))), createdAt),
    ),
  );
}

/** One of `bodyPhotoIds`, then the close-up of the stamp, whose id is the catalyst's own. */
export function choosePhotoIds(catalystId: string, bodyPhotoIds: string[]): string[] {
  return [createCatalystRandom(catalystId).pickItem(bodyPhotoIds), catalystId];
}

/**
 * Draws and stores the photo `photoId` if it is a stamp that is not stored yet. Drawing them all
 * in advance would add over a minute to the first start.
 */
export async function insertStampPhoto(
  db: Database,
  photoId: string,
  createdAt: Date,
): Promise<void> {
  const catalyst = await db
    .selectFrom('catalysts')
    .leftJoin('media', 'media.id', 'catalysts.id')
    .select('code')
    .where('catalysts.id', '=', photoId)
    .where('media.id', 'is', null)
    .executeTakeFirst();
  if (!catalyst) return;

  const random = createCatalystRandom(photoId);
  const shellSvg = drawShellCloseUp(random.pickItem(BODIES).finish, random);
  const text = {
    text: `<span color="#2B2622" alpha="75%">${catalyst.code}</span>`,
    font: 'IBM Plex Mono SemiBold 60',
    fontfile: STAMP_FONT_PATH,
    width: 600,
    rgba: true,
  };
  const image = sharp(Buffer.from(shellSvg)).composite([{ input: { text } }]);
  await insertImage(db, photoId, image, createdAt);
}
