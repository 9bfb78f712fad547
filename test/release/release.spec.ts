import { execFile } from 'node:child_process';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import getPort from 'get-port';
import { BUYER_PROFILE } from '../support/fixtures';
import { saveBuyerProfile } from '../../server/buyers/saveBuyerProfile';
import { startHttpServer } from '../support/httpServer';
import { createPhone } from '../support/phone';
import { runNpmScript, startProductionServer } from '../support/productionServer';
import { createTestDatabase } from '../support/testDatabase';
import { ROOT_DIRECTORY, serveWebApp } from '../support/webApp';

const DEV_TEXTS = [
  'Sample data',
  'Sandbox store',
  '/dev/sms',
  '/dev/subscription',
  'troylineDevSettings',
  'DEV_TODAY',
];
const NATIVE_PLATFORMS = ['ios', 'android'];
const BUNDLE_PATH = '_expo/static/js';
const BUNDLES = [
  { name: 'server', codeDirectory: 'server', mapDirectory: 'server' },
  ...[...NATIVE_PLATFORMS, 'web'].map((platform) => ({
    name: platform,
    codeDirectory: `app/${BUNDLE_PATH}/${platform}`,
    mapDirectory: `source-maps/${BUNDLE_PATH}/${platform}`,
  })),
];

/** The builds of the compiler that React Native ships. There is none for Linux on Arm. */
const HERMES_COMPILERS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const resolveDist = (...segments) => path.join(ROOT_DIRECTORY, 'dist', ...segments);

function findDistFiles(directory, namePattern) {
  return readdirSync(resolveDist(directory), { recursive: true })
    .filter((name) => namePattern.test(name))
    .map((name) => resolveDist(directory, name));
}

test.describe.configure({ mode: 'serial' });

const smsTexts = [];
let database, gateway, server, webApp;

test.beforeAll(async () => {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  await runNpmScript(['build'], { EXPO_PUBLIC_API_URL: apiUrl });

  database = await createTestDatabase();
  gateway = await startHttpServer((request, response) => {
    smsTexts.push(new URL(request.url, gateway.url).searchParams.get('text'));
    response.end();
  });
  server = await startProductionServer(resolveDist('server'), {
    DATABASE_URL: database.url,
    PORT: String(port),
    PUBLIC_URL: apiUrl,
    SMS_GATEWAY_URL: `${gateway.url}/?to={to}&text={text}`,
  });
  webApp = await serveWebApp(resolveDist('app'));
});

test.afterAll(async () => {
  webApp?.stop();
  gateway?.stop();
  await server?.stop();
  await database?.drop();
});

async function openRelease(browser, link) {
  const phone = await createPhone(browser, {
    webUrl: webApp.url,
    storedEntries: {},
    locale: 'en-US',
  });
  await phone.page.goto(link);
  return phone;
}

for (const { name, codeDirectory, mapDirectory } of BUNDLES) {
  test(`the ${name} bundle holds nothing from dev/, test/ or bench/`, () => {
    const ownSources = findDistFiles(mapDirectory, /\.map$/)
      .flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources)
      .filter((source) => !source.includes('node_modules'));
    const code = findDistFiles(codeDirectory, /\.m?js$/)
      .map((file) => readFileSync(file, 'utf8'))
      .join('');

    expect(ownSources).toContainEqual(expect.stringContaining('domain/value.ts'));
    expect(ownSources.filter((source) => /(^|\/)(dev|test|bench)\//.test(source))).toEqual([]);
    expect(DEV_TEXTS.filter((text) => code.includes(text))).toEqual([]);
  });
}

test('dist/app, which is served, holds no source map', () => {
  expect(findDistFiles('app', /\.map$/)).toEqual([]);
});

for (const platform of NATIVE_PLATFORMS) {
  test(`Hermes compiles the ${platform} bundle`, async () => {
    const host = `${process.platform}-${process.arch}`;
    const compiler = HERMES_COMPILERS[host];
    if (!compiler) {
      console.log(`Skipped compiling the ${platform} bundle: Hermes has no compiler for ${host}.`);
      test.skip();
    }

    const compilerPath = createRequire(import.meta.url).resolve(
      `hermes-compiler/hermesc/${compiler}`,
    );
    const [bundlePath] = findDistFiles(`app/${BUNDLE_PATH}/${platform}`, /\.js$/);
    const bytecodePath = test.info().outputPath('bundle.hbc');
    await promisify(execFile)(compilerPath, [
      '-emit-binary',
      '-O',
      '-w',
      '-out',
      bytecodePath,
      bundlePath,
    ]);
    expect(statSync(bytecodePath).size).toBeGreaterThan(0);
  });
}

test('the production app values a catalyst that the operator imported', async ({ browser }) => {
  for (const kind of ['catalog', 'quotes']) {
    await runNpmScript(['operator', 'import', kind, `docs/examples/${kind}.csv`], {
      DATABASE_URL: database.url,
    });
  }
  const phone = await openRelease(browser, '/search?q=ex1100aa');
  await phone.tapButton(/Exact match/);
  await expect(phone.getByTestId('hero-amount')).toHaveText('US$188.64');
});

test('a buyer signs in through the gateway, and is told that the app takes no payment', async ({
  browser,
}) => {
  const phone = await openRelease(browser, '/sign-in');
  await phone.getField('Phone number').fill('+27 82 555 1234');
  await phone.tapButton('Send code');
  await phone.getField('6-digit code').waitFor();
  await phone.getField('6-digit code').fill(smsTexts[0]);
  await phone.tapButton('Continue');

  const user = await database.db.selectFrom('users').select('id').executeTakeFirstOrThrow();
  await saveBuyerProfile(database.db, user.id, BUYER_PROFILE);
  await phone.page.goto('/account/buyer');
  await phone.tapButton('Subscribe monthly');
  await expect(
    phone.getByText(
      "The app can't take payment. To subscribe, write to operator@troyline.example.",
    ),
  ).toBeVisible();
});
