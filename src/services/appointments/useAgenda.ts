import { buildAgenda, type Agenda } from '../../utils/appointments/buildAgenda';
import { useChecklist } from '../checklist/checklistQueries';
import { useClaimDates } from '../claims/useClaimDates';
import { useDependencies } from '../dependencies';
import { useMailByDates } from '../letters/useMailByDates';
import { useMinuteTimestampMs } from '../time/useClockValue';
import { useAppointmentsQuery } from './appointmentQueries';

export function useAgenda(): Agenda {
  const { clock } = useDependencies();
  const sources = {
    checklist: useChecklist(),
    appointments: useAppointmentsQuery(),
    claimDates: useClaimDates(),
    mailByDates: useMailByDates(),
  };
  return buildAgenda(sources, useMinuteTimestampMs(), clock);
}
