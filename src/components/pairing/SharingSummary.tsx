import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function SharingSummary(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon={ListChecks}
        title="On both phones"
        subtitle="Move details, task dates, check-offs, notes and your own tasks."
      />
      <ListRow
        icon={Smartphone}
        title="Only on this phone"
        subtitle="Budget, receipts, claims, letters and appointments."
      />
      <ListRow
        icon={Lock}
        title="Sealed on the way"
        subtitle="Only your two phones can read it. No account needed."
      />
    </RowGroup>
  );
}
