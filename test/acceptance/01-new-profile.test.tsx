import { screen } from 'expo-router/testing-library';
import content from '../../src/config/contentBundle.json';
import { createTestDependencies, pressButton, pressControl, renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp(await createTestDependencies());
  await pressButton('Get started');
  await pressControl('radio', /Moving here/);
  await pressButton('Continue');
  await pressControl('radio', /Contractor/);
  await pressButton('Continue');
  await pressButton('I don’t have a date yet');
  await pressButton('Skip for now');
  await pressButton('Not now');
});

test('lists exactly the incoming contractor templates after onboarding', async () => {
  const expectedTitles = content.tasks
    .filter(({ phases, statuses }) => phases.includes('incoming') && statuses.includes('contractor'))
    .map(({ title }) => title);

  await pressButton('Checklist tab');

  const listedTitles = screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
  expect(listedTitles.sort()).toEqual(expectedTitles.sort());
});

test('shows an empty budget after onboarding', async () => {
  await pressButton('Budget');

  expect(screen.getByText('The first weeks add up fast')).toBeOnTheScreen();
});
