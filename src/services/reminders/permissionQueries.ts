import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../dependencies';
import type { NotificationPermission } from '../device/notificationScheduler';

const permissionQueryKey = ['notificationPermission'];

/** Undefined until the first read. It is read again on a return from the system settings. */
export function useNotificationPermissionQuery(): NotificationPermission | undefined {
  const { appLifecycle, notificationScheduler } = useDependencies();
  const { data, refetch } = useQuery({
    queryKey: permissionQueryKey,
    queryFn: () => notificationScheduler.getPermission(),
  });
  useEffect(
    () =>
      appLifecycle.addForegroundListener((isForeground) => {
        if (isForeground) void refetch({ cancelRefetch: false });
      }),
    [appLifecycle, refetch],
  );
  return data;
}

export function useRequestNotificationPermissionMutation(): UseMutationResult<
  NotificationPermission,
  Error,
  void
> {
  const { notificationScheduler } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notificationScheduler.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(permissionQueryKey, permission),
    // Replaces the write-error toast: the permission banner reports a permission that is still missing.
    onError: () => queryClient.invalidateQueries({ queryKey: permissionQueryKey }),
  });
}
