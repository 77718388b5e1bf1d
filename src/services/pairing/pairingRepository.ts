import type { StateMessage } from '../../utils/sync/syncMessage';
import type { Pairing } from '../../utils/sync/syncStatus';
import type { Database } from '../device/database';

export type Partner = { deviceId: string; name: string };
/** Why a pairing ended without this user's action. */
export type UnpairNotice = { reason: 'partnerUnpaired' | 'secretMissing'; partnerName: string | null };

/** Returns null while unpaired, and until the partner's first message arrives. */
export function readPartner(database: Database): Partner | null {
  const [partner] = database.selectRows<Partner>(
    'SELECT partner_device_id AS deviceId, partner_name AS name FROM pairing WHERE partner_device_id IS NOT NULL',
  );
  return partner ?? null;
}

export function readPairing(database: Database): Pairing | null {
  const [pairing] = database.selectRows<Pairing>(
    `SELECT paired_at AS pairedAt, partner_digest AS partnerDigest, partner_device_id AS partnerDeviceId,
       partner_name AS partnerName, partner_version AS partnerVersion, last_sync_at AS lastSyncAt
     FROM pairing`,
  );
  return pairing ?? null;
}

export function insertPairing(database: Database, timestampMs: number): void {
  database.runStatement('INSERT INTO pairing (id, paired_at, last_seq) VALUES (1, ?, 0)', [
    new Date(timestampMs).toISOString(),
  ]);
}

/** Returns the incremented value. */
export function incrementLastSeq(database: Database): number {
  const [row] = database.selectRows<{ seq: number }>(
    'UPDATE pairing SET last_seq = last_seq + 1 RETURNING last_seq AS seq',
  );
  if (!row) throw new Error('incrementLastSeq: expected one row in table pairing, got 0');
  return row.seq;
}

export function updatePartner(database: Database, message: StateMessage, timestampMs: number): void {
  database.runStatement(
    `UPDATE pairing
     SET partner_digest = ?, partner_device_id = ?, partner_name = ?, partner_version = ?, last_sync_at = ?`,
    [
      message.digest,
      message.deviceId,
      message.nickname,
      message.version,
      new Date(timestampMs).toISOString(),
    ],
  );
}

export function updatePartnerVersion(database: Database, version: number): void {
  database.runStatement('UPDATE pairing SET partner_version = ?', [version]);
}

export function deletePairing(database: Database): void {
  database.runStatement('DELETE FROM pairing');
}

export function replacePairingWithNotice(database: Database, reason: UnpairNotice['reason']): void {
  database.runTransaction(() => {
    database.runStatement(
      'INSERT OR REPLACE INTO unpair_notice (id, reason, partner_name) SELECT 1, ?, partner_name FROM pairing',
      [reason],
    );
    deletePairing(database);
  });
}

export function readUnpairNotice(database: Database): UnpairNotice | null {
  const [notice] = database.selectRows<UnpairNotice>(
    'SELECT reason, partner_name AS partnerName FROM unpair_notice',
  );
  return notice ?? null;
}

export function deleteUnpairNotice(database: Database): void {
  database.runStatement('DELETE FROM unpair_notice');
}
