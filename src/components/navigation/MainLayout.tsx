import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ChecklistContext, useChecklistQuery } from '../../services/checklist/checklistQueries';
import { ReceiptDraftOpener } from '../receipts/ReceiptDraftOpener';
import { getStackScreenOptions } from './getStackScreenOptions';

function ChecklistProvider({ children }: { children: ReactNode }): ReactNode {
  const checklist = useChecklistQuery();
  return checklist && <ChecklistContext value={checklist}>{children}</ChecklistContext>;
}

/** The stack of all screens that need a finished onboarding. */
export function MainLayout(): ReactNode {
  return (
    <ChecklistProvider>
      <Stack screenOptions={getStackScreenOptions} />
      <ReceiptDraftOpener />
    </ChecklistProvider>
  );
}
