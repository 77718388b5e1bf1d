import { createFakeContentClient } from '../../../dev/fakes/fakeContentClient';
import { seedHousehold } from '../../../dev/samples/support/seedHousehold';
import { readChecklist, saveTaskState } from '../../../src/services/checklist/checklistRepository';
import { builtInContent, readContent } from '../../../src/services/content/contentRepository';
import { refreshContent } from '../../../src/services/content/refreshContent';
import { createStorageDependencies, rejectDatabaseWrites } from '../../support/testDatabase';

const ONE_DAY_MS = 86_400_000;
const NEXT_VERSION = builtInContent.version + 1;

let dependencies;
let database;
let contentClient;

beforeEach(async () => {
  contentClient = createFakeContentClient();
  dependencies = { ...(await createStorageDependencies('2027-01-09T10:00Z')), contentClient };
  database = dependencies.database;
});

function refreshWithBundle(changes = {}) {
  contentClient.publishBundle(changes);
  return refreshContent(dependencies, 0);
}

describe('adoption', () => {
  test('adopts a newer valid bundle unchanged', async () => {
    expect(await refreshWithBundle()).toBe('updated');
    expect(readContent(database)).toEqual({ ...builtInContent, version: NEXT_VERSION });
  });

  test('sends the adopted version with the next request', async () => {
    await refreshWithBundle({ version: 9000 });

    await refreshContent(dependencies, 0);

    expect(contentClient.requestedVersions[1]).toBe(9000);
  });

  test.each([9000, 8999])('keeps version 9000 when version %d is published', async (version) => {
    await refreshWithBundle({ version: 9000 });

    expect(await refreshWithBundle({ version })).toBe('upToDate');
    expect(readContent(database).version).toBe(9000);
  });

  test.each([
    ['an invalid record', { tasks: [{ id: 'incomplete' }] }],
    ['a missing collection', { holidays: undefined }],
    ['an unknown collection', { podcasts: [] }],
  ])('keeps the current bundle when the newer one has %s', async (_description, changes) => {
    expect(await refreshWithBundle(changes)).toBe('incompatible');
    expect(readContent(database)).toBe(builtInContent);
  });

  test.each([
    [{ status: 'downloaded', bundleJson: '<html>Hotel Wi-Fi</html>' }, 'failed'],
    [{ status: 'downloaded', bundleJson: '{"version":9000,"tasks":[' }, 'failed'],
    [{ status: 'downloaded', bundleJson: 'null' }, 'failed'],
    [{ status: 'failed' }, 'failed'],
    [{ status: 'unreachable' }, 'unreachable'],
    [{ status: 'notModified' }, 'upToDate'],
  ])('keeps an earlier download after %j', async (response, expectedResult) => {
    await refreshWithBundle({ version: 8000 });
    contentClient.response = response;

    expect(await refreshContent(dependencies, 0)).toBe(expectedResult);
    expect(readContent(database).version).toBe(8000);
  });

  test('keeps an earlier download when the transaction fails after the bundle is written', async () => {
    await refreshWithBundle({ version: 8000 });
    database.executeScript(
      "CREATE TRIGGER reject_check BEFORE INSERT ON content_check BEGIN SELECT RAISE(FAIL, 'disk is full'); END",
    );

    await expect(refreshWithBundle({ version: 9000 })).rejects.toThrow('disk is full');

    expect(readContent(database).version).toBe(8000);
  });
});

describe('check interval', () => {
  test.each([
    ['2027-01-10T09:59Z', 1],
    ['2027-01-10T10:01Z', 2],
    ['2026-01-09T10:00Z', 2],
  ])(
    'with a check on 2027-01-09 at 10:00, a refresh at %s totals %d requests',
    async (isoTimestamp, expectedCount) => {
      await refreshContent(dependencies, ONE_DAY_MS);
      dependencies.clock.setTime(isoTimestamp);

      await refreshContent(dependencies, ONE_DAY_MS);

      expect(contentClient.requestedVersions).toHaveLength(expectedCount);
    },
  );

  test.each([
    ['retries', 'unreachable', 2],
    ['does not retry', 'failed', 1],
  ])('%s on the same day after status=%s', async (_verb, status, expectedCount) => {
    contentClient.response = { status };
    await refreshContent(dependencies, ONE_DAY_MS);

    await refreshContent(dependencies, ONE_DAY_MS);

    expect(contentClient.requestedVersions).toHaveLength(expectedCount);
  });
});

describe('a download stored by an earlier app version', () => {
  function storeEarlierDownload(changes) {
    const bundle = { ...builtInContent, version: 9000, ...changes };
    database.runStatement("INSERT INTO content_download VALUES (1, ?, 'earlier fingerprint', ?)", [
      bundle.version,
      JSON.stringify(bundle),
    ]);
  }

  test('is ignored once the built-in bundle has reached its version', () => {
    storeEarlierDownload({ version: builtInContent.version });

    expect(readContent(database)).toBe(builtInContent);
  });

  test('is ignored if it does not match the current schema', () => {
    storeEarlierDownload({ holidays: undefined });

    expect(readContent(database)).toBe(builtInContent);
  });

  test('receives the default of a field that the schema has gained', () => {
    storeEarlierDownload({ tasks: [{ ...builtInContent.tasks[0], bring: undefined }] });

    expect(readContent(database).tasks.map((task) => task.bring)).toEqual([[]]);
  });

  test('is readable while the database rejects writes', () => {
    storeEarlierDownload({});
    rejectDatabaseWrites(database);

    expect(readContent(database).version).toBe(9000);
  });

  test('is deleted by the next refresh if unusable', async () => {
    storeEarlierDownload({ holidays: undefined });

    await refreshContent(dependencies, 0);

    expect(database.selectRows('SELECT version FROM content_download')).toEqual([]);
  });

  test('is marked as validated by the next refresh if usable', async () => {
    storeEarlierDownload({});

    await refreshContent(dependencies, 0);

    expect(
      database.selectRows(
        "SELECT version FROM content_download WHERE validator_fingerprint != 'earlier fingerprint'",
      ),
    ).toEqual([{ version: 9000 }]);
  });

  test('is replaced by a valid bundle of the same version if unusable', async () => {
    storeEarlierDownload({ holidays: undefined });

    await refreshWithBundle({ version: 9000 });

    expect(readContent(database).version).toBe(9000);
  });
});

describe('progress', () => {
  let doneTask;

  function readTaskState(taskId) {
    return readChecklist(database, readContent(database)).tasks.find(({ id }) => id === taskId)?.state;
  }

  beforeEach(() => {
    seedHousehold(dependencies, { keyDate: '2027-06-15' });
    [doneTask] = readChecklist(database, builtInContent).tasks;
    saveTaskState(dependencies, { task: doneTask, state: 'done' });
  });

  test('survives a task being added', async () => {
    await refreshWithBundle({ tasks: [{ ...doneTask.template, id: 'added-task' }, ...builtInContent.tasks] });

    expect([readTaskState('added-task'), readTaskState(doneTask.id)]).toEqual(['open', 'done']);
  });

  test('survives its task being removed and published again', async () => {
    await refreshWithBundle({
      version: 8000,
      tasks: builtInContent.tasks.filter(({ id }) => id !== doneTask.id),
    });
    const stateWhileRemoved = readTaskState(doneTask.id);

    await refreshWithBundle({ version: 9000 });

    expect([stateWhileRemoved, readTaskState(doneTask.id)]).toEqual([undefined, 'done']);
  });
});
