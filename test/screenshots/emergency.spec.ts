import { test } from '@playwright/test';
import { completeOnboarding } from '../e2e/support/completeOnboarding';
import { captureScreen } from '../support/captureScreen';
import { clickButton, openPreview } from '../support/previewPage';

test('emergency: before onboarding', async ({ page }) => {
  await openPreview(page, '/emergency');
  await captureScreen(page, 'emergency-first-use', { isFullLength: true });
  await clickButton(page, /^Add your address/);
  await clickButton(page, 'Save');
  await captureScreen(page, 'emergency-address-errors');
});

test('emergency: with an address', async ({ page }) => {
  await openPreview(page, '/emergency', { samples: ['seedIncomingFamily', 'seedEmergencyAddress'] });
  await captureScreen(page, 'emergency-default');
  await clickButton(page, 'More phrases');
  await page.getByText('Musterweg 4').scrollIntoViewIfNeeded();
  await captureScreen(page, 'emergency-phrases');
  await clickButton(page, /^Edit your address/);
  await captureScreen(page, 'emergency-address');
});

test('emergency: a household without TRICARE', async ({ page }) => {
  await openPreview(page, '/');
  await completeOnboarding(page, { phase: 'Living here', status: 'NAF employee' });
  await clickButton(page, 'Emergency numbers');
  await captureScreen(page, 'emergency-without-tricare');
  await page.getByText('Hellmut-Hartert-Straße').scrollIntoViewIfNeeded();
  await captureScreen(page, 'emergency-rooms');
});

test('emergency: DSN converter on a device that cannot dial', async ({ page }) => {
  await openPreview(page, '/emergency');
  await page.getByLabel('DSN number').fill('528-2426');
  await page.getByText('112 answers in English').scrollIntoViewIfNeeded();
  await captureScreen(page, 'emergency-dsn-unknown');
  await page.getByLabel('DSN number').fill('541-7153');
  await captureScreen(page, 'emergency-dsn');
  await page.evaluate(() => (globalThis.fakes.linkOpener.isAvailable = false));
  await clickButton(page, /^Call From a cell phone/);
  await captureScreen(page, 'emergency-cannot-dial');
});
