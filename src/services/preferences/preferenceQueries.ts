import type { QueryKey } from '@tanstack/react-query';
import { useDatabaseMutation, type DatabaseMutation } from '../database/useDatabaseMutation';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { readPreference, writePreference, type Preference } from './preferenceRepository';

export function getPreferenceQueryKey({ key }: { key: string }): QueryKey {
  return ['preferences', key];
}

export function usePreferenceQuery<Value>(preference: Preference<Value>): Value {
  return useDatabaseQuery(getPreferenceQueryKey(preference), (database) =>
    readPreference(database, preference),
  );
}

export function useSavePreferenceMutation<Value>(preference: Preference<Value>): DatabaseMutation<Value> {
  return useDatabaseMutation([getPreferenceQueryKey(preference)], ({ database }, value: Value) =>
    writePreference(database, preference, value),
  );
}
