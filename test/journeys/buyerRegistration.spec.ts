import sharp from 'sharp';
import { BUYER_PROFILE } from '../support/fixtures';
import { expect, test } from '../support/journeyTest';
import { createImage, uploadFile } from '../support/upload';

const DISCOUNT_LABEL = 'Discount below catalog value, %';

async function chooseLogo(phone, image) {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tapButton('Choose logo'),
  ]);
  const buffer = await image.jpeg().toBuffer();
  await fileChooser.setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer });
}

async function getProfile(backend, session) {
  return (await backend.sendRequest('GET /me/buyer-profile', { session })).body;
}

function putProfile(backend, session, overrides) {
  const body = { ...BUYER_PROFILE, ...overrides };
  return backend.sendRequest('PUT /me/buyer-profile', { session, body });
}

test.describe('the subscription card', () => {
  test("gives dates in the phone's time zone", async ({ seed, openPhone }) => {
    const { session } = await seed.addBuyer();
    const phone = await openPhone('/account/buyer', { session, timezoneId: 'Pacific/Auckland' });
    await expect(phone.getByTestId('subscription')).toContainText('Paid until 31 Oct 04:00');
  });

  test('says when the subscription is cancelled', async ({ seed, openPhone }) => {
    const phone = await openPhone('/account/buyer', { session: (await seed.addBuyer()).session });
    await phone.tapButton('Manage subscription');
    await phone.tapButton('Cancel the subscription');
    await expect(phone.getByText('is cancelled. You stay listed until 30 Oct')).toBeVisible();
  });

  test('says when there is nothing to restore', async ({ seed, openPhone }) => {
    const { session } = await seed.addBuyer({}, { isSubscribed: false });
    const phone = await openPhone('/account/buyer', { session });
    await phone.tapButton('Restore purchase');
    await expect(phone.getByText('no running subscription to restore')).toBeVisible();
  });
});

test.describe('the logo', () => {
  test('is shrunk from a photo of 30 megapixels for the public page', async ({
    backend,
    seed,
    openPhone,
  }) => {
    const { session, pageSlug } = await seed.addBuyer();
    const phone = await openPhone('/account/buyer', { session });
    await chooseLogo(phone, createImage(6000, 5000));
    await expect(phone.getByRole('button', 'Change logo')).toBeVisible();
    await phone.tapButton('Save profile');
    await expect(phone.getByText('Profile saved')).toBeVisible();

    await phone.page.goto(`${backend.settings.PUBLIC_URL}/b/${pageSlug}`);
    await expect(phone.getByRole('img', 'Company logo')).toHaveJSProperty('naturalWidth', 192);
  });

  test('is kept by a new profile that is saved during its upload', async ({
    backend,
    seed,
    openPhone,
  }) => {
    const session = await seed.addUser();
    const phone = await openPhone('/account/buyer', {
      session,
      permissions: ['geolocation'],
      geolocation: { latitude: -26.2, longitude: 28.05 },
    });
    await phone.getField('Company name').fill('Highveld Cats');
    await phone.getField('Address').fill('1 Main Reef Road');
    await phone.getField(DISCOUNT_LABEL).fill('8');
    await phone.tapButton('Set the pin on the map');
    await phone.tapButton('Use my location');
    await phone.tapButton('Done');
    const pendingUpload = new Promise((resolve) => phone.context.route('**/media', resolve));
    await chooseLogo(phone, createImage(64, 64));
    const upload = await pendingUpload;
    await phone.tapButton('Save profile');
    await upload.continue();

    await expect(phone.getByTestId('subscription')).toBeVisible();
    expect((await getProfile(backend, session)).logoId).toEqual(expect.any(String));
  });

  for (const [color, colorScheme] of [
    ['black', 'dark'],
    ['white', 'light'],
  ]) {
    test(`in ${color} on a transparent ground stands out in the ${colorScheme} theme`, async ({
      backend,
      seed,
      openPhone,
    }) => {
      const { id, session, pageSlug } = await seed.addBuyer();
      const svg = `<svg width="64" height="64"><rect width="32" height="64" fill="${color}"/></svg>`;
      const png = await sharp(Buffer.from(svg)).png().toBuffer();
      const logoId = (await uploadFile(backend.sendRequest, session, png)).body.id;
      await putProfile(backend, session, { logoId });

      for (const url of [`/buyers/${id}`, `${backend.settings.PUBLIC_URL}/b/${pageSlug}`]) {
        const { page } = await openPhone(url, { colorScheme });
        const logo = page.locator(`img[src*="${logoId}"]`);
        await expect.poll(() => measureGreyDifference(logo)).toBeGreaterThan(50);
      }
    });
  }

  /** The difference in grey level, 0 to 255, between the left and the right half of `locator`. */
  async function measureGreyDifference(locator) {
    const [left, right] = await sharp(await locator.screenshot())
      .removeAlpha()
      .greyscale()
      .resize(2, 1, { fit: 'fill', kernel: 'nearest' })
      .raw()
      .toBuffer();
    return Math.abs(left - right);
  }
});

test.describe('after another phone changed the discount', () => {
  async function openOutdatedForm({ backend, seed, openPhone }) {
    const { session } = await seed.addBuyer();
    const phone = await openPhone('/account/buyer', { session });
    await phone.getField('Address').fill('2 New Road');
    await putProfile(backend, session, { discountPct: '20' });
    return { phone, session };
  }

  async function refreshForm(phone) {
    await phone.page.locator('html').dispatchEvent('visibilitychange');
    await expect(phone.getField(DISCOUNT_LABEL)).toHaveValue('20');
  }

  test('saving another field keeps that discount', async ({ backend, seed, openPhone }) => {
    const { phone, session } = await openOutdatedForm({ backend, seed, openPhone });
    await phone.tapButton('Save profile');
    await expect(phone.getByText('Profile saved')).toBeVisible();
    expect(await getProfile(backend, session)).toMatchObject({
      address: '2 New Road',
      discountPct: '20',
    });
  });

  test('a refresh shows it, and keeps the typed text', async ({ backend, seed, openPhone }) => {
    const { phone } = await openOutdatedForm({ backend, seed, openPhone });
    await refreshForm(phone);
    await expect(phone.getField('Address')).toHaveValue('2 New Road');
  });

  test('leaving a refreshed form still asks first', async ({ backend, seed, openPhone }) => {
    const { phone } = await openOutdatedForm({ backend, seed, openPhone });
    await refreshForm(phone);
    await phone.tapButton('Back');
    await expect(phone.getByText('Discard what you typed?')).toBeVisible();
  });
});

test('an approximate location is marked as such until the pin is moved', async ({
  seed,
  openPhone,
}) => {
  const phone = await openPhone('/account/buyer', {
    session: await seed.addUser(),
    permissions: ['geolocation'],
    geolocation: { latitude: -26.2, longitude: 28.05, accuracy: 3000 },
  });
  await phone.tapButton('Set the pin on the map');
  await phone.tapButton('Use my location');
  await expect(phone.getByRole('alert')).toContainText('may be 3 km off');
  await expect(phone.page.frameLocator('iframe').getByText('Your yard')).toBeVisible();
  await phone.page.locator('iframe').tap();
  await expect(phone.getByText('may be 3 km off')).toHaveCount(0);
});
