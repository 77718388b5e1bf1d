import { router } from 'expo-router';
import Plane from 'lucide-react-native/icons/plane';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useHousehold } from '../../services/checklist/checklistQueries';
import { formatDateWithYear } from '../../utils/calendar/formatDate';
import { PHASE_LABELS, STATUS_LABELS } from '../../utils/checklist/household';
import { joinDetails } from '../../utils/text/joinDetails';
import { DataSettings } from '../backup/DataSettings';
import { ContentSettings } from '../content/ContentSettings';
import { ReminderSettings } from '../reminders/ReminderSettings';
import { RowGroup } from '../ui/Card';
import { DeferredContent } from '../ui/DeferredContent';
import { DetailHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';

export function SettingsScreen(): ReactNode {
  const { phase, status, keyDate } = useHousehold();
  return (
    <Screen header={<DetailHeader title="Settings" />}>
      <RowGroup>
        <ListRow
          icon={Plane}
          title="Your move"
          subtitle={joinDetails([
            PHASE_LABELS[phase],
            keyDate && formatDateWithYear(keyDate),
            STATUS_LABELS[status],
          ])}
          onPress={() => router.navigate('/forms/move')}
        />
        <ListRow
          icon={Users}
          title="Your household"
          subtitle="Sponsor, children, pets, car and housing"
          onPress={() => router.navigate('/forms/household')}
        />
      </RowGroup>
      <ReminderSettings />
      <ContentSettings />
      <DeferredContent>
        <DataSettings />
      </DeferredContent>
    </Screen>
  );
}
