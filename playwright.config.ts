import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

const PHONE = { viewport: { width: 390, height: 844 } };
const TABLET = { viewport: { width: 1180, height: 820 } };

// The headless shell, where it is installed, starts pages faster than the full browser.
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

const chromiumPath =
  process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
if (!chromiumPath) throw new Error('Chromium is not on PATH; install it, or set CHROMIUM_PATH to its executable');

export default defineConfig({
  testDir: 'e2e',
  // Scenario routes change the state of the one dev server, so tests run in sequence.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-gpu', '--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    { name: 'phone', grepInvert: /screenshot:/, use: PHONE },
    { name: 'tablet', grep: /acceptance \d+:|tablet:/, use: TABLET },
    { name: 'screenshots-phone', grep: /screenshot:/, use: { ...PHONE, deviceScaleFactor: 1.5 } },
    { name: 'screenshots-tablet', grep: /screenshot:/, use: TABLET },
  ],
  webServer: [
    {
      name: 'server',
      command: 'npm run build:dev && npm run start:browser-test',
      cwd: 'server',
      url: `${API_URL}/health`,
      env: { PORT: String(API_PORT), LOG_LEVEL: 'warn', RATE_LIMIT_PER_MINUTE: '0' },
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
    {
      name: 'app',
      command: 'npx expo export --platform web && npx sirv dist --single --dev --quiet',
      cwd: 'dev',
      url: APP_URL,
      env: {
        HOST: '127.0.0.1',
        PORT: String(APP_PORT),
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      reuseExistingServer: !process.env.CI,
      timeout: 900_000,
    },
  ],
});
