import type { ReactNode } from 'react';
import { useHousehold, useSaveSetupMutation } from '../../services/checklist/checklistQueries';
import { useProfileQuery } from '../../services/profile/profileQueries';
import { AppText } from '../ui/AppText';
import { FormSheet } from '../ui/form/FormSheet';
import { useSheetForm } from '../ui/form/useSheetForm';
import { HouseholdDetailsFields } from './HouseholdDetailsFields';
import { RoleField } from './RoleField';

export function HouseholdFormScreen(): ReactNode {
  const household = useHousehold();
  const profile = useProfileQuery();
  const saveSetupMutation = useSaveSetupMutation();
  const form = useSheetForm({
    initialValues: { role: profile?.role ?? null, details: household.details },
    onSave: ({ role, details }) =>
      saveSetupMutation.mutateAsync({ answers: { ...household, details }, profile: { role } }),
  });
  return (
    <FormSheet form={form} title="Your household">
      <AppText color="textMuted">
        Answers hide tasks that aren’t for you. Tap an answer again to clear it.
      </AppText>
      <RoleField {...form.getControlProps('role')} />
      <HouseholdDetailsFields {...form.getControlProps('details')} />
    </FormSheet>
  );
}
