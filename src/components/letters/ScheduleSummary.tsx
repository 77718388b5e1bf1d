import AlarmClock from 'lucide-react-native/icons/alarm-clock';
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
    { date: mailByDate, label: mailByDate < today ? 'Mail date passed' : 'Mail it by' },
    { date: arriveByDate, label: 'Must arrive by' },
    end,
  ];
  const notes = [deviation && describeDeviation(deviation, today), note === null ? null : { message: note }];
  return (
    <>
      <DateTimeline
        steps={steps}
        notes={notes.filter((item) => item !== null)}
        highlightIndex={schedule.isTooLateToMail ? 1 : 0}
        highlightColor="accent"
        today={today}
      />
      {handDeliveryAdvice && <Banner icon={AlarmClock} tone="accent" {...handDeliveryAdvice} />}
    </>
  );
}
