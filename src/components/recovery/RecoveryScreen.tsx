import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import History from 'lucide-react-native/icons/history';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDatabaseStatus, useReopenDatabase } from '../../services/database/useDatabaseStatus';
import { spacing } from '../../theme/dimensions';
import { useTheme } from '../../theme/useTheme';
import { DeleteAllRow } from '../backup/DeleteAllRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { useShowToast } from '../ui/ToastProvider';

const FAILURE_TEXTS = {
  unreadable: {
    title: 'We couldn’t open your data',
    message: 'Nothing has been deleted. Restart your phone and try again, or restore a backup.',
  },
  newerVersion: {
    title: 'Update the app to continue',
    message:
      'Your data was saved by a newer version of Hallo K-Town. It’s all still here and opens after the update.',
  },
  diskFull: {
    title: 'This phone is out of space',
    message: 'Your data is still here. Free up some storage, then try again.',
  },
  changeFailed: {
    title: 'That didn’t finish',
    message:
      'Restoring or deleting your data stopped partway. Check that the phone has free space, then try again to finish.',
  },
};

function BusyScreen(): ReactNode {
  const { colors } = useTheme();
  return (
    <Screen>
      <View style={styles.busy}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <AppText role="heading" variant="subtitle" isCentered>
          Just a moment…
        </AppText>
      </View>
    </Screen>
  );
}

/** The start screen while the database is not ready. */
export function RecoveryScreen(): ReactNode {
  const status = useDatabaseStatus();
  const reopenDatabase = useReopenDatabase();
  const showToast = useShowToast();
  if (status === 'ready' || status === 'changePending') return <BusyScreen />;

  function retryOpening(): void {
    showToast(reopenDatabase() === status ? { message: 'It still won’t open. Nothing was changed.' } : null);
  }

  return (
    <Screen footer={<Button label="Try again" icon={RotateCw} onPress={retryOpening} />}>
      <EmptyState icons={[FolderOpen, LifeBuoy, TriangleAlert]} {...FAILURE_TEXTS[status]} />
      <RowGroup>
        <ListRow
          icon={Siren}
          tone="danger"
          title="Emergency"
          subtitle="Every number still works"
          onPress={() => router.navigate('/emergency')}
        />
        {status !== 'changeFailed' && (
          <ListRow
            icon={History}
            title="Restore from a backup"
            subtitle="Use a file you saved earlier"
            onPress={() => router.navigate('/restore')}
          />
        )}
        <DeleteAllRow tone="neutral" />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  busy: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
