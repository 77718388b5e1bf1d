import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import { listClosedDayWarnings } from '../../utils/appointments/listClosedDayWarnings';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { Banner } from '../ui/Banner';

export function ClosedDayWarnings({ date }: { date: IsoDate }): ReactNode {
  return listClosedDayWarnings(date, useContent().holidays).map(({ title, message }) => (
    <Banner key={title} icon={CalendarOff} title={title} message={message} />
  ));
}
