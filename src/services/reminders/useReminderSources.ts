import type { ReminderSources } from '../../utils/reminders/buildReminderSchedule';
import { useAppointmentsQuery } from '../appointments/appointmentQueries';
import { useChecklistQuery } from '../checklist/checklistQueries';
import { useClaimDates } from '../claims/useClaimDates';
import { useContent } from '../content/contentQueries';
import { useMailByDates } from '../letters/useMailByDates';
import { usePreferenceQuery } from '../preferences/preferenceQueries';
import { useProfileQuery } from '../profile/profileQueries';
import { notifyDeadlinesPreference } from './reminderPreferences';

/** Returns null before onboarding and after Delete all. */
export function useReminderSources(): ReminderSources | null {
  const checklist = useChecklistQuery();
  const profile = useProfileQuery();
  const appointments = useAppointmentsQuery();
  const claimDates = useClaimDates();
  const mailByDates = useMailByDates();
  const { holidays } = useContent();
  const notifyDeadlines = usePreferenceQuery(notifyDeadlinesPreference);
  if (checklist === null || profile === null) return null;
  const dailyHour = profile.notifyDaily ? profile.dailyHour : null;
  return { checklist, appointments, claimDates, mailByDates, holidays, dailyHour, notifyDeadlines };
}
