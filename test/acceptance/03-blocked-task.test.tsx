import { screen } from 'expo-router/testing-library';
import { createTestDependencies, pressButton, pressControl, renderApp } from '../support/renderApp';
import { getTaskTitle } from '../support/taskTitles';

const BLOCKED_TITLE = getTaskTitle('book-tmo-pickup');

beforeEach(async () => {
  await renderApp(await createTestDependencies({ household: { keyDate: '2027-09-01' } }), '/checklist');
  await pressControl('checkbox', BLOCKED_TITLE);
});

test('warns with the name of the open dependency', () => {
  expect(screen.getByText(/^This task waits for/)).toHaveTextContent(getTaskTitle('get-pcs-orders'), {
    exact: false,
  });
});

test('leaves the task open after Cancel', async () => {
  await pressButton('Cancel');

  expect(screen.getByLabelText(BLOCKED_TITLE)).not.toBeChecked();
});

test('checks the task after the confirmation', async () => {
  await pressButton('Mark done anyway');

  expect(screen.getByLabelText(BLOCKED_TITLE)).toBeChecked();
});
