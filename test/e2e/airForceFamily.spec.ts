import { expect, test } from '@playwright/test';
import { clickButton, clickTab, findControl, openPreview, pickValue } from '../support/previewPage';
import { startRelay } from '../support/startRelay';
import { HOST_IDENTITY, JOINER_IDENTITY } from '../support/teamUpPage';
import { completeOnboarding } from './support/completeOnboarding';
import { pairPages } from './support/pairPages';
import { findText } from './support/screenLocators';

/*
 * Two adults and children aged 13 and 8 get 100% + 35% + 25% = 160% of the $228 lodging and $126 meals rates:
 * lodging up to $364.80 a night, and $201.60 for meals. A kitchen halves the meals amount to $100.80, except on
 * the first and the last day. From night 31 the room costs €350, which is $385 at 1.10 and exceeds the ceiling.
 */
const CLAIMS = {
  1: { billAmount: '1890', currency: 'Dollars', expectedAmount: '$2,998.80' }, // 1,890 + 201.60 + 9 × 100.80
  2: { billAmount: '1890', currency: 'Dollars', expectedAmount: '$2,898.00' }, // 1,890 + 10 × 100.80
  3: { billAmount: '1890', currency: 'Dollars', expectedAmount: '$2,898.00' },
  4: { billAmount: '3.500,00', currency: 'Euros', expectedAmount: '$4,656.00' }, // 10 × (364.80 + 100.80)
  5: { billAmount: '350', currency: 'Euros', expectedAmount: '$566.40' }, // 364.80 + 201.60
};

let relay;

test.beforeEach(async () => {
  relay = await startRelay();
});
test.afterEach(() => relay.stopRelay());

function openOnDate(page, date, route = '/') {
  return openPreview(page, route, { now: `${date}T15:00+02:00` });
}

function findTaskRow(page, title) {
  return page.getByRole('button', { name: title });
}

async function setOccupantCount(page, ageBand, occupantCount) {
  const incrementButton = findControl(page, 'button', `${ageBand}: one more`);
  const initialCount = Number(await incrementButton.locator('..').textContent());
  for (let count = initialCount; count < occupantCount; count++) await incrementButton.click();
}

async function fileClaim(page, claimNumber) {
  const { billAmount, currency, expectedAmount } = CLAIMS[claimNumber];
  await clickButton(page, new RegExp(`^TLA claim ${claimNumber} is ready`));
  await clickButton(page, /Add the hotel bill/);
  await findControl(page, 'textbox', 'Amount').fill(billAmount);
  await findControl(page, 'radio', currency).click();
  await clickButton(page, 'Save');
  await expect(findText(page, expectedAmount, { exact: true })).toBeVisible();
  await clickButton(page, 'Mark filed');
  await clickButton(page, 'Back');
}

