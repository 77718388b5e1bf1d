import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useHousehold, useSaveSetupMutation } from '../../services/checklist/checklistQueries';
import { getKeyEvent } from '../../utils/checklist/countdown';
import type { Phase } from '../../utils/checklist/household';
import { Banner } from '../ui/Banner';
import { ChoiceField } from '../ui/form/ChoiceField';
import { FormSheet } from '../ui/form/FormSheet';
import { PickerField } from '../ui/form/PickerField';
import { useSheetForm } from '../ui/form/useSheetForm';
import { KEY_DATE_LABELS, PHASE_OPTIONS, STATUS_OPTIONS } from './householdOptions';
import { PhaseChangeWarning } from './PhaseChangeWarning';

export function MoveFormScreen(): ReactNode {
  const household = useHousehold();
  const saveSetupMutation = useSaveSetupMutation();
  const form = useSheetForm({
    initialValues: { phase: household.phase, keyDate: household.keyDate, status: household.status },
    onSave: (values) => saveSetupMutation.mutateAsync({ answers: { ...household, ...values }, profile: {} }),
  });

  function changePhase(phase: Phase): void {
    // An arrival date must not become a departure date.
    form.updateValues({
      phase,
      keyDate: getKeyEvent(phase) === getKeyEvent(household.phase) ? household.keyDate : null,
    });
  }

  return (
    <FormSheet form={form} title="Your move">
      <ChoiceField
        label="Where are you in your move?"
        options={PHASE_OPTIONS}
        value={form.values.phase}
        onChange={changePhase}
      />
      {form.values.phase !== 'settled' && (
        <PickerField
          mode="date"
          label={KEY_DATE_LABELS[getKeyEvent(form.values.phase)]}
          hint="A best guess is fine."
          onClear={() => form.updateValues({ keyDate: null })}
          {...form.getControlProps('keyDate')}
        />
      )}
      <ChoiceField
        label="The sponsor’s status"
        options={STATUS_OPTIONS}
        {...form.getControlProps('status')}
      />
      <PhaseChangeWarning phase={form.values.phase} keyDate={form.values.keyDate} />
      <Banner
        icon={ListChecks}
        tone="primary"
        message="A change replans your checklist from today. Check-offs, notes and the dates you entered on tasks are kept."
      />
    </FormSheet>
  );
}
