import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import {
  useRequestPositionMutation,
  useUserPositionQuery,
  type PositionFailure,
} from '../../services/places/positionQueries';
import type { Coordinates } from '../../utils/places/distance';
import { Banner } from '../ui/Banner';
import { useSystemSettingsAction } from '../ui/useSystemSettingsAction';

const FAILURE_TEXT: Record<PositionFailure, { title: string; message: string }> = {
  denied: { title: 'Location is off for this app.', message: 'Allow it to see what’s near you.' },
  unavailable: {
    title: 'We couldn’t find you.',
    message: 'Check that your phone’s location is on, then try again.',
  },
  outsideCommunity: {
    title: 'You’re far from Kaiserslautern.',
    message: 'Distances show once you’re in the area.',
  },
};

type PositionRequest = {
  userPosition: Coordinates | null;
  isLocating: boolean;
  /** Shows the permission prompt if necessary. `onFound` is not called after a failure. */
  requestPosition: (onFound: (position: Coordinates) => void) => void;
  /** Explains why the last request failed. */
  failureBanner: ReactNode;
};

export function usePositionRequest(): PositionRequest {
  const settingsAction = useSystemSettingsAction();
  const userPosition = useUserPositionQuery();
  const requestMutation = useRequestPositionMutation();
  const failure = userPosition ? undefined : requestMutation.data?.failure;
  return {
    userPosition,
    isLocating: requestMutation.isPending,
    requestPosition(onFound) {
      requestMutation.mutate(undefined, { onSuccess: ({ position }) => position && onFound(position) });
    },
    failureBanner: failure && (
      <Banner
        icon={LocateOff}
        {...FAILURE_TEXT[failure]}
        action={failure === 'denied' ? settingsAction : undefined}
      />
    ),
  };
}
