import { execFile, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import type { DevAppSettings } from './devApi';
import { findLanAddress } from './server/findLanAddress';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const LOGIN_TIMEOUT_MS = 10_000;

/** Whether the CLI is logged in and Expo's server confirms it. Without a login, nothing is sent. */
export function verifyExpoLogin(): Promise<boolean> {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'whoami'], {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
    timeout: LOGIN_TIMEOUT_MS,
    // The CLI exits with code 0 on SIGTERM, which would read as a verified login.
    killSignal: 'SIGKILL',
  }).then(
    () => true,
    () => false,
  );
}

interface ExpoOptions {
  port: number;
  isLoginVerified: boolean;
  appSettings: DevAppSettings;
}

export function startExpo({ port, isLoginVerified, appSettings }: ExpoOptions): void {
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--go', '--port', String(port)], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    env: {
      // Offline, the CLI omits the login that Expo Go on an iPhone requires. Online, it fails every
      // phone's manifest request if it has a login that it cannot verify.
      EXPO_OFFLINE: isLoginVerified ? '0' : '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: findLanAddress(),
      ...process.env,
      EXPO_PUBLIC_DEV_SETTINGS: JSON.stringify(appSettings),
    },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode));
  process.on('exit', () => expo.kill());
}
