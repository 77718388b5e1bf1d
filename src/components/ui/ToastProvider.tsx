import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from '../../services/useRequiredContext';
import type { ButtonAction } from './Button';

type Toast = { message: string; action?: ButtonAction };
type ShowToast = (toast: Toast | null) => void;

const TOAST_DURATION_MS = 7000;

export const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that replaces the current toast; null dismisses it. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

/** Holds the current toast above the navigator, so that it outlives the screen that showed it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
