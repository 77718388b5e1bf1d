import { MutationCache, QueryClient, type QueryKey } from '@tanstack/react-query';

/** `onMutationError` receives the error of every failed mutation that has no `onError` option of its own. */
export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(error, _variables, _onMutateResult, mutation) {
        if (!mutation.options.onError) onMutationError(error);
      },
    }),
    // SQLite is the source of truth: data is stale only after a write, and never needs a network.
    defaultOptions: {
      queries: { staleTime: Infinity, networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Drops unmounted queries, so that a form never takes its initial values from an outdated one. */
export async function invalidateQueryKeys(
  queryClient: QueryClient,
  queryKeys: readonly QueryKey[],
): Promise<void> {
  for (const queryKey of queryKeys) queryClient.removeQueries({ queryKey, type: 'inactive' });
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
