import type { IsoDate } from './isoDate';

/** A date that a feature contributes to the agenda and the reminder schedule. `route` opens its screen. */
export type DatedItem = { id: string; date: IsoDate; title: string; route: string };
