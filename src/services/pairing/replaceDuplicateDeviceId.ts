import type { Dependencies } from '../dependencies';
import { requireProfile } from '../profile/profileRepository';

/**
 * Gives this phone a new device id if it equals `partnerDeviceId`, and returns whether it did. Two phones
 * restored from one backup have the same id, and would share one state of each per-person task.
 */
export function replaceDuplicateDeviceId(
  { database, randomSource }: Pick<Dependencies, 'database' | 'randomSource'>,
  partnerDeviceId: string,
): boolean {
  if (requireProfile(database).deviceId !== partnerDeviceId) return false;
  database.runStatement('UPDATE profile SET device_id = ?', [randomSource.createUuid()]);
  return true;
}
