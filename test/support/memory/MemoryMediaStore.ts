import type { LocalFile } from '@emberseal/mobile/src/media/LocalFile';
import type { MediaStore, TransferOptions } from '@emberseal/mobile/src/media/MediaStore';
import { memoryFile } from './MemoryFiles';

/** Hand one to several devices, and they see each other's files. */
export class MemoryMediaStore implements MediaStore {
  readonly files = new Map<string, Uint8Array>();

  async put(key: string, file: LocalFile, { signal, onProgress }: TransferOptions) {
    const bytes = await file.read();
    if (signal?.aborted) throw new Error('Aborted');
    this.files.set(key, bytes);
    onProgress?.(bytes.length);
  }

  async get(key: string) {
    const bytes = this.files.get(key);
    return bytes ? memoryFile(bytes) : null;
  }

  async remove(key: string) {
    this.files.delete(key);
  }
}
