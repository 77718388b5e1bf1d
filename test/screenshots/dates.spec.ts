import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { clickButton, findControl, openPreview, pickValue } from '../support/previewPage';

const samples = ['seedIncomingFamily', 'seedAppointments', 'seedGrantedNotifications'];
const deniedSamples = [...samples, 'seedDeniedNotifications'];

test('dates: agenda and appointment', async ({ page }) => {
  await openPreview(page, '/dates', { samples });
  await captureScreen(page, 'dates-agenda', { isFullLength: true });
  await findControl(page, 'tab', 'Past').click();
  await captureScreen(page, 'dates-past');
  await findControl(page, 'tab', 'Upcoming').click();
  await clickButton(page, /^Call with the Housing Office/);
  await captureScreen(page, 'dates-appointment');
  await clickButton(page, 'Delete appointment');
  await captureScreen(page, 'dates-deleted');
});

test('dates: overdue deadline, claims and letters', async ({ page }) => {
  await openPreview(page, '/dates', { samples: ['seedArrivedCivilian', 'seedTqsaStay', 'seedLetters'] });
  await captureScreen(page, 'dates-overdue', { isFullLength: true });
});

test('dates: empty state and form', async ({ page }) => {
  await openPreview(page, '/dates', { samples: ['seedSettledNafEmployee'] });
  await captureScreen(page, 'dates-empty');
  await clickButton(page, 'Add appointment');
  await clickButton(page, 'Save');
  await captureScreen(page, 'dates-form-errors');
  await findControl(page, 'textbox', 'Title').fill('Lease review');
  await pickValue(page, 'Date', '2027-05-31');
  await findControl(page, 'textbox', 'Place').fill('housing');
  await page
    .getByRole('button', { name: /Housing Office/ })
    .first()
    .waitFor();
  await captureScreen(page, 'dates-form-place', { isFullLength: true });
});

test('dates: not found', async ({ page }) => {
  await openPreview(page, '/dates/unknown', { samples });
  await captureScreen(page, 'dates-not-found');
});

test.describe('in Texas', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('dates: time zones, with notifications denied', async ({ page }) => {
    await openPreview(page, '/', { samples: deniedSamples });
    await captureScreen(page, 'dates-home-denied', { isFullLength: true });
    await clickButton(page, /^Vet: pet health certificate/);
    await captureScreen(page, 'dates-appointment-texas');
    await clickButton(page, 'Edit');
    await captureScreen(page, 'dates-form-texas', { isFullLength: true });
  });
});

for (const [stateName, stateSamples] of Object.entries({ granted: samples, denied: deniedSamples })) {
  test(`reminder settings: ${stateName}`, async ({ page }) => {
    await openPreview(page, '/settings', { samples: stateSamples });
    await captureScreen(page, `dates-settings-${stateName}`, { isFullLength: true });
  });
}
