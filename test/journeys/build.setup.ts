import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { DEV_WEB_DIRECTORY, exportWebApp } from '../support/webApp';

test('the dev entry builds for the web', async () => {
  await exportWebApp(path.dirname(DEV_WEB_DIRECTORY));
  expect(existsSync(path.join(DEV_WEB_DIRECTORY, 'index.html'))).toBe(true);
});
