import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { RefreshResult } from '../../services/content/refreshContent';
import type { Tone } from '../../theme/colors';

type RefreshNotice = { icon: LucideIcon; tone: Tone; title: string; message: string };

export const REFRESH_NOTICES: Record<RefreshResult, RefreshNotice | null> = {
  updated: {
    icon: CircleCheck,
    tone: 'primary',
    title: 'Updated.',
    message: 'Your check-offs, notes and dates are as you left them.',
  },
  upToDate: {
    icon: CircleCheck,
    tone: 'primary',
    title: 'You’re up to date.',
    message: 'Nothing newer has been published.',
  },
  unreachable: {
    icon: WifiOff,
    tone: 'warning',
    title: 'Can’t connect.',
    message: 'This version works offline. Try again when you have a signal or Wi-Fi.',
  },
  failed: {
    icon: TriangleAlert,
    tone: 'warning',
    title: 'The last check didn’t work.',
    message: 'Nothing on your phone changed. Try again later.',
  },
  incompatible: {
    icon: TriangleAlert,
    tone: 'warning',
    title: 'This app can’t open the newest content.',
    message: 'Look for an app update in your app store. Until then, this version keeps working.',
  },
  notDue: null,
};
