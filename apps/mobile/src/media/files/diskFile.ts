import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import type { LocalFile } from '../LocalFile';

/** A file on a phone's disk that stays there once released. */
export function diskFile(file: File): LocalFile {
  const { uri, size } = file;
  return {
    uri,
    size,
    // File.slice() would load the whole file to give a part of it.
    async read(start = 0, end = size) {
      if (start === 0 && end >= size) return file.bytes();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(Math.min(end, size) - start);
      } finally {
        handle.close();
      }
    },
    release() {},
  };
}

/** A copy in the app's cache, made by a picker, an encoder or a download. Releasing deletes it. */
export function cachedFile(uri: string): LocalFile {
  return { ...diskFile(new File(uri)), release: () => erase(new File(uri)) };
}

export function erase(entry: Pick<File, 'exists' | 'delete'>): void {
  if (entry.exists) entry.delete();
}

/** Writes under a passing name and then moves, so that `target` is never a cut-off file. */
export async function writeWhole(target: File, content: Uint8Array | LocalFile): Promise<void> {
  const name = randomUUID();
  const part = new File(Paths.cache, name);
  try {
    if ('read' in content) await new File(content.uri).copy(part);
    else part.write(content);
    const size = 'read' in content ? content.size : content.length;
    if (part.size !== size) throw new Error('Only part of the file was written.');
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await part.move(target, { overwrite: true });
  } finally {
    erase(new File(Paths.cache, name));
  }
}
