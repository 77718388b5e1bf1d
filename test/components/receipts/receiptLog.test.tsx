import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { PHOTO_DIRECTORY } from '../../../src/services/receipts/photoStorage';
import { listPhotoPaths, listReceipts } from '../../../src/services/receipts/receiptRepository';
import { openLog, startReceipt } from '../../support/receiptSteps';
import { advanceTime, enterText, pickValue, pressButton, pressControl } from '../../support/renderApp';

let dependencies;

async function discardForm() {
  await pressButton('Close');
  await pressButton('Discard');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
}

function listPhotoFiles() {
  return dependencies.fileStore
    .listFileNames(PHOTO_DIRECTORY)
    .map((fileName) => `receipt-photos/${fileName}`);
}

describe('entries', () => {
  test('needs only the amount for today’s lunch', async () => {
    dependencies = await startReceipt('18,80');
    await pressButton('Save');

    expect(listReceipts(dependencies.database)).toMatchObject([
      { amountCents: 1880, currency: 'EUR', kind: 'lunch', date: '2027-06-20' },
    ]);
  });

  test('shows a day’s total per currency', async () => {
    dependencies = await openLog(
      { amountCents: 16_900 },
      { amountCents: 1880, currency: 'EUR' },
      { amountCents: 4250, currency: 'EUR' },
    );

    expect(screen.getByText('$169.00 + €61.30')).toBeOnTheScreen();
  });

  test('splits a hotel bill over its nights', async () => {
    dependencies = await startReceipt('100');
    await pressControl('radio', 'Lodging');
    await pickValue('First night', '2027-06-17');
    await enterText('Nights on this bill', '3');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /1 of 3 nights/ })).toHaveTextContent(/€33\.34/);
  });

  test('keeps today in view by collapsing the nights ahead', async () => {
    dependencies = await openLog({ kind: 'lodging', date: '2027-06-20', nightCount: 10 });

    expect(screen.getByRole('button', { name: 'Show 9 days ahead' })).toBeOnTheScreen();
  });

  test('names the limit in the open form when an edit moves an entry to a full day', async () => {
    dependencies = await openLog(...Array(10).fill({ date: '2027-06-15' }), {
      kind: 'laundry',
      date: '2027-06-16',
    });

    await pressButton(/Laundry/);
    await pickValue('Date', '2027-06-15');
    await pressButton('Save');

    expect(screen.getByText(/Tue, Jun 15 already has 10 entries/)).toBeOnTheScreen();
  });

  test('renders only a window of a long log', async () => {
    dependencies = await openLog(...Array(10).fill({ kind: 'lodging', date: '2027-01-01', nightCount: 90 }));

    expect(screen.getAllByText('Lodging').length).toBeLessThan(300);
  });
});

describe('photos', () => {
  test('opens a photo full screen', async () => {
    dependencies = await startReceipt('5');
    await pressButton('Take photo');
    await pressButton('View photo 1');

    expect(screen.getByLabelText('Photo of the receipt')).toBeOnTheScreen();
  });

  test('saves the entry when the camera is denied', async () => {
    dependencies = await startReceipt('5');
    dependencies.photoPicker.isCameraDenied = true;
    await pressButton('Take photo');
    await pressButton('Save');

    expect(listReceipts(dependencies.database)).toMatchObject([{ amountCents: 500, photoPaths: [] }]);
  });

  test('leads to the system settings when the camera is denied', async () => {
    dependencies = await startReceipt('5');
    dependencies.photoPicker.isCameraDenied = true;
    await pressButton('Take photo');
    await pressButton(/Open phone settings/);

    expect(dependencies.linkOpener.settingsOpenCount).toBe(1);
  });

  test('does not save without a photo that is still being processed', async () => {
    dependencies = await startReceipt('5');
    dependencies.photoPicker.pickPhoto = () => new Promise(() => {});
    await pressButton('Take photo');
    await pressButton('Save');

    expect(listReceipts(dependencies.database)).toEqual([]);
  });

  test('does not bring back a photo that was removed while another was being processed', async () => {
    dependencies = await openLog({ photoPaths: ['receipt-photos/gone.jpg'] });
    let resolvePick;
    dependencies.photoPicker.pickPhoto = () => new Promise((resolve) => (resolvePick = resolve));
    await pressButton(/Dinner/);
    await pressButton('Take photo');

    await pressButton(/Remove it/);
    resolvePick('saved');
    await advanceTime();
    await pressButton('Save');

    expect(listPhotoPaths(dependencies.database)).toEqual([expect.not.stringContaining('gone')]);
  });

  test('offers no sixth photo', async () => {
    dependencies = await openLog({ photoCount: 5 });
    await pressButton(/Dinner/);

    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  test('leaves no file behind a discarded form', async () => {
    dependencies = await startReceipt('5');
    await pressButton('Take photo');
    await discardForm();

    expect(listPhotoFiles()).toEqual([]);
  });

  test('leaves only the new file after a photo is replaced', async () => {
    dependencies = await openLog({ photoCount: 1 });
    await pressButton(/Dinner/);
    await pressButton('View photo 1');
    await pressButton('Remove photo');
    await pressButton('Choose photo');
    await pressButton('Save');

    expect(listPhotoFiles()).toEqual([listPhotoPaths(dependencies.database)[0]]);
  });

  test('keeps a removed photo when the form is discarded', async () => {
    dependencies = await openLog({ photoCount: 1 });
    await pressButton(/Dinner/);
    await pressButton('View photo 1');
    await pressButton('Remove photo');
    await discardForm();

    expect(listPhotoFiles()).toHaveLength(1);
  });

  test('keeps an unsaved photo when a second form closes on top of the first', async () => {
    dependencies = await startReceipt('5');
    await pressButton('Take photo');

    await act(async () => router.push('/forms/receipt'));
    await act(async () => router.back());

    expect(listPhotoFiles()).toHaveLength(1);
  });

  test('brings the photo back on Undo', async () => {
    dependencies = await openLog({ photoCount: 1 });
    await pressButton(/Dinner/);
    await pressButton('Delete receipt');
    await pressButton('Undo');
    await pressButton(/Dinner/);

    expect(screen.getByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
  });

  test('flags a photo whose file is gone', async () => {
    dependencies = await openLog({ photoPaths: ['receipt-photos/gone.jpg'] });

    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('says how many photos it had to leave out', async () => {
    dependencies = await openLog({ photoPaths: ['receipt-photos/gone.jpg'] });
    await pressButton('Export receipts');

    expect(
      screen.getByText('1 photo is no longer on this phone. Everything else was exported.'),
    ).toBeOnTheScreen();
  });

  test('shares one ZIP when retried after a full disk', async () => {
    dependencies = await openLog({ photoCount: 1 });
    dependencies.fileStore.isDiskFull = true;
    await pressButton('Export receipts');
    dependencies.fileStore.isDiskFull = false;
    await pressButton(/Try again/);
    await waitFor(() => expect(dependencies.shareSheet.sharedFiles).not.toEqual([]));

    expect(dependencies.shareSheet.sharedFiles.map(({ path }) => path)).toEqual([
      'cache/exports/Receipts.zip',
    ]);
  });
});
