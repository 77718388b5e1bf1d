import fc from 'fast-check';
import content from '../../../src/config/contentBundle.json';
import { addCalendarDays } from '../../../src/utils/calendar/isoDate';
import { buildChecklist } from '../../../src/utils/checklist/buildChecklist';
import { calculateDueDate } from '../../../src/utils/checklist/dueDate';
import { describeDueStatus } from '../../../src/utils/checklist/dueStatus';
import { PHASES, STATUSES } from '../../../src/utils/checklist/household';
import { getTaskStateKey } from '../../../src/utils/checklist/taskProgress';
import { createEntries, findTask, listIds } from '../../support/checklistFixtures';

const PLAN_START_DATE = '2027-03-10';
const DEVICE_IDS = { deviceId: 'own-device', partnerDeviceId: null };

const dateArbitrary = fc
  .integer({ min: -200, max: 400 })
  .map((offsetDays) => addCalendarDays(PLAN_START_DATE, offsetDays));
const scenarioArbitrary = fc.record({
  keyDate: fc.option(dateArbitrary),
  inputDates: fc.dictionary(fc.constantFrom(...listIds(content.inputFields)), dateArbitrary),
  details: fc.record(
    {
      branch: fc.constantFrom('airForce', 'army'),
      hasChildren: fc.boolean(),
      hasPets: fc.boolean(),
      hasCar: fc.boolean(),
      housing: fc.constantFrom('onBase', 'offBase'),
    },
    { requiredKeys: [] },
  ),
});

describe.each(PHASES.flatMap((phase) => STATUSES.map((status) => [phase, status])))(
  '%s %s',
  (phase, status) => {
    function buildScenarioTasks({ keyDate, inputDates, details }, extraValues = {}) {
      const entries = createEntries({
        'household/move': { phase, keyDate, planStartDate: PLAN_START_DATE },
        'household/status': status,
        'household/details': details,
        ...Object.fromEntries(Object.entries(inputDates).map(([id, date]) => [`inputDate/${id}`, date])),
        ...extraValues,
      });
      return buildChecklist(content, entries, DEVICE_IDS).tasks;
    }

    /** Asserts that `listViolatingTasks` returns no task for any generated scenario. */
    function assertNoViolation(listViolatingTasks) {
      fc.assert(
        fc.property(scenarioArbitrary, (scenario) => {
          expect(listIds(listViolatingTasks(buildScenarioTasks(scenario), scenario))).toEqual([]);
        }),
        { seed: 20270109, numRuns: 60 },
      );
    }

    test('no task is due before a dependency', () => {
      assertNoViolation((tasks) =>
        tasks.filter(
          (task) =>
            task.dueDate && !task.dependencyIds.every((id) => findTask(tasks, id).dueDate <= task.dueDate),
        ),
      );
    });

    test('no task is listed before a dependency', () => {
      assertNoViolation((tasks) =>
        tasks.filter((task, index) => task.dependencyIds.some((id) => listIds(tasks).indexOf(id) > index)),
      );
    });

    test('no deadline moves later than its rule', () => {
      assertNoViolation((tasks, { keyDate, inputDates }) =>
        tasks.filter(({ template, dueDate, deadlineDate }) => {
          const ruleDate =
            template.isDeadline &&
            calculateDueDate(template.dueRule, {
              keyDate,
              inputDate: inputDates[template.inputField] ?? null,
            });
          return ruleDate && (deadlineDate !== ruleDate || dueDate > ruleDate);
        }),
      );
    });

    test('on the first day, a task is overdue if and only if its deadline has passed', () => {
      assertNoViolation((tasks) =>
        tasks.filter((task) => {
          const isOverdue = describeDueStatus(task, PLAN_START_DATE, PLAN_START_DATE)?.urgency === 'overdue';
          return isOverdue !== (task.deadlineDate !== null && task.deadlineDate < PLAN_START_DATE);
        }),
      );
    });

    test('a task meant for before a future key date stays before it', () => {
      assertNoViolation((tasks, { keyDate }) =>
        tasks.filter(
          ({ template: { dueRule }, dueDate }) =>
            keyDate > PLAN_START_DATE &&
            dueRule?.relativeTo === 'keyDate' &&
            dueRule.offsetDays < 0 &&
            dueDate >= keyDate,
        ),
      );
    });

    test('checking off tasks moves no date', () => {
      assertNoViolation((tasks, scenario) => {
        const checkedTasks = tasks.filter((_, index) => index % 2 === 0);
        const stateValues = checkedTasks.map((task) => [
          getTaskStateKey(task, DEVICE_IDS.deviceId),
          { state: 'done' },
        ]);
        const updatedTasks = buildScenarioTasks(scenario, Object.fromEntries(stateValues));
        return tasks.filter((task) => findTask(updatedTasks, task.id).dueDate !== task.dueDate);
      });
    });
  },
);
