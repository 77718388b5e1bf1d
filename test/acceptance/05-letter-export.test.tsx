import { screen } from 'expo-router/testing-library';
import { strFromU8 } from 'fflate';
import { fillLeaseExceptContractNumber, LEAVING_HOUSEHOLD } from '../support/letterSteps';
import { createTestDependencies, enterText, pressButton, renderApp } from '../support/renderApp';

async function previewLeaseWithoutContractNumber() {
  const dependencies = await createTestDependencies(LEAVING_HOUSEHOLD);
  await renderApp(dependencies, '/letters/new/lease');
  await fillLeaseExceptContractNumber();
  await pressButton('Preview letter');
  return dependencies;
}

async function addContractNumber() {
  await pressButton(/Finish the form/);
  await enterText('Contract number', '0417');
  await pressButton('Preview letter');
}

test.each(['Share PDF', 'Share text', 'Print'])(
  'disables %s while the contract number is missing',
  async (name) => {
    await previewLeaseWithoutContractNumber();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

test('names the contract number as the only missing field', async () => {
  await previewLeaseWithoutContractNumber();

  expect(screen.getByText(/Missing: Contract number\.$/)).toBeOnTheScreen();
});

test('opens the share sheet with the German text once the contract number is filled in', async () => {
  const { shareSheet } = await previewLeaseWithoutContractNumber();
  await addContractNumber();

  await pressButton('Share text');
  await pressButton('Got it, share');

  expect(shareSheet.sharedTexts).toEqual([
    expect.stringContaining(
      'Kündigung des Mietvertrags Nr. 0417\n\nSehr geehrte Damen und Herren,\n\n' +
        'gemäß Versetzungsbefehl vom 3. Mai 2027 verlasse ich Deutschland am 3. September 2027.',
    ),
  ]);
});

test('opens the share sheet with the German PDF once the contract number is filled in', async () => {
  const { shareSheet } = await previewLeaseWithoutContractNumber();
  await addContractNumber();

  await pressButton('Share PDF');
  await pressButton('Got it, share');

  expect(strFromU8(shareSheet.sharedFiles[0].bytes)).toContain(
    '<h1>Kündigung des Mietvertrags Nr. 0417</h1>',
  );
});
