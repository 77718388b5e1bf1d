import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Package from 'lucide-react-native/icons/package';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import type { Guide, GuideTopic } from '../../utils/content/guideSchema';
import { ListRow } from '../ui/ListRow';

const TOPIC_TILES: Record<GuideTopic, { icon: LucideIcon; tone: Tone }> = {
  arriving: { icon: PlaneLanding, tone: 'accent' },
  leaving: { icon: PlaneTakeoff, tone: 'accent' },
  allowances: { icon: Wallet, tone: 'primary' },
  status: { icon: IdCard, tone: 'warning' },
  housing: { icon: House, tone: 'accent' },
  driving: { icon: Car, tone: 'primary' },
  health: { icon: Stethoscope, tone: 'accent' },
  family: { icon: Users, tone: 'warning' },
  daily: { icon: ShoppingBasket, tone: 'primary' },
  shipping: { icon: Package, tone: 'warning' },
};

export function GuideRow({ guide }: { guide: Guide }): ReactNode {
  return (
    <ListRow
      {...TOPIC_TILES[guide.topic]}
      title={guide.title}
      subtitle={guide.summary}
      onPress={() => router.navigate(`/guides/${guide.id}`)}
    />
  );
}
