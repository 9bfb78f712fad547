import { systemClock } from '@troyline/domain/clock';
import { runOperator } from './runOperator';

// `npm run` changes to the project's root, and keeps the operator's own directory in INIT_CWD.
const { npm_lifecycle_event: scriptName, INIT_CWD: npmDirectory } = process.env;

process.exitCode = await runOperator(process.argv.slice(2), {
  environment: process.env,
  workingDirectory: scriptName === 'operator' && npmDirectory ? npmDirectory : process.cwd(),
  clock: systemClock,
  stdout: process.stdout,
  stderr: process.stderr,
});
