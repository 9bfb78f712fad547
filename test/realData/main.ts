import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const [directory] = process.argv.slice(2);
if (!directory || !existsSync(directory)) {
  console.error(
    'Usage: npm run check:real-data -- DIRECTORY\ndocs/architecture.md lists the files that it must hold.',
  );
  process.exit(2);
}

const { status } = spawnSync(
  'playwright',
  ['test', '--config', 'test/playwright.config.ts', '--project', 'real-data'],
  {
    stdio: 'inherit',
    env: { ...process.env, REAL_DATA_DIRECTORY: path.resolve(directory) },
  },
);
process.exit(status ?? 1);
