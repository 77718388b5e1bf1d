import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { HOME_LETTER_COUNT } from '../../config/letterLimits';
import { useLetterSummaries, useNoticeCalendar } from '../../services/letters/letterQueries';
import { needsAction } from '../../utils/letters/summarizeLetter';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';
import { LetterRow } from './LetterRow';

/** Home's list of letters to mail or to follow up on. */
export function LetterHighlights(): ReactNode {
  const summaries = useLetterSummaries().filter(needsAction);
  const { today } = useNoticeCalendar();
  if (summaries.length === 0) return null;

  const hiddenCount = summaries.length - HOME_LETTER_COUNT;
  return (
    <Section
      title="Letters to send"
      action={{
        label: hiddenCount > 0 ? `${hiddenCount} more` : 'All letters',
        onPress: () => router.navigate('/letters'),
      }}
    >
      <RowGroup>
        {summaries.slice(0, HOME_LETTER_COUNT).map((summary) => (
          <LetterRow key={summary.letter.id} summary={summary} today={today} />
        ))}
      </RowGroup>
    </Section>
  );
}
