import { useDependencies } from '../../services/dependencies';
import type { ButtonAction } from './Button';

/** The action of every banner about a denied permission. */
export function useSystemSettingsAction(): ButtonAction {
  const { linkOpener } = useDependencies();
  return { label: 'Open phone settings', onPress: () => void linkOpener.openSystemSettings() };
}
