import { getDailyPrices } from '../support/fixtures';
import { expect, test as journeyTest } from '../support/journeyTest';

const IN_USD = { pricing: { region: 'US', currency: 'USD' } };
const TO_FIRST_DAY = [{ from: [0.5, 0.5], to: [0, 0.5] }];

const test = journeyTest.extend({
  catalyst: [
    async ({ seed }, provide) => {
      await seed.addDailyPrices(400, getDailyPrices);
      await provide(await seed.addCatalyst());
    },
    { auto: true },
  ],
});

test('a tile on Home opens that history, and every range appears without a request', async ({
  openPhone,
}) => {
  const phone = await openPhone('/', IN_USD);
  await phone.tapButton(/^Platinum/);
  await expect(phone.getByTestId('headline')).toContainText('▲ US$7.00 (0.70%)');
  await phone.disconnectApi();
  for (const [label, dayCount] of Object.entries({ '30D': 30, '90D': 90, '1Y': 365 })) {
    await phone.getByRole('radio', label).tap();
    await expect(phone.getByTestId('headline')).toContainText(`▲ US$${dayCount}.00`);
    expect(
      (await phone.getByTestId('chart-line').getAttribute('d')).match(/L[\d.]+,[\d.]+/g),
    ).toHaveLength(dayCount);
  }
});

test('dragging reads a day without redrawing the lines, and releasing returns to now', async ({
  openPhone,
}) => {
  const phone = await openPhone('/history?metal=Pt&range=30', IN_USD);
  const chart = phone.getByTestId('price-chart');
  const mutations = await chart.locator('svg').evaluateHandle((svg) => {
    const records = [];
    new globalThis.MutationObserver((batch) => records.push(...batch)).observe(svg, {
      subtree: true,
      attributes: true,
      childList: true,
    });
    return records;
  });

  await phone.dragFingers(chart, TO_FIRST_DAY);
  await expect(phone.getByTestId('hero-amount')).toHaveText('US$970.00');
  await expect(phone.getByTestId('chart-cursor')).toHaveText('Sat 31 Aug 2024');
  await phone.liftFingers();
  await expect(phone.getByTestId('hero-amount')).toHaveText('US$1,000.00');
  expect(await mutations.evaluate((records) => records.length)).toBe(0);
});

test('holding a finger still reads a day until it is lifted', async ({ openPhone }) => {
  const phone = await openPhone('/history?metal=Pt&range=7', IN_USD);
  await phone.dragFingers(phone.getByTestId('price-chart'), [
    { from: [0.03, 0.5], to: [0.03, 0.5] },
  ]);
  await expect(phone.getByTestId('hero-amount')).toHaveText('US$993.00');
  await phone.liftFingers();
  await expect(phone.getByTestId('hero-amount')).toHaveText('US$1,000.00');
});

test('hovering reads a day until the pointer leaves', async ({ openPhone }) => {
  const phone = await openPhone('/history?metal=Pt&range=7', { ...IN_USD, isMobile: false });
  await phone.getByRole('slider').waitFor();
  await phone.getByTestId('price-chart').hover({ position: { x: 5, y: 80 } });
  await expect(phone.getByTestId('hero-amount')).toHaveText('US$993.00');
  await phone.page.mouse.move(5, 5);
  await expect(phone.getByTestId('hero-amount')).toHaveText('US$1,000.00');
});

test('a vertical drag on the chart scrolls the screen instead of scrubbing', async ({
  catalyst,
  openPhone,
}) => {
  const phone = await openPhone(`/history?catalystId=${catalyst.id}`);
  const chart = phone.getByTestId('price-chart');
  const { y: initialY } = await chart.boundingBox();
  await phone.dragFingers(chart, [{ from: [0.5, 0.9], to: [0.5, 0.1] }]);
  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(initialY - 50);
  await expect(phone.getByTestId('chart-cursor')).toHaveCount(0);
});

