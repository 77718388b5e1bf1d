import type { ReactNode } from 'react';

export function NotificationPermissionBanner(): ReactNode {
  return null;
}
