import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium';

export default defineConfig({
  testDir: 'journeys',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'build', testMatch: 'build.setup.ts', timeout: 900_000 },
    { name: 'journeys', dependencies: ['build'] },
  ],
});
