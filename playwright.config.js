const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/lib/browser');

const port = process.env.PORT ?? '8090';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'tests/browser',
  testMatch: '**/*.spec.js',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  webServer: { command: 'node scripts/serve.js', url: baseURL, env: { PORT: port } },
});
