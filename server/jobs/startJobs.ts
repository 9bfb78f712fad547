import type { Clock } from '@troyline/domain/clock';
import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import { checkPriceAges } from '../alerts/checkPriceAges';
import type { Mailer } from '../alerts/mailer';
import { reportIncidents } from '../alerts/reportIncidents';
import {
  CONNECTION_TIMEOUT_MS,
  REQUEST_TIMEOUTS,
  connectDatabase,
  type Database,
  type PoolOptions,
} from '../database/connect';
import { runExclusively } from '../database/locks';
import type { RatesFeed } from '../feed/ratesFeed';
import { refreshRates } from '../feed/refreshRates';
import type { Settings } from '../settings';
import { takeSnapshots } from '../snapshots/takeSnapshots';
import { deleteExpiredRows } from './deleteExpiredRows';

export interface JobDependencies {
  settings: Settings;
  db: Database;
  clock: Clock;
  ratesFeed: RatesFeed | null;
  mailer: Mailer | null;
  log: FastifyBaseLogger;
}

interface Trigger {
  isStartup: boolean;
}

/** A scheduled job starts up to this much earlier or later than a minute after the last one. */
const SCHEDULE_JITTER_MS = 30_000;
const STOP_TIMEOUT_MS = 5000;

/** In milliseconds. One statement of the maintenance job can scan the whole catalog. */
const MAINTENANCE_TIMEOUTS: PoolOptions = {
  idle_in_transaction_session_timeout: 60_000,
  statement_timeout: 600_000,
  checkoutTimeoutMs: 610_000,
};

/** pg-boss passes these to its own pool, which discards a connection whose query timed out. */
const QUEUE_POOL_OPTIONS = {
  max: 2,
  connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  statement_timeout: REQUEST_TIMEOUTS.statement_timeout,
  query_timeout: REQUEST_TIMEOUTS.checkoutTimeoutMs,
};

function runWithMaintenanceDatabase<Result>(
  { settings }: JobDependencies,
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = connectDatabase(settings.DATABASE_URL, MAINTENANCE_TIMEOUTS);
  return operation(db).finally(() => db.destroy());
}

async function isRefreshDue({ db, clock, settings }: JobDependencies): Promise<boolean> {
  const { lastAttemptAt } = await db.selectFrom('feedState').selectAll().executeTakeFirstOrThrow();
  const elapsedMs = clock.now().getTime() - new Date(lastAttemptAt ?? 0).getTime();
  return Math.abs(elapsedMs) >= settings.RATES_REFRESH_MINUTES * 60_000 - SCHEDULE_JITTER_MS;
}

async function runMarketJob(dependencies: JobDependencies, { isStartup }: Trigger): Promise<void> {
  const { db, clock, ratesFeed } = dependencies;
  if (ratesFeed && (isStartup || (await isRefreshDue(dependencies)))) {
    await refreshRates({ db, clock, ratesFeed });
  }
  await checkPriceAges(db, clock.now());
  await reportIncidents(dependencies, clock.now());
}

function runMaintenanceJob(dependencies: JobDependencies): Promise<void> {
  const { clock } = dependencies;
  return runWithMaintenanceDatabase(dependencies, async (db) => {
    await takeSnapshots(db, clock.now());
    await deleteExpiredRows(db, clock.now());
  });
}

/** `expireInSeconds` frees a job whose server died while running it. */
const JOBS = [
  { name: 'market', cron: '* * * * *', expireInSeconds: 120, run: runMarketJob },
  { name: 'maintenance', cron: '5 * * * *', expireInSeconds: 1800, run: runMaintenanceJob },
];

function createBoss(
  { settings, log }: JobDependencies,
  options: PgBoss.ConstructorOptions = {},
): PgBoss {
  return new PgBoss({
    connectionString: settings.DATABASE_URL,
    ...QUEUE_POOL_OPTIONS,
    ...options,
  }).on('error', (error) => log.error({ err: error }, 'job queue error'));
}

/** Creating a queue alters pg-boss's tables, which deadlocks with any concurrent use of them. */
function startBoss(db: Database, dependencies: JobDependencies): Promise<PgBoss> {
  return runExclusively(db, 'job-queues', async () => {
    const idleBoss = await createBoss(dependencies, { schedule: false, supervise: false }).start();
    for (const { name, expireInSeconds } of JOBS) {
      // A stately queue holds at most one waiting and one running job.
      await idleBoss.createQueue(name, { name, policy: 'stately', retryLimit: 0, expireInSeconds });
    }
    await idleBoss.stop({ graceful: false });
    return createBoss(dependencies).start();
  });
}

/** Runs each job at start and on its schedule, on one of the servers that share the database. */
export async function startJobs(dependencies: JobDependencies): Promise<{ stop(): Promise<void> }> {
  const { log } = dependencies;
  const boss = await runWithMaintenanceDatabase(dependencies, (db) => startBoss(db, dependencies));
  for (const { name, cron, run } of JOBS) {
    await boss.schedule(name, cron, { isStartup: false } satisfies Trigger);
    await boss.send(name, { isStartup: true } satisfies Trigger);
    await boss.work<Trigger>(name, async (jobs) => {
      for (const { data: trigger } of jobs) {
        await run(dependencies, trigger).catch((error: unknown) => {
          log.error({ err: error }, `job "${name}" failed`);
        });
      }
    });
  }
  return { stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }) };
}
