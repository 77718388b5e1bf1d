import { act, screen } from 'expo-router/testing-library';
import { readTaskNotes } from '../../../src/services/checklist/checklistRepository';
import {
  advanceTime,
  createTestDependencies,
  enterText,
  pickValue,
  pressButton,
  renderApp,
} from '../../support/renderApp';
import { getTaskTitle } from '../../support/taskTitles';

async function renderTask(taskId, household = { keyDate: '2027-06-15' }) {
  const dependencies = await createTestDependencies({ household });
  await renderApp(dependencies, `/tasks/${taskId}`);
  return dependencies;
}

test('names the last open day before a Sunday deadline', async () => {
  await renderTask('start-housing-allowance');

  await pickValue('Move-in date', '2027-03-01');

  expect(screen.getByText('That’s a Sunday. Go by Fri, May 28.')).toBeOnTheScreen();
});

test('does not advise a day before a Saturday arrival', async () => {
  await renderTask('sign-in-with-unit', { keyDate: '2027-06-12' });

  expect(screen.getByText(/Fri, June 11 would be too early/)).toBeOnTheScreen();
});

test('shows the days of the housing briefing', async () => {
  await renderTask('view-housing-briefing');

  expect(screen.getByText(/^When: Online, any day/)).toBeOnTheScreen();
});

test('shows the "not before" date of the pet health certificate', async () => {
  await renderTask('get-pet-health-certificate');

  expect(screen.getByText('Not before')).toBeOnTheScreen();
});

test('links to the task that it waits for', async () => {
  await renderTask('book-tmo-pickup');

  await pressButton(new RegExp(`^${getTaskTitle('get-pcs-orders')}`));

  expect(screen).toHavePathname('/tasks/get-pcs-orders');
});

test('offers to reopen a task marked as not applicable', async () => {
  await renderTask('book-tmo-pickup');

  await pressButton('Doesn’t apply');

  expect(screen.getByLabelText('Reopen task')).toBeOnTheScreen();
});

test('reopens a recurring task when its next date is set', async () => {
  await renderTask('renew-vehicle-registration', { phase: 'settled' });
  await pressButton('Mark done');
  await pressButton('Mark done anyway');

  await pickValue('Set the next date', '2028-03-01');

  expect(screen.getByLabelText('Mark done')).toBeOnTheScreen();
});

test('explains an unknown task id', async () => {
  await renderTask('absent');

  expect(screen.getByText('That task isn’t on your checklist')).toBeOnTheScreen();
});

describe('notes', () => {
  test.each([
    ['after a pause', () => advanceTime(600)],
    ['on leaving the screen', () => pressButton('Back')],
    ['on leaving the app', ({ appLifecycle }) => act(async () => appLifecycle.setForeground(false))],
  ])('are saved %s', async (_description, triggerSave) => {
    const dependencies = await renderTask('book-tmo-pickup');
    await enterText('Notes', 'Booking 4711');

    await triggerSave(dependencies);

    expect(readTaskNotes(dependencies.database, 'book-tmo-pickup')).toBe('Booking 4711');
  });

  test('name the excess of an oversized text', async () => {
    await renderTask('book-tmo-pickup');

    await enterText('Notes', 'x'.repeat(2005));

    expect(screen.getByText('Too long to save. Remove 5 characters.')).toBeOnTheScreen();
  });
});
