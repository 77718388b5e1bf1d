import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';

/** The amount at the end of a row. */
export function AmountText({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="bodyStrong" isTabular>
      {children}
    </AppText>
  );
}