test('an Air Force family pairs, files TLA claims for 41 nights and settles', async ({
  page: spousePage,
  browser,
}) => {
  const sponsorPage = await browser.newPage();
  const pages = [spousePage, sponsorPage];

  await test.step('the spouse starts 35 days before arrival and catches up', async () => {
    await Promise.all(pages.map((page) => openOnDate(page, '2027-05-23', `/?relay=${relay.url}`)));
    await completeOnboarding(spousePage, {
      phase: 'Moving here',
      status: 'Active duty',
      date: '2027-06-27',
      answers: { 'Which side': 'Air Force', children: 'Yes', pets: 'Yes', 'on or off base': 'Off base' },
    });
    await expect(findControl(spousePage, 'heading', '35 days to go')).toBeVisible();
    await clickButton(spousePage, /^Catch up in one go/);
    await findControl(spousePage, 'button', 'Select all').first().click();
    await findControl(spousePage, 'button', 'Select all').last().click();
    await clickButton(spousePage, /^Mark \d+ tasks done/);
    await clickTab(spousePage, 'Checklist');
    await expect(findTaskRow(spousePage, 'Register your children for school')).toContainText('May 28');
    await expect(findTaskRow(spousePage, 'Get the EU pet health certificate')).toContainText(
      'Jun 20 · Not before Jun 18',
    );
  });

  await test.step('the sponsor joins without onboarding and checks off a task', async () => {
    await pairPages(spousePage, sponsorPage, {
      hostIdentity: { ...HOST_IDENTITY, roleLabel: 'No, my partner is' },
      joinerIdentity: { ...JOINER_IDENTITY, roleLabel: 'Yes, I am' },
    });
    await expect(findControl(sponsorPage, 'heading', '35 days to go')).toBeVisible();
    await expect(findTaskRow(sponsorPage, 'Get tourist passports')).toContainText('Alex is done');
    await clickTab(spousePage, 'Checklist');
    await expect(findTaskRow(spousePage, 'Get tourist passports')).toContainText('Still open for Sam');
    await findControl(sponsorPage, 'checkbox', 'Get tourist passports').click();
    await expect(findTaskRow(spousePage, 'Get tourist passports')).not.toContainText('Still open for Sam');
  });

  await test.step('the spouse adds the stay on arrival day', async () => {
    await openOnDate(spousePage, '2027-06-27');
    await expect(findControl(spousePage, 'heading', 'Arrival day')).toBeVisible();
    await clickButton(spousePage, 'Receipts');
    await clickButton(spousePage, 'Add your hotel stay');
    await setOccupantCount(spousePage, 'Age 12 or over', 3);
    await setOccupantCount(spousePage, 'Under 12', 1);
    await findControl(spousePage, 'switch', 'Full kitchen').click();
    await spousePage.getByLabel('Lodging rate').fill('228');
    await spousePage.getByLabel('Meals rate').fill('126');
    await spousePage.getByLabel('Dollars for one euro').fill('1,10');
    await clickButton(spousePage, 'Save');
    await expect(findControl(spousePage, 'button', /^TLA claim 1 · Jun 27 – Jul 6/)).toContainText('$201.60');
  });

  await test.step('claim 1 is ready after ten nights', async () => {
    await openOnDate(spousePage, '2027-07-07');
    await fileClaim(spousePage, 1);
  });

  await test.step('Home warns of the 30-night limit, and the spouse enters the extension', async () => {
    await openOnDate(spousePage, '2027-07-20');
    await fileClaim(spousePage, 2);
    await clickButton(spousePage, /^Your last covered night is Mon, Jul 26/);
    await pickValue(spousePage, 'Check-out', '2027-08-07');
    await spousePage.getByLabel('Nights approved').fill('41');
    await clickButton(spousePage, 'Save');
    await expect(findControl(spousePage, 'button', /^Night 24 of 41/)).toBeVisible();
  });

  await test.step('the sponsor enters the move-in date', async () => {
    await openOnDate(sponsorPage, '2027-08-07', '/tasks/start-housing-allowance');
    await pickValue(sponsorPage, 'Move-in date', '2027-08-07');
    await expect(sponsorPage.getByText('Fri, Nov 5')).toBeVisible();
  });

  await test.step('the spouse files the last three claims on move-in day', async () => {
    await openOnDate(spousePage, '2027-08-07');
    for (const claimNumber of [3, 4, 5]) await fileClaim(spousePage, claimNumber);
    await clickButton(spousePage, 'Receipts');
    await clickButton(spousePage, 'Stays and claims');
    await expect(findControl(spousePage, 'button', /^TLA claim/)).toHaveText([
      /Jun 27 – Jul 6\s\$2,998\.80.*Filed/,
      /Jul 7 – Jul 16\s\$2,898\.00.*Filed/,
      /Jul 17 – Jul 26\s\$2,898\.00.*Filed/,
      /Jul 27 – Aug 5\s\$4,656\.00.*Filed/,
      /Aug 6\s\$566\.40.*Filed/,
    ]);
    await clickButton(spousePage, 'Back');
  });

  await test.step('switching to settled changes both phones and keeps the open deadlines', async () => {
    await clickTab(spousePage, 'More');
    await clickButton(spousePage, /^Settings/);
    await clickButton(spousePage, /^Your move/);
    await findControl(spousePage, 'radio', 'Living here').click();
    await clickButton(spousePage, 'Save');
    for (const page of pages) {
      await clickButton(page, 'Back');
      await clickTab(page, 'Home');
      await expect(findControl(page, 'heading', 'At home in K‑Town')).toBeVisible();
      await clickTab(page, 'Checklist');
      await expect(findTaskRow(page, 'Start your housing allowance')).toContainText('Deadline Nov 5');
      await expect(findTaskRow(page, 'TRICARE plan')).toContainText('Deadline Sep 25');
    }
  });

  await test.step('the receipts stay on the spouse’s phone', async () => {
    await clickTab(sponsorPage, 'Home');
    await clickButton(sponsorPage, 'Receipts');
    await expect(findControl(sponsorPage, 'heading', 'Keep every receipt')).toBeVisible();
  });

  await sponsorPage.close();
});
