import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';

function listEntries(zipFile) {
  const entries = [];
  return new Promise((resolve, reject) => {
    zipFile.on('entry', (entry) => entries.push(entry));
    zipFile.on('end', () => resolve(entries));
    zipFile.on('error', reject);
  });
}

/** Returns a Buffer per entry name. It uses yauzl and zlib, which share no code with the app's ZIP writer. */
export async function readZipEntries(zipBytes) {
  const zipFile = await promisify(yauzl.fromBuffer)(Buffer.from(zipBytes));
  const contents = {};
  for (const entry of await listEntries(zipFile)) {
    const content = await buffer(await promisify(zipFile.openReadStream).call(zipFile, entry));
    if (crc32(content) !== entry.crc32)
      throw new Error(`readZipEntries: CRC mismatch for fileName=${entry.fileName}`);
    contents[entry.fileName] = content;
  }
  return contents;
}
