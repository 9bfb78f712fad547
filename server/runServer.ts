import { startJobs, type JobDependencies } from './jobs/startJobs';
import type { Server } from './http/server';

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
    await Promise.all([server.close(), jobs.stop()]);
  }
}
