import { expect, test } from '@playwright/test';
import { clickButton, clickTab, findControl, openPreview, pickValue } from '../support/previewPage';
import { getTaskTitle } from '../support/taskTitles';
import { completeOnboarding } from './support/completeOnboarding';
import { findRow, findText } from './support/screenLocators';

const APPLICATION_TITLE = getTaskTitle('start-docper-application');
const HOLD_TITLE = getTaskTitle('agree-what-waits-for-approval');
const APPROVAL_TITLE = getTaskTitle('get-docper-approval');
const FLIGHTS_TITLE = getTaskTitle('book-flights-contractor');
const PAPERWORK_TASK_IDS = [
  'get-employer-move-terms',
  'get-contractor-tax-advice',
  'get-tourist-passports-contractor',
];

test('a contractor with no date and no approval learns what to do and what must wait', async ({ page }) => {
  await test.step('Home invites a date and starts with the application', async () => {
    await openPreview(page, '/', { now: '2027-02-01T09:00+01:00' });
    await completeOnboarding(page, {
      phase: 'Moving here',
      status: 'Contractor',
      answers: { 'Any children': 'No', 'Any pets': 'No' },
    });

    await expect(findRow(page, 'Add your arrival date')).toBeVisible();
    await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(APPLICATION_TITLE);
  });

  await test.step('the application says not to move or work yet', async () => {
    await findRow(page, APPLICATION_TITLE).click();

    await expect(findText(page, 'Do not move or start work in Germany yet.')).toBeVisible();
    await clickButton(page, 'Mark done');
    await clickButton(page, 'Back');
  });

  await test.step('the next task lists what to hold off on', async () => {
    await findRow(page, HOLD_TITLE).click();

    await expect(findText(page, 'a German lease, nonrefundable flights')).toBeVisible();
    await clickButton(page, 'Back');
  });

  await test.step('booking flights waits for the approval', async () => {
    await clickTab(page, 'Checklist');
    await findControl(page, 'checkbox', FLIGHTS_TITLE).click();

    await expect(findText(page, `This task waits for “${APPROVAL_TITLE}”.`)).toBeVisible();
    await clickButton(page, 'Cancel');
  });

  await test.step('the paperwork needs no approval', async () => {
    await clickTab(page, 'Home');
    for (const taskId of PAPERWORK_TASK_IDS)
      await findControl(page, 'checkbox', getTaskTitle(taskId)).click();

    await expect(findText(page, /^4 of \d+ tasks done/)).toBeVisible();
  });

  await test.step('ten weeks later, nothing is overdue and the approval is up next', async () => {
    await openPreview(page, '/', { now: '2027-04-12T09:00+02:00' });

    await expect(findRow(page, APPROVAL_TITLE)).toBeVisible();
    await expect(findText(page, 'overdue')).toHaveCount(0);
  });

  await test.step('the approval and a date give the flights a due date, 75 days before arrival', async () => {
    await findControl(page, 'checkbox', APPROVAL_TITLE).click();
    await findRow(page, 'Add your arrival date').click();
    await pickValue(page, 'Arrival date', '2027-07-15');
    await clickButton(page, 'Save');
    await expect(findControl(page, 'heading', '94 days to go')).toBeVisible();
    await clickTab(page, 'Checklist');

    await expect(findRow(page, FLIGHTS_TITLE)).toHaveText(`${FLIGHTS_TITLE}May 1`);
  });
});
