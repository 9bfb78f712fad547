import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { DEV_ENVIRONMENT } from '../../dev/server/devSettings';
import { ROOT_DIRECTORY } from './webApp';

/** Runs `npm run <args>` in the repository, and resolves to its output. */
export function runNpmScript(args, environment = {}) {
  return promisify(execFile)('npm', ['run', '--silent', args[0], '--', ...args.slice(1)], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', ...environment },
  });
}

/** Starts a built server as its own process, and resolves once it listens. */
export function startProductionServer(buildDirectory, environment) {
  const child = spawn(process.execPath, [path.join(buildDirectory, 'main.mjs')], {
    cwd: ROOT_DIRECTORY,
    env: { ...DEV_ENVIRONMENT, PORT: '0', PUBLIC_URL: 'http://troyline.test', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logLines = [];
  const sendSignal = (signal) => child.kill(signal);

  /** Resolves to the exit code. */
  async function stop(signal = 'SIGKILL') {
    sendSignal(signal);
    return (await exited)[0];
  }

  return new Promise((resolve, reject) => {
    exited.then(([exitCode]) => reject(new Error(`the server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const [url] = line.match(/http:\/\/127\.0\.0\.1:\d+/) ?? [];
      if (url && line.includes('listening'))
        resolve({ url, pid: child.pid, logLines, sendSignal, stop });
    });
  });
}
