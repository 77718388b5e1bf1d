import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import type { InspectedBackup } from '../../services/backup/inspectBackup';
import { lastBackupPreference } from '../../services/backup/lastBackupPreference';
import { useSavePreferenceMutation } from '../../services/preferences/preferenceQueries';
import { formatCount } from '../../utils/text/formatCount';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

type SaveConfirmationProps = { backup: InspectedBackup; onClose: () => void };

/** The share sheet closes the same way after Save and after Cancel, so only the user knows if a backup exists. */
export function SaveConfirmation({ backup, onClose }: SaveConfirmationProps): ReactNode {
  const lastBackupMutation = useSavePreferenceMutation(lastBackupPreference);
  const { createdDate, summary, missingPhotoCount } = backup;

  function recordBackup(): void {
    lastBackupMutation.mutate({ createdDate, receiptCount: summary.receiptCount }, { onSuccess: onClose });
  }

  return (
    <Card>
      <AppText variant="bodyStrong">Did you save the file?</AppText>
      <AppText variant="secondary" color="textMuted">
        Keep it somewhere other than this phone, like your cloud drive or a computer.
      </AppText>
      {missingPhotoCount > 0 && (
        <Banner
          icon={ImageOff}
          message={`${formatCount(missingPhotoCount, 'photo is', 'photos are')} no longer on this phone. Everything else is in the backup.`}
        />
      )}
      <Button label="Yes, it’s saved" onPress={recordBackup} />
      <Button label="Not yet" variant="secondary" onPress={onClose} />
    </Card>
  );
}
