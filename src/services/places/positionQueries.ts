import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { COMMUNITY_CAMERA, COMMUNITY_RADIUS_MILES } from '../../config/map';
import { calculateDistanceMiles, type Coordinates } from '../../utils/places/distance';
import { useDependencies } from '../dependencies';
import type { LocationProvider } from '../device/locationProvider';

export type PositionFailure = 'denied' | 'unavailable' | 'outsideCommunity';
type PositionResult = { position: Coordinates | null; failure?: PositionFailure };

const positionQueryKey = ['userPosition'];

async function readPosition(locationProvider: LocationProvider): Promise<PositionResult> {
  if (!(await locationProvider.hasPermission())) return { position: null, failure: 'denied' };
  const position = await locationProvider.getPosition();
  if (!position) return { position: null, failure: 'unavailable' };
  const isInCommunity = calculateDistanceMiles(position, COMMUNITY_CAMERA) <= COMMUNITY_RADIUS_MILES;
  return isInCommunity ? { position } : { position: null, failure: 'outsideCommunity' };
}

/** Returns the last position that was read, or null. It never shows a prompt, and nothing is stored. */
export function useUserPositionQuery(): Coordinates | null {
  const { locationProvider } = useDependencies();
  const { data } = useQuery({
    queryKey: positionQueryKey,
    queryFn: () => readPosition(locationProvider),
    // Together these two keep a result without a position from rendering the map again.
    placeholderData: { position: null },
    select: ({ position }) => position,
  });
  return data ?? null;
}

/** Reads the position again whenever the calling screen gains focus or returns to the foreground. */
export function usePositionRefresh(): void {
  const { appLifecycle } = useDependencies();
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      function refreshPosition(): void {
        if (appLifecycle.isForeground()) void queryClient.invalidateQueries({ queryKey: positionQueryKey });
      }
      refreshPosition();
      return appLifecycle.addForegroundListener(refreshPosition);
    }, [appLifecycle, queryClient]),
  );
}

/** The only caller of the permission prompt. Start it from a tap. */
export function useRequestPositionMutation(): UseMutationResult<PositionResult, Error, void> {
  const { locationProvider } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      await locationProvider.requestPermission();
      return readPosition(locationProvider);
    },
    onSuccess: (result) => queryClient.setQueryData(positionQueryKey, result),
  });
}
