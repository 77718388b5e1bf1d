import { screen } from 'expo-router/testing-library';
import { createTestDependencies, enterText, pickValue, pressButton, renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp(await createTestDependencies({ household: { phase: 'settled' } }), '/dates');
  await pressButton('Add appointment');
  await enterText('Title', 'Register the car');
  await pickValue('Date', '2027-05-27');
  await pickValue('Time', '10:00');
});

test('warns in the form that the date is a German public holiday', () => {
  expect(screen.getByText('That’s Corpus Christi, a German holiday.')).toBeOnTheScreen();
});

test('shows a badge that names the holiday on the saved appointment', async () => {
  await pressButton('Save');

  expect(screen.getByText('Corpus Christi · German holiday')).toBeOnTheScreen();
});
