import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { clickButton, findControl, openPreview, pickValue } from '../support/previewPage';

const FIRST_USE = { samples: ['seedOutboundFamily'] };
const SAVED_LETTERS = { samples: ['seedOutboundFamily', 'seedLetters'] };
const LATE_LEASE = { samples: ['seedOutboundFamily', 'seedLateLeaseLetter'], now: '2027-05-28T09:00+02:00' };

const ROUTES_BY_STATE = {
  'first-use': ['/letters', FIRST_USE],
  list: ['/letters', SAVED_LETTERS],
  home: ['/', SAVED_LETTERS],
  'first-form': ['/letters/new/lease', FIRST_USE],
  'second-form': ['/letters/new/internet', SAVED_LETTERS],
  'defect-form': ['/letters/new/defect', SAVED_LETTERS],
  'missed-end': ['/letters/sample-lease', LATE_LEASE],
  'hand-delivery-agenda': ['/dates', LATE_LEASE],
  sent: ['/letters/sample-phone', SAVED_LETTERS],
  'follow-up-due': ['/letters/sample-internet', SAVED_LETTERS],
  'follow-up': ['/letters/follow-up/sample-internet', SAVED_LETTERS],
  confirmed: ['/letters/sample-gym', SAVED_LETTERS],
  retired: ['/letters/sample-retired', { samples: ['seedOutboundFamily', 'seedRetiredDraft'] }],
  'not-found': ['/letters/unknown', FIRST_USE],
};

for (const [stateName, [route, options]] of Object.entries(ROUTES_BY_STATE)) {
  test(`letters: ${stateName}`, async ({ page }) => {
    await openPreview(page, route, options);
    await captureScreen(page, `letters-${stateName}`, { isFullLength: true });
  });
}

test('letters: lease preview and sharing', async ({ page }) => {
  await openPreview(page, '/letters/sample-lease', SAVED_LETTERS);
  await captureScreen(page, 'letters-preview-german');
  await findControl(page, 'tab', 'What it says').click();
  await captureScreen(page, 'letters-preview-english');
  await clickButton(page, 'Share PDF');
  await captureScreen(page, 'letters-preview-ink-warning');
  await clickButton(page, 'Got it, share');
  await captureScreen(page, 'letters-preview-shared');
});

test('letters: failed export', async ({ page }) => {
  await openPreview(page, '/letters/sample-lease', SAVED_LETTERS);
  await page.evaluate(() => {
    globalThis.fakes.printer.writePdf = () => Promise.reject(new Error('No space left on device'));
  });
  await clickButton(page, 'Print');
  await captureScreen(page, 'letters-preview-export-failed');
});

test('letters: incomplete draft', async ({ page }) => {
  await openPreview(page, '/letters/sample-car-insurance', SAVED_LETTERS);
  await pickValue(page, 'Departure date', '2027-04-01');
  await clickButton(page, 'Preview letter');
  await captureScreen(page, 'letters-preview-incomplete');
  await clickButton(page, /Finish the form/);
  await captureScreen(page, 'letters-form-errors', { isFullLength: true });
});

test('letters: failed save', async ({ page }) => {
  await openPreview(page, '/letters/new/lease', SAVED_LETTERS);
  await page.evaluate(() => {
    globalThis.fakes.database.runTransaction = () => {
      throw new Error('database or disk is full');
    };
  });
  await page.getByLabel('Contract number').fill('0418');
  await page.getByText('This draft isn’t saved.').waitFor();
  await captureScreen(page, 'letters-save-failed');
});
