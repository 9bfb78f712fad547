import times from 'lodash/times.js';
import { expect, test } from '../support/journeyTest';

const MARKUP = `</script><b>"Forty" & 'more'</b>`;

test("acceptance 10: an offer reaches the buyer's inbox, and the seller sees the reply", async ({
  seed,
  openPhone,
}) => {
  await seed.addPrices();
  const { session } = await seed.addBuyer();
  const seller = await openPhone(`/catalysts/${(await seed.addCatalyst()).id}`, {
    session: await seed.addUser(),
  });
  await seller.tapButton(/Sample Metals.*R\s2,923.00/);
  await seller.getField('Quantity').fill('12');
  await seller.getField('Note').fill(MARKUP);
  await seller.getByRole('button', 'Send offer').dblclick();
  await expect(seller.getByText('Offer sent')).toBeVisible();

  const buyer = await openPhone('/', { session });
  await buyer.tapButton('Inbox 1 open');
  await expect(buyer.getByTestId('contact-request')).toContainText([
    new RegExp(`12 × 1K0 178 EA.*${MARKUP}`),
  ]);
  await expect(buyer.getByRole('radio', 'Open')).toBeChecked();
  await Promise.all([
    buyer.page.waitForResponse(/contact-requests\/[\w-]+$/),
    buyer.getByRole('radio', 'Replied').tap(),
  ]);

  await seller.tapButton('See what you sent');
  await expect(seller.getByTestId('contact-request')).toContainText(['Replied']);
});

test('leaving a half-written offer asks first', async ({ seed, openPhone }) => {
  const phone = await openPhone(`/buyers/${(await seed.addBuyer()).id}`, {
    session: await seed.addUser(),
  });
  await phone.getField('Note').fill('Forty units');
  await phone.tapButton('Back');
  await phone.tapButton('Keep editing');
  await expect(phone.getField('Note')).toHaveValue('Forty units');
});

test('a buyer is not offered a form for their own listing', async ({ seed, openPhone }) => {
  const { id, session } = await seed.addBuyer();
  const phone = await openPhone(`/buyers/${id}`, { session });
  await expect(phone.getByText('This is your own listing')).toBeVisible();
  await expect(phone.getByRole('button', 'Send offer')).toBeHidden();
});

test("the offer form shows the buyer's price", async ({ seed, openPhone }) => {
  await seed.addPrices();
  await seed.addCatalyst();
  const phone = await openPhone(`/buyers/${(await seed.addBuyer()).id}`, {
    session: await seed.addUser(),
  });
  await phone.tapButton('Choose a catalyst');
  await phone.pickCatalyst('1K0 178 EA');
  await expect(phone.getByText(/R\s2,923.00 each/)).toBeVisible();
});

test.describe('an offer whose response was lost', () => {
  async function loseResponse({ seed, openPhone }) {
    const phone = await openPhone(`/buyers/${(await seed.addBuyer()).id}`, {
      session: await seed.addUser(),
    });
    const dropResponse = (route) => route.fetch().then(() => route.abort());
    await phone.context.route('**/contact-requests', dropResponse, { times: 1 });
    await phone.getField('Quantity').fill('12');
    await phone.tapButton('Send offer');
    await expect(phone.getByText('No connection')).toBeVisible();
    return phone;
  }

  async function sendOffer(phone) {
    await phone.tapButton('Send offer');
    await expect(phone.getByText('Offer sent')).toBeVisible();
  }

  async function listQuantities({ db }) {
    const rows = await db
      .selectFrom('contactRequests')
      .select('quantity')
      .orderBy('quantity')
      .execute();
    return rows.map(({ quantity }) => quantity);
  }

  test('arrives once, as edited', async ({ backend, seed, openPhone }) => {
    const phone = await loseResponse({ seed, openPhone });
    await phone.getField('Quantity').fill('15');
    await sendOffer(phone);
    expect(await listQuantities(backend)).toEqual([15]);
  });

  test('arrives once after a restart', async ({ backend, seed, openPhone }) => {
    const phone = await loseResponse({ seed, openPhone });
    await phone.page.reload();
    await sendOffer(phone);
    expect(await listQuantities(backend)).toEqual([12]);
  });

  test('stays beside a different offer', async ({ backend, seed, openPhone }) => {
    const phone = await loseResponse({ seed, openPhone });
    await phone.page.reload();
    await phone.tapButton('Start a different offer');
    await sendOffer(phone);
    expect(await listQuantities(backend)).toEqual([1, 12]);
  });

  test('is not changed once the buyer has answered it', async ({ backend, seed, openPhone }) => {
    const phone = await loseResponse({ seed, openPhone });
    await backend.db.updateTable('contactRequests').set({ status: 'replied' }).execute();
    await phone.getField('Quantity').fill('15');
    await phone.tapButton('Send offer');
    await expect(phone.getByText('The buyer has already answered')).toBeVisible();
    await sendOffer(phone);
    expect(await listQuantities(backend)).toEqual([12, 15]);
  });
});

