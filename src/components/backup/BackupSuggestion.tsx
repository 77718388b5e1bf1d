import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactNode } from 'react';
import { lastBackupPreference } from '../../services/backup/lastBackupPreference';
import { usePreferenceQuery } from '../../services/preferences/preferenceQueries';
import { useReceiptsQuery } from '../../services/receipts/receiptQueries';
import { useToday } from '../../services/time/useClockValue';
import { shouldSuggestBackup } from '../../utils/backup/backupSuggestion';
import { Banner } from '../ui/Banner';
import { useSaveBackup } from './useSaveBackup';

export function BackupSuggestion(): ReactNode {
  const receiptCount = useReceiptsQuery().length;
  const lastBackup = usePreferenceQuery(lastBackupPreference);
  const today = useToday();
  const { statusCard, saveBackup } = useSaveBackup();
  if (statusCard) return statusCard;
  if (!shouldSuggestBackup(receiptCount, lastBackup, today)) return null;
  return (
    <Banner
      icon={HardDriveDownload}
      tone="primary"
      message={
        lastBackup ? 'Your newest receipts aren’t in a backup yet.' : 'Your receipts are only on this phone.'
      }
      action={{ label: 'Save a backup', onPress: saveBackup }}
    />
  );
}
