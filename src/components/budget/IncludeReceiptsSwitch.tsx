import { memo, type ReactNode } from 'react';
import { budgetIncludesReceiptsPreference } from '../../services/budget/budgetPreferences';
import { usePreferenceQuery, useSavePreferenceMutation } from '../../services/preferences/preferenceQueries';
import { RowGroup } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

export const IncludeReceiptsSwitch = memo(function IncludeReceiptsSwitch(): ReactNode {
  const includesReceipts = usePreferenceQuery(budgetIncludesReceiptsPreference);
  const savePreferenceMutation = useSavePreferenceMutation(budgetIncludesReceiptsPreference);
  return (
    <RowGroup>
      <SwitchRow
        title="Count my receipts"
        subtitle="So nothing is typed twice"
        value={includesReceipts}
        onChange={(value) => savePreferenceMutation.mutate(value)}
      />
    </RowGroup>
  );
});
