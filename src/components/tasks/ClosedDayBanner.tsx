import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import { useToday } from '../../services/time/useClockValue';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { describeClosedDueDate } from '../../utils/checklist/describeClosedDueDate';
import { Banner } from '../ui/Banner';

type ClosedDayBannerProps = { dueDate: IsoDate; earliestDate?: IsoDate | null };

export function ClosedDayBanner({ dueDate, earliestDate }: ClosedDayBannerProps): ReactNode {
  const notice = describeClosedDueDate(dueDate, useToday(), useContent().holidays, earliestDate);
  return notice && <Banner icon={CalendarOff} {...notice} />;
}
