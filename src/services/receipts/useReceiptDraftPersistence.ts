import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { ReceiptDraft } from '../../utils/receipts/receiptDraft';
import { useDependencies } from '../dependencies';
import { useSavePreferenceMutation } from '../preferences/preferenceQueries';
import { readPreference } from '../preferences/preferenceRepository';
import { interruptedReceiptPreference } from './interruptedReceiptPreference';
import { pickPhotoMutationKey } from './usePickPhotoMutation';

type ReceiptFormState = { receiptId: string; draft: ReceiptDraft; hasUnsavedChanges: boolean };

/**
 * Stores the form's state for as long as the app is in the background, where the system can end it: Android does
 * to make room for the camera, and iOS when the camera permission changes.
 */
export function useReceiptDraftPersistence({ receiptId, draft, hasUnsavedChanges }: ReceiptFormState): void {
  const { appLifecycle, database } = useDependencies();
  const queryClient = useQueryClient();
  const savePreferenceMutation = useSavePreferenceMutation(interruptedReceiptPreference);

  function storeDraft(): void {
    // Read from the cache, because the picker can cover the app before the form has rendered again.
    const isPhotoPending = queryClient.isMutating({ mutationKey: pickPhotoMutationKey }) > 0;
    if (hasUnsavedChanges || isPhotoPending)
      savePreferenceMutation.mutate({ receiptId, draft, isPhotoPending });
  }

  function clearDraft(): void {
    const isStored = readPreference(database, interruptedReceiptPreference)?.receiptId === receiptId;
    if (isStored) savePreferenceMutation.mutate(null);
  }

  const updateStoredDraft = useEffectEvent((isForeground: boolean) =>
    isForeground ? clearDraft() : storeDraft(),
  );

  useEffect(() => {
    updateStoredDraft(appLifecycle.isForeground());
    return appLifecycle.addForegroundListener((isForeground) => updateStoredDraft(isForeground));
  }, [appLifecycle]);
}
