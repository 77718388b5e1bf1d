import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../dependencies';

/** Excludes the app's data from the system's backup: once per launch, and again on each mount after a failure. */
export function useSystemBackupExclusion(): { hasFailed: boolean } {
  const { systemBackup } = useDependencies();
  const { isError } = useQuery({
    queryKey: ['systemBackupExclusion'],
    queryFn: () => systemBackup.excludeDocuments().then(() => null),
  });
  return { hasFailed: isError };
}
