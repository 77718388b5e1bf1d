import { screen } from 'expo-router/testing-library';
import { seedAllTasksDone } from '../../../dev/samples/households';
import content from '../../../src/config/contentBundle.json';
import { readChecklist, saveInputDate } from '../../../src/services/checklist/checklistRepository';
import {
  advanceTime,
  createTestDependencies,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { getTaskTitle } from '../../support/taskTitles';

async function checkOffFirstTask() {
  await renderApp(await createTestDependencies({ household: {} }));
  const title = screen.getAllByRole('checkbox')[0].props.accessibilityLabel;
  await pressControl('checkbox', title);
  return title;
}

describe('Home', () => {
  test('turns to arrival day at midnight without a restart', async () => {
    await renderApp(
      await createTestDependencies({ household: { keyDate: '2027-02-14' }, now: '2027-02-13T23:59+01:00' }),
    );
    expect(screen.getByLabelText('1 day to go')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByLabelText('Arrival day')).toBeOnTheScreen();
  });

  test('lists three next tasks without a date', async () => {
    await renderApp(await createTestDependencies({ household: {} }));

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  test('starts the countdown once the invited date is added', async () => {
    await renderApp(await createTestDependencies({ household: {} }));
    await pressButton(/Add your arrival date/);

    await pickValue('Arrival date', '2027-02-13');
    await pressButton('Save');

    expect(screen.getByLabelText('35 days to go')).toBeOnTheScreen();
  });

  test('keeps a checked task in its position at first', async () => {
    await checkOffFirstTask();

    expect(screen.getAllByRole('checkbox')[0]).toBeChecked();
  });

  test('removes a checked task after 700 ms', async () => {
    const title = await checkOffFirstTask();

    await advanceTime(700);

    expect(screen.queryByLabelText(title)).toBeNull();
  });

  test('Undo returns a checked task to the list', async () => {
    const title = await checkOffFirstTask();
    await advanceTime(700);

    await pressButton('Undo');

    expect(screen.getByLabelText(title)).not.toBeChecked();
  });

  test('shows the all-done state', async () => {
    const dependencies = await createTestDependencies({ household: { phase: 'settled' } });
    seedAllTasksDone(dependencies);

    await renderApp(dependencies);

    expect(screen.getByText('Alles erledigt!')).toBeOnTheScreen();
  });
});

describe('catch-up', () => {
  beforeEach(async () => {
    await renderApp(await createTestDependencies({ household: { keyDateOffsetDays: 35 } }));
    await pressButton(/Catch up in one go/);
  });

  test('marks the selected tasks done', async () => {
    await pressControl('checkbox', getTaskTitle('get-pcs-orders'));

    await pressButton('Mark 1 task done');

    expect(screen.getByText(/^1 of \d+ tasks done/)).toBeOnTheScreen();
  });

  test('is no longer offered after the review', async () => {
    await pressButton('None of these yet');

    expect(screen.queryByText('Catch up in one go')).toBeNull();
  });
});

describe('Settings', () => {
  async function changePhase(dependencies, phaseLabel) {
    await renderApp(dependencies, '/settings');
    await pressButton(/Your move/);
    await pressControl('radio', phaseLabel);
    await pressButton('Save');
    return readChecklist(dependencies.database, content);
  }

  test('keeps the housing allowance deadline after a change to settled', async () => {
    const dependencies = await createTestDependencies({ household: { keyDate: '2026-12-01' } });
    saveInputDate(dependencies, { inputField: 'move-in', date: '2027-01-04' });

    const { tasks } = await changePhase(dependencies, 'Living here');

    expect(tasks.find(({ id }) => id === 'start-housing-allowance').dueDate).toBe('2027-04-04');
  });

  test('keeps a deadline counted from arrival after a change to settled', async () => {
    const dependencies = await createTestDependencies({ household: { keyDate: '2026-12-01' } });

    const { tasks } = await changePhase(dependencies, 'Living here');

    expect(tasks.find(({ id }) => id === 'confirm-family-tricare-plan').dueDate).toBe('2027-03-01');
  });

  test('warns about the open tasks that a phase change hides', async () => {
    await renderApp(await createTestDependencies({ household: {} }), '/forms/move');

    await pressControl('radio', 'Living here');

    expect(screen.getByText(/^This hides \d+ open tasks\.$/)).toBeOnTheScreen();
  });

  test('does not reuse the arrival date as the departure date', async () => {
    const dependencies = await createTestDependencies({ household: { keyDate: '2026-12-01' } });

    const { household } = await changePhase(dependencies, 'Leaving');

    expect(household).toMatchObject({ phase: 'outbound', keyDate: null });
  });

  test('stores a changed household answer', async () => {
    const dependencies = await createTestDependencies({ household: {} });
    await renderApp(dependencies, '/settings');
    await pressButton(/Your household/);

    await pressControl('radio', 'Air Force');
    await pressButton('Save');

    expect(readChecklist(dependencies.database, content).household.details).toEqual({ branch: 'airForce' });
  });
});
