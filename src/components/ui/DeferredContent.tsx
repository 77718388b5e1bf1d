import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the first frame. For the lower part of a long screen, and for background work. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isAfterFirstFrame = useDeferredValue(true, false);
  return isAfterFirstFrame && children;
}
