import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import { useToday } from '../../services/time/useClockValue';
import { describeHolidayAlert } from '../../utils/holidays/describeHolidayAlert';
import { Banner } from '../ui/Banner';

export function HolidayAlert(): ReactNode {
  const alert = describeHolidayAlert(useContent(), useToday());
  return (
    alert && (
      <Banner
        icon={Store}
        {...alert}
        action={{ label: 'See holidays', onPress: () => router.navigate('/holidays') }}
      />
    )
  );
}
