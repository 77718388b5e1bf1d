import type { ReactNode } from 'react';
import { useHousehold } from '../../services/checklist/checklistQueries';
import { useDependencies } from '../../services/dependencies';
import {
  TIME_ZONE_LABELS,
  type AppointmentTime,
  type AppointmentTimeZone,
} from '../../utils/appointments/appointment';
import {
  describeConvertedTime,
  doTimeZonesDiffer,
  suggestTimeZone,
} from '../../utils/appointments/appointmentTime';
import { ChoiceField } from '../ui/form/ChoiceField';
import { createOptions } from '../ui/options';

const TIME_ZONE_OPTIONS = createOptions(TIME_ZONE_LABELS);

type TimeZoneFieldProps = {
  appointmentTime: AppointmentTime;
  onChange: (timeZone: AppointmentTimeZone) => void;
};

/** Hidden where the two time zones agree, unless the household will have left Germany by that date. */
export function TimeZoneField({ appointmentTime, onChange }: TimeZoneFieldProps): ReactNode {
  const { clock } = useDependencies();
  const household = useHousehold();
  const isHouseholdInGermany = suggestTimeZone(appointmentTime.date, household, clock) === 'germany';
  if (isHouseholdInGermany && !doTimeZonesDiffer(appointmentTime, clock)) return null;

  const hint =
    appointmentTime.timeZone === 'local'
      ? 'The time on your phone, wherever you are that day.'
      : describeConvertedTime(appointmentTime, clock);
  return (
    <ChoiceField
      label="Which time zone?"
      hint={hint ?? undefined}
      options={TIME_ZONE_OPTIONS}
      value={appointmentTime.timeZone}
      onChange={onChange}
    />
  );
}
