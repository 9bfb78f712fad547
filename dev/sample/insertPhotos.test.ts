import { expect } from 'vitest';
import { test } from '../../test/support/serverTest';
import { choosePhotoIds, insertPhotos } from './insertPhotos';
import { createRandom } from './random';

test("the dev server serves a sample catalyst's body and stamp", async ({
  db,
  clock,
  seed,
  sendRequest,
}) => {
  const { id } = await seed.addCatalyst();
  const photoIds = choosePhotoIds(id, await insertPhotos(db, createRandom(1), clock.now()));
  const responses = await Promise.all(
    photoIds.map((photoId) => sendRequest(`GET /media/${photoId}`)),
  );
  expect(responses.map(({ headers }) => headers['content-type'])).toEqual([
    'image/webp',
    'image/webp',
  ]);
});
