import type { ReactNode } from 'react';

export function ReminderSynchronizer(): ReactNode {
  return null;
}