test('arrow keys step through the days, and the step is spoken', async ({ openPhone }) => {
  const phone = await openPhone('/history?metal=Pt&range=7', IN_USD);
  const slider = phone.getByRole(
    'slider',
    /^Price chart over 7 days. Platinum: US\$1,000.00, up 0.70%/,
  );
  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute(
    'aria-valuetext',
    'Sun 29 Sep 2024. Platinum: US$999.00, up 0.60%',
  );
  await expect(phone.getByTestId('hero-amount')).toHaveText('US$999.00');
});

test('the table view lists the same days', async ({ openPhone }) => {
  const phone = await openPhone('/history?metal=Pd&range=7', IN_USD);
  await phone.tapButton('Show as table');
  await expect(phone.getByTestId(/^day-/)).toHaveCount(8);
  await expect(phone.getByTestId('day-2024-09-23')).toContainText('US$1,042.00');
});

test('several series are compared in percent, and the legend follows the finger', async ({
  openPhone,
}) => {
  const phone = await openPhone('/history?metal=Pt&range=30', IN_USD);
  await phone.getByRole('checkbox', 'Palladium').tap();
  await phone.tapButton('Add to the chart');
  await phone.pickCatalyst('1K0');
  await expect(phone.getByTestId('chart-line')).toHaveCount(3);
  await expect(phone.getByTestId('price-chart')).toContainText('+2%');
  await expect(phone.getByTestId('legend')).toContainText('PalladiumUS$1,035.00▼ 2.82%');
  await phone.dragFingers(phone.getByTestId('price-chart'), TO_FIRST_DAY);
  await expect(phone.getByTestId('legend')).toContainText('PalladiumUS$1,065.000.00%');
});

test('a withdrawn catalyst leaves the rest of a comparison drawn', async ({
  catalyst,
  seed,
  openPhone,
}) => {
  const withdrawn = await seed.addCatalyst({ code: 'KT 6043' });
  await seed.withdrawCatalyst(withdrawn);
  const phone = await openPhone(`/history?metal=Pt&catalystId=${withdrawn.id},${catalyst.id}`);
  await expect(phone.getByRole('alert')).toContainText('no longer in the catalog');
  await expect(phone.getByTestId('chart-line')).toHaveCount(2);
});

test('the choice is in the link', async ({ catalyst, openPhone }) => {
  const phone = await openPhone(`/catalysts/${catalyst.id}`);
  await phone.tapButton(/Price history/);
  await phone.getByRole('switch', 'Show what buyers offer').tap();
  await phone.getByRole('radio', '90D').tap();
  await expect(phone.page).toHaveURL(`/history?catalystId=${catalyst.id}&range=90&band=1`);
});

test("the user's own choice of series is remembered", async ({ catalyst, openPhone }) => {
  const phone = await openPhone(`/history?metal=Pt&catalystId=${catalyst.id}&range=90&band=1`);
  await phone.getByRole('checkbox', 'Platinum').tap();
  await phone.page.goto('/');
  await phone.tapButton('Price history');
  await expect(phone.getByTestId('offer-band')).toBeVisible();
  await expect(phone.getByTestId('moved-total')).toContainText('What moved it in 90 days');
});

test('where rates do not reach back as far as quotes, USD is offered', async ({
  backend,
  openPhone,
}) => {
  await backend.db.deleteFrom('fxRates').where('asOf', '<', '2024-09-20T00:00:00Z').execute();
  const phone = await openPhone('/history?metal=Pt&range=30');
  await expect(phone.getByText('ZAR are missing for some days up to 19 Sep 2024')).toBeVisible();
  await phone.tapButton('Show in US dollars');
  await expect(phone.getByTestId('headline')).toContainText('▲ US$30.00');
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test(`the chart's days are the same in ${timezoneId}`, async ({ openPhone }) => {
    const phone = await openPhone('/history?metal=Pt&range=7', { ...IN_USD, timezoneId });
    await expect(phone.getByTestId('statistic-Low')).toHaveText('LowUS$993.0023 Sep');
  });
}

test.describe('on a Friday evening in Los Angeles', () => {
  test.use({ startTime: '2024-09-28T02:00:00Z' });

  test('the newest point is "Now", not Saturday', async ({ openPhone }) => {
    const phone = await openPhone('/history?metal=Pt&range=7', {
      timezoneId: 'America/Los_Angeles',
    });
    await phone.dragFingers(phone.getByTestId('price-chart'), [{ from: [0.5, 0.5], to: [1, 0.5] }]);
    await expect(phone.getByTestId('chart-cursor')).toHaveText('Now');
    await expect(phone.getByText('28 Sep')).toHaveCount(0);
  });
});

test('a finger that drifts down after holding keeps the cursor', async ({
  catalyst,
  openPhone,
}) => {
  const phone = await openPhone(`/history?catalystId=${catalyst.id}&range=7`);
  const chart = phone.getByTestId('price-chart');
  await phone.getByTestId('chart-line').waitFor();
  const { x, y } = await chart.boundingBox();
  const dispatchTouch = (type, offsetX, offsetY) =>
    phone.devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + offsetX, y: y + offsetY }],
    });
  await dispatchTouch('touchStart', 150, 100);
  await expect(phone.getByTestId('chart-cursor')).toBeVisible();
  for (const offsetY of [112, 130, 160]) await dispatchTouch('touchMove', 150, offsetY);
  await dispatchTouch('touchMove', 4, 160);
  await expect(phone.getByTestId('chart-cursor')).toHaveText('Mon 23 Sep 2024');
});

