import { buildChecklist } from '../../../src/utils/checklist/buildChecklist';
import { buildTasks, createTemplate, findTask, listIds } from '../../support/checklistFixtures';

const DONE = { state: 'done', doneBy: 'own-device' };

describe('template selection', () => {
  test('omits a template of another phase', () => {
    expect(buildTasks([createTemplate('a', { phases: ['outbound'] })])).toEqual([]);
  });

  test('omits a template of another status', () => {
    expect(buildTasks([createTemplate('a', { statuses: ['contractor'] })])).toEqual([]);
  });

  test('omits a template that a household answer contradicts', () => {
    const templates = [createTemplate('pet', { appliesTo: { hasPets: true } })];

    expect(buildTasks(templates, { values: { 'household/details': { hasPets: false } } })).toEqual([]);
  });

  test('keeps a template whose question is unanswered', () => {
    expect(listIds(buildTasks([createTemplate('pet', { appliesTo: { hasPets: true } })]))).toEqual(['pet']);
  });
});

describe('phase change', () => {
  const allowance = createTemplate('allowance', { phases: ['incoming'], moveInOffset: 90, isDeadline: true });
  const move = { phase: 'settled', keyDate: null };
  const moveInValue = { 'inputDate/move-in': '2027-03-01' };

  test('keeps an open deadline that counts from an entered date', () => {
    const tasks = buildTasks([allowance], { move, values: moveInValue });

    expect(findTask(tasks, 'allowance').deadlineDate).toBe('2027-05-30');
  });

  test.each([
    ['settled', ['insurance']],
    ['outbound', []],
  ])('in phase %s, the deadlines counted from arrival are %j', (phase, expectedIds) => {
    const template = createTemplate('insurance', { phases: ['incoming'], keyOffset: 90, isDeadline: true });

    expect(listIds(buildTasks([template], { move: { phase } }))).toEqual(expectedIds);
  });

  test('drops a deadline whose date was never entered', () => {
    expect(buildTasks([allowance], { move })).toEqual([]);
  });

  test('drops a deadline that was done before the change', () => {
    expect(
      buildTasks([allowance], { move, values: moveInValue, earlierValues: { 'task/allowance/state': DONE } }),
    ).toEqual([]);
  });

  test('keeps a deadline that is done after the change', () => {
    const tasks = buildTasks([allowance], { move, values: { ...moveInValue, 'task/allowance/state': DONE } });

    expect(listIds(tasks)).toEqual(['allowance']);
  });

  test('does not add a deadline of a later phase', () => {
    expect(buildTasks([{ ...allowance, phases: ['outbound'] }], { move, values: moveInValue })).toEqual([]);
  });
});

describe('blocking', () => {
  const dependent = createTemplate('b', { dependsOn: ['a'] });

  test.each([
    ['open', ['a']],
    ['done', []],
    ['na', []],
  ])('a dependency in state %s gives blockers %j', (state, expectedTitles) => {
    const tasks = buildTasks([createTemplate('a'), dependent], { values: { 'task/a/state': { state } } });

    expect(findTask(tasks, 'b').blockerTitles).toEqual(expectedTitles);
  });

  test('ignores a dependency that does not apply to the household', () => {
    const tasks = buildTasks([createTemplate('a', { statuses: ['naf'] }), dependent]);

    expect(findTask(tasks, 'b').blockerTitles).toEqual([]);
  });

  test('an "each" dependency blocks while the partner’s state is open', () => {
    const tasks = buildTasks([createTemplate('a', { assignee: 'each' }), dependent], {
      values: { 'task/a/state/own-device': DONE },
      partnerDeviceId: 'partner-device',
    });

    expect(findTask(tasks, 'b').blockerTitles).toEqual(['a']);
  });
});

describe('entry values', () => {
  test('treats an unknown state as open', () => {
    const [task] = buildTasks([createTemplate('a')], { values: { 'task/a/state': { state: 'postponed' } } });

    expect(task.state).toBe('open');
  });

  test('returns null if the move entry is not JSON', () => {
    const entries = [{ key: 'household/move', value: '{', hlc: 1 }];

    expect(
      buildChecklist({ tasks: [], inputFields: [] }, entries, {
        deviceId: 'own-device',
        partnerDeviceId: null,
      }),
    ).toBeNull();
  });

  test('omits a deleted custom task', () => {
    expect(buildTasks([], { values: { 'task/uuid/definition': null } })).toEqual([]);
  });
});
