import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Hotel from 'lucide-react-native/icons/hotel';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { useClaimContext } from '../../services/claims/claimQueries';
import { DeferredContent } from '../ui/DeferredContent';
import { EmptyState } from '../ui/EmptyState';
import { DetailHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { StaySection } from './StaySection';

const ADD_STAY_ACTION = { label: 'Add a stay', icon: Plus, onPress: () => router.navigate('/forms/stay') };

export function StaysScreen(): ReactNode {
  const context = useClaimContext();
  const [latestSection, ...earlierSections] = context.stays
    .map((stay) => <StaySection key={stay.id} context={context} stay={stay} />)
    .reverse();
  const hasStays = latestSection !== undefined;
  return (
    <Screen
      header={<DetailHeader title="Your stays" actions={hasStays && <IconButton {...ADD_STAY_ACTION} />} />}
    >
      {latestSection}
      <DeferredContent>{earlierSections}</DeferredContent>
      {!hasStays && (
        <EmptyState
          icons={[BedDouble, Hotel, Receipt]}
          title="No stays yet"
          message="A stay turns your receipts into paperwork you can hand in."
          action={ADD_STAY_ACTION}
        />
      )}
    </Screen>
  );
}
