import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../../services/dependencies';

const AUTOSAVE_DELAY_MS = 500;

/**
 * Calls `saveDraft` after a pause in editing, when the app leaves the foreground and on unmount.
 * `unsavedDraft` is null while there is nothing to save.
 */
export function useAutosave<Draft>(unsavedDraft: Draft | null, saveDraft: (draft: Draft) => void): void {
  const { appLifecycle } = useDependencies();
  const flushDraft = useEffectEvent(() => {
    if (unsavedDraft !== null) saveDraft(unsavedDraft);
  });

  useEffect(() => {
    const timer = setTimeout(() => flushDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [unsavedDraft]);

  useEffect(() => {
    const removeListener = appLifecycle.addForegroundListener(() => flushDraft());
    return () => {
      removeListener();
      flushDraft();
    };
  }, [appLifecycle]);
}
