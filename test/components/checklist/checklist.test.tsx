import { fireEvent, screen } from 'expo-router/testing-library';
import { CheckMark } from '../../../src/components/ui/CheckMark';
import content from '../../../src/config/contentBundle.json';
import { readChecklist } from '../../../src/services/checklist/checklistRepository';
import {
  advanceTime,
  createTestDependencies,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { getTaskTitle } from '../../support/taskTitles';
import { rejectDatabaseWrites } from '../../support/testDatabase';

const UNBLOCKED_TITLE = getTaskTitle('complete-levy-brief');

async function renderChecklist(initialUrl = '/checklist') {
  const details = { branch: 'army', hasChildren: false, hasPets: false, hasCar: false, housing: 'onBase' };
  const dependencies = await createTestDependencies({ household: { keyDate: '2027-09-01', details } });
  await renderApp(dependencies, initialUrl);
  return dependencies;
}

function listCustomTitles({ database }) {
  return readChecklist(database, content)
    .tasks.filter((task) => !task.template)
    .map((task) => task.title);
}

describe('check-off', () => {
  test('survives a restart', async () => {
    const dependencies = await renderChecklist();
    await pressControl('checkbox', UNBLOCKED_TITLE);

    screen.unmount();
    await renderApp(dependencies, '/checklist');

    expect(screen.getByLabelText(UNBLOCKED_TITLE)).toBeChecked();
  });

  test('draws the check mark before the write', async () => {
    await renderChecklist();

    fireEvent.press(screen.getByLabelText(UNBLOCKED_TITLE));

    expect(screen.getByLabelText(UNBLOCKED_TITLE)).toBeChecked();
    expect(screen.getByText(/^0 of \d+ done$/)).toBeOnTheScreen();
    await advanceTime();
  });

  test('plays one haptic', async () => {
    const { haptics } = await renderChecklist();

    await pressControl('checkbox', UNBLOCKED_TITLE);

    expect(haptics.impactCount).toBe(1);
  });

  test('re-renders only its own row and the rows of its dependents', async () => {
    const { database } = await renderChecklist();
    const dependents = readChecklist(database, content).tasks.filter((task) =>
      task.dependencyIds.includes('complete-levy-brief'),
    );
    // A row that renders creates a new props object for its CheckMark.
    const listMarkProps = () => screen.UNSAFE_getAllByType(CheckMark).map((mark) => mark.props);
    const previousProps = new Set(listMarkProps());

    await pressControl('checkbox', UNBLOCKED_TITLE);

    expect(listMarkProps().filter((props) => !previousProps.has(props))).toHaveLength(1 + dependents.length);
  });

  test('reports a failed write and leaves the task open', async () => {
    const { database } = await renderChecklist();
    rejectDatabaseWrites(database);

    await pressControl('checkbox', UNBLOCKED_TITLE);

    expect(screen.getByText(/didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(UNBLOCKED_TITLE)).not.toBeChecked();
  });
});

describe('filters', () => {
  test('Open hides a finished task', async () => {
    await renderChecklist();
    await pressControl('checkbox', UNBLOCKED_TITLE);

    await pressControl('tab', 'Open');

    expect(screen.queryByLabelText(UNBLOCKED_TITLE)).toBeNull();
  });

  test('Mine hides the sponsor’s tasks from a partner', async () => {
    await renderChecklist();
    await pressControl('tab', 'Mine');

    await pressControl('radio', 'No, my partner is');

    expect(screen.queryByText('Sponsor')).toBeNull();
  });
});

describe('custom tasks', () => {
  async function addCustomTask() {
    const dependencies = await renderChecklist();
    await pressButton('Add a task');
    await enterText('Task', '  Return library books ');
    await pressButton('Save');
    return dependencies;
  }

  test('lists an added task with a trimmed title', async () => {
    expect(listCustomTitles(await addCustomTask())).toEqual(['Return library books']);
  });

  test('saves once after a double tap', async () => {
    const dependencies = await renderChecklist('/forms/task');
    await enterText('Task', 'Call the bank');
    const saveButton = screen.getByLabelText('Save');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(listCustomTitles(dependencies)).toEqual(['Call the bank']);
  });

  test('refuses an empty title', async () => {
    await renderChecklist('/forms/task');

    await pressButton('Save');

    expect(screen.getByText('Say what needs doing.')).toBeOnTheScreen();
  });

  test('keeps the typed title after a failed write', async () => {
    const { database } = await renderChecklist('/forms/task');
    await enterText('Task', 'Call the bank');
    rejectDatabaseWrites(database);

    await pressButton('Save');

    expect(screen.getByLabelText('Task')).toHaveDisplayValue('Call the bank');
  });

  test('asks before discarding a typed title', async () => {
    await renderChecklist('/forms/task');
    await enterText('Task', 'Call the bank');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('edits a task', async () => {
    const dependencies = await addCustomTask();
    await pressButton('Return library books');
    await pressButton('Edit task');

    await enterText('Task', 'Donate books');
    await pressButton('Save');

    expect(listCustomTitles(dependencies)).toEqual(['Donate books']);
  });

  test('deletes a task', async () => {
    const dependencies = await addCustomTask();
    await pressButton('Return library books');

    await pressButton('Delete task');

    expect(listCustomTitles(dependencies)).toEqual([]);
  });

  test('Undo restores a deleted task with its notes', async () => {
    await addCustomTask();
    await pressButton('Return library books');
    await enterText('Notes', 'Three books');
    await advanceTime(600);
    await pressButton('Delete task');

    await pressButton('Undo');

    await pressButton('Return library books');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Three books');
  });
});
