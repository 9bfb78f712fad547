import { PHONE } from './chromium';
import { prepareDevice } from './webApp';

const TOUCH_STEP_COUNT = 8;

/** A browser context at phone size. Its locators skip the hidden screens further down the stack. */
export async function createPhone(
  browser,
  { webUrl, devSettings, storedEntries, ...contextOptions },
) {
  const context = await browser.newContext({ ...PHONE, baseURL: webUrl, ...contextOptions });
  await prepareDevice(context, { devSettings, storedEntries });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  const visibleOnly = { visible: true };
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true }).filter(visibleOnly);
  const dispatchTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const isApiRequest = (url) => url.origin !== webUrl;

  return {
    page,
    context,
    devTools,
    pageErrors,
    getByRole,
    getByText: (text, options) => page.getByText(text, options).filter(visibleOnly),
    getByTestId: (testId) => page.getByTestId(testId).filter(visibleOnly),
    getField: (label) => page.getByLabel(label, { exact: true }).filter(visibleOnly),
    tapButton: (name) => getByRole('button', name).last().tap(),

    async selectOption(fieldLabel, optionLabel) {
      await this.getField(fieldLabel).tap();
      await page.getByPlaceholder('Search', { exact: true }).fill(optionLabel);
      await page.getByRole('dialog').getByText(optionLabel).first().tap();
    },

    async pickCatalyst(code) {
      await getByRole('searchbox').fill(code);
      await this.getByTestId('result-code').filter({ hasText: code }).tap();
    },

    async createPriceList(title) {
      await this.tapButton('New price list');
      await this.getField('Title').fill(title);
      await this.tapButton('Create');
      await getByRole('heading', title).waitFor();
    },

    /** A finger moves `from` and `to` an `[x, y]` fraction of the element's box, and stays down. */
    async dragFingers(locator, fingers) {
      await locator.scrollIntoViewIfNeeded();
      const box = await locator.boundingBox();
      const getTouchPoints = (progress) =>
        fingers.map(({ from, to }, id) => ({
          id,
          x: box.x + box.width * (from[0] + (to[0] - from[0]) * progress),
          y: box.y + box.height * (from[1] + (to[1] - from[1]) * progress),
        }));
      await dispatchTouch('touchStart', getTouchPoints(0));
      for (let step = 1; step <= TOUCH_STEP_COUNT; step++) {
        await dispatchTouch('touchMove', getTouchPoints(step / TOUCH_STEP_COUNT));
      }
    },

    liftFingers: () => dispatchTouch('touchEnd', []),

    waitUntilSaved: (keyPart) =>
      page.waitForFunction(
        (part) => Object.keys(localStorage).some((key) => key.includes(part)),
        keyPart,
      ),

    /** Cuts off the API but not the app's own files, so the app can be restarted offline. */
    disconnectApi: () => context.route(isApiRequest, (route) => route.abort()),
    reconnectApi: () => context.unroute(isApiRequest),
  };
}
