import MailCheck from 'lucide-react-native/icons/mail-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import {
  useLettersQuery,
  useNoticeCalendar,
  useSaveLetterMutation,
} from '../../services/letters/letterQueries';
import { fillFollowUp } from '../../utils/letters/fillLetter';
import type { SentLetter } from '../../utils/letters/letter';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { DetailHeader } from '../ui/Headers';
import { navigateBack } from '../ui/navigateBack';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { Screen } from '../ui/Screen';
import { DeliveryBanner } from './DeliveryBanner';
import { PrintButton, ShareButtons } from './ExportButtons';
import { LetterPaper } from './LetterPaper';
import { useLetterExport } from './useLetterExport';

function FollowUpPreview({ letter }: { letter: SentLetter }): ReactNode {
  const { today } = useNoticeCalendar();
  const saveMutation = useSaveLetterMutation();
  const documents = fillFollowUp(useContent().letterFollowUp, letter.snapshot, today);
  const letterExport = useLetterExport({ document: documents.german });
  return (
    <Screen
      header={<DetailHeader title="Follow up" />}
      footer={<ShareButtons letterExport={letterExport} delivery="textForm" />}
    >
      <Banner
        icon={TriangleAlert}
        tone="accent"
        title="A reminder doesn’t replace your letter."
        message="If they never got it, write a new one today and check its dates."
      />
      <DeliveryBanner delivery="textForm" />
      <LetterPaper documents={documents} />
      <ButtonPair
        secondary={<PrintButton letterExport={letterExport} />}
        primary={
          <Button
            label="I followed up"
            icon={MailCheck}
            variant="secondary"
            isDisabled={saveMutation.isSuccess}
            onPress={() =>
              saveMutation.mutate({ ...letter, followUpDate: today }, { onSuccess: navigateBack })
            }
          />
        }
      />
    </Screen>
  );
}

export function FollowUpScreen({ letterId }: { letterId: string }): ReactNode {
  const letter = useLettersQuery().find(({ id }) => id === letterId);
  if (!letter || letter.status === 'draft')
    return <NotFoundScreen title="We couldn’t find that sent letter" />;
  return <FollowUpPreview letter={letter} />;
}
