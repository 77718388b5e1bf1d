/** SQLite's SQLITE_FULL, POSIX's ENOSPC and Foundation's NSFileWriteOutOfSpaceError. Expo passes on only the text. */
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}
