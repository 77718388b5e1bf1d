import type { Assignee } from '../content/taskSchema';
import { entryKeys } from './entryKeys';
import { parseEntryValue, stateValueSchema, type EntryIndex, type StateValue } from './entryValues';
import type { DeviceIds, TaskProgress } from './task';

export type TaskReference = { id: string; assignee: Assignee };

const OPEN_STATE: StateValue = { state: 'open', doneBy: null };

/** Returns the key of the entry that holds the state of `task` for the user of `deviceId`. */
export function getTaskStateKey({ id, assignee }: TaskReference, deviceId: string): string {
  return assignee === 'each' ? entryKeys.getPersonalStateKey(id, deviceId) : entryKeys.getStateKey(id);
}

function parseStateValue(entryIndex: EntryIndex, task: TaskReference, deviceId: string): StateValue {
  return parseEntryValue(entryIndex.get(getTaskStateKey(task, deviceId)), stateValueSchema) ?? OPEN_STATE;
}

function resolveClosedBy({ state, doneBy }: StateValue, deviceIds: DeviceIds): TaskProgress['closedBy'] {
  if (state === 'open' || doneBy === null) return null;
  if (doneBy === deviceIds.deviceId) return 'self';
  return doneBy === deviceIds.partnerDeviceId ? 'partner' : null;
}

export function parseTaskProgress(
  entryIndex: EntryIndex,
  task: TaskReference,
  deviceIds: DeviceIds,
): TaskProgress {
  const { deviceId, partnerDeviceId } = deviceIds;
  const stateValue = parseStateValue(entryIndex, task, deviceId);
  const hasPartnerState = task.assignee === 'each' && partnerDeviceId !== null;
  return {
    state: stateValue.state,
    partnerState: hasPartnerState ? parseStateValue(entryIndex, task, partnerDeviceId).state : null,
    closedBy: resolveClosedBy(stateValue, deviceIds),
  };
}

export function isOpenForAnyone({ state, partnerState }: TaskProgress): boolean {
  return state === 'open' || partnerState === 'open';
}
