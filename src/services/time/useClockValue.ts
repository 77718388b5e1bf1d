import { useCallback, useSyncExternalStore } from 'react';
import { MILLISECONDS_PER_MINUTE, type IsoDate } from '../../utils/calendar/isoDate';
import { convertToWallClock, germanTimeZone } from '../../utils/calendar/wallClock';
import { useDependencies } from '../dependencies';
import { getToday, type Clock } from '../device/clock';

/** Evaluates `readValue` each full minute and on entering the foreground; re-renders only if it changed. */
export function useClockValue<Value extends string | number>(readValue: (clock: Clock) => Value): Value {
  const { clock, appLifecycle } = useDependencies();
  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        const delayMs = MILLISECONDS_PER_MINUTE - (clock.getTimestampMs() % MILLISECONDS_PER_MINUTE);
        timer = setTimeout(() => {
          scheduleTick();
          onChange();
        }, delayMs);
      }
      scheduleTick();
      const removeListener = appLifecycle.addForegroundListener(onChange);
      return () => {
        clearTimeout(timer);
        removeListener();
      };
    },
    [clock, appLifecycle],
  );
  return useSyncExternalStore(subscribeToClock, () => readValue(clock));
}

/** The phone's calendar date. It advances at midnight and after a time zone change. */
export function useToday(): IsoDate {
  return useClockValue(getToday);
}

/** The calendar date in Germany, wherever the phone is. */
export function useGermanToday(): IsoDate {
  return useClockValue((clock) => convertToWallClock(clock.getTimestampMs(), germanTimeZone).date);
}

/** The current timestamp, truncated to the minute. */
export function useMinuteTimestampMs(): number {
  return useClockValue(
    (clock) => Math.floor(clock.getTimestampMs() / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE,
  );
}
