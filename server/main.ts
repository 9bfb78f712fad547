import { systemClock } from '@troyline/domain/clock';
import { createSmtpMailer } from './alerts/mailer';
import { createHttpSmsSender } from './auth/smsSender';
import { buildServer } from './buildServer';
import { REQUEST_TIMEOUTS, connectDatabase } from './database/connect';
import { removeDevMarker } from './database/devMarker';
import { migrateDatabase } from './database/migrate';
import { describeError } from './describeError';
import { createHttpRatesFeed } from './feed/ratesFeed';
import { runServer } from './runServer';
import { readSettings, serverSettingsSchema } from './settings';

try {
  const settings = readSettings(serverSettingsSchema, process.env);
  const migrationDb = connectDatabase(settings.DATABASE_URL);
  await migrateDatabase(migrationDb);
  await removeDevMarker(migrationDb);
  await migrationDb.destroy();

  const services = {
    settings,
    db: connectDatabase(settings.DATABASE_URL, REQUEST_TIMEOUTS),
    clock: systemClock,
    logStream: process.stdout,
    smsSender: createHttpSmsSender(settings.SMS_GATEWAY_URL, {
      successPattern: settings.SMS_SUCCESS_PATTERN,
    }),
    ratesFeed: settings.RATES_FEED_URL ? createHttpRatesFeed(settings.RATES_FEED_URL) : null,
    mailer: settings.SMTP_URL ? createSmtpMailer(settings.SMTP_URL, settings.OPERATOR_EMAIL) : null,
  };
  await runServer(await buildServer(services), services);
  process.exit(0);
} catch (error) {
  console.error(`Troyline cannot run:\n${describeError(error)}`);
  process.exit(1);
}
