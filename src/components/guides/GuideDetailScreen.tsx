import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { useContent } from '../../services/content/contentQueries';
import { STATUS_LABELS, STATUSES } from '../../utils/checklist/household';
import { estimateReadingMinutes } from '../../utils/guides/estimateReadingMinutes';
import { filterGuidesByStatus, GUIDE_TOPIC_LABELS } from '../../utils/guides/selectGuides';
import { PlaceRow } from '../places/PlaceRow';
import { TaskLinkSection } from '../tasks/TaskLinkSection';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { DeferredContent } from '../ui/DeferredContent';
import { DetailHeader } from '../ui/Headers';
import { MarkdownBody } from '../ui/MarkdownBody';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SourceNote } from '../ui/SourceNote';
import { AnswerCard } from './AnswerCard';

export function GuideDetailScreen({ guideId }: { guideId: string }): ReactNode {
  const content = useContent();
  const { household, tasks } = useChecklist();
  const guide = filterGuidesByStatus(content.guides, household.status).find(({ id }) => id === guideId);
  if (!guide) {
    return (
      <NotFoundScreen
        title="That isn’t one of your guides"
        message="It was removed, or it’s written for another status."
      />
    );
  }

  const places = guide.placeIds.flatMap((placeId) => content.places.find(({ id }) => id === placeId) ?? []);
  return (
    <Screen header={<DetailHeader />}>
      <BadgeRow>
        <Badge tone="primary" label={GUIDE_TOPIC_LABELS[guide.topic]} />
        {guide.statuses.length < STATUSES.length && <Badge label={STATUS_LABELS[household.status]} />}
        <Badge icon={Clock} label={`${estimateReadingMinutes(guide)} min read`} />
      </BadgeRow>
      <AppText role="heading" variant="title">
        {guide.title}
      </AppText>
      <AnswerCard answer={guide.answer} />
      <MarkdownBody markdown={guide.body} />
      <DeferredContent>
        <TaskLinkSection
          title="On your checklist"
          tasks={tasks.filter(({ id }) => guide.taskIds.includes(id))}
        />
        {places.length > 0 && (
          <Section title="Where to go">
            <RowGroup>
              {places.map((place) => (
                <PlaceRow key={place.id} place={place} />
              ))}
            </RowGroup>
          </Section>
        )}
        <SourceNote sourceIds={guide.sourceIds} />
      </DeferredContent>
    </Screen>
  );
}
