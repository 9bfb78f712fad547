import { expect, onTestFinished } from 'vitest';
import { createSampleFeed } from '../../dev/sample/sampleMarket';
import { test } from '../../test/support/serverTest';
import { startSmtpServer } from '../../test/support/smtpServer';
import { refreshRates } from '../feed/refreshRates';
import { checkPriceAges } from './checkPriceAges';
import { createSmtpMailer } from './mailer';
import { reportIncidents } from './reportIncidents';

const FAILING_FEED = { fetchRates: () => Promise.reject(new Error('HTTP status 500')) };

async function startMailbox({ db, clock, server }, { isHanging } = {}) {
  const smtpServer = await startSmtpServer({ isHanging });
  onTestFinished(smtpServer.stop);
  const mailer = createSmtpMailer(
    smtpServer.url,
    'operator@troyline.example',
    isHanging ? 50 : undefined,
  );
  return {
    messages: smtpServer.messages,
    sendReport: () => reportIncidents({ db, mailer, log: server.log }, clock.now()),
  };
}

test('a failing feed is mailed once per incident', async ({ backend, clock }) => {
  const mailbox = await startMailbox(backend);
  const mailCounts = [];
  for (const ratesFeed of [FAILING_FEED, FAILING_FEED, createSampleFeed(clock), FAILING_FEED]) {
    await refreshRates({ ...backend, ratesFeed });
    await mailbox.sendReport();
    mailCounts.push(mailbox.messages.length);
  }
  expect(mailCounts).toEqual([1, 1, 1, 2]);
});

test('a metal unquoted for 5 days is mailed by name', async ({ backend, seed, db, clock }) => {
  const mailbox = await startMailbox(backend);
  await seed.addPrices({ Rh: 4750 }, '2024-09-25T12:00:00Z');
  await seed.addPrices({ Pt: 1000, Pd: 1035 }, '2024-09-26T12:00:00Z');
  await checkPriceAges(db, clock.now());
  await mailbox.sendReport();
  expect(mailbox.messages[0].match(/\w+ has had no quote/g)).toEqual(['Rhodium has had no quote']);
});

test('an alert that a hanging SMTP server did not take is sent later', async ({ backend }) => {
  await refreshRates({ ...backend, ratesFeed: FAILING_FEED });
  const hangingMailbox = await startMailbox(backend, { isHanging: true });
  await expect(hangingMailbox.sendReport()).rejects.toThrow();

  const mailbox = await startMailbox(backend);
  await mailbox.sendReport();
  expect(mailbox.messages).toHaveLength(1);
});

test('without a mailer an incident is logged once', async ({ backend, db, clock }) => {
  await refreshRates({ ...backend, ratesFeed: FAILING_FEED });
  const dependencies = { db, mailer: null, log: backend.server.log };
  await reportIncidents(dependencies, clock.now());
  await reportIncidents(dependencies, clock.now());
  expect(backend.logLines.filter((line) => line.includes('feed is failing'))).toHaveLength(1);
});
