import { readableBytes } from '@emberseal/domain/media/contentHash';
import type { FileRef } from '@emberseal/domain/media/model';

import type { DeviceFiles } from '@emberseal/mobile/src/media/files/DeviceFiles';
import type { LocalFile } from '@emberseal/mobile/src/media/LocalFile';
import { sha256 } from '../../../dev/media/sha256';

export const memoryFile = (bytes: Uint8Array, uri = 'memory:file'): LocalFile => ({
  ...readableBytes(bytes),
  uri,
  release() {},
});

/** One user's files. Set `free` low to fill the disk. */
class MemoryFiles implements DeviceFiles {
  free = Infinity;
  private readonly folders = new Map<string, Map<string, { file: FileRef; bytes: Uint8Array }>>();

  async save(scope: string, file: FileRef, content: Uint8Array | LocalFile) {
    if (file.bytes > this.free) throw new Error('No space left on device');
    const bytes = 'read' in content ? await content.read() : content;
    this.folders.set(scope, (this.folders.get(scope) ?? new Map()).set(file.hash, { file, bytes }));
  }

  async has(scope: string, { hash }: FileRef) {
    return this.folders.get(scope)?.has(hash) ?? false;
  }

  async open(scope: string, { hash }: FileRef) {
    const held = this.folders.get(scope)?.get(hash);
    return held ? memoryFile(held.bytes, `memory:${scope}/${hash}`) : null;
  }

  async list(scope: string) {
    return [...(this.folders.get(scope)?.values() ?? [])].map(({ file }) => file);
  }

  async scopes() {
    return [...this.folders.keys()];
  }

  async remove(scope: string, files: readonly FileRef[]) {
    for (const { hash } of files) this.folders.get(scope)?.delete(hash);
  }

  async clear(scope: string) {
    this.folders.delete(scope);
  }

  async freeBytes() {
    return this.free;
  }
}

/** The file services of one device. Hand the same ones in again to restart it. */
export function memoryFiles() {
  const users = new Map<string, MemoryFiles>();
  function openFiles(userId: string): MemoryFiles {
    const files = users.get(userId) ?? new MemoryFiles();
    users.set(userId, files);
    return files;
  }
  return { openFiles, sha256 };
}
