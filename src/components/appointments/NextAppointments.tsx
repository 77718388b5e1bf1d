import type { ReactNode } from 'react';

export function NextAppointments(): ReactNode {
  return null;
}
