import { Stack } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useChecklistQuery } from '../../services/checklist/checklistQueries';
import { useDatabaseStatus } from '../../services/database/useDatabaseStatus';
import { useSystemBackupExclusion } from '../../services/storage/useSystemBackupExclusion';
import { useTemporaryFileCleanup } from '../../services/storage/useTemporaryFileCleanup';
import { ContentRefresher } from '../content/ContentRefresher';
import { PairingProvider } from '../pairing/PairingProvider';
import { PendingChangeRunner } from '../recovery/PendingChangeRunner';
import { ReminderSynchronizer } from '../reminders/ReminderSynchronizer';
import { DeferredContent } from '../ui/DeferredContent';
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
      <Stack.Protected guard={!isDatabaseReady}>
        <Stack.Screen name="recovery" />
      </Stack.Protected>
    </Stack>
  );
});

function RootContent(): ReactNode {
  const databaseStatus = useDatabaseStatus();
  const isDatabaseReady = databaseStatus === 'ready';
  const hasChecklist = useChecklistQuery() !== null;
  useSystemBackupExclusion();
  useTemporaryFileCleanup();
  return (
    <PairingProvider isDatabaseReady={isDatabaseReady}>
      <RootStack isDatabaseReady={isDatabaseReady} hasChecklist={hasChecklist} />
      {databaseStatus === 'changePending' && <PendingChangeRunner />}
      <DeferredContent>
        {isDatabaseReady && <ReminderSynchronizer />}
        {hasChecklist && <ContentRefresher />}
      </DeferredContent>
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
