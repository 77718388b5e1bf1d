import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import type { AttemptFailure } from '../../services/pairing/usePairingAttempt';

type FailureDescription = { icon: LucideIcon; title: string; message: string };

export const FAILURE_DESCRIPTIONS: Record<AttemptFailure | 'canceled', FailureDescription> = {
  relayUnavailable: {
    icon: CloudOff,
    title: 'Can’t connect',
    message: 'Both phones need the internet to team up. Check your Wi-Fi or mobile data.',
  },
  unknownCode: {
    icon: QrCode,
    title: 'That code isn’t valid',
    message: 'Check it against your partner’s screen, or ask for a new one.',
  },
  usedCode: {
    icon: QrCode,
    title: 'That code was already used',
    message: 'Ask for a new one. Each code works once.',
  },
  expired: {
    icon: Hourglass,
    title: 'The code has expired',
    message: 'A code lasts 10 minutes. Start again with a new one.',
  },
  invalidKey: {
    icon: ShieldAlert,
    title: 'The security check failed',
    message: 'This phone shared nothing. Start again on both phones with a new code.',
  },
  numberRejected: {
    icon: ShieldAlert,
    title: 'Good thing you checked',
    message: 'This phone shared nothing. Start again on both phones with a new code.',
  },
  deviceError: {
    icon: TriangleAlert,
    title: 'This phone couldn’t finish',
    message: 'Make sure it has free storage, then start again on both phones.',
  },
  canceled: {
    icon: Unlink,
    title: 'Team Up was canceled',
    message: 'To team up, start again on both phones with a new code.',
  },
};
