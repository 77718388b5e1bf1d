import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceSyncCycle, joinPartnerByQr } from '../support/pairRenderedApp';
import { advanceTime, createTestDependencies, pressControl, renderApp } from '../support/renderApp';
import { getTaskTitle } from '../support/taskTitles';

const TASK_ID = 'contact-unit-sponsor';

async function openPairedChecklist() {
  const dependencies = await createTestDependencies();
  await renderApp(dependencies, '/join');
  const partner = await joinPartnerByQr(dependencies);
  fireEvent.press(screen.getByLabelText('Checklist tab'));
  await advanceTime();
  return partner;
}

test('shows a task as checked one sync cycle after the partner checks it', async () => {
  const partner = await openPairedChecklist();

  partner.completeTask(TASK_ID);
  await advanceSyncCycle();

  expect(screen.getByRole('checkbox', { name: getTaskTitle(TASK_ID) })).toBeChecked();
  expect(screen.getByText('Done by Sam')).toBeOnTheScreen();
});

test('delivers a check-off to the partner within one sync cycle', async () => {
  const partner = await openPairedChecklist();

  await pressControl('checkbox', getTaskTitle(TASK_ID));
  await advanceSyncCycle();

  expect(partner.readValue(`task/${TASK_ID}/state`)).toMatchObject({ state: 'done' });
});
