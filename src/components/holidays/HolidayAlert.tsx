import type { ReactNode } from 'react';

export function HolidayAlert(): ReactNode {
  return null;
}
