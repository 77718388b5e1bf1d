import type { ReactNode } from 'react';
import {
  useAppointmentsQuery,
  useSaveAppointmentMutation,
} from '../../services/appointments/appointmentQueries';
import { useHousehold } from '../../services/checklist/checklistQueries';
import { useContent } from '../../services/content/contentQueries';
import { useDependencies } from '../../services/dependencies';
import { useRequestNotificationPermissionMutation } from '../../services/reminders/permissionQueries';
import {
  completeDraft,
  createDraft,
  resolveDraftTime,
  validateDraft,
  type AppointmentDraft,
} from '../../utils/appointments/appointmentDraft';
import { FormSheet } from '../ui/form/FormSheet';
import { PickerField } from '../ui/form/PickerField';
import { TextField } from '../ui/form/TextField';
import { useSheetForm } from '../ui/form/useSheetForm';
import { ClosedDayWarnings } from './ClosedDayWarnings';
import { PlaceField } from './PlaceField';
import { ReminderField } from './ReminderField';
import { TimeZoneField } from './TimeZoneField';

/** `title` and `placeId` prefill a new appointment. */
export type AppointmentFormParams = { appointmentId?: string; title?: string; placeId?: string };

/** Edits the appointment `appointmentId`, or adds a new one if there is no such appointment. */
export function AppointmentFormScreen({
  appointmentId,
  title = '',
  placeId,
}: AppointmentFormParams): ReactNode {
  const { clock, randomSource } = useDependencies();
  const household = useHousehold();
  const appointment = useAppointmentsQuery().find(({ id }) => id === appointmentId);
  const place = useContent().places.find(({ id }) => id === placeId);
  const saveAppointmentMutation = useSaveAppointmentMutation();
  const requestPermissionMutation = useRequestNotificationPermissionMutation();
  const form = useSheetForm<AppointmentDraft>({
    initialValues: appointment ?? createDraft(title, place),
    validate: validateDraft,
    async onSave(draft) {
      const id = appointment?.id ?? randomSource.createUuid();
      await saveAppointmentMutation.mutateAsync({ ...completeDraft(draft, household, clock), id });
      if (draft.reminderMinutes !== null) requestPermissionMutation.mutate();
    },
  });
  const appointmentTime = resolveDraftTime(form.values, household, clock);

  return (
    <FormSheet form={form} title={appointment ? 'Edit details' : 'Add to Dates'}>
      <TextField
        label="Title"
        placeholder="Housing briefing"
        autoFocus={!appointment && !title}
        {...form.getControlProps('title')}
      />
      <PlaceField
        value={form.values}
        errorMessage={form.getControlProps('place').errorMessage}
        onChange={form.updateValues}
      />
      <PickerField mode="date" label="Date" {...form.getControlProps('date')} />
      {appointmentTime && <ClosedDayWarnings date={appointmentTime.date} />}
      <PickerField
        mode="time"
        label="Time"
        onClear={() => form.updateValues({ time: null })}
        {...form.getControlProps('time')}
      />
      {appointmentTime && (
        <TimeZoneField
          appointmentTime={appointmentTime}
          onChange={(timeZone) => form.updateValues({ timeZone })}
        />
      )}
      <ReminderField appointmentTime={appointmentTime} {...form.getControlProps('reminderMinutes')} />
    </FormSheet>
  );
}
