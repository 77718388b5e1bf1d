import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useChecklistQuery } from '../../services/checklist/checklistQueries';
import { usePartnerQuery } from '../../services/pairing/pairingQueries';
import { useShowToast } from '../ui/ToastProvider';

/** Ends the pairing flow after the partner's first message: on Team Up, or on Home if it replaced onboarding. */
export function useLeaveWhenPaired(): void {
  const showToast = useShowToast();
  const partnerName = usePartnerQuery()?.name;
  const hasChecklist = useChecklistQuery() !== null;
  const [hadChecklist] = useState(hasChecklist);

  useFocusEffect(
    useCallback(() => {
      if (partnerName === undefined || !hasChecklist) return;
      showToast({ message: `You’re teamed up with ${partnerName}.` });
      if (hadChecklist) router.dismissTo('/team-up');
      else router.replace('/');
    }, [partnerName, hasChecklist, hadChecklist, showToast]),
  );
}
