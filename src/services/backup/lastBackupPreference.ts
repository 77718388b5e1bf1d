import * as v from 'valibot';
import { lastBackupSchema, type LastBackup } from '../../utils/backup/backupSuggestion';
import type { Preference } from '../preferences/preferenceRepository';

export const lastBackupPreference: Preference<LastBackup | null> = {
  key: 'lastBackup',
  schema: v.nullable(lastBackupSchema),
  defaultValue: null,
};
