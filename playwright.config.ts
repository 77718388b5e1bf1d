import { defineConfig } from '@playwright/test';
import { findChromium } from './test/support/findChromium';
import { LARGE_TEXT_VIEWPORT } from './test/support/previewPage';

const EXPORT_PORT = 8090;
// PREVIEW_URL selects a running preview; without it, the production export is built and served.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  fullyParallel: true,
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${EXPORT_PORT}`,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
  },
  projects: [
    { name: 'journeys', testDir: 'test/e2e' },
    { name: 'light', testDir: 'test/screenshots' },
    { name: 'dark', testDir: 'test/screenshots', use: { colorScheme: 'dark' } },
    { name: 'large-text', testDir: 'test/screenshots', use: { viewport: LARGE_TEXT_VIEWPORT } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run preview:export && npx sirv dev/preview/dist --single --quiet --host 127.0.0.1 --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
        timeout: 600_000,
      },
});
