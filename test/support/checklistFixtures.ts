import * as v from 'valibot';
import { buildChecklist } from '../../src/utils/checklist/buildChecklist';
import { PHASES, STATUSES } from '../../src/utils/checklist/household';
import { taskTemplateSchema } from '../../src/utils/content/taskSchema';

const INPUT_FIELDS = [{ id: 'move-in', label: 'Move-in date', eventName: 'move-in', isRecurring: false }];

/** `keyOffset` and `moveInOffset` are shorthands for a due rule in days. */
export function createTemplate(id, { keyOffset = undefined, moveInOffset = undefined, ...fields } = {}) {
  return v.parse(taskTemplateSchema, {
    id,
    title: id,
    section: 'section',
    topic: 'Topic',
    phases: [...PHASES],
    statuses: [...STATUSES],
    assignee: 'any',
    body: 'Body',
    sourceIds: ['source'],
    ...(keyOffset !== undefined && { dueRule: { relativeTo: 'keyDate', offsetDays: keyOffset } }),
    ...(moveInOffset !== undefined && {
      inputField: 'move-in',
      dueRule: { relativeTo: 'inputDate', offsetDays: moveInOffset },
    }),
    ...fields,
  });
}

export function createEntries(valuesByKey) {
  return Object.entries(valuesByKey).map(([key, value], index) => ({
    key,
    value: JSON.stringify(value),
    hlc: index + 1,
  }));
}

/** Builds the tasks of an active-duty household that plans on 1 January for an arrival on 15 June 2027. */
export function buildTasks(
  templates,
  { move = {}, values = {}, earlierValues = {}, partnerDeviceId = null } = {},
) {
  const entries = createEntries({
    ...earlierValues,
    'household/move': { phase: 'incoming', keyDate: '2027-06-15', planStartDate: '2027-01-01', ...move },
    'household/status': 'activeDuty',
    ...values,
  });
  return buildChecklist({ tasks: templates, inputFields: INPUT_FIELDS }, entries, {
    deviceId: 'own-device',
    partnerDeviceId,
  }).tasks;
}

export function findTask(tasks, taskId) {
  return tasks.find(({ id }) => id === taskId);
}

export function listIds(records) {
  return records.map(({ id }) => id);
}