test('the amounts of six series are in view with the whole chart', async ({ seed, openPhone }) => {
  const catalysts = await seed.addCatalysts(['AA 1', 'AA 2', 'AA 3'].map((code) => ({ code })));
  const phone = await openPhone(
    `/history?metal=Pt,Pd,Rh&catalystId=${catalysts.map(({ id }) => id)}`,
  );
  await expect(phone.page.getByTestId('chart-line')).toHaveCount(6);
  await expect(phone.getByTestId('legend')).toBeInViewport({ ratio: 1 });
  await expect(phone.getByTestId('price-chart')).toBeInViewport({ ratio: 1 });
});

test('a tile on Home leaves the remembered comparison as it is', async ({ openPhone }) => {
  const phone = await openPhone('/history?metal=Pd');
  await phone.getByRole('checkbox', 'Rhodium').tap();
  await phone.tapButton('Back');
  await phone.tapButton(/^Platinum/);
  await phone.getByRole('radio', '90D').tap();
  await phone.tapButton('Back');
  await phone.tapButton('Price history');
  await expect(phone.getByTestId('legend')).toContainText(/^Palladium.*Rhodium/);
});

test('any chart can be switched to US dollars', async ({ catalyst, openPhone }) => {
  const phone = await openPhone(`/history?catalystId=${catalyst.id}`);
  await phone.getByRole('checkbox', 'Show in US$').tap();
  await expect(phone.getByTestId('hero-amount')).toHaveText('US$185.02');
});

test('a watched catalyst can be added to the chart', async ({ catalyst, openPhone }) => {
  const phone = await openPhone('/history?metal=Rh', {
    storedEntries: { watchlist: [{ ...catalyst, target: null }] },
  });
  await phone.tapButton('Add to the chart');
  await phone.tapButton('1K0 178 EA');
  await expect(phone.getByTestId('legend')).toContainText('1K0 178 EAR 3,177.17');
});

test('a list can be added to the chart, with what moved it', async ({
  catalyst,
  seed,
  openPhone,
}) => {
  const session = await seed.addUser();
  await seed.addPriceList(session, { items: [{ catalystId: catalyst.id, quantity: 3 }] });
  const phone = await openPhone('/history?metal=Rh', { session });
  await phone.tapButton('Add to the chart');
  await phone.tapButton('Yard May');
  await expect(phone.getByTestId('moved-Pt')).toHaveText('Platinum+R 47.67');
});

test('a link that repeats a parameter draws every series in it', async ({ openPhone }) => {
  const phone = await openPhone('/history?metal=Pt&metal=Rh');
  await expect(phone.getByTestId('legend')).toContainText(/^Platinum.*Rhodium/);
});

for (const query of ['metal&range', 'catalystId=0b6f1c1e-52aa-4f']) {
  test(`the link ?${query} is called incomplete`, async ({ openPhone }) => {
    const phone = await openPhone(`/history?${query}`);
    await expect(phone.getByText('This link is not complete.')).toBeVisible();
  });
}
