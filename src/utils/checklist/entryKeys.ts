/** The keys of the entry table. They are part of the database and sync formats. */
export const entryKeys = {
  move: 'household/move',
  status: 'household/status',
  details: 'household/details',
  catchUp: 'household/catchUp',
  getInputDateKey: (inputField: string): string => `inputDate/${inputField}`,
  getStateKey: (taskId: string): string => `task/${taskId}/state`,
  getPersonalStateKey: (taskId: string, deviceId: string): string => `task/${taskId}/state/${deviceId}`,
  getNotesKey: (taskId: string): string => `task/${taskId}/notes`,
  getDefinitionKey: (taskId: string): string => `task/${taskId}/definition`,
};

/** Returns the task id in a `task/<id>/definition` key, or undefined for any other key. */
export function parseDefinitionKey(key: string): string | undefined {
  return key.startsWith('task/') && key.endsWith('/definition') ? key.split('/')[1] : undefined;
}
