import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Croissant from 'lucide-react-native/icons/croissant';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';

export function EmptyReceiptLog(): ReactNode {
  return (
    <EmptyState
      icons={[BedDouble, Receipt, Croissant]}
      title="Keep every receipt"
      message="Log hotel bills, meals and laundry with a photo, and the paperwork adds itself up."
      action={{ label: 'Add a receipt', icon: Plus, onPress: () => router.navigate('/forms/receipt') }}
      secondaryAction={{ label: 'Add your hotel stay', onPress: () => router.navigate('/forms/stay') }}
    />
  );
}
