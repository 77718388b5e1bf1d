import type { Coordinates } from '../../utils/places/distance';

export type LocationProvider = {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt unless the user has already decided. */
  requestPermission(): Promise<void>;
  /** Resolves to null if location services are off or no position is found in time. */
  getPosition(): Promise<Coordinates | null>;
};
