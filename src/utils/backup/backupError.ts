export type BackupProblem = 'foreign' | 'truncated' | 'corrupt' | 'newerVersion' | 'tooLarge';

/** Thrown for a file that cannot be restored. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, message: string, options?: ErrorOptions) {
    super(message, options);
    this.problem = problem;
  }
}

export function assertWithinLimit(valueName: string, value: number, limit: number): void {
  if (value > limit) throw new BackupError('tooLarge', `${valueName}=${value} exceeds limit=${limit}`);
}
