import { expect, test } from '@playwright/test';
import { clickButton, findControl, openPreview, pickValue } from '../support/previewPage';
import { getTaskTitle } from '../support/taskTitles';
import { completeOnboarding } from './support/completeOnboarding';
import { findRow, findText } from './support/screenLocators';

const FINISHED_TASK_IDS = [
  'confirm-deros',
  'complete-outbound-levy-brief',
  'get-outbound-orders',
  'read-notice-terms',
];

async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await findControl(page, 'textbox', label).fill(value);
  }
}

async function expectTimeline(page, datesByLabel) {
  for (const [label, date] of Object.entries(datesByLabel)) {
    await expect(findText(page, `${date}${label}`)).toBeVisible();
  }
}

async function startLetter(page, title) {
  await clickButton(page, 'Back');
  await findRow(page, title).click();
}

test('an Army family leaves on 40 days’ notice with a lease, internet, gym and car', async ({ page }) => {
  await test.step('the plan starts with nothing overdue', async () => {
    await openPreview(page, '/', { now: '2027-05-28T09:00+02:00' });
    await completeOnboarding(page, {
      phase: 'Leaving',
      status: 'Active duty',
      date: '2027-07-07',
      answers: {
        'Which side': 'Army',
        'Any children': 'Yes',
        'Any pets': 'No',
        'A car': 'Yes',
        'on or off base': 'Off base',
      },
    });

    await expect(findControl(page, 'heading', '40 days to go')).toBeVisible();
    await expect(findText(page, 'overdue')).toHaveCount(0);
  });

  await test.step('after the catch-up review, Home leads to the lease letter', async () => {
    await findRow(page, 'Catch up in one go').click();
    for (const taskId of FINISHED_TASK_IDS) {
      await findControl(page, 'checkbox', getTaskTitle(taskId)).last().click();
    }
    await clickButton(page, 'Mark 4 tasks done');
    await findRow(page, getTaskTitle('give-standard-lease-notice')).click();
    await pickValue(page, 'Move-out date', '2027-06-30');
    await findRow(page, 'End your lease').click();

    await expect(findControl(page, 'button', 'Move-out day: Wed, June 30')).toBeVisible();
    await expect(findControl(page, 'button', 'Departure date: Wed, July 7')).toBeVisible();
  });

  await test.step('with unknown terms, the lease runs to the end of August', async () => {
    await fillFields(page, {
      Landlord: 'Müller & Söhne',
      'Landlord’s address': 'Beispielstraße 12, 67655 Kaiserslautern',
      'Contract number': 'June 1, 2024',
      'Full name': 'Alex Example',
      'Street and number': 'Musterweg 4',
      'Postal code': '66849',
      Town: 'Landstuhl',
    });
    await clickButton(page, 'Add a signer');
    await fillFields(page, { 'Signer 2': 'Jamie Example' });
    await findControl(page, 'radio', /^I don’t know/).click();
    await pickValue(page, 'Orders date', '2027-05-26');
    await clickButton(page, 'Preview letter');

    await expectTimeline(page, { 'Must arrive by': 'Thu, Jun 3', 'Lease ends': 'Tue, Aug 31' });
    await expect(findText(page, 'It’s too late to end on Jun 30.')).toBeVisible();
  });

  await test.step('a 30-day military clause ends it on the move-out day, if it is handed over', async () => {
    await clickButton(page, 'Edit letter');
    await findControl(page, 'radio', /^It has a military clause/).click();
    await findControl(page, 'radio', '30 days').click();
    await clickButton(page, 'Preview letter');

    await expectTimeline(page, { 'Must arrive by': 'Mon, May 31', 'Lease ends': 'Wed, Jun 30' });
    await expect(findText(page, 'hand-deliver it by Mon, May 31.')).toBeVisible();
    await expect(findText(page, /kündigen wir .* Militärklausel zum 30\. Juni 2027/)).toBeVisible();
  });

  await test.step('the lease letter is shared after the warning about ink, then marked as sent', async () => {
    await clickButton(page, 'Share PDF');
    await clickButton(page, 'Got it, share');
    await clickButton(page, /Yes, I sent it/);

    await expectTimeline(page, { Sent: 'Fri, May 28' });
  });

  await test.step('internet ends on the move-out day', async () => {
    await clickButton(page, 'Back');
    await clickButton(page, 'Back');
    await clickButton(page, 'Letters');
    await findRow(page, 'Cancel internet').click();
    await fillFields(page, {
      Provider: 'Musternetz GmbH',
      'Their address': 'Postfach 10, 53171 Bonn',
      'Contract number': '2048',
    });
    await findControl(page, 'radio', 'United States').click();
    await clickButton(page, 'Preview letter');

    await expectTimeline(page, { 'Must arrive by': 'Mon, May 31', 'Contract ends': 'Wed, Jun 30' });
  });

  await test.step('the gym runs to the end of its term and is asked for goodwill', async () => {
    await startLetter(page, 'Cancel your gym');
    await fillFields(page, {
      Gym: 'Beispiel Fitness GmbH',
      'Their address': 'Beispielweg 1, 66849 Landstuhl',
      'Contract number': '5120',
    });
    await findControl(page, 'radio', /^Still in its minimum term/).click();
    await pickValue(page, 'Last day of the term', '2027-09-30');
    await clickButton(page, 'Preview letter');

    await expectTimeline(page, {
      'Mail it by': 'Sun, Jun 20',
      'Must arrive by': 'Wed, Jun 30',
      'Contract ends': 'Thu, Sep 30',
    });
    await expect(findText(page, 'aus Kulanz')).toBeVisible();
  });

  await test.step('the car insurance letter is due on the day the car ships', async () => {
    await startLetter(page, 'Cancel car insurance');
    await fillFields(page, {
      Insurer: 'Muster Versicherung AG',
      'Their address': 'Postfach 20, 50667 Köln',
      'Policy number': 'K-417',
      'License plate': 'KL-AE 417',
    });
    await findControl(page, 'radio', 'Shipped').click();
    await pickValue(page, 'Day you hand it over', '2027-06-16');
    await pickValue(page, 'End of the policy year', '2027-12-31');
    await clickButton(page, 'Preview letter');

    await expectTimeline(page, {
      'Mail it by': 'Wed, Jun 16',
      'Must arrive by': 'Tue, Nov 30',
      'Ends at latest': 'Fri, Dec 31',
    });
  });

  await test.step('on Monday, Home and Dates say to deliver the internet letter', async () => {
    await openPreview(page, '/', { now: '2027-05-31T08:00+02:00' });
    await expect(findRow(page, 'Cancel internet')).toContainText('Deliver today');
    await clickButton(page, 'Dates');
    await clickButton(page, /Cancel internet.*Last day to deliver · Today/);
    await clickButton(page, 'Mark as sent');

    await expectTimeline(page, { Sent: 'Mon, May 31', 'Contract ends': 'Wed, Jun 30' });
  });

  await test.step('14 days later, Home prompts a follow-up', async () => {
    await openPreview(page, '/', { now: '2027-06-14T08:00+02:00' });
    await findRow(page, 'Cancel internet').click();
    await clickButton(page, /Send a follow-up/);

    await expect(findText(page, 'auf unser Schreiben vom 31. Mai 2027')).toBeVisible();
  });
});
