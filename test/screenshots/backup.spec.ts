import { readFileSync } from 'node:fs';
import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { clickButton, openPreview } from '../support/previewPage';

const BACKUP_BYTES = readFileSync('test/fixtures/schema-7-format-1.zip');
const samples = ['seedEveryRecord'];

async function chooseFile(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a backup file');
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

test('backup: settings', async ({ page }) => {
  await openPreview(page, '/settings', { samples });
  await captureScreen(page, 'backup-settings', { isFullLength: true });
  await clickButton(page, /Delete all data/);
  await captureScreen(page, 'backup-delete-all');
  await clickButton(page, 'Cancel');
  await clickButton(page, /Save a backup/);
  await page.getByText('Not yet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'backup-shared');
  await clickButton(page, 'Yes, it’s saved');
  await page.evaluate(() => void (globalThis.fakes.shareSheet.shareFile = () => new Promise(() => {})));
  await clickButton(page, /Save a backup/);
  await captureScreen(page, 'backup-saving');
});

test('backup: suggestion', async ({ page }) => {
  await openPreview(page, '/money?section=receipts', { samples: ['seedArrivedCivilian', 'seedTqsaStay'] });
  await page.getByText('Save a backup').scrollIntoViewIfNeeded();
  await captureScreen(page, 'backup-suggestion');
});

test('backup: restore', async ({ page }) => {
  await openPreview(page, '/restore', { samples });
  await captureScreen(page, 'restore-start');
  await chooseFile(page, Buffer.from('not a backup'));
  await captureScreen(page, 'restore-foreign');
  await chooseFile(page, BACKUP_BYTES.subarray(0, 1000));
  await captureScreen(page, 'restore-truncated');
  await chooseFile(page, BACKUP_BYTES);
  await captureScreen(page, 'restore-contents');
  await clickButton(page, 'Restore this backup');
  await captureScreen(page, 'restore-confirm');
  await page.evaluate(() => void (globalThis.fakes.fileStore.isDiskFull = true));
  await clickButton(page, 'Replace everything');
  await captureScreen(page, 'restore-disk-full');

  await page.evaluate(() => {
    globalThis.fakes.fileStore.isDiskFull = false;
    const resumed = new Promise((resolve) => (globalThis.resumeRestore = resolve));
    globalThis.fakes.notificationScheduler.clearReminders = () => resumed;
  });
  await clickButton(page, 'Restore this backup');
  await clickButton(page, 'Replace everything');
  await captureScreen(page, 'restore-progress');
  await page.evaluate(() => globalThis.resumeRestore());
  await captureScreen(page, 'restore-done');
  await clickButton(page, 'Continue');
  await page.getByText('Guten Morgen').waitFor();
});

for (const [stateName, sample] of [
  ['unreadable', 'seedUnreadableDatabase'],
  ['newer', 'seedNewerDatabase'],
]) {
  test(`backup: recovery, ${stateName}`, async ({ page }) => {
    await openPreview(page, '/', { samples: [sample] });
    await captureScreen(page, `recovery-${stateName}`, { isFullLength: true });
  });
}

test('backup: recovery, disk full and an interrupted wipe', async ({ page }) => {
  await openPreview(page, '/', { samples: ['seedNewerDatabase'] });
  await page.evaluate(() => {
    const { database, databaseFile, notificationScheduler } = globalThis.fakes;
    database.selectRows = databaseFile.deleteFile = () => {
      throw new Error('database or disk is full');
    };
    const resumed = new Promise((resolve) => (globalThis.resumeWipe = resolve));
    notificationScheduler.clearReminders = () => resumed;
  });
  await clickButton(page, 'Try again');
  await captureScreen(page, 'recovery-disk-full', { isFullLength: true });
  await clickButton(page, /Delete all data/);
  await clickButton(page, 'Delete everything');
  await captureScreen(page, 'recovery-busy');
  await page.evaluate(() => globalThis.resumeWipe());
  await page.getByText('That didn’t finish').waitFor();
  await captureScreen(page, 'recovery-change-failed', { isFullLength: true });
});

for (const pageName of ['privacy', 'about']) {
  test(`backup: ${pageName}`, async ({ page }) => {
    await openPreview(page, `/settings/${pageName}`, { samples });
    await captureScreen(page, `settings-${pageName}`, { isFullLength: true });
  });
}
