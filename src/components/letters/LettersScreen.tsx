import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import { useLetterSummaries, useNoticeCalendar } from '../../services/letters/letterQueries';
import type { Tone } from '../../theme/colors';
import type { LetterTemplate } from '../../utils/content/letterSchema';
import { RowGroup } from '../ui/Card';
import { DeferredContent } from '../ui/DeferredContent';
import { EmptyState } from '../ui/EmptyState';
import { DetailHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { LetterRow } from './LetterRow';
import { getTemplateIcon } from './templateIcons';

type TemplateSectionProps = { title: string; category: LetterTemplate['category']; tone: Tone };

function SavedLetters(): ReactNode {
  const summaries = useLetterSummaries();
  const { today } = useNoticeCalendar();
  if (summaries.length === 0) {
    return (
      <EmptyState
        icons={[CalendarClock, Mail, Languages]}
        title="German letters, written for you"
        message="Pick one below and answer in English. You get the letter and the day it must arrive."
      />
    );
  }
  return (
    <Section title="Your letters">
      <RowGroup>
        {summaries.map((summary) => (
          <LetterRow key={summary.letter.id} summary={summary} today={today} />
        ))}
      </RowGroup>
    </Section>
  );
}

function TemplateSection({ title, category, tone }: TemplateSectionProps): ReactNode {
  const templates = useContent().letters.filter((template) => template.category === category);
  return (
    <Section title={title}>
      <RowGroup>
        {templates.map((template) => (
          <ListRow
            key={template.id}
            icon={getTemplateIcon(template)}
            tone={tone}
            title={template.title}
            subtitle={template.summary}
            onPress={() => router.navigate(`/letters/new/${template.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function LettersScreen(): ReactNode {
  return (
    <Screen header={<DetailHeader title="Letters" />}>
      <SavedLetters />
      <TemplateSection title="End a contract" category="cancellation" tone="primary" />
      <DeferredContent>
        <TemplateSection title="Home and bills" category="other" tone="warning" />
      </DeferredContent>
    </Screen>
  );
}
