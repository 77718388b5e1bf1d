import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { LetterTemplate } from '../../utils/content/letterSchema';

const ICONS: Record<string, LucideIcon> = {
  bank: Landmark,
  car: Car,
  deposit: PiggyBank,
  energy: Zap,
  gym: Dumbbell,
  house: House,
  phone: Smartphone,
  repair: Wrench,
  shield: Shield,
  tv: Tv,
  wifi: Wifi,
};

export function getTemplateIcon(template: LetterTemplate | undefined): LucideIcon {
  return ICONS[template?.icon ?? ''] ?? Mail;
}
