import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { clickButton, clickTab, findControl, openPreview, pickValue } from '../support/previewPage';

test('checklist', async ({ page }) => {
  await openPreview(page, '/checklist', { samples: ['seedIncomingFamily'] });
  await captureScreen(page, 'checklist-all');
  await findControl(page, 'tab', 'Mine').click();
  await captureScreen(page, 'checklist-mine');
  await findControl(page, 'tab', 'Open').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'checklist-open-undo');
});

test('checklist a week after landing', async ({ page }) => {
  await openPreview(page, '/checklist', { samples: ['seedArrivedCivilian'] });
  await captureScreen(page, 'checklist-late-start', { isFullLength: true });
  await clickTab(page, 'Home');
  await clickButton(page, /^Catch up/);
  await findControl(page, 'button', 'Select all').first().click();
  await captureScreen(page, 'checklist-catch-up');
});

test('finished checklist', async ({ page }) => {
  await openPreview(page, '/checklist', { samples: ['seedSettledNafEmployee', 'seedAllTasksDone'] });
  await captureScreen(page, 'checklist-all-done');
  await findControl(page, 'tab', 'Open').click();
  await captureScreen(page, 'checklist-empty');
});

test('deadline task', async ({ page }) => {
  await openPreview(page, '/tasks/start-housing-allowance', { samples: ['seedArrivedCivilian'] });
  await captureScreen(page, 'task-without-date');
  await pickValue(page, 'Move-in date', '2027-03-01');
  await captureScreen(page, 'task-deadline');
});

test('blocked task', async ({ page }) => {
  await openPreview(page, '/tasks/get-pet-health-certificate', { samples: ['seedShortNoticeFamily'] });
  await captureScreen(page, 'task-not-before', { isFullLength: true });
  await clickButton(page, 'Mark done');
  await captureScreen(page, 'task-blocked-warning');
  await clickButton(page, 'Mark done anyway');
  await captureScreen(page, 'task-done');
});

test('custom task', async ({ page }) => {
  await openPreview(page, '/checklist', { samples: ['seedIncomingFamily'] });
  await clickButton(page, 'Add a task');
  await pickValue(page, 'Due date', '2027-05-27');
  await clickButton(page, 'Save');
  await captureScreen(page, 'task-form-error');
  await findControl(page, 'textbox', 'Task').fill('Ask about the Kraftfahrzeughaftpflichtversicherung');
  await clickButton(page, 'Close');
  await captureScreen(page, 'task-form-discard');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Save');
  await clickButton(page, /^Ask about the Kraft/);
  await captureScreen(page, 'task-custom');
});
