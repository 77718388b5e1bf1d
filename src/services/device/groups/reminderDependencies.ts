export type ReminderDependencies = Record<never, never>;
