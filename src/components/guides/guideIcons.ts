import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Luggage from 'lucide-react-native/icons/luggage';
import Mail from 'lucide-react-native/icons/mail';
import Moon from 'lucide-react-native/icons/moon';
import Package from 'lucide-react-native/icons/package';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Plug from 'lucide-react-native/icons/plug';
import Recycle from 'lucide-react-native/icons/recycle';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Guide } from '../../utils/content/guideSchema';

export const GUIDE_ICONS: Record<Guide['icon'], LucideIcon> = {
  basket: ShoppingBasket,
  bed: BedDouble,
  box: Package,
  briefcase: Briefcase,
  camera: Camera,
  car: Car,
  fuel: Fuel,
  house: House,
  'id-card': IdCard,
  key: KeyRound,
  luggage: Luggage,
  mail: Mail,
  moon: Moon,
  paw: PawPrint,
  people: Users,
  phone: Smartphone,
  pill: Pill,
  plane: Plane,
  plug: Plug,
  recycle: Recycle,
  school: GraduationCap,
  signpost: Signpost,
  siren: Siren,
  snowflake: Snowflake,
  stethoscope: Stethoscope,
  tv: Tv,
  wallet: Wallet,
  wrench: Wrench,
};
