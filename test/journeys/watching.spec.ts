import { MS_PER_DAY } from '@troyline/domain/days';
import times from 'lodash/times.js';
import { PRICES, getDailyPrices } from '../support/fixtures';
import { expect, test as journeyTest } from '../support/journeyTest';

const test = journeyTest.extend({
  catalyst: [
    async ({ seed }, provide) => {
      await seed.addDailyPrices(100, getDailyPrices);
      await provide(await seed.addCatalyst());
    },
    { auto: true },
  ],

  /** A signed-in user's list of three units, worth R 9,531.53, and a phone's options to watch it. */
  stock: async ({ seed, catalyst }, provide) => {
    const session = await seed.addUser();
    const list = await seed.addPriceList(session, {
      items: [{ catalystId: catalyst.id, quantity: 3 }],
    });
    const watchlist = [{ id: list.id, ownerId: session.user.id, target: null }];
    await provide({ list, phoneOptions: { session, storedEntries: { watchlist } } });
  },
});

const toWatch = ({ id, code }, target = null) => ({ id, code, target });

async function setTarget(phone, amount) {
  await phone.tapButton('Set a target value');
  await phone.getField('Target, ZAR').fill(amount);
  await phone.tapButton('Save');
}

async function setPaid(phone, amount) {
  await phone.tapButton('Add what you paid');
  await phone.getField('Paid, ZAR').fill(amount);
  await phone.tapButton('Save');
}

/** Stores one day's prices for each rate, then restarts the phone on Home on the last day. */
async function advanceDays({ clock, seed }, phone, rates) {
  for (const rate of rates) {
    clock.advanceBy(MS_PER_DAY);
    await seed.addPrices({ ...PRICES, ZAR: rate });
  }
  await phone.page.clock.install({ time: Date.now() + rates.length * MS_PER_DAY });
  await phone.page.goto('/');
}

test.describe('Home', () => {
  test('shows a new user what to type', async ({ openPhone }) => {
    const phone = await openPhone('/');
    await expect(phone.getByText('Type the code stamped on')).toBeVisible();
  });

  test("shows a large stock's total and day's change without scrolling, offline too", async ({
    seed,
    openPhone,
  }) => {
    const catalysts = await seed.addCatalysts(
      times(40, (index) => ({ code: `KT ${6000 + index}` })),
    );
    const session = await seed.addUser();
    const list = await seed.addPriceList(session, {
      items: catalysts.map(({ id }) => ({ catalystId: id })),
    });
    const watchlist = [
      ...catalysts.map((catalyst) => toWatch(catalyst)),
      { id: list.id, ownerId: session.user.id, target: null },
    ];
    const phone = await openPhone('/', { session, storedEntries: { watchlist } });
    const stockCard = phone
      .getByTestId('stock-card')
      .filter({ hasText: /R\s127,087.16▼\sR\s56.57 \(0.04%\)since Sun 29 Sep/ });
    await expect(stockCard).toBeInViewport({ ratio: 1 });
    await phone.waitUntilSaved(list.id);
    await phone.disconnectApi();
    await phone.page.reload();
    await expect(phone.getByText('Waiting for a connection.')).toBeVisible();
    await expect(stockCard).toBeInViewport({ ratio: 1 });
  });

  test('gives every change over the remembered period', async ({ catalyst, openPhone }) => {
    const phone = await openPhone('/', { storedEntries: { watchlist: [toWatch(catalyst)] } });
    await expect(phone.getByTestId('watchlist')).toContainText('▼ 0.04%');
    await phone.getByRole('radio', '30D').tap();
    await phone.page.reload();
    await expect(phone.getByTestId('watchlist')).toContainText('▼ 1.32%');
    await expect(phone.getByRole('button', /^Platinum/)).toContainText('▲ 3.09%');
  });

  test('shows five rows, a reached target first, and leads to the rest', async ({
    seed,
    openPhone,
  }) => {
    const catalysts = await seed.addCatalysts(
      times(7, (index) => ({ code: `KT ${index + 1}`, monolithWeightKg: String(index + 1) })),
    );
    const reachedTarget = { amount: '185', currency: 'USD' };
    const watchlist = catalysts.map((catalyst, index) =>
      toWatch(catalyst, index === 5 ? reachedTarget : null),
    );
    const phone = await openPhone('/', { storedEntries: { watchlist } });
    await expect(phone.getByText(/^KT \d$/)).toHaveText(['KT 6', 'KT 1', 'KT 2', 'KT 3', 'KT 4']);
    await phone.tapButton('See all 7');
    await expect(phone.getByText(/^KT \d$/)).toHaveText(
      catalysts.map(({ code }) => code).reverse(),
    );
  });
});

test.describe('"My stock"', () => {
  test('is made, watched and opened from Home', async ({ seed, openPhone }) => {
    const phone = await openPhone('/', { session: await seed.addUser() });
    await phone.tapButton(/^Start “My stock”/);
    await expect(phone.getByRole('heading', 'My stock')).toBeVisible();
    await phone.tapButton('Back');
    await expect(phone.getByTestId('stock-card')).toContainText('My stock0 converters');
  });

  test('opens after a signed-out user has signed in', async ({ openPhone }) => {
    const phone = await openPhone('/');
    await phone.tapButton(/^Start “My stock”/);
    await phone.getField('Phone number').fill('+27825551234');
    await phone.tapButton('Send code');
    const [code] = (await phone.getByText('Stand-in SMS').textContent()).match(/\d{6}/);
    await phone.getField('6-digit code').fill(code);
    await expect(phone.getByRole('heading', 'My stock')).toBeVisible();
  });

  test('is not made again on a second phone that has not synced yet', async ({
    seed,
    openPhone,
  }) => {
    const session = await seed.addUser();
    const list = await seed.addPriceList(session, { title: 'My stock' });
    const phone = await openPhone('about:blank', { session });
    const firstSync = new Promise((resolve) =>
      phone.context.route(/\/price-lists\?/, resolve, { times: 1 }),
    );
    await phone.page.goto('/');
    await phone.tapButton(/^Start “My stock”/);
    await (await firstSync).continue();
    await expect(phone.page).toHaveURL(`/price-lists/${list.id}`);
  });
});

