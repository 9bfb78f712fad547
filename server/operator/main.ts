import { systemClock } from '@troyline/domain/clock';
import { runOperator } from './runOperator';

/** A reader such as `head` may close its pipe early. The command still runs to its end. */
function ignoreClosedPipe(error: NodeJS.ErrnoException): void {
  if (error.code !== 'EPIPE') throw error;
}
process.stdout.on('error', ignoreClosedPipe);
process.stderr.on('error', ignoreClosedPipe);

// `npm run` changes to the project's root, and keeps the operator's own directory in INIT_CWD.
const { npm_lifecycle_event: scriptName, INIT_CWD: npmDirectory } = process.env;

process.exitCode = await runOperator(process.argv.slice(2), {
  environment: process.env,
  workingDirectory: scriptName === 'operator' && npmDirectory ? npmDirectory : process.cwd(),
  clock: systemClock,
  stdout: process.stdout,
  stderr: process.stderr,
});
