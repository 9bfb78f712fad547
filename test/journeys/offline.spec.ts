import { getDailyPrices } from '../support/fixtures';
import { expect, test as journeyTest } from '../support/journeyTest';

const OFFLINE_MARK = 'prices from today 14:00.';

const test = journeyTest.extend({
  /** A phone that shows a catalyst, and has saved it. */
  phone: async ({ seed, openPhone }, provide) => {
    await seed.addDailyPrices(30, getDailyPrices);
    const { id } = await seed.addCatalyst();
    const phone = await openPhone(`/catalysts/${id}`);
    await phone.waitUntilSaved(id);
    await provide(phone);
  },
});

test('acceptance 11: a viewed catalyst reopens offline with its value and time', async ({
  phone,
}) => {
  await phone.disconnectApi();
  await phone.page.reload();
  await expect(phone.getByTestId('hero-amount')).toHaveText('R 3,177.17');
  await expect(phone.getByText(OFFLINE_MARK)).toBeVisible();
});

test('a seen chart reopens offline after a restart', async ({ phone }) => {
  const catalystId = phone.page.url().split('/').at(-1);
  await phone.tapButton(/Price history/);
  await phone.waitUntilSaved(`history:ZA:ZAR:${catalystId}`);
  await phone.disconnectApi();
  await phone.page.reload();
  await expect(phone.getByTestId('chart-line')).toBeVisible();
  await expect(phone.getByText(OFFLINE_MARK)).toBeVisible();
});

test('a saved value is marked while the server does not answer', async ({ phone }) => {
  await phone.context.route(/currency=/, () => {});
  await phone.page.reload();
  await expect(phone.getByTestId('hero-amount')).toHaveText('R 3,177.17');
  await expect(phone.getByText(OFFLINE_MARK)).toBeVisible();
});

test('a request times out after 15 seconds', async ({ phone }) => {
  await phone.context.route(/quotes\/latest/, () => {});
  await phone.page.clock.install();
  await Promise.all([phone.page.waitForRequest(/quotes\/latest/), phone.page.goto('/')]);
  await phone.page.clock.fastForward(15_000);
  await expect(phone.getByText('No connection')).toBeVisible();
});

test('the calculator works offline with the prices of a viewed catalyst', async ({ phone }) => {
  await phone.disconnectApi();
  await phone.page.goto('/calculator');
  await expect(phone.getField('Palladium price, US$/oz')).toHaveValue('1035');
});

test('an open screen picks up a new quote', async ({ phone, seed }) => {
  await phone.page.clock.install();
  await phone.page.goto('/');
  await expect(phone.getByText('R 17,172.00')).toBeVisible();
  await seed.addPrices({ Pt: 1100 });
  await phone.page.clock.fastForward(60_000);
  await expect(phone.getByText('R 18,889.20')).toBeVisible();
});

test('offline, search looks through the saved catalysts', async ({ phone }) => {
  await phone.disconnectApi();
  await phone.page.goto('/search?q=178');
  await expect(phone.getByTestId('result-code')).toHaveText(['1K0 178 EA']);
  await expect(phone.getByText(OFFLINE_MARK)).toBeVisible();
});

test('offline, a miss blames the connection and not the code', async ({ phone }) => {
  await phone.disconnectApi();
  await phone.page.goto('/search?q=KT6043');
  await expect(phone.getByRole('button', 'Try again')).toBeVisible();
  await expect(phone.getByText('No catalyst matches')).toHaveCount(0);
});

test('a 5xx is retried', async ({ phone }) => {
  const failure = { status: 500, headers: { 'access-control-allow-origin': '*' } };
  await phone.context.route(/quotes\/latest/, (route) => route.fulfill(failure), { times: 2 });
  await phone.tapButton('Back');
  await expect(phone.getByText('R 17,172.00')).toBeVisible();
});

test('a crashing screen leads back', async ({ phone }) => {
  const malformed = { json: { quotes: 1 }, headers: { 'access-control-allow-origin': '*' } };
  await phone.context.route(/quotes\/latest/, (route) => route.fulfill(malformed), { times: 1 });
  await phone.tapButton('Back');
  await expect(phone.getByText('This screen ran into a problem')).toBeVisible();
  await phone.tapButton('Try again');
  await expect(phone.getByText('R 17,172.00')).toBeVisible();
});

test('with damaged storage the app says so and carries on', async ({ phone }) => {
  await phone.page.evaluate(() => {
    for (const key of Object.keys(localStorage)) localStorage.setItem(key, '{damaged');
  });
  await phone.page.reload();
  await expect(phone.getByText("couldn't be read")).toBeVisible();
  await expect(phone.getByTestId('hero-amount')).toHaveText('R 3,177.17');
});
