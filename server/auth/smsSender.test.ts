import { describe, expect, onTestFinished, test } from 'vitest';
import { startHttpServer } from '../../test/support/httpServer';
import { createHttpSmsSender } from './smsSender';

const MESSAGE = { to: '+27821234567', text: '042817 is your code & more' };
const PASSWORD = 'p@ss word';

/** Resolves to the query parameters that the gateway received. */
async function sendThroughGateway({ status, body, successPattern }) {
  let query;
  const gateway = await startHttpServer((request, response) => {
    query = Object.fromEntries(new URL(request.url, gateway.url).searchParams);
    response.writeHead(status).end(body ?? request.url);
  });
  onTestFinished(gateway.stop);
  const urlTemplate = `${gateway.url}/send?password=${encodeURIComponent(PASSWORD)}&to={to}&text={text}`;
  await createHttpSmsSender(urlTemplate, { successPattern }).sendSms(MESSAGE);
  return query;
}

const formatVonageBody = (message) =>
  JSON.stringify({ 'message-count': '1', messages: [message] }, null, 4);

describe.each([
  {
    name: 'Kannel, which reports errors by HTTP status',
    successes: [
      [202, '0: Accepted for delivery'],
      [202, '3: Queued for later delivery'],
    ],
    errors: [
      [403, 'Not routable', 'Not routable. Do not try again.'],
      [503, 'Temporal failure', 'Temporal failure, try again later.'],
    ],
  },
  {
    name: "Clickatell's HTTP API, which reports errors as text",
    successPattern: /^ID:/,
    successes: [[200, 'ID: 5f1c0e2b7a9d4c3e8b6a1d0f2e3c4b5a']],
    errors: [[200, 'No Credit Left', 'ERR: 301, No Credit Left']],
  },
  {
    name: 'Vonage, which reports errors as JSON',
    successPattern: /"status": ?"0"/,
    successes: [[200, formatVonageBody({ to: '27821234567', status: '0' })]],
    errors: [
      [200, 'Quota exceeded', formatVonageBody({ status: '9', 'error-text': 'Quota exceeded' })],
    ],
  },
])('$name', ({ successPattern, successes, errors }) => {
  test.each(successes)('an acceptance with status %i is a sent message', async (status, body) => {
    expect(await sendThroughGateway({ status, body, successPattern })).toMatchObject(MESSAGE);
  });

  test.each(errors)('status %i with "%s" is an error', async (status, expectedText, body) => {
    await expect(sendThroughGateway({ status, body, successPattern })).rejects.toThrow(
      expectedText,
    );
  });
});

test('an error status fails even if the body matches successPattern', async () => {
  const response = { status: 500, body: 'OK', successPattern: /OK/ };
  await expect(sendThroughGateway(response)).rejects.toThrow('HTTP status 500');
});

test.each([
  ['the request URL', undefined, '/send?password=[redacted]&to=[redacted]&text=[redacted]'],
  ['the decoded password', `Wrong password ${PASSWORD}`, 'Wrong password [redacted]'],
  ['a reformatted number', 'ERR: 105, To: 082 123-4567', 'ERR: 105, To: [redacted]'],
  [
    'the code alone',
    'Text 042817+is+your+code is barred',
    'Text [redacted]+is+your+code is barred',
  ],
])('an error that echoes %s is redacted', async (_, body, expectedText) => {
  await expect(sendThroughGateway({ status: 400, body })).rejects.toThrow(
    new Error(`HTTP status 400: ${expectedText}`),
  );
});
