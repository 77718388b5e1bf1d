import { screen } from 'expo-router/testing-library';
import { createTestDependencies, pickValue, renderApp } from '../support/renderApp';

test('shows a due date of 30 May after a move-in date of 1 March is entered', async () => {
  const dependencies = await createTestDependencies({
    household: { status: 'civilian', keyDate: '2027-02-14' },
  });
  await renderApp(dependencies, '/tasks/start-housing-allowance');

  await pickValue('Move-in date', '2027-03-01');

  expect(screen.getByText('Sun, May 30')).toBeOnTheScreen();
});
