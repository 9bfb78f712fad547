import { PRICES } from '../support/fixtures';
import { expect, test as journeyTest } from '../support/journeyTest';

const test = journeyTest.extend({
  /** Two phones of one user in South Africa, each in the editor of a list of 10 units at 5%. */
  phones: async ({ seed, openPhone }, provide) => {
    await seed.addPrices({ ...PRICES, EUR: '0.9' });
    const session = await seed.addUser();
    const catalyst = await seed.addCatalyst();
    const { id } = await seed.addPriceList(session, {
      items: [{ catalystId: catalyst.id, quantity: 10, markdownPct: '5' }],
    });
    const phones = [
      await openPhone(`/price-lists/${id}`, { session }),
      await openPhone(`/price-lists/${id}`, { session }),
    ];
    for (const phone of phones) await expect(phone.getByTestId('list-item')).toContainText('10 ×');
    await provide(phones);
  },
});

test("a unit added on one phone counts on top of the other's numbers", async ({
  phones: [first, second],
}) => {
  await first.getByTestId('list-item').tap();
  await first.getField('Quantity').fill('50');
  await first.getField('Markdown, %').fill('30');
  await Promise.all([first.page.waitForResponse(/\/edits/), first.tapButton('Save')]);

  await second.tapButton('Add catalysts');
  await second.pickCatalyst('1K0 178 EA');
  await second.tapButton('Done');
  await expect(second.getByTestId('list-item')).toHaveText(/30% markdown.*51 ×/);
});

test('a phone shares the amount that it shows after the other changed region', async ({
  phones: [first, second],
  openPhone,
}) => {
  await first.page.goto('/region');
  await first.selectOption('Region', 'Germany');
  await Promise.all([first.page.waitForResponse(/\/me$/), first.tapButton('Save')]);

  await second.tapButton('Share list');
  await second.getByRole('switch', 'Share by link').tap();
  await expect(second.getByText('Live prices in EUR, for Germany')).toBeVisible();
  const viewer = await openPhone(await second.getByTestId('share-url').textContent());
  await second.tapButton('Close');
  await expect(second.getByTestId('hero-amount')).toHaveText('€1,581.92');
  await expect(viewer.getByText('€1,581.92').first()).toBeVisible();
});

test("a deleted account's unsent edits leave its other phone", async ({
  phones: [first, second],
}) => {
  await second.disconnectApi();
  await second.getByTestId('list-item').tap();
  await second.tapButton('Remove from list');
  await second.waitUntilSaved(':outbox');

  await first.page.goto('/account');
  await first.tapButton('Delete account');
  await Promise.all([first.page.waitForResponse(/\/me$/), first.tapButton('Delete for good')]);

  await second.reconnectApi();
  await second.page.reload();
  await expect
    .poll(() => second.page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain(':user:');
});
