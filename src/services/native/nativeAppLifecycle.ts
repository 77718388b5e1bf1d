import { AppState } from 'react-native';
import type { AppLifecycle } from '../device/appLifecycle';

// iOS reports `inactive` during a permission prompt or in the app switcher; that counts as foreground.
export const nativeAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
