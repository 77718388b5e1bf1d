import { strFromU8, ZipPassThrough } from 'fflate';
import { MAX_BACKUP_BYTES, MAX_BACKUP_TEXT_BYTES } from '../../config/backupLimits';
import { assertWithinLimit, BackupError } from '../../utils/backup/backupError';
import { MANIFEST_ENTRY_NAME } from '../../utils/backup/backupFormat';
import {
  END_RECORD_BYTES,
  LOCAL_HEADER_BYTES,
  parseCentralDirectory,
  parseEndRecord,
  parseLocalHeaderLength,
  type DirectoryEntry,
} from '../../utils/backup/zipStructure';
import type { FileReader, FileWriter } from '../device/fileStore';
import { CHUNK_BYTE_COUNT, yieldToEventLoop } from '../files/progress';

function readExactBytes(reader: FileReader, offset: number, byteCount: number): Uint8Array {
  const bytes = reader.readBytes(offset, byteCount);
  if (bytes.length === byteCount) return bytes;
  throw new BackupError(
    'corrupt',
    `readExactBytes: byteCount=${byteCount} at offset=${offset} exceeds the file`,
  );
}

function readDataOffset(reader: FileReader, { headerOffset }: DirectoryEntry): number {
  return headerOffset + parseLocalHeaderLength(readExactBytes(reader, headerOffset, LOCAL_HEADER_BYTES));
}

/** fflate exposes its CRC-32 only as the `crc` of an entry stream. */
function createChecksumStream(): ZipPassThrough {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  return stream;
}

function assertChecksum(stream: ZipPassThrough, { crc32, headerOffset }: DirectoryEntry): void {
  stream.push(new Uint8Array(), true);
  if (stream.crc === crc32) return;
  throw new BackupError(
    'corrupt',
    `assertChecksum: expected crc32=${crc32} at headerOffset=${headerOffset}, got ${stream.crc}`,
  );
}

/** Returns the entries by name, after checking that the file is a complete backup within the size limit. */
export function readDirectory(reader: FileReader, fileByteCount: number): Map<string, DirectoryEntry> {
  assertWithinLimit('fileByteCount', fileByteCount, MAX_BACKUP_BYTES);
  if (fileByteCount === 0) throw new BackupError('truncated', 'readDirectory: fileByteCount=0');
  const firstEntryName = strFromU8(reader.readBytes(LOCAL_HEADER_BYTES, MANIFEST_ENTRY_NAME.length), true);
  if (firstEntryName !== MANIFEST_ENTRY_NAME) {
    throw new BackupError('foreign', `readDirectory: the first entry is not ${MANIFEST_ENTRY_NAME}`);
  }

  const directory = parseEndRecord(
    readExactBytes(reader, fileByteCount - END_RECORD_BYTES, END_RECORD_BYTES),
  );
  if (!directory)
    throw new BackupError('truncated', `readDirectory: no end record in fileByteCount=${fileByteCount}`);
  assertWithinLimit('directory.byteCount', directory.byteCount, MAX_BACKUP_TEXT_BYTES);
  const entries = parseCentralDirectory(readExactBytes(reader, directory.offset, directory.byteCount));

  // Overlapping entries would let a small file fill the disk.
  const totalByteCount = [...entries.values()].reduce((sum, { byteCount }) => sum + byteCount, 0);
  if (totalByteCount > fileByteCount) {
    throw new BackupError('corrupt', `readDirectory: totalByteCount=${totalByteCount} exceeds the file`);
  }
  return entries;
}

export function readEntryText(reader: FileReader, entry: DirectoryEntry): string {
  assertWithinLimit('entry.byteCount', entry.byteCount, MAX_BACKUP_TEXT_BYTES);
  const bytes = readExactBytes(reader, readDataOffset(reader, entry), entry.byteCount);
  const checksumStream = createChecksumStream();
  checksumStream.push(bytes);
  assertChecksum(checksumStream, entry);
  return strFromU8(bytes);
}

/** Holds one chunk in memory at a time. */
export async function copyEntry(
  reader: FileReader,
  entry: DirectoryEntry,
  writer: FileWriter,
): Promise<void> {
  const dataOffset = readDataOffset(reader, entry);
  const checksumStream = createChecksumStream();
  for (let offset = 0; offset < entry.byteCount; offset += CHUNK_BYTE_COUNT) {
    const chunk = readExactBytes(
      reader,
      dataOffset + offset,
      Math.min(CHUNK_BYTE_COUNT, entry.byteCount - offset),
    );
    checksumStream.push(chunk);
    writer.writeBytes(chunk);
    await yieldToEventLoop();
  }
  assertChecksum(checksumStream, entry);
}
