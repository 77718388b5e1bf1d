import { readFileSync } from 'node:fs';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { seedEveryRecord, seedNewerDatabase, seedUnreadableDatabase } from '../../../dev/samples/backup';
import { createExpense } from '../../../dev/samples/support/moneyRecords';
import { listExpenses, saveExpense } from '../../../src/services/budget/expenseRepository';
import {
  advanceTime,
  createTestDependencies,
  enterText,
  pressButton,
  renderApp,
} from '../../support/renderApp';

const BACKUP_BYTES = new Uint8Array(readFileSync('test/fixtures/schema-7-format-1.zip'));
const HOUR_MS = 60 * 60 * 1000;

async function openRoute(route, seedData = (_dependencies) => {}) {
  const dependencies = await createTestDependencies({ household: {} });
  await seedData(dependencies);
  await renderApp(dependencies, route);
  return dependencies;
}

async function navigateTo(route) {
  act(() => router.navigate(route));
  await advanceTime();
}

async function chooseFile(dependencies, fileBytes = BACKUP_BYTES) {
  dependencies.filePicker.pickedBytes = fileBytes;
  await pressButton('Choose a backup file');
}

async function confirmRestore() {
  await pressButton('Restore this backup');
  await pressButton('Replace everything');
  await advanceTime();
}

function seedOldExpense({ database }) {
  saveExpense(database, createExpense({ note: 'Old expense' }));
}

describe('saving a backup', () => {
  test('shares one dated file, also after a double tap', async () => {
    const { shareSheet } = await openRoute('/settings');
    const saveButton = screen.getByRole('button', { name: /Save a backup/ });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(shareSheet.sharedFiles).toMatchObject([
      { path: 'cache/exports/Hallo-K-Town-backup-2027-01-09.zip', fileType: 'zip' },
    ]);
  });

  test('shows when the last one was saved', async () => {
    await openRoute('/settings');

    await pressButton(/Save a backup/);
    await pressButton('Yes, it’s saved');

    expect(screen.getByText('Last saved today')).toBeOnTheScreen();
  });

  test('records no backup if the user did not save the file', async () => {
    await openRoute('/settings');

    await pressButton(/Save a backup/);
    await pressButton('Not yet');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('names a full disk and records no backup', async () => {
    const { fileStore } = await openRoute('/settings');
    fileStore.isDiskFull = true;

    await pressButton(/Save a backup/);

    expect(screen.getByText(/this phone is out of space/)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('is suggested by Receipts until it is done', async () => {
    await openRoute('/money?section=receipts', seedEveryRecord);

    await pressButton(/Your receipts are only on this phone/);
    await pressButton('Yes, it’s saved');

    expect(screen.queryByText(/Save a backup|Did you save/)).toBeNull();
  });
});

describe('restoring', () => {
  test('shows what the file holds', async () => {
    await chooseFile(await openRoute('/restore'));

    expect(screen.getByText('Backup from Sun, May 23')).toBeOnTheScreen();
    expect(screen.getByText('Receipt photos')).toBeOnTheScreen();
  });

  test('goes from the welcome screen to Home', async () => {
    const dependencies = await createTestDependencies();
    await renderApp(dependencies);
    await pressButton('Restore from a backup');
    await chooseFile(dependencies);

    await pressButton('Restore this backup');
    await advanceTime();
    await pressButton('Continue');

    expect(screen.getByText(/Guten Morgen/)).toBeOnTheScreen();
  });

  test('replaces what an already visited screen shows', async () => {
    const dependencies = await openRoute('/money?section=budget', seedOldExpense);
    await navigateTo('/restore');
    await chooseFile(dependencies);

    await confirmRestore();
    await pressButton('Continue');
    await navigateTo('/money?section=budget');

    expect(screen.getByText(/Wardrobes and lamps/)).toBeOnTheScreen();
    expect(screen.queryByText(/Old expense/)).toBeNull();
  });

  test('changes nothing after Cancel', async () => {
    const dependencies = await openRoute('/restore', seedOldExpense);
    await chooseFile(dependencies);

    await pressButton('Restore this backup');
    await pressButton('Cancel');

    expect(listExpenses(dependencies.database)).toMatchObject([{ note: 'Old expense' }]);
  });

  test('names the problem with a truncated file', async () => {
    await chooseFile(await openRoute('/restore'), BACKUP_BYTES.slice(0, 1000));

    expect(screen.getByText('That backup is incomplete')).toBeOnTheScreen();
  });

  test('keeps the chosen file after a full disk', async () => {
    const dependencies = await openRoute('/restore');
    await chooseFile(dependencies);
    dependencies.fileStore.isDiskFull = true;

    await confirmRestore();

    expect(screen.getByText('This phone is out of space.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore this backup' })).toBeEnabled();
  });

  test('deletes its copy of the chosen file on Back', async () => {
    const dependencies = await openRoute('/restore');
    await chooseFile(dependencies);

    await pressButton('Back');

    expect([...dependencies.fileStore.files.keys()]).toEqual([]);
  });
});

describe('the recovery screen', () => {
  test('asks for an update if the database is from a newer version', async () => {
    await openRoute('/checklist', seedNewerDatabase);

    expect(screen.getByText('Update the app to continue')).toBeOnTheScreen();
  });

  test('opens Emergency', async () => {
    await openRoute('/', seedUnreadableDatabase);

    await pressButton(/Emergency/);

    expect(screen).toHavePathname('/emergency');
  });

  test('opens Home if a retry succeeds', async () => {
    await openRoute('/', ({ database }) => {
      jest.spyOn(database, 'selectRows').mockImplementationOnce(() => {
        throw new Error('database is locked');
      });
    });

    await pressButton('Try again');

    expect(screen.getByText(/Guten Morgen/)).toBeOnTheScreen();
  });

  test('says so if a retry fails', async () => {
    await openRoute('/', seedUnreadableDatabase);

    await pressButton('Try again');

    expect(screen.getByText('It still won’t open. Nothing was changed.')).toBeOnTheScreen();
  });

  test('restores a backup', async () => {
    const dependencies = await openRoute('/', seedUnreadableDatabase);
    await pressButton(/Restore from a backup/);
    await chooseFile(dependencies);

    await confirmRestore();
    await pressButton('Continue');

    expect(screen.getByText(/Guten Morgen/)).toBeOnTheScreen();
  });
});

test('a form names a full disk and keeps what was typed', async () => {
  const { database } = await openRoute('/forms/expense');
  await enterText(/^Amount/, '42.50');
  jest.spyOn(database, 'runStatement').mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });

  await pressButton(/^Save/);

  expect(screen.getByText(/didn’t save because this phone is out of space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('42.50')).toBeOnTheScreen();
});

test('deletes the camera’s leftover file at a launch 25 hours later', async () => {
  const { fileStore } = await openRoute('/settings', (dependencies) => {
    dependencies.fileStore.writeFile('cache/ImagePicker/original.jpg', 'photo');
    jest.advanceTimersByTime(25 * HOUR_MS);
  });

  expect(fileStore.hasFile('cache/ImagePicker/original.jpg')).toBe(false);
});

test.each([
  [23, true],
  [25, false],
])('at a launch %i hours after an export, hasFile is %p', async (ageHours, expected) => {
  const { fileStore } = await openRoute('/settings', (dependencies) => {
    dependencies.fileStore.writeFile('cache/exports/Budget.csv', 'Date,Amount');
    jest.advanceTimersByTime(ageHours * HOUR_MS);
  });

  expect(fileStore.hasFile('cache/exports/Budget.csv')).toBe(expected);
});
