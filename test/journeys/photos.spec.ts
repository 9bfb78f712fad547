import { randomUUID } from 'node:crypto';
import { encodeImage } from '../../server/media/encodeImage';
import { test as baseTest, expect } from '../support/journeyTest';
import { createImage } from '../support/upload';

const SWIPE_LEFT = [{ from: [0.8, 0.5], to: [0.2, 0.5] }];
const PINCH_OUT = [
  { from: [0.35, 0.5], to: [0.1, 0.5] },
  { from: [0.65, 0.5], to: [0.9, 0.5] },
];

const test = baseTest.extend({
  /** The link of a catalyst with two wide photos. */
  catalystPath: async ({ backend, seed }, provide) => {
    const encodedImage = await encodeImage(await createImage(80, 20).png().toBuffer(), 1);
    const photoIds = [randomUUID(), randomUUID()];
    const rows = photoIds.map((id) => ({ id, createdAt: new Date(), ...encodedImage }));
    await backend.db.insertInto('media').values(rows).execute();
    await provide(`/catalysts/${(await seed.addCatalyst({ photoIds })).id}`);
  },

  /** Shows the first of those photos in the viewer. */
  phone: async ({ catalystPath, openPhone }, provide) => {
    const phone = await openPhone(catalystPath);
    await phone.tapButton('Photo 1 of 2');
    await phone.getByTestId('photo-viewport').tap({ trial: true });
    await expect(phone.getByTestId('picture-placeholder')).toHaveCount(0);
    await provide(phone);
  },
});

async function performGesture(phone, fingers) {
  await phone.dragFingers(phone.getByTestId('photo-viewport'), fingers);
  await phone.liftFingers();
}

const measurePhoto = (phone) => phone.getByTestId('current-photo').boundingBox();

test('a catalyst without a photo says so', async ({ seed, openPhone }) => {
  const phone = await openPhone(`/catalysts/${(await seed.addCatalyst()).id}`);
  await expect(phone.getByText('No photo of this catalyst yet')).toBeVisible();
});

test('a photo says that it did not load, but only once it has failed', async ({
  catalystPath,
  openPhone,
}) => {
  const phone = await openPhone('/');
  const heldRoutes = [];
  await phone.page.route('**/media/*', (route) => heldRoutes.push(route));
  await phone.page.goto(catalystPath, { waitUntil: 'commit' });
  await expect.poll(() => heldRoutes.length).toBe(2);
  await expect(phone.getByText("The photo didn't load")).toHaveCount(0);
  await heldRoutes[0].abort();
  await expect(phone.getByText("The photo didn't load")).toHaveCount(1);
});

test('a photo that failed loads once the connection is back', async ({
  catalystPath,
  openPhone,
}) => {
  const phone = await openPhone('/');
  await phone.page.route('**/media/*', (route) => route.abort());
  await phone.page.goto(catalystPath);
  await expect(phone.getByText("The photo didn't load")).toHaveCount(2);
  await phone.context.setOffline(true);
  await phone.page.unrouteAll();
  await phone.context.setOffline(false);
  await expect(phone.getByTestId('picture-placeholder')).toHaveCount(0);
});

test('a swipe shows the next photo', async ({ phone }) => {
  await performGesture(phone, SWIPE_LEFT);
  await expect(phone.getByRole('heading', 'Photo 2 of 2')).toBeVisible();
  await expect.poll(async () => (await measurePhoto(phone)).x).toBe(0);
});

test('pinching zooms a photo', async ({ phone }) => {
  await performGesture(phone, PINCH_OUT);
  await expect.poll(async () => (await measurePhoto(phone)).width).toBeGreaterThan(550);
});

test('a zoomed photo cannot be dragged off the screen', async ({ phone }) => {
  const viewport = await phone.getByTestId('photo-viewport').boundingBox();
  await performGesture(phone, PINCH_OUT);
  await performGesture(phone, [{ from: [0.98, 0.9], to: [0.02, 0.1] }]);
  await expect(async () => {
    const { x, y, width, height } = await measurePhoto(phone);
    expect(x).toBeLessThan(0);
    expect(x + width).toBeCloseTo(viewport.width, 0);
    expect(y + height / 2).toBeCloseTo(viewport.y + viewport.height / 2, 0);
  }).toPass({ timeout: 15_000 });
});
