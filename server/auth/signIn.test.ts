import times from 'lodash/times.js';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startHttpServer } from '../../test/support/httpServer';
import { listIncidentMessages } from '../../test/support/incidents';
import { createPhoneNumber } from '../../test/support/seed';
import { countStatuses, startServerForTest } from '../../test/support/serverTest';
import { findOrCreateUser } from '../accounts/findOrCreateUser';
import { buildServer } from '../buildServer';
import { createHttpSmsSender } from './smsSender';

const PHONE = '+27821234567';
const MS_PER_MINUTE = 60_000;

/** The production server and SMS client, in front of a local gateway. */
async function startSignIn({ environment, timeoutMs } = {}) {
  const gateway = { messages: [], respond: (response) => response.end() };
  const gatewayServer = await startHttpServer((request, response) => {
    gateway.messages.push(Object.fromEntries(new URL(request.url, gatewayServer.url).searchParams));
    gateway.respond(response);
  });
  onTestFinished(gatewayServer.stop);

  const smsSender = createHttpSmsSender(`${gatewayServer.url}/send?to={to}&text={text}`, {
    timeoutMs,
  });
  const options = { build: buildServer, smsSender, environment };
  const backend = await startServerForTest(options);
  const servers = [backend, await startServerForTest({ ...options, sibling: backend })];
  let requestCount = 0;
  const sendToNextServer = (route, body) =>
    servers[requestCount++ % 2].sendRequest(route, { body });

  const getCode = () => gateway.messages.at(-1).text.match(/\d{6}/)[0];
  const verifyCode = (code = getCode()) =>
    sendToNextServer('POST /auth/sms/verify', { phone: PHONE, code });
  return {
    ...backend,
    gateway,
    getCode,
    verifyCode,
    verifyWrongCode: () => verifyCode(getCode() === '000000' ? '111111' : '000000'),
    requestCode: (phone = PHONE) => sendToNextServer('POST /auth/sms/request', { phone }),
    readLogs: () =>
      servers
        .flatMap((server) => server.logLines)
        .map((line) => line.replace(/"time":\d+/, ''))
        .join(''),
  };
}

test('the texted code signs in the number, however it was typed', async () => {
  const { requestCode, verifyCode, gateway } = await startSignIn();
  await requestCode('0027 82 123-4567');
  expect(gateway.messages[0].to).toBe(PHONE);
  expect((await verifyCode()).body.user.phone).toBe(PHONE);
});

test('a code is good once, also in parallel', async () => {
  const { requestCode, verifyCode } = await startSignIn();
  await requestCode();
  expect(await countStatuses(times(6, () => verifyCode()))).toEqual({ 200: 1, 400: 5 });
});

test('a code expires after 5 minutes', async () => {
  const { requestCode, verifyCode, clock } = await startSignIn();
  await requestCode();
  clock.advanceBy(5 * MS_PER_MINUTE);
  expect((await verifyCode()).body.code).toBe('code_expired');
});

test('neither the stored codes nor the logs hold a code, token or phone number', async () => {
  const { requestCode, verifyCode, getCode, readLogs, db } = await startSignIn();
  await requestCode();
  const storedCodes = await db
    .selectFrom('signInCodes')
    .select(['phoneHash', 'codeHash'])
    .execute();
  const { accessToken, refreshToken } = (await verifyCode()).body;
  const storedSessions = await db.selectFrom('sessions').select('refreshTokenHash').execute();

  const recordedText = JSON.stringify([storedCodes, storedSessions]) + readLogs();
  for (const secret of [getCode(), PHONE.slice(1), accessToken, refreshToken]) {
    expect(recordedText).not.toContain(secret);
  }
});

