import { buildTasks, createTemplate, findTask } from '../../support/checklistFixtures';

function listDueDates(tasks) {
  return tasks.map(({ id, dueDate }) => [id, dueDate]);
}

test.each([
  ['2027-03-01', '2027-05-30'],
  ['2027-08-26', '2027-11-24'],
])('90 days from a move-in on %s end on %s across a clock change', (moveInDate, expectedDate) => {
  const [task] = buildTasks([createTemplate('a', { moveInOffset: 90 })], {
    values: { 'inputDate/move-in': moveInDate },
  });

  expect(task.dueDate).toBe(expectedDate);
});

test('nine months from 31 May end on the last day of February', () => {
  const template = createTemplate('a', {
    inputField: 'move-in',
    dueRule: { relativeTo: 'inputDate', offsetMonths: 9 },
  });

  const [task] = buildTasks([template], { values: { 'inputDate/move-in': '2027-05-31' } });

  expect(task.dueDate).toBe('2028-02-29');
});

test('a task has no date until its input date is entered', () => {
  const [task] = buildTasks([createTemplate('a', { moveInOffset: 90 })]);

  expect(task.dueDate).toBeNull();
});

test('a fallback date is a suggestion even on a deadline task', () => {
  const dueRule = { relativeTo: 'inputDate', offsetDays: -40, fallbackOffsetDays: -50 };

  const [task] = buildTasks([createTemplate('a', { inputField: 'move-in', dueRule, isDeadline: true })]);

  expect(task).toMatchObject({ dueDate: '2027-04-26', deadlineDate: null });
});

test('lead days suggest a date before the deadline', () => {
  const [task] = buildTasks([createTemplate('a', { keyOffset: 0, isDeadline: true, leadDays: 14 })]);

  expect(task).toMatchObject({ dueDate: '2027-06-01', deadlineDate: '2027-06-15' });
});

test('an early entered date pulls the whole dependency chain earlier', () => {
  const templates = [
    createTemplate('a', { keyOffset: 10 }),
    createTemplate('b', { keyOffset: 20, dependsOn: ['a'] }),
    createTemplate('c', { moveInOffset: 0, dependsOn: ['b'] }),
  ];

  const tasks = buildTasks(templates, { values: { 'inputDate/move-in': '2027-06-18' } });

  expect(listDueDates(tasks)).toEqual([
    ['a', '2027-06-18'],
    ['b', '2027-06-18'],
    ['c', '2027-06-18'],
  ]);
});

test('a deadline that is pulled earlier keeps its rule date', () => {
  const templates = [
    createTemplate('a', { keyOffset: 10, isDeadline: true }),
    createTemplate('b', { moveInOffset: 0, dependsOn: ['a'] }),
  ];

  const tasks = buildTasks(templates, { values: { 'inputDate/move-in': '2027-06-18' } });

  expect(findTask(tasks, 'a')).toMatchObject({ dueDate: '2027-06-18', deadlineDate: '2027-06-25' });
});

test('a suggestion does not pull a dependency before its "not before" date', () => {
  const templates = [
    createTemplate('a', { keyOffset: -7, notBeforeOffsetDays: -9 }),
    createTemplate('b', { moveInOffset: 0, dependsOn: ['a'] }),
  ];

  const tasks = buildTasks(templates, { values: { 'inputDate/move-in': '2027-05-01' } });

  expect(listDueDates(tasks)).toEqual([
    ['a', '2027-06-06'],
    ['b', '2027-06-06'],
  ]);
});

describe('short notice', () => {
  const move = { planStartDate: '2027-05-11' };
  const templates = ['a', 'b', 'c', 'd'].map((id, index) => createTemplate(id, { keyOffset: index - 90 }));
  const doneValues = { 'task/a/state': { state: 'done' }, 'task/b/state': { state: 'done' } };

  test('spreads passed suggestions at two a day from the plan’s start', () => {
    expect(listDueDates(buildTasks(templates, { move }))).toEqual([
      ['a', '2027-05-11'],
      ['b', '2027-05-11'],
      ['c', '2027-05-12'],
      ['d', '2027-05-12'],
    ]);
  });

  test('gives the days of tasks closed in the catch-up review to the remaining ones', () => {
    const values = {
      ...doneValues,
      'household/catchUp': { closedTaskIds: ['a', 'b'], isReviewed: true, snapshotDate: '2027-05-11' },
    };

    expect(findTask(buildTasks(templates, { move, values }), 'c').dueDate).toBe('2027-05-11');
  });

  test('puts a passed time-critical suggestion on the first day', () => {
    const tasks = buildTasks([...templates, createTemplate('e', { keyOffset: -60, isTimeCritical: true })], {
      move,
    });

    expect(findTask(tasks, 'e').dueDate).toBe('2027-05-11');
  });

  test('leaves a missed deadline in the past', () => {
    const [task] = buildTasks([createTemplate('a', { keyOffset: -60, isDeadline: true })], { move });

    expect(task.dueDate).toBe('2027-04-16');
  });
});
