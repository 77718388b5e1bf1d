import { screen } from 'expo-router/testing-library';
import { seedEmergencyAddress } from '../../../dev/samples/places';
import { createTestDependencies, enterText, pressButton, renderApp } from '../../support/renderApp';

test('opens from the welcome screen', async () => {
  await renderApp(await createTestDependencies());

  await pressButton('Emergency');

  expect(screen.getByText('112')).toBeOnTheScreen();
});

test('dials while the database is unreadable', async () => {
  const dependencies = await createTestDependencies();
  dependencies.database.selectRows = () => {
    throw new Error('file is not a database');
  };
  await renderApp(dependencies, '/emergency');

  await pressButton(/^Call 112/);

  expect(dependencies.linkOpener.openedUrls).toEqual(['tel:112']);
});

test('shows the number large on a device that cannot dial', async () => {
  const dependencies = await createTestDependencies();
  dependencies.linkOpener.isAvailable = false;
  await renderApp(dependencies, '/emergency');

  await pressButton(/^Call Doctor on call/);

  expect(screen.getAllByText('116 117').at(-1)).toHaveStyle({ fontSize: 60 });
});

test('dials the civilian form of a DSN number', async () => {
  const dependencies = await createTestDependencies();
  await renderApp(dependencies, '/emergency');

  await enterText('DSN number', '489-6672');
  await pressButton(/^Call From a cell phone/);

  expect(dependencies.linkOpener.openedUrls).toEqual(['tel:+496315366672']);
});

test('shows an entered address beside the phrases', async () => {
  await renderApp(await createTestDependencies(), '/emergency');

  await pressButton(/^Add your address/);
  await enterText('Street and house number', ' Musterweg 4 ');
  await enterText('Postal code', '66 849');
  await enterText('Town', 'Landstuhl');
  await pressButton('Save');

  expect(screen.getByText('Musterweg 4 66849 Landstuhl')).toBeOnTheScreen();
});

test('rejects an APO address', async () => {
  await renderApp(await createTestDependencies(), '/forms/home-address');

  await enterText('Town', 'APO AE');
  await pressButton('Save');

  expect(screen.getByText(/can’t find an APO address/)).toBeOnTheScreen();
});

describe('after the address is removed', () => {
  beforeEach(async () => {
    const dependencies = await createTestDependencies();
    seedEmergencyAddress(dependencies);
    await renderApp(dependencies, '/emergency');
    await pressButton(/^Edit your address/);
    await pressButton('Remove address');
  });

  test('offers to add one', () => {
    expect(screen.getByText('Add your address')).toBeOnTheScreen();
  });

  test('restores it on Undo', async () => {
    await pressButton('Undo');

    expect(screen.getByText(/Musterweg 4/)).toBeOnTheScreen();
  });
});
