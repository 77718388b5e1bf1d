import { expect, test } from '@playwright/test';
import { clickTab, findControl, openPreview } from '../support/previewPage';
import { getTaskTitle } from '../support/taskTitles';
import { completeOnboarding } from './support/completeOnboarding';

test('a check-off after onboarding survives a reload', async ({ page }) => {
  await openPreview(page, '/');
  await completeOnboarding(page, {
    phase: 'Moving here',
    status: 'Active duty',
    date: '2027-12-01',
    answers: { 'Which side': 'Army' },
  });
  await clickTab(page, 'Checklist');
  const checkbox = findControl(page, 'checkbox', getTaskTitle('complete-levy-brief'));
  await checkbox.click();
  await expect(checkbox).toBeChecked();

  await page.reload();

  await expect(checkbox).toBeChecked();
});
