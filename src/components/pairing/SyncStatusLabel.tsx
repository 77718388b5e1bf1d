import type { ReactNode } from 'react';

export function SyncStatusLabel(): ReactNode {
  return null;
}
