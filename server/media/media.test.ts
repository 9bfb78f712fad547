import times from 'lodash/times.js';
import sharp from 'sharp';
import { expect } from 'vitest';
import { countStatuses, test } from '../../test/support/serverTest';
import { createImage, uploadFile } from '../../test/support/upload';

async function uploadAndFetch({ seed, sendRequest }, image, query = '') {
  const { body } = await uploadFile(sendRequest, await seed.addUser(), await image.toBuffer());
  return sendRequest(`GET /media/${body.id}${query}`);
}

test('an upload is encoded afresh: upright and without metadata', async ({ backend }) => {
  const photo = createImage(40, 20).jpeg().withMetadata({ orientation: 6 });
  const metadata = await sharp((await uploadAndFetch(backend, photo)).bytes).metadata();
  expect(metadata).toMatchObject({ format: 'webp', width: 20, height: 40 });
  expect(metadata.exif).toBeUndefined();
});

test('a thumbnail fits in 192 pixels', async ({ backend }) => {
  const { bytes } = await uploadAndFetch(backend, createImage(800, 400).png(), '?size=thumbnail');
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 192, height: 96 });
});

test('a picture is cached for good', async ({ backend }) => {
  const { headers } = await uploadAndFetch(backend, createImage(8, 8).webp());
  expect(headers['cache-control']).toContain('immutable');
});

test.for([
  ['an empty file', () => '', 400],
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>', 400],
  ['a GIF', () => createImage(8, 8).gif().toBuffer(), 400],
  [
    'a truncated PNG',
    async () => (await createImage(900, 900).png().toBuffer()).subarray(0, 200),
    400,
  ],
  ['more than 25 megapixels', () => createImage(5001, 5000).png().toBuffer(), 400],
  ['more than 5 MB', () => Buffer.alloc(5 * 1024 * 1024 + 1), 413],
])('%s is refused', async ([, createBytes, status], { seed, sendRequest }) => {
  const reply = await uploadFile(sendRequest, await seed.addUser(), await createBytes());
  expect(reply).toMatchObject({ status, body: { message: expect.stringMatching(/^file: /) } });
});

test('a user gets 20 uploads a day, also in parallel', async ({ seed, sendRequest }) => {
  const session = await seed.addUser();
  const bytes = await createImage(8, 8).png().toBuffer();
  expect(await countStatuses(times(23, () => uploadFile(sendRequest, session, bytes)))).toEqual({
    200: 20,
    429: 3,
  });
});
