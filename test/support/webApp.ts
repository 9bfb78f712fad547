import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { startHttpServer } from './httpServer';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const DEV_WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Builds the Expo project in `projectDirectory` for the web, minified like a release. */
export async function exportWebApp(projectDirectory, { args = [], environment = {} } = {}) {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', ...args],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', ...environment },
    },
  );
}

export function serveWebApp(directory) {
  return startHttpServer(sirv(directory, { single: true }));
}

/** Gives every page of `context` the dev entry's settings, and entries in the phone's storage. */
export function prepareDevice(context, { devSettings, storedEntries }) {
  return context.addInitScript(
    ([settings, entries]) => {
      if (globalThis.origin === 'null') return;
      globalThis.troylineDevSettings = settings;
      if (globalThis.localStorage.length > 0) return;
      for (const [key, value] of Object.entries(entries)) {
        globalThis.localStorage.setItem(`troyline:${key}`, JSON.stringify({ version: 1, value }));
      }
    },
    [devSettings, storedEntries],
  );
}
