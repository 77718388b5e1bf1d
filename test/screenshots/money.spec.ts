import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { clickButton, findControl, openPreview } from '../support/previewPage';

const FULL_LENGTH = { isFullLength: true };

test('money: first use', async ({ page }) => {
  await openPreview(page, '/money', { samples: ['seedArrivedCivilian'] });
  await captureScreen(page, 'money-budget-empty');
  await clickButton(page, 'Set a spending cap');
  await captureScreen(page, 'money-spending-cap');
  await clickButton(page, 'Close');
  await clickButton(page, 'Add an expense');
  await page.getByLabel('Amount').fill('1,234');
  await clickButton(page, 'Save');
  await captureScreen(page, 'money-expense-form-error');
  await page.getByLabel('Amount').fill('1234');
  await clickButton(page, 'Save');
  await findControl(page, 'tab', 'Receipts').click();
  await captureScreen(page, 'money-receipts-empty');
});

test('money: budget', async ({ page }) => {
  await openPreview(page, '/money', { samples: ['seedArrivedCivilian', 'seedBudget'] });
  await captureScreen(page, 'money-budget', FULL_LENGTH);
});

test('money: a receipt with photos', async ({ page }) => {
  await openPreview(page, '/money?section=receipts', { samples: ['seedArrivedCivilian'] });
  await clickButton(page, 'Add a receipt');
  await captureScreen(page, 'money-receipt-form');
  await page.getByLabel('Amount').fill('507,00');
  await findControl(page, 'radio', 'Lodging').click();
  await page.getByLabel('Nights on this bill').fill('3');
  await clickButton(page, 'Choose photo');
  await page.evaluate(() => (globalThis.fakes.photoPicker.isCameraDenied = true));
  await clickButton(page, 'Take photo');
  await captureScreen(page, 'money-receipt-form-camera-denied', FULL_LENGTH);
  await clickButton(page, 'View photo 1');
  await captureScreen(page, 'money-photo-viewer');
  await clickButton(page, 'Close photo');
  await clickButton(page, 'Save');
  await captureScreen(page, 'money-receipts-without-stay');
  await clickButton(page, 'Add receipt');
  await findControl(page, 'radio', 'Lodging').click();
  await captureScreen(page, 'money-receipt-form-overlap', FULL_LENGTH);
});

test('money: a receipt that the system interrupted', async ({ page }) => {
  await openPreview(page, '/money?section=receipts', { samples: ['seedArrivedCivilian'] });
  await clickButton(page, 'Add a receipt');
  await page.getByLabel('Amount').fill('42,50');
  await clickButton(page, 'Take photo');
  await findControl(page, 'button', 'View photo 1').waitFor();
  await page.evaluate(() => (globalThis.fakes.photoPicker.pickPhoto = () => new Promise(() => {})));
  await clickButton(page, 'Take photo');
  await page.evaluate(() => globalThis.fakes.appLifecycle.setForeground(false));
  await openPreview(page, '/');
  await page.getByText('No new photo came through.').waitFor();
  await captureScreen(page, 'money-receipt-form-resumed', FULL_LENGTH);
});

test('money: export states', async ({ page }) => {
  await openPreview(page, '/money?section=receipts', { samples: ['seedArrivedCivilian', 'seedTqsaStay'] });
  await page.evaluate(() => (globalThis.fakes.fileStore.isDiskFull = true));
  await clickButton(page, 'Export receipts');
  await captureScreen(page, 'money-export-failed');
});

test('money: a deleted receipt', async ({ page }) => {
  await openPreview(page, '/forms/receipt?receiptId=deleted', { samples: ['seedArrivedCivilian'] });
  await captureScreen(page, 'money-receipt-not-found');
});
