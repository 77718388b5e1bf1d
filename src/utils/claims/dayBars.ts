import type { IsoDate } from '../calendar/isoDate';
import type { ClaimDay } from './buildClaim';

export const BARS_PER_ROW = 10;

export type DayBar = {
  day: ClaimDay;
  /** The day's spending relative to the period's highest, from 0 to 1. */
  heightFraction: number;
  /** The part of the bar that exceeds the day's ceiling, from 0 to 1. */
  excessFraction: number;
};

/** Unconverted euros count at face value. The result only sets a height and is never shown as an amount. */
function getMagnitude({ spentCents, unconvertedEuroCents }: ClaimDay): number {
  return spentCents + unconvertedEuroCents;
}

export function listBarRows(days: readonly ClaimDay[]): DayBar[][] {
  const maxMagnitude = Math.max(1, ...days.map(getMagnitude));
  const bars = days.map((day) => {
    const excessCents = day.estimate ? day.spentCents - day.estimate.ceilingCents : 0;
    const magnitude = getMagnitude(day);
    return {
      day,
      heightFraction: magnitude / maxMagnitude,
      excessFraction: excessCents > 0 ? excessCents / magnitude : 0,
    };
  });
  return Array.from({ length: Math.ceil(bars.length / BARS_PER_ROW) }, (_, rowIndex) =>
    bars.slice(rowIndex * BARS_PER_ROW, (rowIndex + 1) * BARS_PER_ROW),
  );
}

/** Keeps only the row that is nearest to `today`. */
export function selectCurrentRow(rows: DayBar[][], today: IsoDate): DayBar[][] {
  const rowIndex = Math.max(
    0,
    rows.findLastIndex((bars) => bars.some(({ day }) => day.date <= today)),
  );
  return rows.slice(rowIndex, rowIndex + 1);
}
