import { act, screen, waitFor } from 'expo-router/testing-library';
import { hasPhotoFile, PHOTO_DIRECTORY } from '../../../src/services/receipts/photoStorage';
import { listPhotoPaths, listReceipts } from '../../../src/services/receipts/receiptRepository';
import { openLog, startReceipt } from '../../support/receiptSteps';
import { advanceTime, enterText, pressButton, renderApp } from '../../support/renderApp';

let dependencies;

async function setForeground(isForeground) {
  act(() => dependencies.appLifecycle.setForeground(isForeground));
  await advanceTime();
}

/** The camera returns no result to this run of the app. */
async function openCamera() {
  jest.spyOn(dependencies.photoPicker, 'pickPhoto').mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Take photo');
}

async function restartApp() {
  screen.unmount();
  await setForeground(true);
  await renderApp(dependencies);
}

async function restartFromBackground({ hasPendingPhoto = false } = {}) {
  await setForeground(false);
  dependencies.photoPicker.hasPendingPhoto = hasPendingPhoto;
  await restartApp();
}

function countStoredPhotos() {
  const { database, fileStore } = dependencies;
  return listPhotoPaths(database).filter((photoPath) => hasPhotoFile(fileStore, photoPath)).length;
}

test('reopens the form with its typed values', async () => {
  dependencies = await startReceipt('18,8');
  await enterText('Note', 'Bäckerei');

  await restartFromBackground();
  await pressButton('Save');

  expect(listReceipts(dependencies.database)).toMatchObject([{ amountCents: 1880, note: 'Bäckerei' }]);
});

test('attaches the pending photo to a form in which nothing was typed yet', async () => {
  dependencies = await startReceipt('');
  await openCamera();

  await restartFromBackground({ hasPendingPhoto: true });

  expect(screen.getByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
});

test('saves an earlier unsaved photo together with the pending one', async () => {
  dependencies = await startReceipt('5');
  await pressButton('Take photo');
  await openCamera();

  await restartFromBackground({ hasPendingPhoto: true });
  await pressButton('Save');

  expect(countStoredPhotos()).toBe(2);
});

test('asks for the photo again if the system did not keep it', async () => {
  dependencies = await startReceipt('5');
  await openCamera();

  await restartFromBackground({ hasPendingPhoto: false });

  expect(screen.getByText('No new photo came through.')).toBeOnTheScreen();
});

test('updates the receipt that was being edited', async () => {
  dependencies = await openLog({ id: 'dinner' });
  await pressButton(/Dinner/);
  await enterText('Amount', '7');

  await restartFromBackground();
  await pressButton('Save');

  expect(listReceipts(dependencies.database)).toMatchObject([{ id: 'dinner', amountCents: 700 }]);
});

test('reopens the form again after a second interruption', async () => {
  dependencies = await startReceipt('5');

  await restartFromBackground();
  await restartFromBackground();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
});

test('asks before the reopened form is discarded', async () => {
  dependencies = await startReceipt('5');
  await restartFromBackground();

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deletes the photos of a reopened form that is discarded', async () => {
  dependencies = await startReceipt('5');
  await pressButton('Take photo');
  await restartFromBackground();

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(dependencies.fileStore.listFileNames(PHOTO_DIRECTORY)).toEqual([]));
});

describe('opens no form at launch', () => {
  test('after the reopened form was saved', async () => {
    dependencies = await startReceipt('5');
    await restartFromBackground();
    await pressButton('Save');

    await restartApp();

    expect(screen).toHavePathname('/');
  });

  test('after the app returned from the background and the form was saved', async () => {
    dependencies = await startReceipt('5');
    await setForeground(false);
    await setForeground(true);
    await pressButton('Save');

    await restartApp();

    expect(screen).toHavePathname('/');
  });

  test('if the interrupted form had no changes', async () => {
    dependencies = await startReceipt('');

    await restartFromBackground();

    expect(screen).toHavePathname('/');
  });
});
