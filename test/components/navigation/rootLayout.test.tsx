import { screen } from 'expo-router/testing-library';
import { createTestDependencies, pressButton, pressControl, renderApp } from '../../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('redirects a deep link to the welcome screen before onboarding', async () => {
  await renderApp(await createTestDependencies(), '/checklist');

  expect(screen.getByLabelText('Get started')).toBeOnTheScreen();
});

test('keeps an onboarding answer after Back', async () => {
  await renderApp(await createTestDependencies(), '/onboarding/phase');
  await pressControl('radio', /Leaving/);
  await pressButton('Continue');

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: /Leaving/ })).toBeChecked();
});

test('shows the not-found screen for an unknown route', async () => {
  await renderApp(await createTestDependencies({ household: {} }), '/absent');

  expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
});

test('recovers from a render error through the retry button', async () => {
  const dependencies = await createTestDependencies({ household: {} });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const clockSpy = jest.spyOn(dependencies.clock, 'getUtcOffsetMinutes').mockImplementation(() => {
    throw new Error('Injected clock failure');
  });
  await renderApp(dependencies);
  clockSpy.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Guten Morgen')).toBeOnTheScreen();
});

test('returns to the section that a tab last showed', async () => {
  await renderApp(await createTestDependencies({ household: {} }), '/money?section=receipts');
  await pressButton('Home tab');

  await pressButton('Money tab');

  expect(screen.getByRole('tab', { name: 'Receipts' })).toBeSelected();
});
