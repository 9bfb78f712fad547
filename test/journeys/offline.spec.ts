import { MS_PER_DAY } from '@troyline/domain/days';
import { PRICES, getDailyPrices } from '../support/fixtures';
import { expect, test as journeyTest } from '../support/journeyTest';

const OFFLINE_MARK = 'prices from today 14:00.';
const MARKET_URL = /\/market\?/;
const CORS_HEADERS = { 'access-control-allow-origin': '*' };
const respondWith500 = (route) => route.fulfill({ status: 500, headers: CORS_HEADERS });

const test = journeyTest.extend({
  /** A phone that shows a catalyst, and has saved it. */
  phone: async ({ seed, openPhone }, provide) => {
    await seed.addDailyPrices(30, getDailyPrices);
    const { id } = await seed.addCatalyst();
    const phone = await openPhone(`/catalysts/${id}`);
    await phone.waitUntilSaved('viewed-catalysts');
    await phone.waitUntilSaved('market');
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

test("a catalyst's chart opens for the first time offline, after a restart", async ({ phone }) => {
  await phone.disconnectApi();
  await phone.page.reload();
  await phone.tapButton(/Price history/);
  await expect(phone.getByTestId('chart-line')).toBeVisible();
  await expect(phone.getByText(OFFLINE_MARK)).toBeVisible();
});

test("a metal's chart opens for the first time offline, in US dollars too", async ({ phone }) => {
  await phone.disconnectApi();
  await phone.page.goto('/');
  await phone.tapButton(/^Platinum/);
  await phone.getByRole('checkbox', 'Show in US$').tap();
  await expect(phone.getByTestId('hero-amount')).toHaveText('US$1,000.00');
});

test("a catalyst viewed yesterday opens offline at today's prices", async ({
  phone,
  backend,
  seed,
}) => {
  const catalystUrl = phone.page.url();
  backend.clock.advanceBy(MS_PER_DAY);
  await seed.addPrices({ ...PRICES, ZAR: 20 });
  await phone.page.goto('/');
  await expect(phone.getByText('R 20,000.00')).toBeVisible();
  await phone.disconnectApi();
  await phone.page.goto(catalystUrl);
  await expect(phone.getByTestId('hero-amount')).toHaveText('R 3,700.41');
});

test('a comparison keeps its catalyst across UTC midnight', async ({ phone, backend }) => {
  const catalystId = phone.page.url().split('/').at(-1);
  await phone.page.clock.install();
  await phone.page.goto(`/history?metal=Pt&catalystId=${catalystId}&range=7`);
  await expect(phone.getByText('Change since 23 Sep')).toBeVisible();
  backend.clock.advanceBy(MS_PER_DAY);
  await phone.page.clock.fastForward(MS_PER_DAY);
  await expect(phone.getByText('Change since 24 Sep')).toBeVisible();
  await expect(phone.getByTestId('chart-line')).toHaveCount(2);
});

test('after a month offline the amounts stay in rand, marked stale', async ({ phone }) => {
  await phone.disconnectApi();
  await phone.page.clock.install({ time: Date.now() + 30 * MS_PER_DAY });
  await phone.page.reload();
  await expect(phone.getByTestId('hero-amount')).toHaveText('R 3,177.17');
  await expect(phone.getByRole('alert')).toContainText(/Stale prices.*prices from 30 Sep 14:00/);
});

test.describe('after a change of currency', () => {
  async function chooseEuro(phone) {
    await phone.page.goto('/region');
    await phone.selectOption('Currency', 'EUR');
    await phone.tapButton('Save');
  }

  test('a catalyst seen before opens offline in the new one', async ({ phone, seed }) => {
    const catalystUrl = phone.page.url();
    await seed.addPrices({ EUR: 0.5 });
    await chooseEuro(phone);
    await expect(phone.getByText('€500.00')).toBeVisible();
    await phone.disconnectApi();
    await phone.page.goto(catalystUrl);
    await expect(phone.getByTestId('hero-amount')).toHaveText('€92.51');
  });

  test('made offline, the screens keep the old one and name it', async ({ phone }) => {
    await phone.disconnectApi();
    await chooseEuro(phone);
    await expect(phone.getByText('R 17,172.00')).toBeVisible();
    await expect(phone.getByText('Amounts are still for South Africa · ZAR')).toBeVisible();
  });
});

test('a stored value is marked while the server does not answer', async ({ phone }) => {
  await phone.context.route(MARKET_URL, () => {});
  await phone.page.reload();
  await expect(phone.getByTestId('hero-amount')).toHaveText('R 3,177.17');
  await expect(phone.getByText(`The connection is slow. Showing ${OFFLINE_MARK}`)).toBeVisible();
});

test('a server error is not blamed on the connection', async ({ phone }) => {
  await phone.context.route(MARKET_URL, respondWith500);
  await phone.page.reload();
  await expect(
    phone.getByText(`Troyline is having trouble. Showing ${OFFLINE_MARK}`),
  ).toBeVisible();
});

test('a malformed market does not replace the stored one', async ({ phone }) => {
  await phone.context.route(MARKET_URL, (route) =>
    route.fulfill({ json: { days: 1 }, headers: CORS_HEADERS }),
  );
  await phone.page.reload();
  await expect(phone.getByText('Troyline is having trouble.')).toBeVisible();
  await expect(phone.getByTestId('hero-amount')).toHaveText('R 3,177.17');
});

test('a request times out after 15 seconds', async ({ phone }) => {
  await phone.context.route(MARKET_URL, () => {});
  await phone.page.clock.install();
  await Promise.all([phone.page.waitForRequest(MARKET_URL), phone.page.goto('/')]);
  await phone.page.clock.fastForward(15_000);
  await expect(phone.getByText('Waiting for a connection.')).toBeVisible({ timeout: 10_000 });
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

test('offline, an empty result blames the connection and not the code', async ({ phone }) => {
  await phone.disconnectApi();
  await phone.page.goto('/search?q=KT6043');
  await expect(phone.getByRole('button', 'Try again')).toBeVisible();
  await expect(phone.getByText('No catalyst matches')).toHaveCount(0);
});

test('a 5xx is retried', async ({ phone, seed }) => {
  await seed.addPrices({ Pt: 1100 });
  await phone.context.route(MARKET_URL, respondWith500, { times: 2 });
  await phone.page.goto('/');
  await expect(phone.getByText('R 18,889.20')).toBeVisible();
});

test('a crashing screen can be tried again', async ({ phone, seed }) => {
  await seed.addBuyer();
  const malformed = { json: { items: [null] }, headers: CORS_HEADERS };
  await phone.context.route(/\/buyers\?region/, (route) => route.fulfill(malformed), { times: 1 });
  await phone.page.goto('/buyers');
  await expect(phone.getByText('This screen ran into a problem')).toBeVisible();
  await phone.tapButton('Try again');
  await expect(phone.getByText('Sample Metals')).toBeVisible();
});

test('with damaged storage the app says so and carries on', async ({ phone }) => {
  await phone.page.evaluate(() => {
    for (const key of Object.keys(localStorage)) localStorage.setItem(key, '{damaged');
  });
  await phone.page.reload();
  await expect(phone.getByText("couldn't be read")).toBeVisible();
  await expect(phone.getByTestId('hero-amount')).toHaveText('R 3,177.17');
});
