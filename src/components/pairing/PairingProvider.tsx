import type { ReactNode } from 'react';

export function PairingProvider({ children }: { isDatabaseReady: boolean; children: ReactNode }): ReactNode {
  return children;
}
