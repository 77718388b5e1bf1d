import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { describeDeviation, describeHandDelivery } from '../../utils/letters/describeSchedule';
import type { Delivery } from '../../utils/letters/letter';
import type { LetterSchedule } from '../../utils/letters/letterSchedule';
import { Banner } from '../ui/Banner';
import { DateTimeline } from './DateTimeline';

type ScheduleSummaryProps = { schedule: LetterSchedule; delivery: Delivery; today: IsoDate };

export function ScheduleSummary({ schedule, delivery, today }: ScheduleSummaryProps): ReactNode {
  const { mailByDate, arriveByDate, end, deviation, note } = schedule;
  const handDeliveryAdvice = describeHandDelivery(schedule, delivery, today);
  const steps = [
    { date: mailByDate, label: mailByDate < today ? 'Mail-by passed' : 'Mail it by' },
    { date: arriveByDate, label: 'Must arrive by' },
    end,
  ];
  return (
    <>
      <DateTimeline steps={steps} highlightColor="accent" today={today} />
      {deviation && <Banner icon={CalendarClock} {...describeDeviation(deviation, today)} />}
      {handDeliveryAdvice && <Banner icon={AlarmClock} tone="accent" {...handDeliveryAdvice} />}
      {note !== null && <Banner icon={Info} tone="neutral" message={note} />}
    </>
  );
}
