import { getDailyPrices } from '../support/fixtures';
import { expect, test } from '../support/journeyTest';

test.beforeEach(async ({ seed }) => {
  await seed.addCatalysts([
    { code: '1K0 178 EAB' },
    { code: '1K0 178 EA' },
    { code: '1K0 178 CA' },
    { code: 'KT 6043', brand: 'Mercedes-Benz', carModels: ['Vito'] },
  ]);
  await seed.addDailyPrices(30, getDailyPrices);
});

/** The nth weighs n × 0.1 kg, so that its number is its rank by value. */
const listCatalysts = (count, overrides) =>
  Array.from({ length: count }, (_, index) => ({
    code: `GM${10 + index}`,
    brand: 'Opel',
    carModels: ['Astra'],
    monolithWeightKg: String((index + 1) / 10),
    ...overrides,
  }));

const getRow = (phone, code) => phone.getByRole('button', new RegExp(`^${code}`));
const readAmount = async (row) => (await row.textContent()).match(/R\s[\d,.]+/)[0];
const holdRequests = (phone, pattern) => phone.context.route(pattern, () => {});

function scrollUntilVisible(phone, locator) {
  return expect(async () => {
    await phone.getByTestId('result-code').last().scrollIntoViewIfNeeded();
    await expect(locator).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 30_000 });
}

async function searchFromHome(phone, text) {
  await phone.tapButton('Code, serial number or car model');
  await phone.getByRole('searchbox').pressSequentially(text);
}

test('acceptance 1: a signed-out search by serial shows that catalyst first', async ({
  openPhone,
}) => {
  const phone = await openPhone('/');
  await searchFromHome(phone, '1k0178ea');
  await expect(phone.getByTestId('result-code').first()).toHaveText('1K0 178 EA');
  await expect(phone.getByRole('button', /Exact match/)).toContainText(['R 3,177.17']);
});

test('a close match stands under its own heading with the difference marked', async ({
  openPhone,
}) => {
  const phone = await openPhone('/search?q=KT6O43');
  await expect(
    phone.getByText("No catalyst matches 'KT6O43'. Check the characters on the body"),
  ).toBeVisible();
  await expect(phone.getByRole('heading', 'Close matches')).toBeVisible();
  await expect(phone.getByTestId('code-difference')).toHaveText(['0']);
});

test('an extra typed character is marked', async ({ openPhone }) => {
  const phone = await openPhone('/search?q=KT60X43');
  await expect(getRow(phone, 'KT 6043')).toContainText('you typed KT60X43');
  await expect(phone.getByTestId('code-difference')).toHaveText(['X']);
});

test('a ? query that finds something has no "No catalyst matches"', async ({ openPhone }) => {
  const phone = await openPhone('/search?q=KT6%3F43');
  await expect(phone.getByTestId('result-code')).toHaveText(['KT 6043']);
  await expect(phone.getByText('No catalyst matches')).toHaveCount(0);
});

test('a car typed from Home shows its catalysts, and what was left out', async ({ openPhone }) => {
  const phone = await openPhone('/');
  await searchFromHome(phone, 'merc vito 2008');
  await expect(phone.getByText('Nothing matches “2008”, so it was left out.')).toContainText(
    'No code matches. Found by car instead.',
  );
  await expect(phone.getByTestId('result-code')).toHaveText(['KT 6043']);
  await expect(phone.getByRole('radio', 'Car model')).toBeChecked();
});

test('a tapped mode is kept although only the other one matches', async ({ openPhone }) => {
  const phone = await openPhone('/search?q=vito');
  await expect(phone.getByRole('radio', 'Car model')).toBeChecked();
  await phone.getByRole('radio', 'Code/serial').tap();
  await expect(phone.getByText("No catalyst matches 'vito'")).toBeVisible();
});

test('an unknown code leads to the stamp, the buyers and a search by car', async ({
  seed,
  openPhone,
}) => {
  await seed.addBuyer();
  const phone = await openPhone('/search?q=ZZ99QQ');
  await expect(phone.getByText("Type ? for a character you can't read")).toBeVisible();
  await expect(phone.getByTestId('stamp-guide')).toBeVisible();
  await expect(phone.getByText('Sample Metals')).toBeVisible();
  await phone.tapButton(/Search by car/);
  await expect(phone.getByRole('radio', 'Car model')).toBeChecked();
  await expect(phone.getByRole('searchbox')).toHaveValue('');
});

