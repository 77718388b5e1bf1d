export type BackupDependencies = Record<never, never>;
