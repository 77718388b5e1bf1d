import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { IsDarkContext } from './useTheme';

/** Subscribes to the system appearance once, instead of once per text and icon. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}
