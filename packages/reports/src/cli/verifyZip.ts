import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

import { openPromise, type Entry, type ZipFile } from 'yauzl';

import { verifyPack, type Findings, type PackedFile } from '../pack/verifyPack';

const sha256 = async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest();

/** A ZIP names each file twice, and programs differ in which name they go by. */
async function readEntry(zip: ZipFile, entry: Entry): Promise<Uint8Array> {
  const local = await zip.readLocalFileHeaderPromise(entry);
  const bytes = await buffer(await zip.openReadStreamPromise(entry));
  if (!local.fileName.equals(entry.fileNameRaw) || crc32(bytes) !== entry.crc32) {
    throw new Error(`${entry.fileName} has been changed`);
  }
  return bytes;
}

/** Reads a pack where it lies, one file at a time. Nothing is unpacked on to the disk. */
export async function verifyZip(file: string): Promise<Findings> {
  const zip = await openPromise(file, { autoClose: false });
  try {
    const packed: PackedFile[] = [];
    for await (const entry of zip.eachEntry()) {
      const { fileName: path, uncompressedSize: bytes } = entry;
      if (!path.endsWith('/')) packed.push({ path, bytes, read: () => readEntry(zip, entry) });
    }
    return await verifyPack(packed, sha256);
  } finally {
    zip.close();
  }
}
