import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { formatLongDate } from '../../utils/calendar/formatDate';
import { countDaysBetween, type IsoDate } from '../../utils/calendar/isoDate';
import type { SentLetter } from '../../utils/letters/letter';
import { calculateFollowUpDueDate, isFollowUpDue } from '../../utils/letters/summarizeLetter';
import { Banner } from '../ui/Banner';

export function SentStatusBanner({ letter, today }: { letter: SentLetter; today: IsoDate }): ReactNode {
  if (letter.status === 'confirmed') {
    return (
      <Banner
        icon={CircleCheck}
        tone="primary"
        title="Confirmed."
        message="Check any date in their reply against this letter, and keep both."
      />
    );
  }
  const { arriveByDate } = letter.snapshot;
  // A follow-up does not replace a lost notice, so this advice takes precedence while its date is ahead.
  const redeliveryAdvice =
    arriveByDate !== null && arriveByDate >= today
      ? `If you can’t prove that it arrived, deliver it again by ${formatLongDate(arriveByDate, today)}.`
      : null;
  if (isFollowUpDue(letter, today)) {
    return (
      <Banner
        icon={MailWarning}
        tone="accent"
        title={`No confirmation after ${countDaysBetween(letter.sentDate, today)} days.`}
        message={redeliveryAdvice ?? 'Ask again. We wrote the reminder for you.'}
        action={{
          label: 'Send a follow-up',
          onPress: () => router.navigate(`/letters/follow-up/${letter.id}`),
        }}
      />
    );
  }
  const message =
    redeliveryAdvice ??
    `If none comes by ${formatLongDate(calculateFollowUpDueDate(letter), today)}, we’ll suggest a follow-up.`;
  return <Banner icon={Hourglass} title="Waiting for their confirmation." message={message} />;
}