test.describe("a list's watch", () => {
  test('is hidden from another user', async ({ stock, seed, openPhone }) => {
    const phone = await openPhone('/', { ...stock.phoneOptions, session: await seed.addUser() });
    await expect(phone.getByText('Start “My stock”')).toBeVisible();
  });

  test('goes when the list is deleted on another phone', async ({ stock, backend, openPhone }) => {
    const phone = await openPhone('/', stock.phoneOptions);
    await expect(phone.getByTestId('stock-card')).toBeVisible();
    await backend.sendRequest(`DELETE /price-lists/${stock.list.id}`, {
      session: stock.phoneOptions.session,
    });
    await phone.page.reload();
    await expect
      .poll(() => phone.page.evaluate(() => localStorage.getItem('troyline:watchlist')))
      .not.toContain(stock.list.id);
  });
});

test.describe('a target', () => {
  test('set without starring shows on Home with its distance', async ({ catalyst, openPhone }) => {
    const phone = await openPhone(`/catalysts/${catalyst.id}`);
    await setTarget(phone, '3,500');
    await phone.tapButton('Back');
    await expect(phone.getByTestId('watchlist')).toContainText('R 322.83 to target');
  });

  test("can be a step from today's value", async ({ catalyst, openPhone }) => {
    const phone = await openPhone(`/catalysts/${catalyst.id}`);
    await phone.tapButton('Set a target value');
    await phone.tapButton('−10%');
    await phone.tapButton('Save');
    await expect(phone.getByTestId('watch-card')).toContainText(
      'R 2,860.00R 317.17 down to target',
    );
  });

  test('cannot equal the value', async ({ catalyst, openPhone }) => {
    const phone = await openPhone(`/catalysts/${catalyst.id}`);
    await setTarget(phone, '3177.17');
    await expect(phone.getByText("That is today's value.")).toBeVisible();
  });

  test('says when it was passed, after the value has turned', async ({
    catalyst,
    backend,
    openPhone,
  }) => {
    const phone = await openPhone(`/catalysts/${catalyst.id}`);
    await setTarget(phone, '3500');
    await advanceDays(backend, phone, [17, 20, 17]);
    await expect(phone.getByTestId('watchlist')).toContainText('✓ Passed target on 2 Oct');
  });

  test('is not passed by the history of items that were added later', async ({
    stock,
    catalyst,
    backend,
    openPhone,
  }) => {
    const phone = await openPhone(`/history?priceListId=${stock.list.id}`, stock.phoneOptions);
    await setTarget(phone, '14000');
    await advanceDays(backend, phone, [20, 17]);
    await expect(phone.getByTestId('stock-card')).toContainText('R 4,563.94 to target');
    await phone.page.goto(`/catalysts/${catalyst.id}/add`);
    await phone.tapButton(/^Yard May/);
    await phone.tapButton('Back');
    await expect(phone.getByTestId('stock-card')).toContainText('R 1,418.58 to target');
  });

  test('can move to the present currency', async ({ catalyst, openPhone }) => {
    const watchlist = [toWatch(catalyst, { amount: '200', currency: 'USD' })];
    const phone = await openPhone(`/catalysts/${catalyst.id}`, { storedEntries: { watchlist } });
    await phone.tapButton(/^Your target/);
    await phone.tapButton('Move to ZAR');
    await expect(phone.getByTestId('watch-card')).toContainText('Your targetR 3,434.40');
  });
});

test('the chart labels the target and the paid amount', async ({ catalyst, openPhone }) => {
  const phone = await openPhone(`/history?catalystId=${catalyst.id}&range=7`);
  await setTarget(phone, '3200');
  await setPaid(phone, '1000');
  await expect(phone.getByTestId('reference-label')).toHaveText([
    'Target R 3,200.00',
    '↓ Paid R 1,000.00',
  ]);
});

test("after a list's items change, the paid amount is compared only once it is confirmed", async ({
  stock,
  catalyst,
  openPhone,
}) => {
  const chartPath = `/history?priceListId=${stock.list.id}`;
  const phone = await openPhone(chartPath, stock.phoneOptions);
  await setPaid(phone, '9000');
  await phone.page.goto(`/catalysts/${catalyst.id}/add`);
  await phone.tapButton(/^Yard May/);
  await phone.tapButton('Back');
  await phone.tapButton(/The items changed. Check what you paid./);
  await phone.tapButton('Yes, it is');
  await expect(phone.getByTestId('watch-card')).toContainText('R 3,708.71 above what you paid');
});

test.describe('on a Sunday', () => {
  test.use({ startTime: '2024-09-27T15:00:00Z' });

  test("Friday's prices are stale, and the markets are said to be closed", async ({
    backend,
    openPhone,
  }) => {
    backend.clock.advanceBy(2 * MS_PER_DAY);
    const phone = await openPhone('/');
    await expect(phone.getByRole('alert')).toContainText(/Stale prices.*The markets are closed/);
  });
});
