import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { DetailHeader } from './Headers';
import { navigateBack } from './navigateBack';
import { Screen } from './Screen';

type NotFoundScreenProps = { title?: string; message?: string };

/** Shown for an unknown route, and by a detail screen whose record does not exist. */
export function NotFoundScreen({
  title = 'We couldn’t find that',
  message = 'It may have been deleted, or the link is out of date.',
}: NotFoundScreenProps): ReactNode {
  return (
    <Screen header={<DetailHeader />}>
      <EmptyState
        icons={[MapPin, Signpost, Compass]}
        title={title}
        message={message}
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
