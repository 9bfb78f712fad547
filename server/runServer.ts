import { startJobs, type JobDependencies } from './jobs/startJobs';
import type { Server } from './http/server';

const IDLE_CHECK_INTERVAL_MS = 100;

/** A keep-alive connection whose request finishes during shutdown would otherwise delay it. */
async function closeServer(server: Server): Promise<void> {
  const interval = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await server.close();
  clearInterval(interval);
}

/** Listens and runs the scheduled jobs until SIGTERM or SIGINT, then finishes open requests. */
export async function runServer(
  server: Server,
  dependencies: Omit<JobDependencies, 'log'>,
): Promise<void> {
  const jobs = await startJobs({ ...dependencies, log: server.log });
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  try {
    await server.listen({ host: '0.0.0.0', port: dependencies.settings.PORT });
    await stopSignal;
  } finally {
    await Promise.all([closeServer(server), jobs.stop()]);
  }
}
