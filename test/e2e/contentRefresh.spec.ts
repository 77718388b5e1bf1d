import { expect, test } from '@playwright/test';
import { DEFAULT_BUNDLE_FILE, readBundleFile } from '../../relay/src/readBundleFile';
import { clickButton, openPreview } from '../support/previewPage';
import { startRelay } from '../support/startRelay';

let relay;

test.beforeEach(async () => {
  relay = await startRelay({ contentBundle: { ...readBundleFile(DEFAULT_BUNDLE_FILE), version: 9000 } });
});

test.afterEach(() => relay.stopRelay());

test('downloads a newer bundle from the relay and keeps it after a restart', async ({ page }) => {
  await openPreview(page, `/settings?relay=${relay.url}`, { samples: ['seedIncomingFamily'] });
  await clickButton(page, /Check for updates/);
  await page.getByText('Version 9000').waitFor();

  await openPreview(page, '/settings');

  await expect(page.getByText('Version 9000')).toBeVisible();
});
