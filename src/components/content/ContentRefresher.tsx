import { useEffect, type ReactNode } from 'react';
import { AUTOMATIC_CHECK_DELAY_MS } from '../../config/contentRefreshLimits';
import { useRefreshContentDaily } from '../../services/content/contentRefreshQueries';
import { useDependencies } from '../../services/dependencies';

/** Checks for newer content at most once a day, a few seconds after the app enters the foreground. */
export function ContentRefresher(): ReactNode {
  const { appLifecycle } = useDependencies();
  const refreshIfDue = useRefreshContentDaily();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleCheck(isForeground: boolean): void {
      clearTimeout(timer);
      if (isForeground) timer = setTimeout(refreshIfDue, AUTOMATIC_CHECK_DELAY_MS);
    }
    scheduleCheck(appLifecycle.isForeground());
    const removeListener = appLifecycle.addForegroundListener(scheduleCheck);
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [appLifecycle, refreshIfDue]);

  return null;
}
