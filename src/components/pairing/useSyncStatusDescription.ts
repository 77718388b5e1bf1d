import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useDependencies } from '../../services/dependencies';
import { useSyncController, useSyncStatus } from '../../services/sync/syncContext';
import { useToday } from '../../services/time/useClockValue';
import type { Tone } from '../../theme/colors';
import { formatShortDate } from '../../utils/calendar/formatDate';
import { convertToWallClock, formatClockTime } from '../../utils/calendar/wallClock';
import { getLastContactTimestampMs, type Pairing, type SyncStatus } from '../../utils/sync/syncStatus';
import type { ButtonAction } from '../ui/Button';

type SyncStatusDescription = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  retryAction?: ButtonAction;
};

export function useSyncStatusDescription(pairing: Pairing): SyncStatusDescription {
  const { clock } = useDependencies();
  const status = useSyncStatus(pairing);
  const today = useToday();
  const retryAction = { label: 'Try again', onPress: useSyncController().restartSync };
  const partnerName = pairing.partnerName ?? 'your partner';
  const lastContact = convertToWallClock(getLastContactTimestampMs(pairing), clock);
  const dateText = lastContact.date === today ? 'today' : formatShortDate(lastContact.date, today);
  const lastSyncText = `Last synced ${dateText} at ${formatClockTime(lastContact.time)}.`;

  const descriptions: Record<SyncStatus, SyncStatusDescription> = {
    connecting: { icon: RefreshCw, tone: 'neutral', title: 'Syncing…', message: lastSyncText },
    upToDate: { icon: CircleCheck, tone: 'primary', title: 'Up to date', message: lastSyncText },
    waiting: {
      icon: Clock,
      tone: 'neutral',
      title: `Waiting for ${partnerName}’s phone`,
      message: `Your changes arrive when ${partnerName} next opens the app.`,
    },
    offline: {
      icon: CloudOff,
      tone: 'warning',
      title: 'Can’t connect',
      message: 'Changes are saved on this phone.',
      retryAction,
    },
    paused: {
      icon: CirclePause,
      tone: 'warning',
      title: 'Sync paused',
      message: 'Something got in the way. Changes are saved on this phone.',
      retryAction,
    },
    updateRequired: {
      icon: CircleArrowUp,
      tone: 'warning',
      title: 'Update the app to keep syncing',
      message: `The app on ${partnerName}’s phone is newer. You’ll catch up once you update.`,
    },
    partnerInactive: {
      icon: ClockAlert,
      tone: 'warning',
      title: `No updates from ${partnerName} since ${dateText}`,
      message: `Ask ${partnerName} to open the app. If they have a new phone, unpair and team up again.`,
    },
  };
  return descriptions[status];
}