test('an unknown car leads to a shorter search', async ({ openPhone }) => {
  const phone = await openPhone('/search?q=mercedes%20vito%20diesel');
  await expect(phone.getByText("No car matches 'mercedes vito diesel'")).toBeVisible();
  await phone.tapButton('Search for “mercedes vito”');
  await expect(phone.getByTestId('result-code')).toHaveText(['KT 6043']);
});

test('rows with the same code show their weights', async ({ seed, openPhone }) => {
  await seed.addCatalysts(listCatalysts(2, { code: 'manifold' }));
  const phone = await openPhone('/search?q=manifold');
  await expect(phone.getByText(/0\.[12] kg/)).toHaveCount(2);
});

test('rows have no placeholder thumbnails if none has a photo', async ({ openPhone }) => {
  const phone = await openPhone('/search?q=1K0');
  await expect(phone.getByTestId('result-code')).toHaveCount(3);
  await expect(phone.getByTestId('picture-placeholder')).toHaveCount(0);
});

test('the buyers appear with the results, without "See all" if there are none', async ({
  openPhone,
}) => {
  const phone = await openPhone('/search');
  await expect(phone.getByText('Type the code on the body')).toBeVisible();
  await expect(phone.getByText('Buyers in your region')).toHaveCount(0);
  await phone.getByRole('searchbox').fill('1K0');
  await expect(phone.getByText('No buyers are listed here yet.')).toBeVisible();
  await expect(phone.getByRole('button', 'See all')).toHaveCount(0);
});

test('a superseded request is aborted', async ({ openPhone }) => {
  const phone = await openPhone('/search');
  await holdRequests(phone, /catalysts\?q=1K0/);
  const sentRequest = phone.page.waitForRequest(/catalysts\?q=1K0/);
  await phone.getByRole('searchbox').fill('1K0');
  const request = await sentRequest;
  await phone.getByRole('searchbox').fill('KT');
  await expect(phone.getByTestId('result-code')).toHaveText(['KT 6043']);
  expect(request.failure().errorText).toBe('net::ERR_ABORTED');
});

test("one code's results are not shown while another code is searched", async ({ openPhone }) => {
  const phone = await openPhone('/search?q=KT6043');
  await expect(phone.getByTestId('result-code')).toHaveCount(1);
  await holdRequests(phone, /catalysts\?q=1K0/);
  await phone.getByRole('searchbox').fill('1K0');
  await expect(phone.getByRole('progressbar')).toBeVisible();
  await expect(phone.getByTestId('result-code')).toHaveCount(0);
});

