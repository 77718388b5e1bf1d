import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { clickButton, openPreview } from '../support/previewPage';

const STATES = {
  'up-to-date': ['You’re up to date.', () => {}],
  updated: [
    'Updated.',
    () => globalThis.fakes.contentClient.publishBundle({ publishedAt: '2027-05-21T09:00:00Z' }),
  ],
  offline: [
    'Can’t connect.',
    () => void (globalThis.fakes.contentClient.response = { status: 'unreachable' }),
  ],
  failed: ['didn’t work', () => void (globalThis.fakes.contentClient.response = { status: 'failed' })],
  incompatible: [
    'app update',
    () => globalThis.fakes.contentClient.publishBundle({ version: 9000, podcasts: [] }),
  ],
  // Last, because this request never finishes.
  checking: ['Checking…', () => void (globalThis.fakes.contentClient.response = new Promise(() => {}))],
};

test('content settings: each result of a check', async ({ page }) => {
  await openPreview(page, '/settings', { samples: ['seedIncomingFamily'] });
  for (const [stateName, [expectedText, configureServer]] of Object.entries(STATES)) {
    await page.evaluate(configureServer);
    await clickButton(page, /Check for updates/);
    await page.getByText(expectedText).waitFor();
    await captureScreen(page, `content-${stateName}`, { isFullLength: true });
  }
});
