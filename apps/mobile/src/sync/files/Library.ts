import { Mutex, Semaphore } from 'async-mutex';

import { contentHash, readableBytes } from '@emberseal/domain/media/contentHash';
import { fileKey, type FileRef, type FileType } from '@emberseal/domain/media/model';

import { NotSaved, StoreClosed } from '../../db/errors';
import { Observable } from '../../db/Observable';
import type { DeviceFiles } from '../../media/files/DeviceFiles';
import type { LocalFile } from '../../media/LocalFile';
import type { Workspace } from '../Workspace';
import { isOnline, transfer } from './transfer';

const DOWNLOADS_AT_ONCE = 6;

const ABSENCES = {
  notUploaded: 'This file has not been uploaded yet by the device that captured it.',
  notDownloaded: 'This file is not on this device. Try again when you have signal.',
};
export type Absence = keyof typeof ABSENCES;

export class FileAbsent extends Error {
  constructor(
    readonly reason: Absence,
    cause?: unknown,
  ) {
    super(ABSENCES[reason], { cause });
  }
}

interface Download {
  scope: string;
  control: AbortController;
  ended: Promise<void>;
}

/** The user's files on this device, filled from the media store where one is lacking. */
export class Library {
  readonly files: DeviceFiles;
  readonly lastDownloaded = new Observable<{ scope: string; hash: string } | null>(null);
  /** Keys stored since the app opened. An open form may name them though nothing on disk does. */
  private readonly captured = new Set<string>();
  private readonly downloads = new Map<string, Download>();
  private readonly line = new Semaphore(DOWNLOADS_AT_ONCE);
  private readonly writes = new Set<Promise<unknown>>();
  private readonly removing = new Mutex();
  private closed = false;

  constructor(private readonly workspace: Workspace) {
    this.files = workspace.services.openFiles(workspace.account.access.get().id);
  }

  keyOf(scope: string, file: Pick<FileRef, 'hash'>): string {
    return fileKey(this.workspace.account.access.get().orgId, scope, file);
  }

  async store(scope: string, content: Uint8Array | LocalFile, type: FileType): Promise<FileRef> {
    const readable = 'read' in content ? content : readableBytes(content);
    const hash = await contentHash(readable, type, this.workspace.services.sha256);
    const file = { hash, type, bytes: readable.size };
    this.captured.add(this.keyOf(scope, file));
    await this.removing.waitForUnlock();
    if (!(await this.files.has(scope, file))) await this.save(scope, file, content);
    return file;
  }

  /** Whether the file was stored in this run and no saved command has named it since. */
  isFresh(scope: string, file: FileRef): boolean {
    return this.captured.has(this.keyOf(scope, file));
  }

  saved(scope: string, hashes: readonly string[]): void {
    for (const hash of hashes) this.captured.delete(this.keyOf(scope, { hash }));
  }

  /** Downloads the file first if need be. Throws `FileAbsent`. */
  async open(scope: string, file: FileRef): Promise<LocalFile> {
    const local = await this.files.open(scope, file);
    if (local) return local;
    await this.download(scope, file);
    const arrived = await this.files.open(scope, file);
    if (!arrived) throw new FileAbsent('notDownloaded');
    return arrived;
  }

  async using<T>(scope: string, file: FileRef, work: (local: LocalFile) => Promise<T>): Promise<T> {
    const local = await this.open(scope, file);
    return work(local).finally(() => local.release());
  }

  download(scope: string, file: FileRef): Promise<void> {
    const key = this.keyOf(scope, file);
    const running = this.downloads.get(key);
    if (running) return running.ended;
    const control = new AbortController();
    const ended = this.line
      .runExclusive(() => this.fetch(scope, file, control.signal))
      .finally(() => this.downloads.delete(key));
    this.downloads.set(key, { scope, control, ended });
    return ended;
  }

  /** `spare` is asked at the last moment, and a capture of the same bytes waits its turn. */
  remove(scope: string, files: readonly FileRef[], spare: () => Set<string>): Promise<FileRef[]> {
    return this.removing.runExclusive(async () => {
      const spared = spare();
      const going = files.filter((file) => !spared.has(file.hash) && !this.isFresh(scope, file));
      await this.write(() => this.files.remove(scope, going));
      return going;
    });
  }

  /** Ends the downloads of one scope, or of all. */
  async abandon(scope?: string): Promise<void> {
    const running = [...this.downloads.values()].filter((one) => !scope || one.scope === scope);
    for (const { control } of running) control.abort();
    await Promise.allSettled([...running.map(({ ended }) => ended), ...this.writes]);
  }

  close(): Promise<void> {
    this.closed = true;
    return this.abandon();
  }

  private async fetch(scope: string, file: FileRef, signal: AbortSignal): Promise<void> {
    const { mediaStore, sha256 } = this.workspace.services;
    if (!mediaStore) throw new FileAbsent('notUploaded');
    if (this.closed || !isOnline(this.workspace)) throw new FileAbsent('notDownloaded');
    // A picture that is still on screen must not bring back the files of a site that was wiped.
    if (this.workspace.transfers.stocktakes.withdrawn.has(scope))
      throw new FileAbsent('notDownloaded');
    const key = this.keyOf(scope, file);
    const got = await transfer(signal, (options) => mediaStore.get(key, options)).catch((cause) => {
      throw new FileAbsent('notDownloaded', cause);
    });
    if (!got) throw new FileAbsent('notUploaded');
    try {
      // A Wi-Fi login page, or a file that was cut short or altered, must never pass for evidence.
      const genuine =
        got.size === file.bytes && (await contentHash(got, file.type, sha256)) === file.hash;
      if (!genuine || signal.aborted) throw new FileAbsent('notDownloaded');
      await this.save(scope, file, got);
      this.lastDownloaded.set({ scope, hash: file.hash });
    } finally {
      got.release();
    }
  }

  private save(scope: string, file: FileRef, content: Uint8Array | LocalFile): Promise<void> {
    return this.write(() => this.files.save(scope, file, content));
  }

  private async write(change: () => Promise<void>): Promise<void> {
    if (this.closed) throw new StoreClosed();
    const writing = change();
    this.writes.add(writing);
    try {
      await writing;
    } catch (cause) {
      throw new NotSaved(cause);
    } finally {
      this.writes.delete(writing);
    }
  }
}
