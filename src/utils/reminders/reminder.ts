import type { WallClock } from '../calendar/wallClock';

export type ReminderKind = 'appointment' | 'deadline' | 'daily';

export type ReminderTrigger = {
  timestampMs: number;
  /** The wall-clock time to keep if the phone changes time zone; null if the instant is fixed. */
  localTime: WallClock | null;
};

export type ReminderText = { title: string; body: string };

export type Reminder = ReminderTrigger &
  ReminderText & {
    /** Includes `timestampMs`, so a reminder that moves gets a new id. */
    id: string;
    kind: ReminderKind;
    /** The screen that a tap opens. */
    route: string;
  };

/** A reminder before the platform's limit is applied. */
export type ReminderCandidate = Pick<Reminder, 'kind' | 'route'> & {
  /** Identifies the appointment, deadline, claim, letter or day. */
  sourceId: string;
  trigger: ReminderTrigger;
  /** The date comes from the user: an appointment, or a deadline that counts from an input date. */
  isFromUserInput: boolean;
  /** Deferred, because formatting dominates the cost and most candidates of a long list are dropped. */
  formatText: () => ReminderText;
};
