import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import {
  useNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '../../services/reminders/permissionQueries';
import { Banner } from '../ui/Banner';
import { useSystemSettingsAction } from '../ui/useSystemSettingsAction';

/** `message` names what the user is missing. Renders nothing while notifications are allowed. */
export function MissingPermissionBanner({ message }: { message: string }): ReactNode {
  const settingsAction = useSystemSettingsAction();
  const permission = useNotificationPermissionQuery();
  const requestPermissionMutation = useRequestNotificationPermissionMutation();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'requestable'
      ? { label: 'Allow notifications', onPress: () => requestPermissionMutation.mutate() }
      : settingsAction;
  return <Banner icon={BellOff} title="Notifications are off." message={message} action={action} />;
}
