/** The expected amounts are those that 1.0.0 showed. test/upgrade/fixtures/ describes the data. */
import { expect, test as journeyTest } from '../support/journeyTest';
import { createTestClock } from '../support/testClock';
import {
  CATALYST_IDS,
  LIST_IDS,
  PHONE_NUMBERS,
  RELEASED_STORAGE,
  SHARE_TOKEN,
} from '../upgrade/releasedData';
import { startUpgradedServer } from '../upgrade/upgradedServer';

const PRICE_TIME = 'prices from today 14:00';

const test = journeyTest.extend({
  backend: async ({ startTime }, provide) => {
    const backend = await startUpgradedServer({
      clock: createTestClock(startTime, { isFrozen: false }),
    });
    await backend.server.listen({ host: '127.0.0.1', port: 0 });
    await provide(backend);
    await backend.stop();
  },

  /** A phone with the storage of 1.0.0, on which this build has not started yet. */
  phone: async ({ openPhone }, provide) => {
    // A static file gives access to the origin's storage without running the app.
    const phone = await openPhone('/metadata.json');
    await phone.page.evaluate((entries) => {
      localStorage.clear();
      for (const [key, text] of Object.entries(entries)) localStorage.setItem(key, text);
    }, RELEASED_STORAGE);
    await provide(phone);
  },
});

function getWatchedRow(phone, code) {
  return phone.getByTestId('watchlist').getByRole('button').filter({ hasText: code });
}

/** Each list's items on the server as `[code, quantity, markdownPct]`, by the list's title. */
async function fetchServerLists({ sendRequest }, session) {
  const itemsByTitle = {};
  for (const { id } of (await sendRequest('GET /price-lists', { session })).body.items) {
    const { title, items = [] } = (await sendRequest(`GET /price-lists/${id}`, { session })).body;
    itemsByTitle[title] = items.map((item) => [
      item.catalyst.code,
      item.quantity,
      item.markdownPct,
    ]);
  }
  return itemsByTitle;
}

for (const isOnline of [true, false]) {
  test.describe(`a first start ${isOnline ? 'with' : 'without'} a connection`, () => {
    test.beforeEach(async ({ phone }) => {
      if (!isOnline) await phone.disconnectApi();
    });

    test('keeps the region and currency', async ({ phone }) => {
      await phone.page.goto('/');
      await expect(
        phone.getByRole('button', 'Region and currency: South Africa · ZAR'),
      ).toBeVisible();
    });

    test('keeps the user signed in', async ({ phone }) => {
      await phone.page.goto('/account');
      await expect(phone.getByText('+27 82 555 0101')).toBeVisible();
    });

    test('keeps the watchlist', async ({ phone }) => {
      await phone.page.goto('/');
      await expect(getWatchedRow(phone, '7805092')).toContainText('R 3,726.25');
      await expect(getWatchedRow(phone, 'K635')).toContainText('R 3,520.62');
      await expect(getWatchedRow(phone, 'KT 6043')).toContainText('R 2,871.46');
      await expect(getWatchedRow(phone, '1K0 178 EA')).toContainText('R 3,471.73');
      await expect(getWatchedRow(phone, 'GM28')).toContainText('No longer in the catalog');
    });

    test('keeps the targets', async ({ phone }) => {
      await phone.page.goto('/');
      await expect(getWatchedRow(phone, '7805092')).toContainText('Target reached');
      await expect(getWatchedRow(phone, '1K0 178 EA')).toContainText('R 128.27 to target');
    });

    test('repeats a recent search in its mode', async ({ phone }) => {
      await phone.page.goto('/');
      await phone.tapButton('golf');
      await expect
        .poll(async () => (await phone.getByTestId('result-code').allTextContents()).sort())
        .toEqual(['1J0 178 AADL', '1K0 178 EA', 'EX1 100 AA']);
    });

    test('keeps the lists, with their unsent edits', async ({ phone }) => {
      await phone.page.goto('/price-lists');
      await expect(phone.getByRole('button', /\d items?/)).toHaveText([
        /New stock.*R\s6,943.47/,
        /Two phones.*R\s10,769.15/,
        /Trailer load.*R\s9,784.14/,
        /Back shelf.*R\s1,010.20/,
        /Yard May.*R\s14,856.25/,
      ]);
    });

    test('keeps both lines of one catalyst', async ({ phone }) => {
      await phone.page.goto(`/price-lists/${LIST_IDS['Two phones']}`);
      await expect(phone.getByTestId('list-item')).toHaveText([/C138.*5 × /, /C138.*2 × /]);
    });

    test("marks a list's withdrawn catalyst", async ({ phone }) => {
      await phone.page.goto(`/price-lists/${LIST_IDS['Back shelf']}`);
      await expect(phone.getByTestId('list-item').filter({ hasText: 'GM28' })).toContainText(
        'Withdrawn',
      );
    });

    test("keeps a list's share link", async ({ phone }) => {
      await phone.page.goto(`/price-lists/${LIST_IDS['Yard May']}`);
      await phone.tapButton('Share list');
      await expect(phone.getByTestId('share-url')).toContainText(`/s/${SHARE_TOKEN}`);
    });

    test('keeps a rejected edit with its reason', async ({ phone }) => {
      await phone.page.goto('/price-lists');
      await expect(phone.getByText(/7 × KT 6043.*newer change from another phone/)).toBeVisible();
    });

    test('reports no damaged storage', async ({ phone }) => {
      await phone.page.goto('/price-lists');
      await expect(phone.getByText('Yard May')).toBeVisible();
      await expect(phone.getByText("couldn't be read")).toHaveCount(0);
    });
  });
}

