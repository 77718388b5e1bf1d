import { isDiskFullError } from '../../utils/backup/isDiskFullError';

export function describeWriteError(error: Error): string {
  return isDiskFullError(error)
    ? 'That didn’t save because this phone is out of space. Free up some storage and try again.'
    : 'That didn’t save, so nothing was changed. Please try again.';
}
