import type { ReactNode } from 'react';

export function MoneyScreen(): ReactNode {
  return null;
}
