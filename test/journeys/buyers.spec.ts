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

test("acceptance 10: an offer reaches the buyer's inbox, and the seller sees the reply", async ({
  seed,
  openPhone,
}) => {
  await seed.addPrices();
  const { session } = await seed.addBuyer();
  const seller = await openPhone(`/catalysts/${(await seed.addCatalyst()).id}`, {
    session: await seed.addUser(),
  });
  await seller.tapButton(/Sample Metals.*R\s2,923.00/);
  await seller.getField('Quantity').fill('12');
  await seller.getField('Note').fill(MARKUP);
  await seller.getByRole('button', 'Send offer').dblclick();
  await expect(seller.getByText('Offer sent')).toBeVisible();

  const buyer = await openPhone('/', { session });
  await buyer.tapButton('Inbox 1 open');
  await expect(buyer.getByTestId('contact-request')).toContainText([`12 × 1K0 178 EA${MARKUP}`]);
  await expect(buyer.getByRole('radio', 'Open')).toBeChecked();
  await Promise.all([
    buyer.page.waitForResponse(/contact-requests\/[\w-]+$/),
    buyer.getByRole('radio', 'Replied').tap(),
  ]);

  await seller.tapButton('See what you sent');
  await expect(seller.getByTestId('contact-request')).toContainText(['Replied']);
});

test('leaving a half-written offer asks first', async ({ seed, openPhone }) => {
  const phone = await openPhone(`/buyers/${(await seed.addBuyer()).id}`, {
    session: await seed.addUser(),
  });
  await phone.getField('Note').fill('Forty units');
  await phone.tapButton('Back');
  await phone.tapButton('Keep editing');
  await expect(phone.getField('Note')).toHaveValue('Forty units');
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

test('a buyer is not offered a form for their own listing', async ({ seed, openPhone }) => {
  const { id, session } = await seed.addBuyer();
  const phone = await openPhone(`/buyers/${id}`, { session });
  await expect(phone.getByText('This is your own listing')).toBeVisible();
  await expect(phone.getByRole('button', 'Send offer')).toBeHidden();
});
