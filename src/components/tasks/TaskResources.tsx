import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { useContentQuery } from '../../services/content/contentQueries';
import type { Task } from '../../utils/checklist/task';
import { joinDetails } from '../../utils/text/joinDetails';
import { GuideRow } from '../guides/GuideRow';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Links a task to its offices, guides and letters, and to a new appointment. */
export function TaskResources({ task }: { task: Task }): ReactNode {
  const content = useContentQuery();
  const { status } = useChecklist().household;
  const places = content.places.filter((place) => task.template?.placeIds.includes(place.id));
  const guides = content.guides.filter(
    (guide) => guide.taskIds.includes(task.id) && guide.statuses.includes(status),
  );
  const letters = content.letters.filter((letter) => letter.taskIds.includes(task.id));
  const appointmentParams = { title: task.title, placeId: places.length === 1 ? places[0]?.id : undefined };
  return (
    <RowGroup>
      {letters.map(({ id, title }) => (
        <ListRow
          key={id}
          icon={Mail}
          tone="accent"
          title={title}
          subtitle="German letter"
          onPress={() => router.push(`/letters/new/${id}`)}
        />
      ))}
      {places.map(({ id, name }) => (
        <ListRow
          key={id}
          icon={MapPin}
          title={name}
          subtitle="Place"
          onPress={() => router.push(`/places/${id}`)}
        />
      ))}
      {guides.map((guide) => (
        <GuideRow key={guide.id} guide={guide} subtitle={joinDetails(['Guide', guide.summary])} />
      ))}
      <ListRow
        icon={CalendarPlus}
        title="Add appointment"
        onPress={() => router.navigate({ pathname: '/forms/appointment', params: appointmentParams })}
      />
    </RowGroup>
  );
}
