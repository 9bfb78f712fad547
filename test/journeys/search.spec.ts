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

test('acceptance 1: a signed-out search by serial shows that catalyst first', async ({
  openPhone,
}) => {
  const phone = await openPhone('/');
  await phone.tapButton('Code, serial number or car model');
  await phone.getByRole('searchbox').pressSequentially('1k0178ea');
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

test('the other mode is offered when only it would find something', async ({ openPhone }) => {
  const phone = await openPhone('/search?q=vito');
  await phone.tapButton('Show matches by car model');
  await expect(phone.getByTestId('result-code')).toHaveText(['KT 6043']);
});

test('a slow earlier reply never replaces a later one', async ({ openPhone }) => {
  const phone = await openPhone('/search');
  const heldRoutes = [];
  await phone.context.route(/catalysts\?q=1K0/, (route) => heldRoutes.push(route));
  await phone.getByRole('searchbox').fill('1K0');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await phone.getByRole('searchbox').fill('KT');
  await expect(phone.getByTestId('result-code')).toHaveText(['KT 6043']);

  await heldRoutes[0].continue();
  await phone.waitUntilSaved('code 1K0');
  await expect(phone.getByTestId('result-code')).toHaveText(['KT 6043']);
});

test("one code's results are not shown while another code is searched", async ({ openPhone }) => {
  const phone = await openPhone('/search?q=KT6043');
  await expect(phone.getByTestId('result-code')).toHaveCount(1);
  await phone.context.route(/catalysts\?q=1K0/, () => {});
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

test('scrolling loads the next page', async ({ seed, openPhone }) => {
  await seed.addCatalysts(Array.from({ length: 45 }, (_, index) => ({ code: `GM${10 + index}` })));
  const phone = await openPhone('/search?q=GM');
  await expect(async () => {
    await phone.getByTestId('result-code').last().scrollIntoViewIfNeeded();
    await expect(phone.getByTestId('result-code').last()).toHaveText('GM54', { timeout: 200 });
  }).toPass({ intervals: [50] });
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
