import AxeBuilder from '@axe-core/playwright';
import { getDailyPrices } from '../support/fixtures';
import { expect, test } from '../support/journeyTest';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Long names and nine-digit rupiah amounts, behind a link to every screen and page. */
async function seedEveryScreen({ seed, settings }) {
  await seed.addDailyPrices(40, (daysAgo) => ({
    ...getDailyPrices(daysAgo),
    Rh: 29_800,
    IDR: 14_412.5,
  }));
  const { id } = await seed.addCatalyst({ code: 'Germany 6N0 131 701 BL', monolithWeightKg: '14' });
  await seed.addCatalyst({ code: 'Germany 6N0 131 701 BC' });
  const buyer = await seed.addBuyer({
    companyName: 'Consolidated Highveld Catalyst Recovery (Pty) Ltd',
  });
  const list = await seed.addPriceList(buyer.session, {
    items: [{ catalystId: id, quantity: 12 }],
    shareToken: 'token',
  });
  await seed.addContactRequest(await seed.addUser(), buyer, { catalystId: id, note: 'On Friday.' });

  const paths = [
    ...[
      '/',
      '/watching',
      '/region',
      '/search',
      '/search?q=Germany6N0131701BL',
      '/sign-in',
      '/account',
      '/account/buyer',
      '/inbox',
    ],
    ...[
      `/catalysts/${id}`,
      `/catalysts/${id}/calculation`,
      `/catalysts/${id}/add`,
      `/calculator?catalystId=${id}`,
    ],
    ...[`/history?catalystId=${id}`, `/history?catalystId=${id}&metal=Pt,Pd,Rh`],
    ...['/price-lists', `/price-lists/${list.id}`, '/s/token', `${settings.PUBLIC_URL}/s/token`],
    ...[
      '/buyers',
      '/buyers?view=map',
      `/buyers/${buyer.id}`,
      `${settings.PUBLIC_URL}/b/${buyer.pageSlug}`,
    ],
  ];
  const money = { amount: '999000000', currency: 'IDR' };
  const amounts = { target: money, paid: { ...money, itemsChecksum: 0 } };
  return {
    paths,
    session: buyer.session,
    watchlist: [
      { id, code: 'Germany 6N0 131 701 BL', ...amounts },
      { id: list.id, ownerId: list.ownerId, ...amounts },
    ],
  };
}

/** Runs in the page. Returns each text that is cut off at the screen's right edge. */
function listOverflowingTexts() {
  const { document, innerWidth } = globalThis;
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (globalThis.getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], li > *')]
    .filter((element) => !isInHorizontalScroller(element))
    .filter((element) => element.getBoundingClientRect().right > innerWidth - 4)
    .map((element) => element.textContent);
}

for (const [colorScheme, width] of Object.entries({ light: 320, dark: 390 })) {
  test(`every screen is accessible and fits: ${colorScheme}, ${width} wide`, async ({
    backend,
    openPhone,
  }) => {
    test.slow();
    const { paths, session, watchlist } = await seedEveryScreen(backend);
    const phone = await openPhone('/', {
      session,
      colorScheme,
      viewport: { width, height: 700 },
      pricing: { region: 'ZA', currency: 'IDR' },
      storedEntries: { watchlist },
    });

    for (const path of paths) {
      await phone.page.goto(path);
      await expect(phone.getByRole('heading').first()).toBeVisible();
      await expect(phone.getByRole('progressbar')).toHaveCount(0);
      const { violations } = await new AxeBuilder({ page: phone.page })
        .withTags(WCAG_TAGS)
        .analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          path,
        )
        .toEqual([]);
      expect.soft(await phone.page.evaluate(listOverflowingTexts), path).toEqual([]);
    }
  });
}
