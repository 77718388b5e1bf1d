import type { Database } from '../device/database';

export type Partner = { deviceId: string; name: string };

/** Returns null while unpaired, and until the partner's first message arrives. */
export function readPartner(database: Database): Partner | null {
  const [partner] = database.selectRows<Partner>(
    'SELECT partner_device_id AS deviceId, partner_name AS name FROM pairing WHERE partner_device_id IS NOT NULL',
  );
  return partner ?? null;
}
