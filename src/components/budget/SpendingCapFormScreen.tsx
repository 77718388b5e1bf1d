import type { ReactNode } from 'react';
import * as v from 'valibot';
import { spendingCapsPreference } from '../../services/budget/budgetPreferences';
import { usePreferenceQuery, useSavePreferenceMutation } from '../../services/preferences/preferenceQueries';
import {
  allowBlank,
  createAmountSchema,
  formatAmountField,
  listFieldErrors,
} from '../../utils/money/fieldSchemas';
import { AppText } from '../ui/AppText';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextField';
import { useSheetForm } from '../ui/form/useSheetForm';

const capsSchema = v.object({
  USD: allowBlank(createAmountSchema('USD')),
  EUR: allowBlank(createAmountSchema('EUR')),
});

export function SpendingCapFormScreen(): ReactNode {
  const caps = usePreferenceQuery(spendingCapsPreference);
  const saveCapsMutation = useSavePreferenceMutation(spendingCapsPreference);
  const form = useSheetForm({
    initialValues: { USD: formatAmountField(caps.USD), EUR: formatAmountField(caps.EUR) },
    validate: (draft) => listFieldErrors(capsSchema, draft),
    onSave: (draft) => saveCapsMutation.mutateAsync(v.parse(capsSchema, draft)),
  });
  return (
    <FormSheet form={form} title="Spending cap">
      <AppText color="textMuted">
        Euros and dollars are counted separately and never converted. Leave a field empty for no cap.
      </AppText>
      <TextField
        label="Cap in euros"
        inputMode="decimal"
        placeholder="No cap"
        {...form.getControlProps('EUR')}
      />
      <TextField
        label="Cap in dollars"
        inputMode="decimal"
        placeholder="No cap"
        {...form.getControlProps('USD')}
      />
    </FormSheet>
  );
}
