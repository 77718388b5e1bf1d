import { Redirect, router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRestore } from '../../services/backup/useRestore';
import { useDatabaseStatus } from '../../services/database/useDatabaseStatus';
import { MissingPermissionBanner } from '../reminders/MissingPermissionBanner';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { DetailHeader } from '../ui/Headers';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { BackupContents } from './BackupContents';
import { describeRestoreError, LIMITS_TEXT } from './describeBackupError';
import { RestoreActions } from './RestoreActions';

function RestoreProgress({ percent }: { percent: number }): ReactNode {
  // An edit made on another screen in the meantime would be lost.
  usePreventRemove(true, () => {});
  const footer = (
    <Card>
      <AppText variant="label" isTabular>
        Restoring… {percent}%
      </AppText>
      <ProgressBar label="Restore progress" fraction={percent / 100} />
    </Card>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icons={[ReceiptText, History, ListChecks]}
        title="Bringing everything back"
        message="Keep the app open until it’s done."
      />
    </Screen>
  );
}

function RestoreSuccess(): ReactNode {
  return (
    <Screen footer={<Button label="Continue" onPress={() => router.replace('/')} />}>
      <EmptyState
        icons={[ReceiptText, CircleCheck, ListChecks]}
        title="Your backup is restored"
        message="Sharing your checklist with a partner? Open Team Up to connect again."
      />
      <MissingPermissionBanner message="Your reminders won’t appear on this phone." />
    </Screen>
  );
}

export function RestoreScreen(): ReactNode {
  const databaseStatus = useDatabaseStatus();
  const { backup, error, isPicking, isStaging, isCommitted, progressPercent, pickFile, startRestore } =
    useRestore();

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(describeRestoreError(error).title);
  }, [error]);

  if (databaseStatus === 'changeFailed') return <Redirect href="/recovery" />;
  if (databaseStatus === 'changePending') return <RestoreProgress percent={100} />;
  if (isStaging) return <RestoreProgress percent={progressPercent} />;
  if (isCommitted) return databaseStatus === 'ready' ? <RestoreSuccess /> : <Redirect href="/recovery" />;

  const header = <DetailHeader title="Restore" />;
  const errorText = error && describeRestoreError(error);
  if (backup) {
    return (
      <Screen
        header={header}
        footer={
          <RestoreActions
            isPicking={isPicking}
            onRestore={() => startRestore(backup)}
            onPickFile={pickFile}
          />
        }
      >
        {errorText && (
          <Banner
            icon={TriangleAlert}
            tone="danger"
            title={`${errorText.title}.`}
            message={errorText.message}
          />
        )}
        <BackupContents backup={backup} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Choose a backup file" icon={FolderOpen} isBusy={isPicking} onPress={pickFile} />}
    >
      {errorText ? (
        <EmptyState icons={[FolderOpen, FileX, TriangleAlert]} {...errorText} />
      ) : (
        <EmptyState
          icons={[ReceiptText, History, ListChecks]}
          title="Pick up where you left off"
          message="Choose the file you saved from Settings, on this phone or your old one. You’ll see what it holds before anything changes."
        />
      )}
      {!errorText && (
        <AppText variant="secondary" color="textMuted" isCentered>
          {LIMITS_TEXT}
        </AppText>
      )}
    </Screen>
  );
}
