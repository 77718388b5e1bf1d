import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useReopenDatabase } from '../database/useDatabaseStatus';
import { useDependencies } from '../dependencies';
import { commitWipe } from './wipeData';

/** Commits the wipe. The root layout applies it once every screen that uses the database has unmounted. */
export function useWipeMutation(): UseMutationResult<void, Error, void> {
  const { fileStore } = useDependencies();
  const reopenDatabase = useReopenDatabase();
  return useMutation({ mutationFn: async () => commitWipe(fileStore), onSettled: reopenDatabase });
}
