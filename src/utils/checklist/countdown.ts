import { countDaysBetween, type IsoDate } from '../calendar/isoDate';
import { formatCount } from '../text/formatCount';
import type { Move } from './household';

export type KeyEvent = 'arrival' | 'departure';

export type Countdown =
  | { kind: 'settled' }
  | { kind: 'noDate' | 'today'; event: KeyEvent }
  | { kind: 'before' | 'after'; event: KeyEvent; dayCount: number };

export const KEY_DAY_TITLES: Record<KeyEvent, string> = {
  arrival: 'Arrival day',
  departure: 'Departure day',
};

export function getKeyEvent(phase: Move['phase']): KeyEvent {
  return phase === 'outbound' ? 'departure' : 'arrival';
}

export function calculateCountdown(
  { phase, keyDate }: Pick<Move, 'phase' | 'keyDate'>,
  today: IsoDate,
): Countdown {
  if (phase === 'settled') return { kind: 'settled' };
  const event = getKeyEvent(phase);
  if (keyDate === null) return { kind: 'noDate', event };
  const remainingDayCount = countDaysBetween(today, keyDate);
  if (remainingDayCount === 0) return { kind: 'today', event };
  return { kind: remainingDayCount > 0 ? 'before' : 'after', event, dayCount: Math.abs(remainingDayCount) };
}

/** Returns null where there is nothing to count. */
export function formatCountdown(countdown: Countdown): string | null {
  switch (countdown.kind) {
    case 'before':
      return `${formatCount(countdown.dayCount, 'day')} to go`;
    case 'today':
      return KEY_DAY_TITLES[countdown.event];
    case 'after':
      return `Day ${countdown.dayCount} since ${countdown.event}`;
    default:
      return null;
  }
}
