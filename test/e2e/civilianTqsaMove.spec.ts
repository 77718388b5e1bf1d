import { expect, test } from '@playwright/test';
import { SAMPLE_PHOTO_BYTES } from '../../dev/samples/support/samplePhoto';
import { clickButton, clickTab, findControl, openPreview, pickValue } from '../support/previewPage';
import { readZipEntries } from '../support/readZipEntries';
import { completeOnboarding } from './support/completeOnboarding';
import { findText } from './support/screenLocators';

// Three people 12 or over and one child at a per diem of $246, with a €42.50 dinner on every fifth day.
//
// Days   Ceiling          Euro    Night  Day with dinner  Other                              Claim
// 1-20   215% = $528.90   $1.085  $169   $215.11          1 cent remainder; day 5 is capped
// 21-30                           €300   $371.61                                             $7,225.46
// 31-60  190% = $467.40   $1.12   €300   $383.60          $8.75 laundry                      $10,374.35
// 61-65  165% = $405.90           €300   $383.60
// 66-75                           €330   $417.20, capped                                     $5,496.20

/** Day 1 is 15 June 2027. The app returns to the foreground at 19:00 German time. */
async function advanceToDay(page, dayNumber) {
  const isoTimestamp = new Date(Date.UTC(2027, 5, 14 + dayNumber, 17)).toISOString();
  await page.evaluate((timestamp) => {
    globalThis.fakes.clock.setTime(timestamp);
    globalThis.fakes.appLifecycle.setForeground(true);
  }, isoTimestamp);
}

async function logDinners(page, dayNumbers) {
  for (const dayNumber of dayNumbers) {
    await advanceToDay(page, dayNumber);
    await clickButton(page, 'Add receipt');
    await page.getByLabel('Amount').fill('42,50');
    await findControl(page, 'radio', 'Euros').click();
    await clickButton(page, 'Save');
  }
}

async function enterReceiptWithPhoto(page, kind, amount, currency) {
  await page.getByLabel('Amount').fill(amount);
  await findControl(page, 'radio', currency).click();
  await findControl(page, 'radio', kind).click();
  await clickButton(page, 'Take photo');
  await findControl(page, 'button', 'View photo 1').waitFor();
}

async function logReceiptWithPhoto(page, kind, amount, currency, nightCount = undefined) {
  await clickButton(page, 'Add receipt');
  await enterReceiptWithPhoto(page, kind, amount, currency);
  if (nightCount) await page.getByLabel('Nights on this bill').fill(nightCount);
  await clickButton(page, 'Save');
}

/** Clicks the button and returns the file that it hands to the share sheet. */
async function shareFile(page, buttonName) {
  await clickButton(page, buttonName);
  const fileHandle = await page.waitForFunction(() => globalThis.fakes.shareSheet.sharedFiles.pop());
  const { path, bytes } = await fileHandle.jsonValue();
  return { name: path.split('/').at(-1), buffer: Buffer.from(bytes) };
}

function listReminders(page) {
  return page.evaluate(() =>
    globalThis.fakes.notificationScheduler.pendingReminders.map(
      ({ localTime, body }) => `${localTime?.date} ${body}`,
    ),
  );
}

async function expectText(page, text) {
  await expect(findText(page, text).last()).toBeVisible();
}

