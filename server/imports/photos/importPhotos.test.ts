import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { setUpOperator } from '../../../test/support/setUpOperator';

const { db, directory, importCsv, listCatalysts, runCommand, setTime } = await setUpOperator();

const createImage = (width) =>
  sharp({ create: { width, height: 300, channels: 3, background: 'gray' } }).jpeg();

async function importPhotos(files, ...options) {
  const photoDirectory = await mkdtemp(path.join(directory, 'photos-'));
  for (const [name, content] of Object.entries(files))
    await writeFile(path.join(photoDirectory, name), content);
  return runCommand(['import', 'photos', photoDirectory, ...options]);
}

/** The metadata of the first catalyst's photos, in gallery order. */
async function listPhotos(column = 'image') {
  const [{ photoIds }] = await listCatalysts();
  const media = await db.selectFrom('media').selectAll().execute();
  return Promise.all(
    photoIds.map((photoId) => sharp(media.find(({ id }) => id === photoId)[column]).metadata()),
  );
}

beforeEach(async () => {
  await importCsv('catalog', [
    'code,brand,weight,pt,pd,rh',
    '1K0 178 EA,VW,1,0,0,0',
    'K685,Citroen,1,0,0,0',
    'K685,Peugeot,1,0,0,0',
  ]);
});

test('photos are attached in the order of their numbers', async () => {
  await importPhotos({
    '1K0 178 EA_10.jpg': createImage(410),
    '1k0-178-ea_2.JPG': createImage(402),
    '1K0 178 EA.jpg': createImage(401),
  });
  expect((await listPhotos()).map(({ width }) => width)).toEqual([401, 402, 410]);
});

test('a photo is turned upright and loses its metadata', async () => {
  await importPhotos({ '1K0 178 EA.jpg': createImage(400).withMetadata({ orientation: 6 }) });
  const [photo] = await listPhotos();
  expect(photo).toMatchObject({ width: 300, height: 400 });
  expect(photo.exif).toBeUndefined();
});

test('a photo gets a thumbnail', async () => {
  await importPhotos({ '1K0 178 EA.jpg': createImage(1200) });
  expect((await listPhotos('thumbnail'))[0].width).toBeLessThan(400);
});

test('importing a photo twice changes nothing', async () => {
  await importPhotos({ '1K0 178 EA.jpg': createImage(400) });
  const catalysts = await listCatalysts();
  setTime('2024-10-01T09:00:00.000Z');
  expect((await importPhotos({ '1K0 178 EA.jpg': createImage(400) })).stdout).toContain(
    '1 unchanged',
  );
  expect(await listCatalysts()).toEqual(catalysts);
});

test.each([
  ['XX99.jpg', 'is not named after any catalyst'],
  ['K685.jpg', 'is ambiguous: it fits 2 catalysts'],
  ['notes.txt', 'is not a .jpg'],
])('the file %s is listed as unmatched', async (name, expectedReason) => {
  const { stdout } = await importPhotos({ [name]: createImage(400) });
  expect(stdout).toContain(`Unmatched: "${name}" ${expectedReason}`);
});

test('a number after an underscore can be the end of the code', async () => {
  await importCsv('catalog', ['code,weight,pt,pd,rh', 'GM 25,1,0,0,0']);
  await importPhotos({ 'GM_25.jpg': createImage(400) });
  expect((await listCatalysts()).find(({ code }) => code === 'GM 25').photoIds).toHaveLength(1);
});

test("a name that is both a code and another code's numbered photo is ambiguous", async () => {
  await importCsv('catalog', ['code,weight,pt,pd,rh', '1K0 178 EA 53,1,0,0,0']);
  const { stdout } = await importPhotos({ '1K0_178_EA_53.jpg': createImage(400) });
  expect(stdout).toContain('"1K0_178_EA_53.jpg" is ambiguous');
});

test('a file named after an id goes to that catalyst', async () => {
  const [, , { id }] = await listCatalysts();
  await importPhotos({ [`${id}.jpg`]: createImage(400) });
  expect((await listCatalysts()).map(({ photoIds }) => photoIds.length)).toEqual([0, 0, 1]);
});

test('a damaged photo rejects the whole import', async () => {
  const { stderr } = await importPhotos({
    '1K0 178 EA.jpg': createImage(400),
    '1K0 178 EA_2.jpg': 'damaged',
  });
  expect(stderr).toContain('"1K0 178 EA_2.jpg" must be an undamaged');
  expect(await listPhotos()).toEqual([]);
});

test('--dry-run writes nothing', async () => {
  expect(
    (await importPhotos({ '1K0 178 EA.jpg': createImage(400) }, '--dry-run')).stdout,
  ).toContain('1 added');
  expect(await db.selectFrom('media').select('id').execute()).toEqual([]);
});

test('a removed photo leaves the gallery and the database', async () => {
  await importPhotos({ '1K0 178 EA.jpg': createImage(401), '1K0 178 EA_2.jpg': createImage(402) });
  const [{ photoIds }] = await listCatalysts();
  await runCommand(['remove', 'photo', photoIds[0]]);
  expect(await listPhotos()).toMatchObject([{ width: 402 }]);
  expect(await db.selectFrom('media').select('id').execute()).toEqual([{ id: photoIds[1] }]);
});
