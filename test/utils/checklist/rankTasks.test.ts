import { listDueTasks, listUpcomingTasks } from '../../../src/utils/checklist/rankTasks';
import { buildTasks, createTemplate, listIds } from '../../support/checklistFixtures';

test('ranks a due deadline above an older suggestion', () => {
  const tasks = buildTasks([
    createTemplate('suggestion', { keyOffset: -9 }),
    createTemplate('deadline', { keyOffset: 0, isDeadline: true }),
  ]);

  expect(listIds(listDueTasks(tasks, '2027-06-15'))).toEqual(['deadline', 'suggestion']);
});

test('ranks an unblocked task above an older blocked one', () => {
  const tasks = buildTasks([
    createTemplate('blocker', { keyOffset: -9 }),
    createTemplate('blocked', { keyOffset: -8, dependsOn: ['blocker'] }),
    createTemplate('unblocked', { keyOffset: 0 }),
  ]);

  expect(listIds(listDueTasks(tasks, '2027-06-15'))).toEqual(['blocker', 'unblocked', 'blocked']);
});

test('does not list a task that is due tomorrow', () => {
  expect(listDueTasks(buildTasks([createTemplate('a', { keyOffset: 1 })]), '2027-06-15')).toEqual([]);
});

test('ranks an upcoming task last until its "not before" date', () => {
  const tasks = buildTasks([
    createTemplate('certificate', { keyOffset: -7, notBeforeOffsetDays: -9 }),
    createTemplate('other', { keyOffset: 0 }),
  ]);

  expect(listIds(listUpcomingTasks(tasks, '2027-05-01'))).toEqual(['other', 'certificate']);
});

test('ranks a time-critical suggestion above an older one', () => {
  const tasks = buildTasks([
    createTemplate('older', { keyOffset: -9 }),
    createTemplate('notice', { keyOffset: 0, isTimeCritical: true }),
  ]);

  expect(listIds(listDueTasks(tasks, '2027-06-15'))).toEqual(['notice', 'older']);
});

test('ranks a task for after arrival last while there is no key date', () => {
  const tasks = buildTasks(
    [createTemplate('after', { keyOffset: 2 }), createTemplate('before', { keyOffset: -30 })],
    { move: { keyDate: null } },
  );

  expect(listIds(listUpcomingTasks(tasks, '2027-05-01'))).toEqual(['before', 'after']);
});
