import { expect, onTestFinished, test } from 'vitest';
import { startSmtpServer } from '../../test/support/smtpServer';
import { createSmtpMailer } from './mailer';

async function startMailer({ hasStartTls, query = '' }) {
  const smtpServer = await startSmtpServer({ hasStartTls });
  onTestFinished(smtpServer.stop);
  const url = `${smtpServer.url.replace('//', '//troyline:secret@')}?${query}`;
  const mailer = createSmtpMailer(url, 'operator@troyline.example');
  return { ...smtpServer, sendAlert: () => mailer.sendAlert({ subject: 'Alert', text: 'Text' }) };
}

test('the password is not sent to a server without STARTTLS', async () => {
  const { sendAlert, logins } = await startMailer({ hasStartTls: false });
  await expect(sendAlert()).rejects.toThrow('STARTTLS');
  expect(logins).toEqual([]);
});

test('the password is sent after STARTTLS', async () => {
  // The test server's certificate is self-signed.
  const query = 'tls.rejectUnauthorized=false';
  const { sendAlert, logins } = await startMailer({ hasStartTls: true, query });
  await sendAlert();
  expect(logins).toEqual([{ password: 'secret', isEncrypted: true }]);
});

test('requireTLS=false allows an unencrypted login', async () => {
  const { sendAlert, logins } = await startMailer({
    hasStartTls: false,
    query: 'requireTLS=false',
  });
  await sendAlert();
  expect(logins).toEqual([{ password: 'secret', isEncrypted: false }]);
});
