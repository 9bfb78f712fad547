import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Listens on a free loopback port and keeps what it receives. A hanging server never greets. */
export async function startSmtpServer({ isHanging = false, hasStartTls = false } = {}) {
  const messages = [];
  const logins = [];
  const smtpServer = new SMTPServer({
    disabledCommands: hasStartTls ? [] : ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, accept) => isHanging || accept(),
    onAuth({ username, password }, { secure }, accept) {
      logins.push({ password, isEncrypted: secure });
      accept(null, { user: username });
    },
    async onData(stream, _session, accept) {
      messages.push(await text(stream));
      accept();
    },
  });
  // A client that is killed resets its connection.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    logins,
    stop: () => smtpServer.close(),
  };
}
