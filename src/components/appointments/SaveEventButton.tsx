import type { ReactNode } from 'react';
import type { IsoDate } from '../../utils/calendar/isoDate';
import type { ClockTime } from '../../utils/calendar/wallClock';

/** `eventId` identifies one occurrence. `time` is German time, or null if the start time is unknown. */
type SaveEventButtonProps = {
  eventId: string;
  title: string;
  date: IsoDate;
  time: ClockTime | null;
  place: string;
};

export function SaveEventButton(_props: SaveEventButtonProps): ReactNode {
  return null;
}
