import { getDailyPrices } from '../support/fixtures';
import { expect, test as journeyTest } from '../support/journeyTest';

const test = journeyTest.extend({
  catalyst: async ({ seed }, provide) => {
    await seed.addDailyPrices(30, getDailyPrices);
    await provide(await seed.addCatalyst());
  },

  /** A phone in the editor of a list that holds one unit of `catalyst`. */
  editor: async ({ catalyst, seed, openPhone }, provide) => {
    const session = await seed.addUser();
    const { id } = await seed.addPriceList(session, { items: [{ catalystId: catalyst.id }] });
    const phone = await openPhone(`/price-lists/${id}`, { session });
    await expect(phone.getByTestId('hero-amount')).toHaveText('R 3,177.17');
    await provide(phone);
  },

  /** A phone in the editor of a list of `catalyst`, one that rises, and nine of one that falls. */
  stock: async ({ catalyst, seed, openPhone }, provide) => {
    const session = await seed.addUser();
    const [rising, falling] = await seed.addCatalysts([
      { code: 'PT 1', pdGpt: '0', rhGpt: '0' },
      { code: 'PD 1', ptGpt: '0', rhGpt: '0' },
    ]);
    const { id } = await seed.addPriceList(session, {
      items: [
        { catalystId: catalyst.id },
        { catalystId: rising.id },
        { catalystId: falling.id, quantity: 9 },
      ],
    });
    await provide(await openPhone(`/price-lists/${id}`, { session }));
  },
});

function respondWithServerError(phone, urlPattern) {
  const headers = { 'access-control-allow-origin': '*' };
  return phone.context.route(urlPattern, (route) => route.fulfill({ status: 500, headers }));
}

async function editItem(phone, fieldLabel, text) {
  await phone.getByTestId('list-item').last().tap();
  await phone.getField(fieldLabel).fill(text);
  await phone.tapButton('Save');
}

test('acceptance 5: a new list totals 3 × the value of each of its two items', async ({
  catalyst,
  seed,
  openPhone,
}) => {
  await seed.addCatalyst({ code: 'KT 6043', ptGpt: '3900', pdGpt: '0', rhGpt: '0' });
  const phone = await openPhone('/price-lists', { session: await seed.addUser() });
  await phone.createPriceList('Yard May');
  await phone.tapButton('Add catalysts');
  for (const code of [catalyst.code, catalyst.code, catalyst.code, 'KT 6043'])
    await phone.pickCatalyst(code);
  await phone.tapButton('Done');
  await editItem(phone, 'Quantity', '3');

  await expect(phone.getByTestId('list-item')).toHaveText([/1K0 178 EA.*3 × /, /KT 6043.*3 × /]);
  await expect(phone.getByTestId('hero-amount')).toHaveText('R 16,265.33');
});

test('acceptance 6: a shared link opens read-only elsewhere until it is revoked', async ({
  editor,
  openPhone,
}) => {
  await editor.tapButton('Share list');
  await editor.getByRole('switch', 'Share by link').tap();
  const shareUrl = await editor.getByTestId('share-url').textContent();
  const viewers = [
    await openPhone(new URL(shareUrl).pathname, { pricing: null }),
    await openPhone(shareUrl),
  ];
  for (const viewer of viewers) {
    await expect(viewer.getByText('R 3,177.17', { exact: true })).toHaveCount(2);
    await expect(viewer.getByRole('button', /1K0|Add|Delete/)).toHaveCount(0);
  }

  await editor.getByRole('switch', 'Share by link').tap();
  await expect(editor.getByTestId('share-url')).toHaveCount(0);
  for (const viewer of viewers) {
    await viewer.page.reload();
    await expect(viewer.getByText('This list is no longer shared')).toBeVisible();
  }
});

test('"Add to price list" raises the quantity of a catalyst already in the list', async ({
  editor,
  catalyst,
}) => {
  await editor.page.goto(`/catalysts/${catalyst.id}`);
  await editor.tapButton('Add to price list');
  await editor.tapButton(/Yard May/);
  await expect(editor.getByTestId('list-item')).toContainText('2 × R 3,177.17');
});

test('a markdown past the limit is refused beside its field', async ({ editor }) => {
  await editItem(editor, 'Markdown, %', '51');
  await expect(editor.getByText('Markdown must be a number from 0 to 50')).toBeVisible();
});

test('an offline edit shows at once, survives a restart, and is sent later', async ({
  editor,
  backend,
}) => {
  await editor.disconnectApi();
  await editItem(editor, 'Markdown, %', '12,5');
  await expect(editor.getByText('1 change saved on this phone')).toBeVisible();
  await editor.page.reload();
  await expect(editor.getByTestId('hero-amount')).toHaveText('R 2,780.03');

  await editor.reconnectApi();
  await expect
    .poll(() => backend.db.selectFrom('priceListItems').select('markdownPct').execute())
    .toEqual([{ markdownPct: '12.5' }]);
});

test('sharing says that it needs a connection only while there is none', async ({ editor }) => {
  const notice = editor.getByText('Sharing and unsharing need a connection');
  await editor.tapButton('Share list');
  await editor.disconnectApi();
  await editor.getByRole('switch', 'Share by link').tap();
  await expect(notice).toBeVisible();
  await editor.reconnectApi();
  await expect(notice).toHaveCount(0);
});

