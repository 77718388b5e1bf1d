import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useHousehold } from '../../services/checklist/checklistQueries';
import { useContent } from '../../services/content/contentQueries';
import type { Task } from '../../utils/checklist/task';
import { filterGuidesByStatus } from '../../utils/guides/selectGuides';
import { joinDetails } from '../../utils/text/joinDetails';
import { GuideRow } from '../guides/GuideRow';
import { PlaceRow } from '../places/PlaceRow';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Links a task to its offices and guides, and to a new appointment. */
export function TaskResources({ task }: { task: Task }): ReactNode {
  const content = useContent();
  const { status } = useHousehold();
  const places = content.places.filter((place) => task.template?.placeIds.includes(place.id));
  const guides = filterGuidesByStatus(content.guides, status).filter(({ taskIds }) =>
    taskIds.includes(task.id),
  );
  const appointmentParams = { title: task.title, placeId: places.length === 1 ? places[0]?.id : undefined };
  return (
    <RowGroup>
      {places.map((place) => (
        <PlaceRow key={place.id} place={place} />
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
