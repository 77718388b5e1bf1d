import { act, screen } from 'expo-router/testing-library';
import { builtInContent } from '../../../src/services/content/contentRepository';
import { advanceTime, createTestDependencies, pressButton, renderApp } from '../../support/renderApp';
import { rejectDatabaseWrites } from '../../support/testDatabase';

const NEWER_METADATA = { version: 9000, publishedAt: '2027-01-08T09:00:00Z' };
const NEWER_VERSION_TEXT = 'Version 9000 · Published Jan 8, 2027';

let dependencies;
let contentClient;

beforeEach(async () => {
  dependencies = await createTestDependencies({ household: { status: 'civilian', keyDate: '2027-02-14' } });
  contentClient = dependencies.contentClient;
});

async function reenterForeground() {
  act(() => dependencies.appLifecycle.setForeground(false));
  act(() => dependencies.appLifecycle.setForeground(true));
  await advanceTime(6000);
}

describe('Settings', () => {
  test('shows the version and date of a bundle that a check adopted', async () => {
    contentClient.publishBundle(NEWER_METADATA);
    await renderApp(dependencies, '/settings');

    await pressButton(/Check for updates/);

    expect(screen.getByText(NEWER_VERSION_TEXT)).toBeOnTheScreen();
  });

  test.each([
    [{ status: 'notModified' }, 'You’re up to date.'],
    [{ status: 'unreachable' }, 'Can’t connect.'],
    [{ status: 'failed' }, 'The last check didn’t work.'],
    [{ status: 'downloaded', bundleJson: '{"version":9000}' }, 'This app can’t open the newest content.'],
  ])('after %j says "%s"', async (response, expectedText) => {
    contentClient.response = response;
    await renderApp(dependencies, '/settings');

    await pressButton(/Check for updates/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('checks on request although the daily check has run', async () => {
    await renderApp(dependencies, '/settings');
    await advanceTime(6000);

    await pressButton(/Check for updates/);

    expect(contentClient.requestedVersions).toHaveLength(2);
  });

  test('ignores a second tap while it is checking', async () => {
    await renderApp(dependencies, '/settings');
    contentClient.response = new Promise((resolve) => setTimeout(resolve, 1000, { status: 'notModified' }));
    await pressButton(/Check for updates/);

    await pressButton(/Checking…/);
    await advanceTime(2000);

    expect(contentClient.requestedVersions).toHaveLength(1);
  });

  test('shows a problem that the daily check found', async () => {
    contentClient.publishBundle({ podcasts: [] });
    await renderApp(dependencies, '/settings');

    await advanceTime(6000);

    expect(screen.getByText('This app can’t open the newest content.')).toBeOnTheScreen();
  });

  test('reports a download that could not be saved', async () => {
    contentClient.publishBundle(NEWER_METADATA);
    await renderApp(dependencies, '/settings');
    rejectDatabaseWrites(dependencies.database);

    await pressButton(/Check for updates/);

    expect(screen.getByText(/didn’t save/)).toBeOnTheScreen();
  });
});

describe('the daily check', () => {
  test('sends no request in the first four seconds after launch', async () => {
    await renderApp(dependencies);

    await advanceTime(4000);

    expect(contentClient.requestedVersions).toEqual([]);
  });

  test('updates the open screen', async () => {
    contentClient.publishBundle({
      tasks: builtInContent.tasks.map((task) =>
        task.id === 'start-housing-allowance' ? { ...task, title: 'Corrected title' } : task,
      ),
    });
    await renderApp(dependencies, '/tasks/start-housing-allowance');

    await advanceTime(6000);

    expect(screen.getByText('Corrected title')).toBeOnTheScreen();
  });

  test('does not run again after a restart on the same day', async () => {
    await renderApp(dependencies);
    await advanceTime(6000);
    screen.unmount();

    await renderApp(dependencies);
    await advanceTime(6000);

    expect(contentClient.requestedVersions).toHaveLength(1);
  });

  test('runs again on entering the foreground a day later', async () => {
    await renderApp(dependencies);
    await advanceTime(6000);
    dependencies.clock.setTime('2027-01-10T11:00+01:00');

    await reenterForeground();

    expect(contentClient.requestedVersions).toHaveLength(2);
  });
});
