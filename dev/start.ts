import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { connectDatabase } from '../server/database/connect';
import { migrateDatabase } from '../server/database/migrate';
import { runServer } from '../server/runServer';
import { SettingsError } from '../server/settings';
import {
  DatabaseSetupError,
  createDatabaseIfMissing,
  getDevDatabaseUrl,
} from './database/localServer';
import { markDevDatabase } from './database/markDevDatabase';
import { createOffsetClock } from './devApi';
import { startExpo, verifyExpoLogin } from './expoCli';
import { fillSampleData } from './sample/fillSampleData';
import { createSampleFeed } from './sample/sampleMarket';
import { buildDevServer } from './server/buildDevServer';
import { readClockOffsetMs, readDevSettings } from './server/devSettings';
import { findLanAddress } from './server/findLanAddress';

const PINO_WARN_LEVEL = 40;

const IPHONE_LOGIN_HINT = `Expo Go on an iPhone needs internet and an Expo account: run "npx expo login", sign in to
Expo Go with the same account, and start again. Android and browsers need neither.
`;

/** Request lines would scroll Expo's QR code out of sight. */
function printWarnings(line: string): void {
  if ((JSON.parse(line) as { level: number }).level >= PINO_WARN_LEVEL) process.stderr.write(line);
}

async function runDevEnvironment(): Promise<void> {
  const { values: options } = parseArgs({ options: { adopt: { type: 'boolean' } } });
  const clockOffsetMs = readClockOffsetMs();
  const clock = createOffsetClock(clockOffsetMs);
  const address = findLanAddress();
  const port = process.env.PORT ?? String(await getPort({ port: 3000 }));
  const settings = readDevSettings({
    PORT: port,
    PUBLIC_URL: `http://${address}:${port}`,
    DATABASE_URL: getDevDatabaseUrl(),
    ...process.env,
  });

  await createDatabaseIfMissing(settings.DATABASE_URL);
  const db = connectDatabase(settings.DATABASE_URL);
  await markDevDatabase(db, options);
  await migrateDatabase(db);
  const isSampleData = await fillSampleData(db, clock.now());

  const isLoginVerified = await verifyExpoLogin();
  const appPort = await getPort({ port: 8081 });
  const server = await buildDevServer({ settings, db, clock, logStream: { write: printWarnings } });
  server.addHook('onListen', (done) => {
    console.log(`
Troyline is starting, on ${isSampleData ? 'sample data' : 'the data in DATABASE_URL'}.
  Browser          http://localhost:${appPort}
  Phone's browser  http://${address}:${appPort}
  Expo Go          exp://${address}:${appPort}
  API              http://localhost:${settings.PORT}
`);
    if (!isLoginVerified) console.log(IPHONE_LOGIN_HINT);
    const appSettings = { apiPort: settings.PORT, clockOffsetMs, isSampleData };
    startExpo({ port: appPort, isLoginVerified, appSettings });
    done();
  });

  const ratesFeed = isSampleData ? createSampleFeed(clock) : null;
  await runServer(server, { settings, db, clock, ratesFeed, mailer: null });
}

try {
  await runDevEnvironment();
  process.exit(0);
} catch (error) {
  const isExplained = error instanceof DatabaseSetupError || error instanceof SettingsError;
  console.error(isExplained ? error.message : error);
  process.exit(1);
}
