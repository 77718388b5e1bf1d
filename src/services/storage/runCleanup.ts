/** Ignores an error: an undeletable temporary file must not crash a screen, and the next launch deletes it again. */
export function runCleanup(deleteTemporaryFiles: () => void): void {
  try {
    deleteTemporaryFiles();
  } catch {}
}
