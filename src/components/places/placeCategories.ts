import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Castle from 'lucide-react-native/icons/castle';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Recycle from 'lucide-react-native/icons/recycle';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Tone } from '../../theme/colors';
import type { PlaceCategory } from '../../utils/content/placeSchema';

export const PLACE_CATEGORY_STYLES: Record<PlaceCategory, { label: string; icon: LucideIcon; tone: Tone }> = {
  offices: { label: 'Offices', icon: Building, tone: 'primary' },
  housing: { label: 'Housing', icon: House, tone: 'primary' },
  medical: { label: 'Medical', icon: Stethoscope, tone: 'danger' },
  groceries: { label: 'Groceries', icon: ShoppingBasket, tone: 'warning' },
  dining: { label: 'Dining', icon: Utensils, tone: 'accent' },
  schools: { label: 'Schools', icon: GraduationCap, tone: 'warning' },
  pets: { label: 'Pets', icon: PawPrint, tone: 'accent' },
  recycling: { label: 'Recycling', icon: Recycle, tone: 'primary' },
  services: { label: 'Services', icon: Store, tone: 'warning' },
  transport: { label: 'Travel', icon: TrainFront, tone: 'neutral' },
  sights: { label: 'Sights', icon: Castle, tone: 'accent' },
  installations: { label: 'Installations', icon: MapPinned, tone: 'neutral' },
};
