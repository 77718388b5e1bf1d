import type { ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import { ALLOWANCE_TERMS } from '../../utils/claims/describeClaim';
import { describeCheckOut } from '../../utils/claims/describeStay';
import { STAY_TYPE_LABELS, type Allowance } from '../../utils/claims/stay';
import { getDefaultDayLimit, type StayDraft } from '../../utils/claims/stayDraft';
import { AppText } from '../ui/AppText';
import { ChoiceField } from '../ui/form/ChoiceField';
import { PickerField } from '../ui/form/PickerField';
import { TextField } from '../ui/form/TextField';
import type { SheetForm } from '../ui/form/useSheetForm';
import { createOptions } from '../ui/options';
import { RadioCards, type RadioCardOption } from '../ui/RadioCards';
import { Section } from '../ui/Section';
import { OccupancyFields } from './OccupancyFields';
import { RateFields } from './RateFields';

type StayFieldsProps = { form: SheetForm<StayDraft> };

const STAY_TYPE_OPTIONS = createOptions(STAY_TYPE_LABELS);
const ALLOWANCE_OPTIONS: RadioCardOption<Allowance>[] = [
  { value: 'tla', label: 'TLA', description: `${ALLOWANCE_TERMS.tla.fullName}, for active duty` },
  {
    value: 'tqsa',
    label: 'TQSA',
    description: `${ALLOWANCE_TERMS.tqsa.fullName}, for civilians and NAF employees whose offer includes it`,
  },
  { value: 'none', label: 'No allowance', description: 'A plain expense report, for contractors and others' },
];

export function StayLengthFields({ form }: StayFieldsProps): ReactNode {
  const { allowanceRules } = useContent();
  const { allowance } = form.values;
  return (
    <>
      <PickerField
        mode="date"
        label="Check-out"
        hint={describeCheckOut(form.values)}
        onClear={() => form.updateValues({ checkOutDate: null })}
        {...form.getControlProps('checkOutDate')}
      />
      {allowance !== 'none' && (
        <TextField
          label={`${ALLOWANCE_TERMS[allowance].dayLabel}s approved`}
          inputMode="numeric"
          selectTextOnFocus
          hint={`Usually up to ${getDefaultDayLimit(allowanceRules, form.values)}. With an extension, enter the new total.`}
          {...form.getControlProps('dayLimit')}
        />
      )}
    </>
  );
}

export function StayRateFields({ form }: StayFieldsProps): ReactNode {
  return <RateFields allowance={form.values.allowance} getControlProps={form.getControlProps} />;
}

export function StayOccupancyFields({ form }: StayFieldsProps): ReactNode {
  return (
    <>
      <OccupancyFields allowance={form.values.allowance} getControlProps={form.getControlProps} />
      <AppText variant="secondary" color="textMuted">
        If someone arrives later or leaves early, add that afterward in Stays and claims.
      </AppText>
    </>
  );
}

export function AllStayFields({ form }: StayFieldsProps): ReactNode {
  const { allowanceRules } = useContent();
  const { allowance, stayType } = form.values;

  /** Each combination has its own limit. Selecting the current one again keeps an extension. */
  function changeStayKind(stayKind: Pick<StayDraft, 'allowance' | 'stayType'>): void {
    if (stayKind.allowance === allowance && stayKind.stayType === stayType) return;
    form.updateValues({ ...stayKind, dayLimit: String(getDefaultDayLimit(allowanceRules, stayKind)) });
  }

  return (
    <>
      <RadioCards
        label="Allowance"
        options={ALLOWANCE_OPTIONS}
        value={allowance}
        onChange={(value) => changeStayKind({ allowance: value, stayType })}
      />
      {allowance !== 'none' && (
        <Section title="People at check-in">
          <StayOccupancyFields form={form} />
        </Section>
      )}
      <Section title="When">
        <ChoiceField
          label="Arrival or departure"
          isLabelHidden
          options={STAY_TYPE_OPTIONS}
          value={stayType}
          onChange={(value) => changeStayKind({ allowance, stayType: value })}
        />
        <PickerField
          mode="date"
          label="Check-in"
          hint="Changing hotels is still one stay."
          {...form.getControlProps('checkInDate')}
        />
        <StayLengthFields form={form} />
      </Section>
      <Section title="Rates at check-in">
        <StayRateFields form={form} />
      </Section>
    </>
  );
}