test('a civilian family logs 75 days of TQSA, changes phones on day 58 and exports three claims', async ({
  page: oldPhone,
  browser,
}) => {
  await test.step('day 1: sets up the app and the stay', async () => {
    await openPreview(oldPhone, '/', { now: '2027-06-15T18:00+02:00' });
    await completeOnboarding(oldPhone, {
      phase: 'Moving here',
      status: 'Government civilian',
      date: '2027-06-15',
    });
    await clickTab(oldPhone, 'Money');
    await findControl(oldPhone, 'tab', 'Receipts').click();
    await clickButton(oldPhone, 'Add your hotel stay');
    await findControl(oldPhone, 'button', 'Age 12 or over: one more').click({ clickCount: 2 });
    await clickButton(oldPhone, 'Under 12: one more');
    await oldPhone.getByLabel('Lodging rate').fill('150');
    await oldPhone.getByLabel('Meals rate').fill('96');
    await clickButton(oldPhone, 'Save');

    await expectText(oldPhone, 'Day 1 of 90');
  });

  await test.step('day 5: euros count once there is an exchange rate', async () => {
    await logReceiptWithPhoto(oldPhone, 'Lodging', '3,380.01', 'Dollars', '20');
    await logDinners(oldPhone, [5]);
    await logReceiptWithPhoto(oldPhone, 'Groceries', '400', 'Dollars');
    await expectText(oldPhone, 'Plus €42.50 that isn’t in the estimate');

    await clickButton(oldPhone, /Enter an exchange rate/);
    await oldPhone.getByLabel('Dollars for one euro').fill('1,085');
    await clickButton(oldPhone, 'Save');

    await expectText(oldPhone, '$3,739.91');
  });

  await test.step('day 24: a reminder and the log warn before the ceiling drops', async () => {
    await logDinners(oldPhone, [10, 15, 20]);
    await advanceToDay(oldPhone, 21);
    await logReceiptWithPhoto(oldPhone, 'Lodging', '13.500,00', 'Euros', '45');
    await expect
      .poll(() => listReminders(oldPhone))
      .toContain(
        '2027-07-08 Your ceiling drops on Thu, Jul 15. From day 31 it’s an estimated $467.40 a day. Check that your hotel still fits.',
      );

    await advanceToDay(oldPhone, 24);

    await expectText(oldPhone, 'Your ceiling drops on Thu, Jul 15.');
  });

  await test.step('day 31: files claim 1 and gives claim 2 its own exchange rate', async () => {
    await logDinners(oldPhone, [25, 30]);
    await advanceToDay(oldPhone, 31);
    await clickButton(oldPhone, /^TQSA claim 1 is ready to file/);
    const pdf = await shareFile(oldPhone, 'Share PDF');
    expect(pdf.name).toBe('TQSA-claim-1-2027-06-15.pdf');
    expect(pdf.buffer.toString()).toContain('$7,225.46 estimated claim');
    await clickButton(oldPhone, 'Mark filed');
    await clickButton(oldPhone, 'Back');

    await clickButton(oldPhone, /^TQSA claim 2/);
    await clickButton(oldPhone, /^Rates/);
    await oldPhone.getByLabel('Dollars for one euro').fill('1.12');
    await clickButton(oldPhone, 'Save');
    await clickButton(oldPhone, 'Back');
  });

  const backupFile = await test.step('day 58: saves a backup', async () => {
    await logDinners(oldPhone, [35, 40, 45, 50, 55]);
    await logReceiptWithPhoto(oldPhone, 'Laundry', '8.75', 'Dollars');
    await advanceToDay(oldPhone, 58);
    const file = await shareFile(oldPhone, /Save a backup/);
    expect(file.name).toBe('Hallo-K-Town-backup-2027-08-11.zip');
    return file;
  });

  const newPhone = await (await browser.newContext()).newPage();

  await test.step('day 58: the new phone restores it and takes over the reminders', async () => {
    await openPreview(newPhone, '/', { now: '2027-08-11T19:00+02:00' });
    await clickButton(newPhone, /Restore/);
    const fileChooser = newPhone.waitForEvent('filechooser');
    await clickButton(newPhone, 'Choose a backup file');
    await (await fileChooser).setFiles({ ...backupFile, mimeType: 'application/zip' });
    await expectText(newPhone, /^Receipts15$/);
    await clickButton(newPhone, 'Restore this backup');
    await clickButton(newPhone, /Allow notifications/);
    await clickButton(newPhone, 'Continue');

    await expectText(newPhone, 'Day 58 of 90');

    await expect
      .poll(() => listReminders(newPhone))
      .toContain(
        '2027-08-30 Your last covered day is Sun, Sep 12. Need an extension? Ask your HR office now.',
      );
  });

  await test.step('day 61: claim 2 holds the receipts and photos of both phones', async () => {
    await clickTab(newPhone, 'Money');
    await findControl(newPhone, 'tab', 'Receipts').click();
    await logDinners(newPhone, [60]);
    await advanceToDay(newPhone, 61);
    await clickButton(newPhone, /^TQSA claim 2 is ready to file/);

    const pdf = await shareFile(newPhone, 'Share PDF');
    const zipEntries = await readZipEntries((await shareFile(newPhone, /^Share ZIP/)).buffer);

    expect(pdf.buffer.toString()).toContain('$10,374.35 estimated claim');
    expect(zipEntries['receipts.csv'].toString().match(/,Dinner,42\.50,EUR,/g)).toHaveLength(6);
    expect(zipEntries['photos/007-2027-08-08-laundry-1.jpg']).toEqual(Buffer.from(SAMPLE_PHOTO_BYTES));
    await clickButton(newPhone, 'Mark filed');
    await clickButton(newPhone, 'Back');
  });

  await test.step('day 76: checks out, adds the last hotel bill and exports claim 3', async () => {
    await logDinners(newPhone, [65, 70, 75]);
    await advanceToDay(newPhone, 76);
    await clickButton(newPhone, 'Stays and claims');
    await clickButton(newPhone, /^Check-out and extension/);
    await pickValue(newPhone, 'Check-out(?! and)', '2027-08-29');
    await clickButton(newPhone, 'Save');
    await clickButton(newPhone, /^TQSA claim 3/);
    await clickButton(newPhone, /Add the hotel bill/);
    await enterReceiptWithPhoto(newPhone, 'Lodging', '3300', 'Euros');
    await expectText(newPhone, 'Up to the morning of Sun, Aug 29, at €330.00 a night.');
    await clickButton(newPhone, 'Save');

    const pdf = await shareFile(newPhone, 'Share PDF');

    expect(pdf.buffer.toString()).toContain('$5,496.20 estimated claim');
  });

  await test.step('after a restart, claim 1 still has the amount that was filed', async () => {
    await openPreview(newPhone, '/stays', { now: '2027-08-30T08:00+02:00' });

    await expect(findControl(newPhone, 'button', /^TQSA claim 1/)).toHaveText(
      /\$7,225\.46 estimated claimFiled/,
    );
  });

  await newPhone.context().close();
});
