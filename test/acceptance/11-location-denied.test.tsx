import { screen } from 'expo-router/testing-library';
import { createTestDependencies, pressButton, renderApp } from '../support/renderApp';

async function denyLocationOnMap() {
  const dependencies = await createTestDependencies({ household: {} });
  dependencies.locationProvider.promptResponse = 'deny';
  await renderApp(dependencies, '/explore?section=map');
  await pressButton('Show my location');
  return dependencies;
}

test('centers the map on the community when location is denied', async () => {
  const { tileMap } = await denyLocationOnMap();

  expect(tileMap.camera).toMatchObject({ lat: 49.425, lon: 7.7 });
});

test('shows pins when location is denied', async () => {
  await denyLocationOnMap();

  expect(screen.getByRole('button', { name: /^Map pin: \d+ places around Ramstein$/ })).toBeOnTheScreen();
});

test('shows no position dot when location is denied', async () => {
  await denyLocationOnMap();

  expect(screen.queryByLabelText('Your location')).toBeNull();
});

test('offers the system settings when location is denied', async () => {
  const { linkOpener } = await denyLocationOnMap();

  await pressButton(/Open phone settings/);

  expect(linkOpener.settingsOpenCount).toBe(1);
});
