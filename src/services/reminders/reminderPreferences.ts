import * as v from 'valibot';
import type { FirstSeenTimestamps } from '../../utils/reminders/deadlineReminders';
import type { Preference } from '../preferences/preferenceRepository';

export const notifyDeadlinesPreference: Preference<boolean> = {
  key: 'notifyDeadlines',
  schema: v.boolean(),
  defaultValue: true,
};

export const firstSeenTimestampsPreference: Preference<FirstSeenTimestamps> = {
  key: 'deadlineFirstSeenTimestamps',
  schema: v.record(v.string(), v.number()),
  defaultValue: {},
};
