import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ContentContext, useContentQuery } from '../../services/content/contentQueries';
import { createQueryClient } from '../../services/database/queryClient';
import { darkColors, lightColors } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { describeWriteError } from '../recovery/describeWriteError';
import { ToastProvider, useShowToast } from '../ui/ToastProvider';

const LIGHT_NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightColors.background },
};
const DARK_NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkColors.background },
};

function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const showToast = useShowToast();
  const [queryClient] = useState(() =>
    createQueryClient((error) => showToast({ message: describeWriteError(error) })),
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function ContentProvider({ children }: { children: ReactNode }): ReactNode {
  return <ContentContext value={useContentQuery()}>{children}</ContentContext>;
}

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { isDark } = useTheme();
  return (
    <ThemeProvider value={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <ToastProvider>
          <QueryProvider>
            <ContentProvider>{children}</ContentProvider>
          </QueryProvider>
        </ToastProvider>
      </KeyboardProvider>
    </ThemeProvider>
  );
}
