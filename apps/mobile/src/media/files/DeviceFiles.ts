import { EXTENSIONS } from '@emberseal/domain/media/fileTypes';
import type { FileRef, FileType } from '@emberseal/domain/media/model';

import type { LocalFile } from '../LocalFile';

/** One user's files on this device, captured and downloaded alike, by site. */
export interface DeviceFiles {
  /** Copies the content in, all or nothing: a failure or a crash leaves no part of it. */
  save(scope: string, file: FileRef, content: Uint8Array | LocalFile): Promise<void>;
  has(scope: string, file: FileRef): Promise<boolean>;
  open(scope: string, file: FileRef): Promise<LocalFile | null>;
  list(scope: string): Promise<FileRef[]>;
  scopes(): Promise<string[]>;
  remove(scope: string, files: readonly FileRef[]): Promise<void>;
  /** Removes every file of a scope at once. */
  clear(scope: string): Promise<void>;
  freeBytes(): Promise<number>;
}

export type OpenFiles = (userId: string) => DeviceFiles;

/** The name says all there is to know, so listing a folder opens nothing. Players need the ending. */
export const storedName = ({ hash, bytes, type }: FileRef) =>
  `${hash}-${bytes}.${EXTENSIONS[type]}`;

const TYPES = new Map(
  Object.entries(EXTENSIONS).map(([type, ending]) => [ending, type as FileType]),
);

export function filesNamed(names: readonly string[]): FileRef[] {
  return names.flatMap((name) => {
    const [hash = '', bytes, ending = ''] = name.split(/[-.]/);
    const type = TYPES.get(ending);
    return type ? { hash, type, bytes: Number(bytes) } : [];
  });
}
