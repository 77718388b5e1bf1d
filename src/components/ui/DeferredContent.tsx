import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the screen's first frame. For content that starts below the fold. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isAfterFirstFrame = useDeferredValue(true, false);
  return isAfterFirstFrame && children;
}
