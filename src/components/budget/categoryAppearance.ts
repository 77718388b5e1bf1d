import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Car from 'lucide-react-native/icons/car';
import KeyRound from 'lucide-react-native/icons/key-round';
import Shapes from 'lucide-react-native/icons/shapes';
import Sofa from 'lucide-react-native/icons/sofa';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Tone } from '../../theme/colors';
import type { ExpenseCategory } from '../../utils/budget/expense';

export const CATEGORY_APPEARANCE: Record<ExpenseCategory, { icon: LucideIcon; tone: Tone }> = {
  lodging: { icon: BedDouble, tone: 'primary' },
  food: { icon: Utensils, tone: 'accent' },
  transport: { icon: Car, tone: 'warning' },
  deposits: { icon: KeyRound, tone: 'primary' },
  household: { icon: Sofa, tone: 'accent' },
  other: { icon: Shapes, tone: 'neutral' },
};
