import type { ReactNode } from 'react';

export function BackupSuggestion(): ReactNode {
  return null;
}
