import { useMemo } from 'react';
import { useHousehold } from '../../services/checklist/checklistQueries';
import { usePartnerQuery } from '../../services/pairing/pairingQueries';
import { useToday } from '../../services/time/useClockValue';
import type { TaskStatusContext } from '../../utils/checklist/describeTaskStatus';

/** The result keeps its identity across check-offs, so it does not re-render memoized rows. */
export function useTaskStatusContext(): TaskStatusContext {
  const today = useToday();
  const { planStartDate } = useHousehold();
  const partnerName = usePartnerQuery()?.name ?? null;
  return useMemo(() => ({ today, planStartDate, partnerName }), [today, planStartDate, partnerName]);
}
