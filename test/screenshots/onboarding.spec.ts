import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { clickButton, findControl, openPreview, pickValue } from '../support/previewPage';

test('onboarding steps', async ({ page }) => {
  await openPreview(page, '/');
  await captureScreen(page, 'onboarding-0-welcome');
  await clickButton(page, 'Get started');
  await captureScreen(page, 'onboarding-1-phase');
  await findControl(page, 'radio', /^Moving here/).click();
  await clickButton(page, 'Continue');
  await findControl(page, 'radio', /^Active duty/).click();
  await captureScreen(page, 'onboarding-2-status');
  await clickButton(page, 'Continue');
  await pickValue(page, 'Arrival date', '2027-06-15');
  await captureScreen(page, 'onboarding-3-date');
  await clickButton(page, 'Continue');
  await findControl(page, 'radio', 'Air Force').click();
  await captureScreen(page, 'onboarding-4-household');
  await clickButton(page, 'Continue');
  await captureScreen(page, 'onboarding-5-reminders');
});