test.describe('the Inbox', () => {
  /** Each item of `overridesList` makes one received offer. */
  async function openInbox({ seed, openPhone }, overridesList) {
    await seed.addPrices();
    const [buyer, seller] = [await seed.addBuyer(), await seed.addUser()];
    for (const overrides of overridesList) await seed.addContactRequest(seller, buyer, overrides);
    return { phone: await openPhone('/inbox', { session: buyer.session }), buyer, seller };
  }

  test("shows an offer's brand and value, and opens its catalyst", async ({ seed, openPhone }) => {
    const { phone } = await openInbox({ seed, openPhone }, [
      { catalystId: (await seed.addCatalyst()).id },
    ]);
    await phone.tapButton(/1K0 178 EA Volkswagen.*R\s3,177.17 each/);
    await expect(phone.getByRole('button', "How it's calculated")).toBeVisible();
  });

  test('gives no value for a withdrawn catalyst', async ({ seed, openPhone }) => {
    const catalyst = await seed.addCatalyst();
    await seed.withdrawCatalyst(catalyst);
    const { phone } = await openInbox({ seed, openPhone }, [{ catalystId: catalyst.id }]);
    await expect(phone.getByText('Volkswagen · no longer in the catalog')).toBeVisible();
  });

  test('keeps the error of a status change after another row is changed', async ({
    seed,
    openPhone,
  }) => {
    const { phone } = await openInbox({ seed, openPhone }, [{}, {}]);
    const rows = phone.getByTestId('contact-request');
    await phone.context.route('**/contact-requests/*', (route) => route.abort(), { times: 1 });
    await rows.first().getByRole('radio', { name: 'Closed' }).tap();
    await Promise.all([
      phone.page.waitForResponse('**/contact-requests/*'),
      rows.last().getByRole('radio', { name: 'Replied' }).tap(),
    ]);
    await expect(rows.first().getByRole('alert')).toContainText("The status wasn't saved");
    await expect(rows.getByRole('radio', { checked: true })).toHaveText(['Open', 'Replied']);
  });

  /** 52 offers of different catalysts, from CODE 0, the newest, to CODE 51. A page holds 50. */
  async function openLongInbox({ backend, seed, openPhone }) {
    const catalysts = await seed.addCatalysts(times(52, (index) => ({ code: `CODE ${index}` })));
    const nowMs = backend.clock.now().getTime();
    return openInbox(
      { seed, openPhone },
      catalysts.map(({ id }, index) => ({ catalystId: id, createdAt: new Date(nowMs - index) })),
    );
  }

  function scrollToLastOffer(rows) {
    return expect(async () => {
      await rows.last().scrollIntoViewIfNeeded();
      expect(await rows.last().textContent()).toContain('CODE 51');
    }).toPass({ intervals: [100] });
  }

  test('repeats no row on the next page after a new offer', async ({
    backend,
    seed,
    openPhone,
  }) => {
    const { phone, buyer, seller } = await openLongInbox({ backend, seed, openPhone });
    const rows = phone.getByTestId('contact-request');
    await expect(rows.first()).toContainText('CODE 0');
    await seed.addContactRequest(seller, buyer);
    await scrollToLastOffer(rows);
    await expect(rows.filter({ hasText: 'CODE 49' })).toHaveCount(1);
  });

  test('values more catalysts than one request returns', async ({ backend, seed, openPhone }) => {
    const { phone } = await openLongInbox({ backend, seed, openPhone });
    const rows = phone.getByTestId('contact-request');
    await scrollToLastOffer(rows);
    await expect(rows.last()).toContainText(/R\s3,177.17/);
  });
});