describe('wrong codes', () => {
  test('the third failed attempt gives 429 with retryAfter 60', async () => {
    const { requestCode, verifyWrongCode } = await startSignIn();
    await requestCode();
    await verifyWrongCode();
    await verifyWrongCode();
    expect(await verifyWrongCode()).toMatchObject({ status: 429, body: { retryAfter: 60 } });
  });

  test('the third failed attempt ends the code', async () => {
    const { requestCode, verifyWrongCode, verifyCode, clock } = await startSignIn();
    await requestCode();
    await Promise.all(times(3, verifyWrongCode));
    clock.advanceBy(MS_PER_MINUTE);
    expect((await verifyCode()).body.code).toBe('code_expired');
  });

  test('parallel guesses on two servers get three tries in all', async () => {
    const { requestCode, verifyWrongCode } = await startSignIn();
    await requestCode();
    expect(await countStatuses(times(20, verifyWrongCode))).toEqual({ 400: 2, 429: 18 });
  });

  test('15 misses lock the number until a day after the first', async () => {
    const { requestCode, verifyWrongCode, clock } = await startSignIn();
    for (let hour = 0; hour < 5; hour++) {
      await requestCode();
      await Promise.all(times(3, verifyWrongCode));
      clock.advanceBy(60 * MS_PER_MINUTE);
    }
    expect((await requestCode()).body.retryAfter).toBe(19 * 3600);
  });
});

describe('send limits under parallel requests to two servers', () => {
  test('a number gets 5 codes an hour', async () => {
    const { requestCode } = await startSignIn();
    expect(await countStatuses(times(12, () => requestCode()))).toEqual({ 200: 5, 429: 7 });
  });

  test.each(['SMS_PER_ADDRESS_PER_HOUR', 'SMS_TOTAL_PER_HOUR'])(
    '%s caps sends',
    async (setting) => {
      const { requestCode } = await startSignIn({ environment: { [setting]: '3' } });
      expect(await countStatuses(times(8, () => requestCode(createPhoneNumber())))).toEqual({
        200: 3,
        429: 5,
      });
    },
  );
});

describe('a satellite number', () => {
  const SATELLITE_PHONE = '+881612345678';

  test('is refused before it reaches the gateway', async () => {
    const { requestCode, gateway } = await startSignIn();
    expect((await requestCode(SATELLITE_PHONE)).body.code).toBe('unsupported_phone');
    expect(gateway.messages).toEqual([]);
  });

  test('gets a code if it already has an account', async () => {
    const { requestCode, db, clock } = await startSignIn();
    await findOrCreateUser(db, SATELLITE_PHONE, clock.now());
    expect((await requestCode(SATELLITE_PHONE)).status).toBe(200);
  });
});

describe('a failing gateway', () => {
  test("opens an incident with the gateway's text", async () => {
    const { requestCode, gateway, db } = await startSignIn();
    gateway.respond = (response) => response.writeHead(402).end('No credit');
    await requestCode();
    expect(await listIncidentMessages(db)).toEqual([
      'The SMS gateway did not send a sign-in code: HTTP status 402: No credit',
    ]);
  });

  test('the next sent code closes the incident', async () => {
    const { requestCode, gateway, db } = await startSignIn();
    gateway.respond = (response) => response.writeHead(500).end();
    await requestCode();
    gateway.respond = (response) => response.end();
    await requestCode();
    expect(await listIncidentMessages(db)).toEqual([]);
  });

  test('the user is told if it refuses', async () => {
    const { requestCode, gateway } = await startSignIn();
    gateway.respond = (response) => response.writeHead(500).end();
    expect(await requestCode()).toMatchObject({ status: 502, body: { code: 'sms_failed' } });
  });

  test('a send that timed out succeeds as delayed', async () => {
    const { requestCode, gateway } = await startSignIn({ timeoutMs: 200 });
    gateway.respond = () => {};
    expect(await requestCode()).toMatchObject({ status: 200, body: { isDelayed: true } });
  });

  test('the code of a send that timed out signs in', async () => {
    const { requestCode, verifyCode, gateway } = await startSignIn({ timeoutMs: 1000 });
    gateway.respond = () => {};
    await requestCode();
    expect((await verifyCode()).status).toBe(200);
  });

  test('a send that timed out counts toward the limits', async () => {
    const { requestCode, gateway } = await startSignIn({
      timeoutMs: 200,
      environment: { SMS_TOTAL_PER_HOUR: '1' },
    });
    gateway.respond = () => {};
    await requestCode();
    expect((await requestCode()).status).toBe(429);
  });

  test("a refused send does not use up the number's codes", async () => {
    const { requestCode, gateway } = await startSignIn();
    gateway.respond = (response) => response.writeHead(500).end();
    await Promise.all(times(5, () => requestCode()));
    gateway.respond = (response) => response.end();
    expect((await requestCode()).status).toBe(200);
  });
});
