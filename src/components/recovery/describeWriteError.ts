export function describeWriteError(_error: Error): string {
  return 'That didn’t save, so nothing was changed. Please try again.';
}
