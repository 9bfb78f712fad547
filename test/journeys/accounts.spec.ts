import { expect, test } from '../support/journeyTest';

const PHONE_NUMBER = '+27825551234';
const SENDS_PER_HOUR = 5;

async function requestCode(phone, phoneNumber) {
  await phone.tapButton('Sign in');
  await phone.getField('Phone number').fill(phoneNumber);
  await phone.tapButton('Send code');
  return (await phone.getByText('Stand-in SMS').textContent()).match(/\d{6}/)[0];
}

async function signIn(phone, phoneNumber) {
  await phone.getField('6-digit code').fill(await requestCode(phone, phoneNumber));
}

async function requestCodesDirectly(backend, count) {
  for (let index = 0; index < count; index++) {
    await backend.sendRequest('POST /auth/sms/request', { body: { phone: PHONE_NUMBER } });
  }
}

async function expectCodeToSignIn(phone, code) {
  const response = phone.page.waitForResponse('**/auth/sms/verify');
  await phone.getField('6-digit code').fill(code);
  expect((await response).status()).toBe(200);
}

/** Hands the next `DELETE /me` to `handleRoute`, and taps through the deletion. */
async function startDeletion(phone, handleRoute) {
  let isHandled = false;
  await phone.page.route('**/me', (route) => {
    if (isHandled || route.request().method() !== 'DELETE') return route.fallback();
    isHandled = true;
    return handleRoute(route);
  });
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete for good');
}

test('a new user who has confirmed their region signs in, and is back where they were', async ({
  backend,
  seed,
  openPhone,
}) => {
  const phone = await openPhone(`/catalysts/${(await seed.addCatalyst()).id}`);
  await phone.tapButton('Add to price list');
  await signIn(phone, '0027 (82) 555-1234');
  await expect(phone.getByText('Pick a list for 1K0 178 EA')).toBeVisible();
  await expect
    .poll(() => backend.db.selectFrom('users').selectAll().execute())
    .toMatchObject([{ phone: '+27825551234', regionCode: 'ZA', currency: 'ZAR' }]);
});

test('a new user who has not confirmed their region is asked for it', async ({ openPhone }) => {
  const phone = await openPhone('/account', { pricing: null });
  await signIn(phone, PHONE_NUMBER);
  await expect(phone.getByRole('heading', 'Region and currency')).toBeVisible();
});

test("a new phone takes the account's region", async ({ seed, openPhone }) => {
  const { user } = await seed.addUser({ regionCode: 'DE', currency: 'EUR' });
  const phone = await openPhone('/account');
  await signIn(phone, user.phone);
  await expect(phone.getByRole('button', /Region.*Germany/)).toBeVisible();
});

test('the third wrong code disables the field and counts down', async ({ openPhone }) => {
  const phone = await openPhone('/account');
  const wrongCode = (await requestCode(phone, PHONE_NUMBER)) === '000000' ? '111111' : '000000';
  const field = phone.getField('6-digit code');
  for (let attempt = 0; attempt < 3; attempt++) {
    await field.fill(wrongCode);
    await expect(field).toHaveValue('');
  }
  await expect(field).not.toBeEditable();
  await expect(phone.getByRole('button', /^Send a new code in 5\d s$/)).toBeDisabled();
});

test('a code typed in Persian digits signs in', async ({ openPhone }) => {
  const phone = await openPhone('/account');
  const code = await requestCode(phone, PHONE_NUMBER);
  await expectCodeToSignIn(
    phone,
    code.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]),
  );
});

test('a new code can be asked for after a short countdown', async ({ openPhone }) => {
  const phone = await openPhone('/account');
  await phone.page.clock.install();
  await requestCode(phone, PHONE_NUMBER);
  await expect(phone.getByRole('button', /^Send a new code in \d+ s$/)).toBeDisabled();
  await phone.page.clock.fastForward(31_000);
  await phone.tapButton('Send a new code');
  await expect(phone.getByText('Type the new code')).toBeVisible();
});

test('the last code can be typed after a resend was refused', async ({ backend, openPhone }) => {
  await requestCodesDirectly(backend, SENDS_PER_HOUR - 1);
  const phone = await openPhone('/account');
  await phone.page.clock.install();
  const code = await requestCode(phone, PHONE_NUMBER);
  await phone.page.clock.fastForward(31_000);
  await phone.tapButton('Send a new code');
  await expect(phone.getByRole('alert')).toContainText('Too many codes');
  await expectCodeToSignIn(phone, code);
});

test('a delayed text message gets its field, and a word on the delay', async ({ openPhone }) => {
  const phone = await openPhone('/account');
  await phone.page.route('**/auth/sms/request', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { phone: PHONE_NUMBER, isDelayed: true },
    }),
  );
  const code = await requestCode(phone, PHONE_NUMBER);
  await expect(phone.getByText('Text messages are slow right now')).toBeVisible();
  await expectCodeToSignIn(phone, code);
});

test('a code that arrived before the app was restarted can be typed', async ({ openPhone }) => {
  const phone = await openPhone('/account');
  const code = await requestCode(phone, PHONE_NUMBER);
  await phone.page.reload();
  await phone.getField('Phone number').fill(PHONE_NUMBER);
  await phone.tapButton('I already have a code');
  await expectCodeToSignIn(phone, code);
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

test('a sign-out made offline reaches the server after a restart', async ({
  backend,
  seed,
  openPhone,
}) => {
  const phone = await openPhone('/account', { session: await seed.addUser() });
  await phone.disconnectApi();
  await phone.tapButton('Sign out');
  await expect(phone.getByRole('button', 'Sign in')).toBeVisible();
  await phone.page.reload();
  await expect(phone.getByRole('button', 'Sign in')).toBeVisible();

  await phone.context.setOffline(true);
  await phone.reconnectApi();
  await phone.context.setOffline(false);
  await expect.poll(() => backend.db.selectFrom('sessions').select('id').execute()).toEqual([]);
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
  await expect(phone.getByText('Your account is deleted')).toBeVisible();

  expect(await backend.db.selectFrom('priceLists').selectAll().execute()).toEqual([]);
  for (const shareToken of shareTokens) {
    await phone.page.goto(`/s/${shareToken}`);
    await expect(phone.getByText('This list is no longer shared')).toBeVisible();
  }
});

test('a deletion that is on its way cannot be cancelled', async ({ seed, openPhone }) => {
  const phone = await openPhone('/account', { session: await seed.addUser() });
  await startDeletion(phone, () => {});
  await expect(phone.getByRole('button', 'Cancel')).toBeDisabled();
  await phone.page.keyboard.press('Escape');
  await expect(phone.getByText('Delete your account?')).toBeVisible();
});

test('a deletion whose response was lost is confirmed by a retry', async ({ seed, openPhone }) => {
  const phone = await openPhone('/account', { session: await seed.addUser() });
  await startDeletion(phone, (route) => route.fetch().then(() => route.abort()));
  await expect(phone.getByText('the account may already be deleted')).toBeVisible();
  await phone.tapButton('Delete for good');
  await expect(phone.getByText('Your account is deleted')).toBeVisible();
});
