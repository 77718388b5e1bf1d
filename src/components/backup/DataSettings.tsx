import { useIsMutating } from '@tanstack/react-query';
import { router } from 'expo-router';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { lastBackupPreference } from '../../services/backup/lastBackupPreference';
import { usePreferenceQuery } from '../../services/preferences/preferenceQueries';
import { useToday } from '../../services/time/useClockValue';
import type { LastBackup } from '../../utils/backup/backupSuggestion';
import { formatLongDate } from '../../utils/calendar/formatDate';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { DeleteAllRow } from './DeleteAllRow';
import { saveBackupMutationKey, useSaveBackup } from './useSaveBackup';

function describeLastBackup(lastBackup: LastBackup | null, today: IsoDate): string {
  if (!lastBackup) return 'No backup yet';
  return `Last saved ${lastBackup.createdDate === today ? 'today' : formatLongDate(lastBackup.createdDate, today)}`;
}

export function DataSettings(): ReactNode {
  const lastBackup = usePreferenceQuery(lastBackupPreference);
  const today = useToday();
  const { statusCard, saveBackup } = useSaveBackup();
  // A wipe or restore would delete the photos that a running backup still has to copy.
  const canDiscardData = useIsMutating({ mutationKey: saveBackupMutationKey }) === 0;
  return (
    <>
      <Section title="Your data">
        <AppText variant="secondary" color="textMuted">
          This phone holds the only copy, and it won’t move to a new phone by itself. A backup file has no
          password, so keep it somewhere private.
        </AppText>
        {statusCard ?? (
          <RowGroup>
            <ListRow
              icon={HardDriveDownload}
              title="Save a backup"
              subtitle={describeLastBackup(lastBackup, today)}
              onPress={saveBackup}
            />
            {canDiscardData && (
              <ListRow
                icon={History}
                title="Restore from a backup"
                subtitle="Replaces what’s on this phone"
                onPress={() => router.navigate('/restore')}
              />
            )}
            {canDiscardData && <DeleteAllRow tone="danger" />}
          </RowGroup>
        )}
      </Section>
      <Section title="Hallo K-Town">
        <RowGroup>
          <ListRow
            icon={ShieldCheck}
            title="Privacy"
            subtitle="What’s stored and what’s sent"
            onPress={() => router.navigate('/settings/privacy')}
          />
          <ListRow
            icon={Info}
            title="About"
            subtitle="Disclaimer, credits and versions"
            onPress={() => router.navigate('/settings/about')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
