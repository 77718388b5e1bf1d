import { MAX_BACKUP_BYTES, MAX_BACKUP_PHOTO_COUNT, MAX_BACKUP_TEXT_BYTES } from '../../config/backupLimits';
import { BackupError, type BackupProblem } from '../../utils/backup/backupError';
import { isDiskFullError } from '../../utils/backup/isDiskFullError';

type ErrorText = { title: string; message: string };

export const LIMITS_TEXT = `A backup holds up to ${MAX_BACKUP_BYTES / 1e9} GB, with at most ${MAX_BACKUP_PHOTO_COUNT.toLocaleString('en-US')} photos and ${MAX_BACKUP_TEXT_BYTES / 1e6} MB of text.`;

const PROBLEM_TEXTS: Record<BackupProblem, ErrorText> = {
  foreign: {
    title: 'That isn’t a Hallo K-Town backup',
    message: 'Look for a .zip file whose name starts with “Hallo-K-Town-backup”, and don’t unzip it first.',
  },
  truncated: {
    title: 'That backup is incomplete',
    message: 'The end of the file is missing. Download or copy it again.',
  },
  corrupt: {
    title: 'That backup is damaged',
    message: 'Part of the file can’t be read. Try another copy or an earlier backup.',
  },
  newerVersion: {
    title: 'That backup needs a newer app',
    message: 'Update Hallo K-Town on this phone, then choose the file again.',
  },
  tooLarge: { title: 'That file is too large', message: LIMITS_TEXT },
};

function describeCause(error: Error): ErrorText {
  if (error instanceof BackupError) return PROBLEM_TEXTS[error.problem];
  if (isDiskFullError(error)) {
    return {
      title: 'This phone is out of space',
      message: 'Free up about twice the size of the backup, then try again.',
    };
  }
  return {
    title: 'That didn’t work',
    message: 'The file couldn’t be copied. If it’s stored online, download it first.',
  };
}

export function describeRestoreError(error: Error): ErrorText {
  const { title, message } = describeCause(error);
  return { title, message: `${message} Nothing on this phone was changed.` };
}

export function describeSaveError(error: Error): string {
  if (error instanceof BackupError && error.problem === 'tooLarge')
    return `That’s too much for one backup. ${LIMITS_TEXT}`;
  if (isDiskFullError(error))
    return 'No backup was made because this phone is out of space. Free up some storage and try again.';
  return 'The backup didn’t finish. Your data is unchanged. Please try again.';
}
