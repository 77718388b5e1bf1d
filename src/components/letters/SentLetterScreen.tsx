import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useNoticeCalendar, useSaveLetterMutation } from '../../services/letters/letterQueries';
import type { IsoDate } from '../../utils/calendar/isoDate';
import type { SentLetter } from '../../utils/letters/letter';
import { Button } from '../ui/Button';
import { PickerField } from '../ui/form/PickerField';
import { DetailHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { DateTimeline } from './DateTimeline';
import { DeleteLetterButton } from './DeleteLetterButton';
import { PrintButton, ShareButtons } from './ExportButtons';
import { LetterPaper } from './LetterPaper';
import { SentStatusBanner } from './SentStatusBanner';
import { useLetterExport } from './useLetterExport';

function CorrectionSection({ letter, today }: { letter: SentLetter; today: IsoDate }): ReactNode {
  const saveMutation = useSaveLetterMutation();
  const [isFutureDate, setIsFutureDate] = useState(false);

  function saveSentDate(sentDate: IsoDate): void {
    setIsFutureDate(sentDate > today);
    if (sentDate <= today) saveMutation.mutate({ ...letter, sentDate });
  }

  return (
    <Section title="Corrections">
      <PickerField
        mode="date"
        label="Sent on"
        value={letter.sentDate}
        errorMessage={isFutureDate ? 'Choose today or an earlier day.' : undefined}
        onChange={saveSentDate}
      />
      {letter.status === 'confirmed' ? (
        <Button
          label="They haven’t confirmed yet"
          variant="text"
          onPress={() => saveMutation.mutate({ ...letter, status: 'sent' })}
        />
      ) : (
        <Button
          label="I haven’t sent it yet"
          variant="text"
          onPress={() =>
            saveMutation.mutate({ ...letter, status: 'draft', sentDate: null, followUpDate: null })
          }
        />
      )}
    </Section>
  );
}

/** Shows the stored snapshot and never the template, so the text stays as it was sent. */
export function SentLetterScreen({ letter }: { letter: SentLetter }): ReactNode {
  const { title, delivery, arriveByDate, end, german } = letter.snapshot;
  const { today } = useNoticeCalendar();
  const saveMutation = useSaveLetterMutation();
  const letterExport = useLetterExport({ document: german });
  const steps = [
    { date: letter.sentDate, label: 'Sent' },
    arriveByDate === null ? null : { date: arriveByDate, label: 'Must arrive by' },
    end,
  ];
  return (
    <Screen
      header={<DetailHeader title={title} actions={<DeleteLetterButton letter={letter} />} />}
      footer={<ShareButtons letterExport={letterExport} delivery={delivery} />}
    >
      <DateTimeline steps={steps} highlightColor="primary" today={today} />
      <SentStatusBanner letter={letter} today={today} />
      {letter.status === 'sent' && (
        <Button
          label="Mark as confirmed"
          icon={Check}
          variant="secondary"
          onPress={() => saveMutation.mutate({ ...letter, status: 'confirmed' })}
        />
      )}
      <LetterPaper documents={letter.snapshot} />
      <PrintButton letterExport={letterExport} />
      <CorrectionSection letter={letter} today={today} />
    </Screen>
  );
}
