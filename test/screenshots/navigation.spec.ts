import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { clickButton, openPreview } from '../support/previewPage';

const samples = ['seedIncomingFamily'];

test('More and Settings', async ({ page }) => {
  await openPreview(page, '/more', { samples });
  await captureScreen(page, 'more');
  await clickButton(page, /^Settings/);
  await captureScreen(page, 'settings', { isFullLength: true });
  await clickButton(page, /^Your move/);
  await captureScreen(page, 'settings-move');
  await clickButton(page, 'Close');
  await clickButton(page, /^Your household/);
  await captureScreen(page, 'settings-household');
});

test('unknown route', async ({ page }) => {
  await openPreview(page, '/absent', { samples });
  await captureScreen(page, 'not-found');
});

test('error boundary', async ({ page }) => {
  await openPreview(page, '/more', { samples });
  await page.evaluate(() => {
    globalThis.fakes.clock.timeZoneName = 'Invalid/Zone';
    globalThis.fakes.appLifecycle.setForeground(true);
  });
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'error');
});
