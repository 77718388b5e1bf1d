import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Croissant from 'lucide-react-native/icons/croissant';
import Sandwich from 'lucide-react-native/icons/sandwich';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { Tone } from '../../theme/colors';
import type { ReceiptKind } from '../../utils/receipts/receipt';

export const KIND_APPEARANCE: Record<ReceiptKind, { icon: LucideIcon; tone: Tone }> = {
  lodging: { icon: BedDouble, tone: 'primary' },
  breakfast: { icon: Croissant, tone: 'warning' },
  lunch: { icon: Sandwich, tone: 'accent' },
  dinner: { icon: Utensils, tone: 'accent' },
  groceries: { icon: ShoppingBasket, tone: 'warning' },
  laundry: { icon: WashingMachine, tone: 'neutral' },
};
