import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useDependencies } from '../../services/dependencies';
import {
  useNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '../../services/reminders/permissionQueries';
import { Banner } from '../ui/Banner';

/** `message` names what the user is missing. Renders nothing while notifications are allowed. */
export function MissingPermissionBanner({ message }: { message: string }): ReactNode {
  const { linkOpener } = useDependencies();
  const permission = useNotificationPermissionQuery();
  const requestPermissionMutation = useRequestNotificationPermissionMutation();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'requestable'
      ? { label: 'Allow notifications', onPress: () => requestPermissionMutation.mutate() }
      : { label: 'Open phone settings', onPress: () => void linkOpener.openSystemSettings() };
  return <Banner icon={BellOff} title="Notifications are off." message={message} action={action} />;
}
