import { seedHousehold } from '../../../dev/samples/support/seedHousehold';
import content from '../../../src/config/contentBundle.json';
import {
  readChecklist,
  saveCustomTask,
  saveTaskState,
} from '../../../src/services/checklist/checklistRepository';
import { findEntry } from '../../../src/services/checklist/entryRepository';
import { findTask } from '../../support/checklistFixtures';
import { createStorageDependencies } from '../../support/testDatabase';

let dependencies;

beforeEach(async () => {
  dependencies = await createStorageDependencies();
  seedHousehold(dependencies, { keyDate: '2027-06-15' });
});

describe('a changed household answer', () => {
  function changeAnswerInMarch() {
    dependencies.clock.setTime('2027-03-01T10:00+01:00');
    seedHousehold(dependencies, { keyDate: '2027-06-15', details: { hasPets: true } });
  }

  test('leaves the move entry unchanged', () => {
    const previousEntry = findEntry(dependencies.database, 'household/move');

    changeAnswerInMarch();

    expect(findEntry(dependencies.database, 'household/move')).toEqual(previousEntry);
  });

  test('restarts the plan', () => {
    changeAnswerInMarch();

    expect(readChecklist(dependencies.database, content).household.planStartDate).toBe('2027-03-01');
  });
});

test('a done custom task stays done after its assignee changes to "each"', () => {
  const definition = { title: 'Errand', dueDate: null, assignee: 'any' };
  saveCustomTask(dependencies, { taskId: 'uuid', definition });
  saveTaskState(dependencies, { task: { id: 'uuid', assignee: 'any' }, state: 'done' });

  saveCustomTask(dependencies, { taskId: 'uuid', definition: { ...definition, assignee: 'each' } });

  expect(findTask(readChecklist(dependencies.database, content).tasks, 'uuid').state).toBe('done');
});
