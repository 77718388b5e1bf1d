import type { ReactNode } from 'react';

export function ClaimHighlights(): ReactNode {
  return null;
}