test.describe('before the first connection', () => {
  test.beforeEach(({ phone }) => phone.disconnectApi());

  test('Home shows the newest stored metal prices with their time', async ({ phone }) => {
    await phone.page.goto('/');
    await expect(phone.getByRole('button', /^Platinum/)).toContainText('R 17,560.62');
    await expect(phone.getByText(PRICE_TIME)).toBeVisible();
  });

  for (const [description, code, amount] of [
    ['viewed today', '1K0 178 EA', 'R 3,471.73'],
    ['viewed last week', '04123', 'R 3,726.25'],
    ['viewed only in euros', '55570431', 'R 1,792.86'],
    ['known only from its watchlist row', 'K635', 'R 3,520.62'],
  ]) {
    test(`a catalyst ${description} opens at the newest stored prices`, async ({ phone }) => {
      await phone.page.goto(`/catalysts/${CATALYST_IDS[code]}`);
      await expect(phone.getByTestId('hero-amount')).toHaveText(amount);
      await expect(phone.getByText(PRICE_TIME)).toBeVisible();
    });
  }

  test('search finds a listed catalyst, with its revised assay', async ({ phone }) => {
    await phone.page.goto('/search?q=04DA0');
    await expect(phone.getByRole('button', /04DA0/)).toContainText('R 1,010.20');
  });

  test('a target in a currency without a current rate shows its amount', async ({ phone }) => {
    await phone.page.goto('/');
    await expect(getWatchedRow(phone, 'KT 6043')).toContainText('€170.00');
  });

  test('the calculator has the newest stored prices', async ({ phone }) => {
    await phone.page.goto('/calculator');
    await expect(phone.getField('Palladium price, US$/oz')).toHaveValue('1090.68');
  });

  test('a viewed catalyst still opens after a restart', async ({ phone }) => {
    await phone.page.goto('/');
    await expect(phone.getByText(PRICE_TIME)).toBeVisible();
    await phone.page.goto(`/catalysts/${CATALYST_IDS['04123']}`);
    await expect(phone.getByTestId('hero-amount')).toHaveText('R 3,726.25');
  });

  test('the remembered chart follows once the market arrives', async ({ phone }) => {
    await phone.page.clock.install();
    await phone.page.goto('/history');
    await expect(phone.getByText(PRICE_TIME)).toBeVisible();
    await phone.reconnectApi();
    await phone.page.clock.fastForward(60_000);
    await expect(phone.getByTestId('legend')).toContainText('1K0 178 EAR 3,471.73▼ 1.64%');
    await expect(phone.getByTestId('legend')).toContainText('RhodiumR 81,679.00▼ 8.89%');
  });

  test.describe('three weeks later', () => {
    test.use({ startTime: '2024-10-21T15:00:00.000Z' });

    test('a value keeps its currency and names the day of its prices', async ({ phone }) => {
      await phone.page.goto(`/catalysts/${CATALYST_IDS['04123']}`);
      await expect(phone.getByTestId('hero-amount')).toHaveText('R 3,726.25');
      await expect(phone.getByText(/Stale prices.*30 Sep 14:00/)).toBeVisible();
    });
  });
});

test('a target in another currency is compared in that currency', async ({ phone }) => {
  await phone.page.goto('/');
  await expect(getWatchedRow(phone, 'KT 6043')).toContainText('€23.42 to target');
});

test('the chart keeps its series, range and offer band', async ({ phone }) => {
  await phone.page.goto('/history');
  await expect
    .poll(() => Object.fromEntries(new URL(phone.page.url()).searchParams))
    .toEqual({ metal: 'Rh', catalystId: CATALYST_IDS['1K0 178 EA'], range: '90', band: '1' });
});

test('unsent edits of every type reach the server', async ({ phone, backend }) => {
  const session = await backend.signIn(PHONE_NUMBERS.seller);
  await phone.page.goto('/');
  await expect
    .poll(() => fetchServerLists(backend, session))
    .toEqual({
      'New stock': [['EX1 100 AA', 2, '0']],
      'Trailer load': [
        ['UFJM03', 4, '20'],
        ['04123', 1, '0'],
      ],
      'Back shelf': expect.any(Array),
      'Two phones': expect.any(Array),
      'Yard May': expect.any(Array),
    });
});

test('a rejected edit can be sent again', async ({ phone, backend }) => {
  const session = await backend.signIn(PHONE_NUMBERS.seller);
  await phone.page.goto('/price-lists');
  await phone.tapButton('Try again');
  await expect
    .poll(async () => (await fetchServerLists(backend, session))['Yard May'])
    .toContainEqual(['KT 6043', 7, '0']);
});

test("a signed-out user's unsent edits are sent when they sign in", async ({ phone, backend }) => {
  const session = await backend.signIn(PHONE_NUMBERS.signedOutSeller);
  await phone.disconnectApi();
  await phone.page.goto('/account');
  await phone.tapButton('Sign out');
  await phone.tapButton('Sign out anyway');
  await phone.reconnectApi();

  await phone.tapButton('Sign in');
  await phone.getField('Phone number').fill(PHONE_NUMBERS.signedOutSeller);
  await phone.tapButton('Send code');
  const [code] = (await phone.getByText('Stand-in SMS').textContent()).match(/\d{6}/);
  await phone.getField('6-digit code').fill(code);
  await expect
    .poll(() => fetchServerLists(backend, session))
    .toEqual({ 'Night shift': [['XA17', 6, '0']], 'Night shift extras': [] });
});
