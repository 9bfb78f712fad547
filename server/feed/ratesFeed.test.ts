import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startHttpServer } from '../../test/support/httpServer';
import { TEST_NOW } from '../../test/support/testClock';
import { parseFeedBody } from './parseFeedBody';
import { createHttpRatesFeed } from './ratesFeed';

const API_KEY = '0123456789abcdef0123456789abcdef';
const COMMON_FIELDS = { timestamp: 1727704800, base: 'USD' };

async function fetchPrices(handleRequest, { path = `/latest?key=${API_KEY}`, timeoutMs } = {}) {
  const provider = await startHttpServer(handleRequest);
  onTestFinished(provider.stop);
  const body = await createHttpRatesFeed(provider.url + path, timeoutMs).fetchRates();
  return parseFeedBody(body, new Date(TEST_NOW)).prices;
}

const respondWithJson = (status, body) => (_, response) =>
  response.writeHead(status).end(JSON.stringify(body, null, 2));

describe("providers' formats", () => {
  test.each([
    ['Metals-API', { success: true, date: '2024-09-30', rates: { XPT: 0.001, ZAR: 17.17 } }],
    [
      'MetalAPI, which adds reciprocals,',
      { success: true, rates: { XPT: 0.001, USDXPT: 1000, ZAR: 17.17, USDZAR: 0.058241 } },
    ],
    [
      'Open Exchange Rates',
      { disclaimer: 'Terms', license: 'License', rates: { USD: 1, XPT: 0.001, ZAR: 17.17 } },
    ],
  ])('%s is read', async (_, fields) => {
    expect(await fetchPrices(respondWithJson(200, { ...COMMON_FIELDS, ...fields }))).toEqual([
      { symbol: 'Pt', value: '1000' },
      { symbol: 'ZAR', value: '17.17' },
    ]);
  });

  test("Fixer's error under status 200 keeps its text", async () => {
    const error = { code: 104, info: 'Your monthly API request volume has been reached.' };
    const handleRequest = respondWithJson(200, { success: false, error });
    await expect(fetchPrices(handleRequest)).rejects.toThrow(error.info);
  });

  test("Open Exchange Rates' error keeps its status and text", async () => {
    const body = { error: true, status: 401, message: 'invalid_app_id', description: 'Invalid' };
    await expect(fetchPrices(respondWithJson(401, body))).rejects.toThrow(
      /^HTTP status 401: .*invalid_app_id/,
    );
  });
});

test.each([
  [200, { success: false }],
  [200, { error: { code: 104 } }],
  [503, {}],
])('rates under status %i with %j are an error', async (status, fields) => {
  const body = { ...COMMON_FIELDS, rates: { XPT: 0.001 }, ...fields };
  await expect(fetchPrices(respondWithJson(status, body))).rejects.toThrow(`HTTP status ${status}`);
});

test('an HTML page is reported as one short line', async () => {
  const page = `<h1>Sign in\0</h1>\n${'<p>Text</p>\n'.repeat(1000)}`;
  await expect(fetchPrices((_, response) => response.end(page))).rejects.toThrow(
    /^HTTP status 200: <h1>Sign in <\/h1> .{0,300}$/,
  );
});

test.each([
  ['query', `/latest?base=USD&key=${API_KEY}`, '/latest?base=USD&key=[redacted]'],
  ['path', `/v6/${API_KEY}/latest`, '/v6/[redacted]/latest'],
])('an error that echoes a key in the %s is redacted', async (_, path, expectedText) => {
  const echoUrl = (request, response) => response.writeHead(403).end(request.url);
  await expect(fetchPrices(echoUrl, { path })).rejects.toThrow(
    new Error(`HTTP status 403: ${expectedText}`),
  );
});

test('an endless body is refused at the size limit', async () => {
  function* generateChunks() {
    for (;;) yield Buffer.alloc(65_536, ' ');
  }
  await expect(
    fetchPrices((_, response) => Readable.from(generateChunks()).pipe(response)),
  ).rejects.toThrow('exceeds 1000000 bytes');
});

test('the size limit applies after decompression', async () => {
  const body = gzipSync(Buffer.alloc(2_000_000, ' '));
  await expect(
    fetchPrices((_, response) => response.writeHead(200, { 'content-encoding': 'gzip' }).end(body)),
  ).rejects.toThrow('exceeds 1000000 bytes');
});

test.each([
  ['before its headers', () => {}],
  ['in its body', (_, response) => response.write('{')],
])('a response that stalls %s times out', async (_, handleRequest) => {
  await expect(fetchPrices(handleRequest, { timeoutMs: 100 })).rejects.toThrow('timeout');
});
