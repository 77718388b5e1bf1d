import { router, useFocusEffect } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useCallback, useState } from 'react';
import { usePartnerQuery } from '../../services/pairing/pairingQueries';
import { useRequestNotificationPermissionMutation } from '../../services/reminders/permissionQueries';
import { useShowToast } from '../ui/ToastProvider';

/** Ends the pairing flow after the partner's first message: on Team Up, or on Home if it replaced onboarding. */
export function useLeaveWhenPaired(): void {
  const showToast = useShowToast();
  const { mutate: requestPermission } = useRequestNotificationPermissionMutation();
  const partnerName = usePartnerQuery()?.name;
  // The checklist query can update a render before the root stack offers Home, so this asks the stack.
  const isOnboarding = useNavigationState(({ routeNames }) => routeNames.includes('welcome'));
  const [wasOnboarding] = useState(isOnboarding);

  useFocusEffect(
    useCallback(() => {
      if (partnerName === undefined || isOnboarding) return;
      showToast({ message: `You’re teamed up with ${partnerName}.` });
      if (!wasOnboarding) return router.dismissTo('/team-up');
      router.replace('/');
      requestPermission(); // Joining skips the onboarding step that shows this prompt.
    }, [partnerName, isOnboarding, wasOnboarding, showToast, requestPermission]),
  );
}
