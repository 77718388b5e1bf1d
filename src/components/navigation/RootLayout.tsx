import { Stack } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useChecklistQuery } from '../../services/checklist/checklistQueries';
import { useDatabaseStatus } from '../../services/database/useDatabaseStatus';
import { ContentRefresher } from '../content/ContentRefresher';
import { PairingProvider } from '../pairing/PairingProvider';
import { ReminderSynchronizer } from '../reminders/ReminderSynchronizer';
import { AppProviders } from './AppProviders';
import { getStackScreenOptions } from './getStackScreenOptions';

type RootStackProps = { isDatabaseReady: boolean; hasChecklist: boolean };

/** The first available screen is the start screen. Unlisted routes, such as Emergency, are always available. */
const RootStack = memo(function RootStack({ isDatabaseReady, hasChecklist }: RootStackProps): ReactNode {
  return (
    <Stack screenOptions={getStackScreenOptions}>
      <Stack.Protected guard={hasChecklist}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={isDatabaseReady && !hasChecklist}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
});

function RootContent(): ReactNode {
  const isDatabaseReady = useDatabaseStatus() === 'ready';
  const hasChecklist = useChecklistQuery() !== null;
  return (
    <PairingProvider isDatabaseReady={isDatabaseReady}>
      <RootStack isDatabaseReady={isDatabaseReady} hasChecklist={hasChecklist} />
      {isDatabaseReady && <ReminderSynchronizer />}
      {hasChecklist && <ContentRefresher />}
    </PairingProvider>
  );
}

export function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootContent />
    </AppProviders>
  );
}
