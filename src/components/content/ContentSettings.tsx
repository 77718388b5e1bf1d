import type { ReactNode } from 'react';

export function ContentSettings(): ReactNode {
  return null;
}
