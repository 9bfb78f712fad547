import { expect, test } from '../support/journeyTest';

async function requestCode(phone, phoneNumber) {
  await phone.tapButton('Sign in');
  await phone.getField('Phone number').fill(phoneNumber);
  await phone.tapButton('Send code');
  return (await phone.getByText('Stand-in SMS').textContent()).match(/\d{6}/)[0];
}

async function signIn(phone, phoneNumber) {
  await phone.getField('6-digit code').fill(await requestCode(phone, phoneNumber));
}

test('a new user signs in, confirms the region, and is back where they were', async ({
  backend,
  seed,
  openPhone,
}) => {
  const phone = await openPhone(`/catalysts/${(await seed.addCatalyst()).id}`);
  await phone.tapButton('Add to price list');
  await signIn(phone, '0027 (82) 555-1234');
  await phone.tapButton('Continue');
  await expect(phone.getByText('Pick a list for 1K0 178 EA')).toBeVisible();
  await expect
    .poll(() => backend.db.selectFrom('users').selectAll().execute())
    .toMatchObject([{ phone: '+27825551234', regionCode: 'ZA', currency: 'ZAR' }]);
});

test('the third wrong code disables the field and counts down', async ({ openPhone }) => {
  const phone = await openPhone('/account');
  const wrongCode = (await requestCode(phone, '+27825551234')) === '000000' ? '111111' : '000000';
  const field = phone.getField('6-digit code');
  for (let attempt = 0; attempt < 3; attempt++) {
    await field.fill(wrongCode);
    await expect(field).toHaveValue('');
  }
  await expect(field).not.toBeEditable();
  await expect(phone.getByRole('alert')).toContainText(/Try again in 5\d s/);
});

test('an expired access token is refreshed unnoticed', async ({ backend, seed, openPhone }) => {
  const session = await seed.addUser();
  await seed.addPriceList(session);
  backend.clock.advanceBy(3_600_000);
  const phone = await openPhone('/price-lists', { session });
  await expect(phone.getByText('Yard May')).toBeVisible();
});

test("the next user of a phone neither sees nor sends the last user's lists", async ({
  backend,
  seed,
  openPhone,
}) => {
  const [session, nextSession] = [await seed.addUser(), await seed.addUser()];
  await seed.addPriceList(session);
  const phone = await openPhone('/price-lists', { session });
  await expect(phone.getByText('Yard May')).toBeVisible();
  await phone.disconnectApi();
  await phone.createPriceList('Unsent');
  await phone.page.goto('/account');
  await phone.tapButton('Sign out');
  await phone.tapButton('Sign out anyway');
  await phone.reconnectApi();

  await signIn(phone, nextSession.user.phone);
  await expect(phone.getByRole('button', 'Sign out')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton('My price lists');
  await expect(phone.getByText('No price lists yet')).toBeVisible();
  expect(await backend.db.selectFrom('priceLists').select('title').execute()).toEqual([
    { title: 'Yard May' },
  ]);
});

test('acceptance 12: deleting the account removes its lists and breaks their links', async ({
  backend,
  seed,
  openPhone,
}) => {
  const session = await seed.addUser();
  const shareTokens = ['first', 'second'];
  for (const shareToken of shareTokens) await seed.addPriceList(session, { shareToken });
  const phone = await openPhone('/account', { session });
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete for good');
  await expect(phone.getByRole('button', 'Sign in')).toBeVisible();

  expect(await backend.db.selectFrom('priceLists').selectAll().execute()).toEqual([]);
  for (const shareToken of shareTokens) {
    await phone.page.goto(`/s/${shareToken}`);
    await expect(phone.getByText('This list is no longer shared')).toBeVisible();
  }
});
