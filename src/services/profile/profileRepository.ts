import type { Role } from '../../utils/checklist/household';
import type { Dependencies } from '../dependencies';
import type { Database } from '../device/database';

/** This phone's own settings. The household's phase, status and date are entries, because they sync. */
export type Profile = { deviceId: string; role: Role | null; notifyDaily: boolean; dailyHour: number };
export type ProfileChanges = Partial<Omit<Profile, 'deviceId'>>;

const DEFAULT_DAILY_HOUR = 8;

export function readProfile(database: Database): Profile | null {
  const [row] = database.selectRows<Omit<Profile, 'notifyDaily'> & { notifyDaily: number }>(
    'SELECT device_id AS deviceId, role, notify_daily AS notifyDaily, daily_hour AS dailyHour FROM profile',
  );
  return row ? { ...row, notifyDaily: row.notifyDaily === 1 } : null;
}

export function requireProfile(database: Database): Profile {
  const profile = readProfile(database);
  if (!profile) throw new Error('requireProfile: expected one row in table profile, got 0');
  return profile;
}

/** Applies `changes`, first creating the profile with a random device id if there is none. */
export function saveProfile(
  { database, clock, randomSource }: Pick<Dependencies, 'database' | 'clock' | 'randomSource'>,
  changes: ProfileChanges,
): void {
  database.runStatement(
    'INSERT OR IGNORE INTO profile (id, device_id, notify_daily, daily_hour, created_at) VALUES (1, ?, 0, ?, ?)',
    [randomSource.createUuid(), DEFAULT_DAILY_HOUR, new Date(clock.getTimestampMs()).toISOString()],
  );
  const { role, notifyDaily, dailyHour } = { ...requireProfile(database), ...changes };
  database.runStatement('UPDATE profile SET role = ?, notify_daily = ?, daily_hour = ?', [
    role,
    Number(notifyDaily),
    dailyHour,
  ]);
}
