import type { ReactNode } from 'react';

export function ContentRefresher(): ReactNode {
  return null;
}
