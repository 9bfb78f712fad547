import { expect, test } from '../support/journeyTest';

const MARKUP = `</script><b>"Cats" & 'Co'</b>`;

const getMap = (phone) => phone.page.frameLocator('iframe');

test('acceptance 7: a registered buyer is seen by sellers only after a purchase', async ({
  seed,
  openPhone,
}) => {
  const buyer = await openPhone('/account', { session: await seed.addUser() });
  await buyer.tapButton(/Register as a buyer/);
  await buyer.getField('Company name').fill('Highveld Cats');
  await buyer.getField('Address').fill('1 Main Reef Road');
  await buyer.getField('Discount below catalog value, %').fill('7,5');
  await buyer.tapButton('Set the pin on the map');
  await expect(getMap(buyer).getByText('South Africa')).toBeVisible();
  await buyer.page.locator('iframe').tap();
  await expect(getMap(buyer).getByText('Your yard')).toBeVisible();
  await buyer.tapButton('Done');
  await buyer.tapButton('Save profile');
  await expect(buyer.getByTestId('subscription')).toContainText('Inactive');

  const seller = await openPhone('/buyers');
  await expect(seller.getByText('No buyers in South Africa yet')).toBeVisible();
  await buyer.tapButton('Subscribe monthly');
  await buyer.tapButton('Purchase');
  await expect(buyer.getByTestId('subscription')).toContainText('Active');
  await seller.page.reload();
  await expect(seller.getByRole('button', /Highveld Cats/)).toContainText('7.5% below catalog');
});

test('acceptance 8: 7 days after a failed renewal the buyer and the page are gone', async ({
  backend,
  seed,
  openPhone,
}) => {
  const { session, pageSlug } = await seed.addBuyer();
  const phone = await openPhone('/account/buyer', { session });
  for (const [action, status] of Object.entries({
    'Fail the renewal': 'Grace',
    'Let 7 days pass': 'Expired',
  })) {
    await phone.tapButton('Manage subscription');
    await phone.tapButton(action);
    await expect(phone.getByTestId('subscription')).toContainText(status);
  }
  await phone.page.goto('/buyers');
  await expect(phone.getByText('No buyers in South Africa yet')).toBeVisible();
  await phone.page.goto(`${backend.settings.PUBLIC_URL}/b/${pageSlug}`);
  await expect(phone.getByText('not available')).toBeVisible();
});

test.describe('order of buyers', () => {
  test.beforeEach(async ({ seed }) => {
    await seed.addBuyer({ companyName: 'Zulu Metals', lat: -29.86, lng: 31 });
    await seed.addBuyer({ companyName: 'alpha Cats' });
    await seed.addBuyer({ companyName: 'Berlin Cats', regionCode: 'DE' });
  });

  test('acceptance 9: with location denied, the chosen region is sorted by name', async ({
    openPhone,
  }) => {
    const phone = await openPhone('/buyers', { permissions: [] });
    await phone.tapButton('Sort by distance');
    await expect(phone.getByText('Location is off or not allowed')).toBeVisible();
    await expect(phone.getByRole('button', /below catalog/)).toHaveText([
      /alpha Cats/,
      /Zulu Metals/,
    ]);
  });

  test('with location granted, the nearest is first', async ({ openPhone }) => {
    const phone = await openPhone('/buyers', {
      permissions: ['geolocation'],
      geolocation: { latitude: -29.9, longitude: 31 },
    });
    await expect(phone.getByRole('button', /below catalog/)).toHaveText([
      /Zulu Metals.*4 km/,
      /alpha Cats/,
    ]);
  });

  test('the list has its own region filter', async ({ openPhone }) => {
    const phone = await openPhone('/buyers');
    await phone.selectOption('Region', 'Germany');
    await expect(phone.getByRole('button', /below catalog/)).toHaveText([/Berlin Cats/]);
  });
});

test('the public page shows the profile as text', async ({ backend, seed, openPhone }) => {
  const { pageSlug } = await seed.addBuyer({
    companyName: MARKUP,
    description: MARKUP,
    address: MARKUP,
  });
  const phone = await openPhone(`${backend.settings.PUBLIC_URL}/b/${pageSlug}`);
  await expect(phone.getByText(MARKUP)).toHaveCount(3);
});