test('sparklines arrive with the rows, in one request', async ({ backend, openPhone }) => {
  const phone = await openPhone('/search?q=1K0');
  await expect(phone.getByTestId('sparkline')).toHaveCount(3);
  expect(
    backend.logLines.filter((line) => /"route":"\/(catalyst|history)/.test(line)),
  ).toHaveLength(1);
});

test.describe('with 45 matches', () => {
  test.beforeEach(({ seed }) => seed.addCatalysts(listCatalysts(45)));

  test('scrolling loads the next page', async ({ openPhone }) => {
    const phone = await openPhone('/search?q=GM');
    await scrollUntilVisible(phone, getRow(phone, 'GM54'));
  });

  test('a longer query returns the list to its top', async ({ openPhone }) => {
    const phone = await openPhone('/search?q=GM');
    await scrollUntilVisible(phone, getRow(phone, 'GM54'));
    await phone.getByRole('searchbox').fill('GM35');
    await expect(phone.getByText('Exact match')).toBeInViewport();
    await expect(phone.getByRole('radio', 'Code/serial')).toBeInViewport();
  });

  test('a failed next page is reported, and can be retried', async ({ openPhone }) => {
    const phone = await openPhone('/search?q=GM');
    await phone.context.route(/page=2/, (route) => route.abort(), { times: 1 });
    await scrollUntilVisible(phone, phone.getByText('they could not be loaded'));
    await phone.tapButton('Try again');
    await expect(getRow(phone, 'GM30')).toBeVisible();
  });

  test('the price guide shows the amounts of the 12th and 34th rows', async ({ openPhone }) => {
    const phone = await openPhone('/search?q=opel%20astra');
    await expect(phone.getByRole('heading', '45 matches')).toBeVisible();
    const guideText = await phone.getByTestId('price-guide').textContent();
    const amounts = [];
    for (const code of ['GM21', 'GM43']) {
      await scrollUntilVisible(phone, getRow(phone, code));
      amounts.push(await readAmount(getRow(phone, code)));
    }
    expect(guideText).toContain(`Price guide · 45 converters fit${amounts.join(' – ')}`);
  });

  test('the rows neither wait for the price guide nor move when it arrives', async ({
    openPhone,
  }) => {
    const phone = await openPhone('/search');
    const heldRoutes = [];
    await phone.context.route(/price-guide/, (route) => heldRoutes.push(route));
    await phone.getByRole('searchbox').fill('opel astra');
    await expect.poll(() => heldRoutes.length).toBe(1);
    const boxBefore = await getRow(phone, 'GM10').boundingBox();
    await heldRoutes[0].continue();
    await expect(phone.getByText('45 converters fit')).toBeVisible();
    expect(await getRow(phone, 'GM10').boundingBox()).toEqual(boxBefore);
  });
});

test('the price guide of a single page needs no request', async ({ seed, openPhone }) => {
  await seed.addCatalysts(listCatalysts(5));
  const phone = await openPhone('/search');
  await holdRequests(phone, /price-guide/);
  await phone.getByRole('searchbox').fill('astra');
  await expect(phone.getByTestId('price-guide')).toContainText('5 converters fit');
});

test('four matches have no price guide', async ({ seed, openPhone }) => {
  await seed.addCatalysts(listCatalysts(4));
  const phone = await openPhone('/search?q=astra');
  await expect(phone.getByTestId('sparkline')).toHaveCount(4);
  await expect(phone.getByTestId('price-guide')).toHaveCount(0);
});

test('a search that was only read reopens from Recent in the mode of its rows', async ({
  openPhone,
}) => {
  const phone = await openPhone('/');
  await searchFromHome(phone, 'vito');
  await expect(phone.getByRole('heading', '1 match')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton('vito');
  await expect(phone.page).toHaveURL(/mode=model/);
  await expect(phone.getByTestId('result-code')).toHaveText(['KT 6043']);
});

test.describe('after a search for 1K0 178 EA', () => {
  async function openAfterSearch(openPhone) {
    const phone = await openPhone('/search?q=1k0178ea');
    await expect(phone.getByTestId('sparkline')).toHaveCount(3);
    await phone.waitUntilSaved('searched-catalysts');
    return phone;
  }

  test('it reopens with its close matches while requests hang', async ({ openPhone }) => {
    const phone = await openAfterSearch(openPhone);
    await holdRequests(phone, /catalysts\?/);
    await phone.page.goto('/');
    await phone.tapButton('1K0178EA');
    await expect(phone.getByTestId('result-code')).toHaveText([
      '1K0 178 EA',
      '1K0 178 EAB',
      '1K0 178 CA',
    ]);
  });

  test('an offline search says that only the phone was searched', async ({ openPhone }) => {
    const phone = await openAfterSearch(openPhone);
    await phone.disconnectApi();
    await phone.page.goto('/search?q=vw%20golf%202008');
    await expect(phone.getByText('Only the catalysts on this phone were searched.')).toBeVisible();
    await expect(phone.getByTestId('result-code')).toHaveCount(3);
  });

  test('offline, similar stored codes are shown only on request', async ({ openPhone }) => {
    const phone = await openAfterSearch(openPhone);
    await phone.disconnectApi();
    await phone.getByRole('searchbox').fill('1K0 178 DA');
    await expect(phone.getByText('Only the catalysts on this phone were searched.')).toBeVisible();
    await expect(phone.getByTestId('result-code')).toHaveCount(0);
    await phone.tapButton('Show 2 similar codes on this phone');
    await expect(phone.getByTestId('code-difference')).toHaveText(['C', 'E']);
  });
});

test('a recent search can be repeated and cleared', async ({ openPhone }) => {
  const phone = await openPhone('/search?q=kt60');
  await phone.getByTestId('result-code').tap();
  await phone.page.goto('/');
  await phone.tapButton('KT60');
  await expect(phone.getByTestId('result-code')).toHaveText(['KT 6043']);
  await phone.tapButton('Back');
  await phone.tapButton('Clear recent searches');
  await expect(phone.getByText('KT60')).toHaveCount(0);
});
