import type { AppLifecycle } from '../../src/services/device/appLifecycle';

export type FakeAppLifecycle = AppLifecycle & { setForeground(isForeground: boolean): void };

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isInForeground = true;
  return {
    isForeground: () => isInForeground,
    addForegroundListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground(isForeground) {
      isInForeground = isForeground;
      [...listeners].forEach((listener) => listener(isForeground));
    },
  };
}
