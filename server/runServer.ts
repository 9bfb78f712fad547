import { setTimeout as sleep } from 'node:timers/promises';
import { startJobs, type JobDependencies } from './jobs/startJobs';
import type { Server } from './http/server';

const IDLE_CHECK_INTERVAL_MS = 100;
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** A keep-alive connection whose request finishes during shutdown would otherwise delay it. */
async function closeServer(server: Server): Promise<void> {
  const interval = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await server.close();
  clearInterval(interval);
}

/**
 * Listens and runs the scheduled jobs until SIGTERM or SIGINT, then gives open requests
 * `SHUTDOWN_TIMEOUT_MS` to finish. The caller must end the process, as some may still be open.
 */
export async function runServer(
  server: Server,
  dependencies: Omit<JobDependencies, 'log'>,
): Promise<void> {
  // pg-boss does not await the query that completes a job, so its error would end the process.
  process.on('unhandledRejection', (error) =>
    server.log.error({ err: error }, 'unhandled rejection'),
  );
  const jobs = await startJobs({ ...dependencies, log: server.log });
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  try {
    await server.listen({ host: '0.0.0.0', port: dependencies.settings.PORT });
    await stopSignal;
  } finally {
    const shutdown = Promise.all([closeServer(server), jobs.stop()]);
    const deadline = sleep(SHUTDOWN_TIMEOUT_MS).then(() => server.log.warn('shutdown timed out'));
    await Promise.race([shutdown, deadline]);
  }
}
