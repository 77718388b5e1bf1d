import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import {
  ChecklistContext,
  HouseholdContext,
  useChecklistQuery,
} from '../../services/checklist/checklistQueries';
import { ReceiptDraftOpener } from '../receipts/ReceiptDraftOpener';
import { getStackScreenOptions } from './getStackScreenOptions';
import { useModulePreloading } from './useModulePreloading';

function ChecklistProvider({ children }: { children: ReactNode }): ReactNode {
  const checklist = useChecklistQuery();
  if (!checklist) return null;
  return (
    <ChecklistContext value={checklist}>
      <HouseholdContext value={checklist.household}>{children}</HouseholdContext>
    </ChecklistContext>
  );
}

/** The stack of all screens that need a finished onboarding. */
export function MainLayout(): ReactNode {
  useModulePreloading();
  return (
    <ChecklistProvider>
      <Stack screenOptions={getStackScreenOptions} />
      <ReceiptDraftOpener />
    </ChecklistProvider>
  );
}
