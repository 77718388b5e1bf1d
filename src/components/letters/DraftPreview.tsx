import MailCheck from 'lucide-react-native/icons/mail-check';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import {
  useNoticeCalendar,
  useSaveDraftMutation,
  useSaveSentLetterMutation,
} from '../../services/letters/letterQueries';
import { formatShortDate } from '../../utils/calendar/formatDate';
import { fillLetter } from '../../utils/letters/fillLetter';
import { calculateSchedule } from '../../utils/letters/letterSchedule';
import { selectApplicableItems } from '../../utils/letters/templateText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { DeferredContent } from '../ui/DeferredContent';
import { DetailHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { SourceNote } from '../ui/SourceNote';
import { DeliveryBanner } from './DeliveryBanner';
import { PrintButton, ShareButtons } from './ExportButtons';
import { LetterPaper } from './LetterPaper';
import { ProblemsBanner } from './ProblemsBanner';
import { SaveFailureBanner } from './SaveFailureBanner';
import { ScheduleSummary } from './ScheduleSummary';
import { SendingTips } from './SendingTips';
import type { LetterDraft } from './useLetterDraft';
import { useLetterExport } from './useLetterExport';

export function DraftPreview({ draft }: { draft: LetterDraft }): ReactNode {
  const { letterId, template, storedLetter, fields, values, problems } = draft;
  const calendar = useNoticeCalendar();
  const { today } = calendar;
  const saveDraftMutation = useSaveDraftMutation();
  const saveSentMutation = useSaveSentLetterMutation();
  const schedule = calculateSchedule(template, values, calendar);
  const snapshot = fillLetter({ template, values, schedule, today });
  const exportedSnapshot = storedLetter?.snapshot;
  const needsRedaction = selectApplicableItems(template.enclosures, values).some(
    (enclosure) => enclosure.needsRedaction,
  );
  const draftChange = { id: letterId, templateId: template.id, fields };
  const letterExport = useLetterExport({
    document: snapshot.german,
    isDisabled: problems.length > 0,
    onExported: () => saveDraftMutation.mutate({ ...draftChange, snapshot }),
  });

  /** A draft's dates advance with the calendar, so the text that was sent is that of its last export. */
  function markAsSent(): void {
    const sentSnapshot = exportedSnapshot ?? snapshot;
    saveSentMutation.mutate({ ...draftChange, snapshot: sentSnapshot, sentDate: sentSnapshot.letterDate });
  }

  return (
    <Screen
      header={
        <DetailHeader
          title={template.title}
          actions={<IconButton icon={Pencil} label="Edit letter" onPress={draft.showForm} />}
        />
      }
      footer={<ShareButtons letterExport={letterExport} delivery={template.delivery} />}
    >
      <SaveFailureBanner draft={draft} />
      <ProblemsBanner problems={problems} onPress={draft.showForm} />
      {exportedSnapshot && (
        <Banner
          icon={MailCheck}
          tone="primary"
          title={`Did you send the copy dated ${formatShortDate(exportedSnapshot.letterDate, today)}?`}
          action={{ label: 'Yes, I sent it', onPress: markAsSent }}
        />
      )}
      {schedule && <ScheduleSummary schedule={schedule} delivery={template.delivery} today={today} />}
      {selectApplicableItems(template.warnings, values).map(({ title, text }) => (
        <Banner key={title} icon={TriangleAlert} tone="accent" title={title} message={text} />
      ))}
      <DeliveryBanner delivery={template.delivery} needsRedaction={needsRedaction} />
      <LetterPaper documents={snapshot} />
      <ButtonPair
        secondary={<PrintButton letterExport={letterExport} />}
        primary={
          <Button
            label="Mark as sent"
            icon={MailCheck}
            variant="secondary"
            isDisabled={letterExport.isDisabled}
            onPress={markAsSent}
          />
        }
      />
      <DeferredContent>
        <SendingTips
          templateTips={selectApplicableItems(template.tips, values)}
          needsRedaction={needsRedaction}
        />
        <SourceNote sourceIds={template.sourceIds} />
      </DeferredContent>
    </Screen>
  );
}
