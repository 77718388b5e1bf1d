import type { ReactNode } from 'react';

export function LetterHighlights(): ReactNode {
  return null;
}
