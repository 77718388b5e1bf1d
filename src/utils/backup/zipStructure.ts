/**
 * Parses the ZIP records that locate an entry (PKWARE APPNOTE, section 4.3). fflate cannot do this for a large
 * file: unzipSync needs all of it in memory, and Unzip finds the end of a stored entry by scanning for a
 * signature, which a photo can contain.
 */
import { strFromU8 } from 'fflate';

export const LOCAL_HEADER_BYTES = 30;
export const END_RECORD_BYTES = 22;
const DIRECTORY_HEADER_BYTES = 46;
const END_RECORD_SIGNATURE = 0x06054b50;

export type DirectoryEntry = { headerOffset: number; byteCount: number; crc32: number };

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns the position of the central directory, or null if `bytes` is not an end record. */
export function parseEndRecord(bytes: Uint8Array): { offset: number; byteCount: number } | null {
  const view = createDataView(bytes);
  if (view.getUint32(0, true) !== END_RECORD_SIGNATURE) return null;
  return { byteCount: view.getUint32(12, true), offset: view.getUint32(16, true) };
}

/** Returns the entries by name. Throws a RangeError if a header exceeds `bytes`. */
export function parseCentralDirectory(bytes: Uint8Array): Map<string, DirectoryEntry> {
  const view = createDataView(bytes);
  const entries = new Map<string, DirectoryEntry>();
  let offset = 0;
  while (offset < bytes.length) {
    const nameOffset = offset + DIRECTORY_HEADER_BYTES;
    const nameLength = view.getUint16(offset + 28, true);
    const extraLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    entries.set(strFromU8(bytes.subarray(nameOffset, nameOffset + nameLength), true), {
      crc32: view.getInt32(offset + 16, true), // Signed, as fflate computes it.
      byteCount: view.getUint32(offset + 20, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = nameOffset + nameLength + extraLength + commentLength;
  }
  return entries;
}

/** Returns the distance from the start of a local header to its entry's data. */
export function parseLocalHeaderLength(bytes: Uint8Array): number {
  const view = createDataView(bytes);
  const nameLength = view.getUint16(26, true);
  const extraLength = view.getUint16(28, true);
  return LOCAL_HEADER_BYTES + nameLength + extraLength;
}