test('sharing says that the markdown can be worked out', async ({ editor }) => {
  await editor.tapButton('Share list');
  await expect(editor.getByText('They can work out your markdown')).toBeVisible();
});

test('a server error is not reported as a missing connection', async ({ editor }) => {
  await respondWithServerError(editor, /\/price-lists.*\?/);
  await editItem(editor, 'Quantity', '2');
  await expect(editor.getByText(/1 change saved.*Troyline is having trouble/)).toBeVisible();
  await expect(editor.getByText(/connection|online/)).toHaveCount(0);
});

test('an edit that always fails is named, and can be undone', async ({ editor }) => {
  await respondWithServerError(editor, /\/edits/);
  await editItem(editor, 'Quantity', '2');
  await expect(editor.getByRole('alert')).toContainText(
    "Saving 2 × 1K0 178 EA hasn't gone through",
  );
  await editor.tapButton('Undo this change');
  await expect(editor.getByTestId('hero-amount')).toHaveText('R 3,177.17');
});

test('adding shows the count and the total', async ({ editor, catalyst }) => {
  await editor.tapButton('Add catalysts');
  await editor.pickCatalyst(catalyst.code);
  await expect(editor.getByTestId('running-total')).toHaveText(/2 converters.*6,354\.35/);
});

test('"Apply to all" sets the markdown of every item', async ({ stock, backend }) => {
  await stock.getByTestId('list-item').first().tap();
  await stock.getField('Markdown, %').fill('15');
  await stock.getByRole('switch', 'Apply to all').tap();
  await stock.tapButton('Save');
  await expect(stock.getByText('15% markdown')).toHaveCount(3);
  await expect
    .poll(() => backend.db.selectFrom('priceListItems').select('markdownPct').distinct().execute())
    .toEqual([{ markdownPct: '15' }]);
});

test("buyers' offers start from the value before markdown", async ({ editor }) => {
  await editItem(editor, 'Markdown, %', '50');
  await expect(editor.getByTestId('hero-amount')).toHaveText('R 1,588.58');
  await expect(editor.getByText(/Buyers offer.*2,224\.02.*3,018\.32/)).toBeVisible();
});

test('rows sort by value', async ({ stock }) => {
  await stock.getByRole('radio', 'Value').tap();
  await expect(stock.getByTestId('list-item')).toHaveText([/PD 1/, /1K0/, /PT 1/]);
});

test('rows sort by the change that they show', async ({ stock }) => {
  await stock.getByRole('radio', 'Change').tap();
  await expect(stock.getByTestId('list-item')).toHaveText([/PT 1.*▲/, /1K0.*▼/, /PD 1.*▼/]);
});

test('a row leads to its catalyst', async ({ editor, catalyst }) => {
  await editor.getByTestId('list-item').tap();
  await editor.tapButton('View catalyst');
  await expect(editor.page).toHaveURL(`/catalysts/${catalyst.id}`);
});

test('opening the catalyst keeps a typed quantity', async ({ editor }) => {
  await editor.getByTestId('list-item').tap();
  await editor.getField('Quantity').fill('4');
  await editor.tapButton('Save and view');
  await editor.getByRole('button', 'Add to price list').waitFor();
  await editor.tapButton('Back');
  await expect(editor.getByTestId('list-item')).toContainText('4 ×');
});

test('an edit whose request hangs is reported as slow', async ({ editor }) => {
  await editor.context.route(/\/edits/, () => {});
  await editItem(editor, 'Quantity', '2');
  await expect(editor.getByText(/1 change saved.*slow connection/)).toBeVisible();
});

test("a list's total opens in Price history", async ({ editor }) => {
  await editor.tapButton(/Price history/);
  await expect(editor.getByRole('checkbox', 'Yard May')).toBeChecked();
  await expect(editor.getByTestId('headline')).toContainText('R 3,177.17');
});

test('a list can be renamed', async ({ editor, backend }) => {
  await editor.tapButton('Rename or delete list');
  await editor.getField('Title').fill('Yard June');
  await editor.tapButton('Save');
  await expect
    .poll(() => backend.db.selectFrom('priceLists').select('title').execute())
    .toEqual([{ title: 'Yard June' }]);
});

test('a list can be deleted', async ({ editor }) => {
  await editor.tapButton('Rename or delete list');
  await editor.tapButton('Delete list');
  await editor.tapButton('Delete');
  await editor.tapButton('My price lists');
  await expect(editor.getByText('No price lists yet')).toBeVisible();
});

test('a list of 500 items draws only the rows near the screen', async ({
  catalyst,
  seed,
  openPhone,
}) => {
  const session = await seed.addUser();
  const { id } = await seed.addPriceList(session, {
    items: Array(500).fill({ catalystId: catalyst.id }),
  });
  const phone = await openPhone(`/price-lists/${id}`, { session });
  await expect(phone.getByRole('heading', '500 items')).toBeVisible();
  expect(await phone.getByTestId('list-item').count()).toBeLessThan(100);
});
