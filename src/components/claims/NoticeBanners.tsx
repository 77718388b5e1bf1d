import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Euro from 'lucide-react-native/icons/euro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import type { Notice } from '../../utils/claims/notice';
import { Banner } from '../ui/Banner';

const NOTICE_APPEARANCE: Record<Notice['kind'], { icon: LucideIcon; tone: Tone }> = {
  extensionDue: { icon: Hourglass, tone: 'warning' },
  overLimit: { icon: Hourglass, tone: 'danger' },
  ceilingDrop: { icon: TrendingDown, tone: 'warning' },
  ratesMissing: { icon: Calculator, tone: 'primary' },
  exchangeRateMissing: { icon: Euro, tone: 'primary' },
  lodgingMissing: { icon: TriangleAlert, tone: 'accent' },
};

export function NoticeBanners({ notices }: { notices: readonly Notice[] }): ReactNode {
  return notices.map(({ kind, title, message, action }) => (
    <Banner
      key={kind}
      {...NOTICE_APPEARANCE[kind]}
      title={title}
      message={message}
      action={action && { label: action.label, onPress: () => router.navigate(action.route) }}
    />
  ));
}
