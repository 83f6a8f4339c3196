import type { FileType } from '@emberseal/domain/media/model';

import type { LocalFile } from './LocalFile';

export interface TransferOptions {
  /** The call must reject soon after this aborts. */
  signal?: AbortSignal;
  /** Bytes moved so far. A transfer that reports none for a minute is aborted as stalled. */
  onProgress?(bytes: number): void;
}

/**
 * Where files are kept for every device to reach. A key is `<organisation>/<site>/<content hash>`,
 * with `shared` in place of a site for the organisation's own files.
 */
export interface MediaStore {
  /** Resolves once the file is durable, and streams it. Repeating a put succeeds. */
  put(key: string, file: LocalFile, options: TransferOptions & { type: FileType }): Promise<void>;
  /** Null only when the store itself says that it has no such file. The caller releases it. */
  get(key: string, options?: TransferOptions): Promise<LocalFile | null>;
  /** Succeeds if there is no such file. History names files for ever, so the app removes none. */
  remove(key: string): Promise<void>;
}
