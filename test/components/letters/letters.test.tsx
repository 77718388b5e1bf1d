import { screen } from 'expo-router/testing-library';
import { seedLateLeaseLetter, seedRetiredDraft } from '../../../dev/samples/letters';
import { seedLetter } from '../../../dev/samples/support/seedLetter';
import { listLetters, saveLetter } from '../../../src/services/letters/letterRepository';
import { fillLeaseExceptContractNumber, LEAVING_HOUSEHOLD } from '../../support/letterSteps';
import {
  advanceTime,
  createTestDependencies,
  enterText,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { rejectDatabaseWrites } from '../../support/testDatabase';

const AUTOSAVE_TIMEOUT_MS = 600;

async function openRoute(route, options = LEAVING_HOUSEHOLD) {
  const dependencies = await createTestDependencies(options);
  await renderApp(dependencies, route);
  return dependencies;
}

async function openSeededLetter(seed, route = `/letters/sample-${seed.templateId}`) {
  const dependencies = await createTestDependencies(LEAVING_HOUSEHOLD);
  seedLetter(dependencies, seed);
  await renderApp(dependencies, route);
  return dependencies;
}

describe('drafts', () => {
  test('stores nothing for a template that is only opened and previewed', async () => {
    const { database } = await openRoute('/letters/new/lease');

    await pressButton('Preview letter');
    await pressButton('Back');
    await advanceTime(AUTOSAVE_TIMEOUT_MS);

    expect(listLetters(database)).toEqual([]);
  });

  test('saves successive edits to one draft', async () => {
    const { database } = await openRoute('/letters/new/internet');

    await enterText('Provider', 'Musternetz GmbH');
    await advanceTime(AUTOSAVE_TIMEOUT_MS);
    await enterText('Contract number', '2048');
    await advanceTime(AUTOSAVE_TIMEOUT_MS);

    expect(listLetters(database)).toMatchObject([
      { fields: { provider: 'Musternetz GmbH', contractNumber: '2048' } },
    ]);
  });

  test('lists a draft that is left before the autosave delay', async () => {
    await openRoute('/letters');
    await pressButton(/^Cancel internet/);

    await enterText('Provider', 'Musternetz GmbH');
    await pressButton('Back');

    expect(screen.getByText(/Musternetz GmbH/)).toBeOnTheScreen();
  });

  test('says so when a draft cannot be saved', async () => {
    const { database } = await openRoute('/letters/new/internet');
    rejectDatabaseWrites(database);

    await enterText('Provider', 'Musternetz GmbH');
    await advanceTime(AUTOSAVE_TIMEOUT_MS);

    expect(screen.getByText('This draft isn’t saved.')).toBeOnTheScreen();
  });

  test('does not recreate a draft that is deleted right after an edit', async () => {
    const { database } = await openSeededLetter({ templateId: 'internet', fields: { provider: '' } });

    await enterText('Provider', 'Musternetz GmbH');
    await pressButton('Delete letter');
    await advanceTime(AUTOSAVE_TIMEOUT_MS);

    expect(listLetters(database)).toEqual([]);
  });

  test('needs only the provider, contract number and destination for a second letter', async () => {
    await openRoute('/letters');
    await pressButton(/^End your lease/);
    await fillLeaseExceptContractNumber();
    await pressButton('Back');
    await pressButton(/^Cancel internet/);

    await enterText('Provider', 'Musternetz GmbH');
    await enterText('Their address', 'Postfach 10, 53171 Bonn');
    await enterText('Contract number', '2048');
    await pressControl('radio', 'United States');
    await pressButton('Preview letter');

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  });

  test('offers the earlier draft when its template is opened again', async () => {
    await openSeededLetter({ templateId: 'lease' }, '/letters/new/lease');

    await pressButton(/Open that draft/);

    expect(screen.getByText('Kündigung des Mietvertrags Nr. 0417')).toBeOnTheScreen();
  });

  test('offers the sent letter when its template is opened again', async () => {
    await openSeededLetter({ templateId: 'lease', status: 'sent' }, '/letters/new/lease');

    await pressButton(/Open that letter/);

    expect(screen.getByText('Waiting for their confirmation.')).toBeOnTheScreen();
  });

  test('preselects the employer letter for a contractor', async () => {
    await openRoute('/letters/new/phone', { household: { status: 'contractor' } });

    expect(screen.getByRole('radio', { name: 'Employer letter' })).toBeChecked();
  });

  test('takes a picked signing date in place of a contract number', async () => {
    await openSeededLetter({ templateId: 'lease', fields: { contractNumber: '' } });

    await pickValue('Use the signing date', '2024-06-01');
    await pressButton('Preview letter');

    expect(screen.getByText('Kündigung des Mietvertrags vom 1. Juni 2024')).toBeOnTheScreen();
  });

  test('explains a draft whose template was removed', async () => {
    const dependencies = await createTestDependencies(LEAVING_HOUSEHOLD);
    seedRetiredDraft(dependencies);

    await renderApp(dependencies, '/letters/sample-retired');

    expect(screen.getByText('This letter was retired')).toBeOnTheScreen();
  });
});

describe('preview', () => {
  test('shows the translation under "What it says"', async () => {
    await openSeededLetter({ templateId: 'lease' });

    await pressControl('tab', 'What it says');

    expect(screen.getByText('Termination of the lease no. 0417')).toBeOnTheScreen();
  });

  test.each([/Verify before sending/, /Black out ID numbers on enclosed orders/])(
    'shows the note %s',
    async (pattern) => {
      await openSeededLetter({ templateId: 'internet' });

      expect(screen.getByText(pattern)).toBeOnTheScreen();
    },
  );

  test('gives the earliest end if the requested one is missed', async () => {
    const dependencies = await createTestDependencies(LEAVING_HOUSEHOLD);
    seedLateLeaseLetter(dependencies);

    await renderApp(dependencies, '/letters/sample-lease');

    expect(screen.getByText('The earliest end is now Tue, August 31.')).toBeOnTheScreen();
  });

  test('advises hand delivery past the mail-by day', async () => {
    await openSeededLetter({ templateId: 'internet', fields: { moveOutDate: '2027-06-25' } });

    expect(
      screen.getByText('Too late for the mail: email or hand-deliver it by Tue, May 25.'),
    ).toBeOnTheScreen();
  });

  test('shares no lease notice before the warning about ink is acknowledged', async () => {
    const { shareSheet } = await openSeededLetter({ templateId: 'lease' });

    await pressButton('Share text');
    await pressButton('Cancel');

    expect(shareSheet.sharedTexts).toEqual([]);
  });

  test('prints a PDF named after the subject, without path characters', async () => {
    const { printer } = await openSeededLetter({
      templateId: 'lease',
      fields: { contractNumber: '../24/17' },
    });

    await pressButton('Print');

    expect(printer.printedPaths).toEqual(['cache/exports/Kuendigung-des-Mietvertrags-Nr-24-17.pdf']);
  });

  test('says so when the PDF cannot be created', async () => {
    const { printer } = await openSeededLetter({ templateId: 'internet' });
    printer.writePdf = () => Promise.reject(new Error('No space left on device'));

    await pressButton('Share PDF');

    expect(screen.getByText('We couldn’t share the letter. Please try again.')).toBeOnTheScreen();
  });
});

describe('sent letters', () => {
  test('advises a second delivery while the last day is ahead, also once a follow-up is due', async () => {
    await openSeededLetter({ templateId: 'lease', status: 'sent', sentOffsetDays: -14 });

    expect(screen.getByText(/deliver it again by/)).toBeOnTheScreen();
  });

  test('keeps the printed end date if the letter is marked as sent after its deadline', async () => {
    const { database, clock } = await openSeededLetter({ templateId: 'lease' });
    await pressButton('Print');
    clock.setTime('2027-06-10T10:00+02:00');
    await advanceTime(60_000);

    await pressButton('Mark as sent');

    expect(listLetters(database)).toMatchObject([
      { status: 'sent', snapshot: { end: { date: '2027-08-31' } } },
    ]);
  });

  test('keeps its text when the template changes', async () => {
    const dependencies = await createTestDependencies(LEAVING_HOUSEHOLD);
    seedLetter(dependencies, { templateId: 'lease', status: 'sent' });
    const [letter] = listLetters(dependencies.database);
    saveLetter(dependencies.database, { ...letter, id: 'reworded', templateId: 'gym' });

    await renderApp(dependencies, '/letters/reworded');

    expect(screen.getByText('Kündigung des Mietvertrags Nr. 0417')).toBeOnTheScreen();
  });

  test('lists a letter as confirmed', async () => {
    await openSeededLetter({ templateId: 'lease', status: 'sent' }, '/letters');
    await pressButton(/Erika Mustermann/);

    await pressButton('Mark as confirmed');
    await pressButton('Back');

    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  });

  test('restores a deleted letter with Undo', async () => {
    const { database } = await openSeededLetter({ templateId: 'lease', status: 'sent' });
    const expectedLetters = listLetters(database);

    await pressButton('Delete letter');
    await pressButton('Undo');

    expect(listLetters(database)).toEqual(expectedLetters);
  });

  test('stops prompting once the user has followed up', async () => {
    await openSeededLetter({ templateId: 'internet', status: 'sent', sentOffsetDays: -14 });
    await pressButton(/Send a follow-up/);

    await pressButton('I followed up');

    expect(screen.getByText('Waiting for their confirmation.')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('shows the mail-by date of an unsent letter', async () => {
    await openSeededLetter({ templateId: 'lease' }, '/');

    expect(screen.getByText('Mail by Mon, May 24')).toBeOnTheScreen();
  });

  test.each([
    ['sent', 13, 0],
    ['sent', 14, 1],
    ['confirmed', 14, 0],
  ])('for a %s letter after %i days, shows %i follow-up prompts', async (status, dayCount, expectedCount) => {
    await openSeededLetter({ templateId: 'internet', status, sentOffsetDays: -dayCount }, '/');

    expect(screen.queryAllByText('No confirmation: follow up')).toHaveLength(expectedCount);
  });
});
