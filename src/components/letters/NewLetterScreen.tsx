import { useState, type ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import { useDependencies } from '../../services/dependencies';
import { useLettersQuery } from '../../services/letters/letterQueries';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { DraftScreen } from './DraftScreen';
import { SentLetterScreen } from './SentLetterScreen';

/** Reserves an id only. The letter is stored on its first edit, so opening a template leaves no draft. */
export function NewLetterScreen({ templateId }: { templateId: string }): ReactNode {
  const { randomSource } = useDependencies();
  const [letterId] = useState(() => randomSource.createUuid());
  const letter = useLettersQuery().find(({ id }) => id === letterId);
  const template = useContent().letters.find(({ id }) => id === templateId);

  if (letter && letter.status !== 'draft') return <SentLetterScreen letter={letter} />;
  if (!template)
    return <NotFoundScreen title="We don’t have that letter" message="The link may be out of date." />;
  return <DraftScreen letterId={letterId} template={template} storedLetter={letter} />;
}
