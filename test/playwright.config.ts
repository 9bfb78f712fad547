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
    {
      name: 'real-data',
      testDir: 'realData',
      dependencies: ['build'],
      fullyParallel: false,
      timeout: 300_000,
    },
    { name: 'release', testDir: 'release', fullyParallel: false, timeout: 1_200_000 },
  ],
});
