import { router } from 'expo-router';
import { useDependencies } from '../../services/dependencies';
import { useShowToast } from './ToastProvider';

/** Returns a function that opens a route path in the app and any other URL outside it. */
export function useOpenLink(): (target: string) => void {
  const { linkOpener } = useDependencies();
  const showToast = useShowToast();
  return (target) => {
    if (target.startsWith('/')) return router.push(target);
    void linkOpener.openUrl(target).then((result) => {
      if (result === 'unavailable') showToast({ message: 'No app on this phone can open that link.' });
    });
  };
}
