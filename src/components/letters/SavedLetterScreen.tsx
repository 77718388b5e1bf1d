import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Mail from 'lucide-react-native/icons/mail';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import { useLettersQuery } from '../../services/letters/letterQueries';
import { EmptyState } from '../ui/EmptyState';
import { DetailHeader } from '../ui/Headers';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { Screen } from '../ui/Screen';
import { DeleteLetterButton } from './DeleteLetterButton';
import { DraftScreen } from './DraftScreen';
import { SentLetterScreen } from './SentLetterScreen';

export function SavedLetterScreen({ letterId }: { letterId: string }): ReactNode {
  const letter = useLettersQuery().find(({ id }) => id === letterId);
  const template = useContent().letters.find(({ id }) => id === letter?.templateId);

  if (!letter) return <NotFoundScreen title="We couldn’t find that letter" />;
  if (letter.status !== 'draft') return <SentLetterScreen letter={letter} />;
  if (template) return <DraftScreen letterId={letterId} template={template} storedLetter={letter} />;
  return (
    <Screen header={<DetailHeader actions={<DeleteLetterButton letter={letter} />} />}>
      <EmptyState
        icons={[Mail, Archive, Scale]}
        title="This letter was retired"
        message="The app no longer offers it, so this draft can’t be finished."
        action={{ label: 'See current letters', onPress: () => router.dismissTo('/letters') }}
      />
    </Screen>
  );
}
