import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { formatShortDate } from '../../utils/calendar/formatDate';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { describeOccupancy } from '../../utils/claims/describeStay';
import type { Stay } from '../../utils/claims/stay';
import { getOccupancyOnDate } from '../../utils/claims/stayChanges';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function OccupancyRows({ stay, today }: { stay: Stay; today: IsoDate }): ReactNode {
  const { id, allowance, checkInDate, occupancyChanges } = stay;
  if (allowance === 'none') return null;
  const changeRoute = `/forms/occupancy-change?stayId=${id}`;
  return (
    <RowGroup>
      <ListRow
        icon={Users}
        title="People at check-in"
        subtitle={describeOccupancy(allowance, getOccupancyOnDate(stay, checkInDate))}
        onPress={() => router.navigate(`/forms/stay?stayId=${id}&part=occupancy`)}
      />
      {occupancyChanges.map((change) => (
        <ListRow
          key={change.startDate}
          icon={Users}
          title={`People from ${formatShortDate(change.startDate, today)}`}
          subtitle={describeOccupancy(allowance, change)}
          onPress={() => router.navigate(`${changeRoute}&startDate=${change.startDate}`)}
        />
      ))}
      <ListRow
        icon={Plus}
        tone="neutral"
        title="Someone arrives or leaves"
        subtitle={allowance === 'tla' ? 'Or you gain or lose a kitchen' : undefined}
        onPress={() => router.navigate(changeRoute)}
      />
    </RowGroup>
  );
}
