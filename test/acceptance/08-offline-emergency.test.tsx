import { screen } from 'expo-router/testing-library';
import { createTestDependencies, pressButton, renderApp } from '../support/renderApp';

async function openEmergencyOffline() {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const dependencies = await createTestDependencies({ household: {}, now: '2027-01-10T23:00+01:00' });
  await renderApp(dependencies);
  await pressButton('Emergency numbers');
  return dependencies;
}

afterEach(() => globalThis.fetch.mockRestore());

test('lists German and on-base numbers without a network', async () => {
  await openEmergencyOffline();

  expect(screen.getByText('110')).toBeOnTheScreen();
  expect(screen.getByText('+49 6371 47 2050')).toBeOnTheScreen();
});

test.each([
  ['112', 'tel:112'],
  ['110', 'tel:110'],
  ['Doctor on call', 'tel:116117'],
  ['Nurse Advice Line', 'tel:08000713516'],
  ['Ramstein law enforcement desk', 'tel:+496371472050'],
])('dials %s with the second tap from Home', async (label, expectedUrl) => {
  const { linkOpener } = await openEmergencyOffline();

  await pressButton(new RegExp(`^Call ${label}`));

  expect(linkOpener.openedUrls).toEqual([expectedUrl]);
});
