import { bytesIn, type FileRef, type FileType } from '@emberseal/domain/media/model';
import { TIERS } from '@emberseal/domain/media/wanted';
import type { Command } from '@emberseal/domain/sync/wire';

import { NotSaved, StoreClosed } from '../../db/errors';
import { Observable } from '../../db/Observable';
import type { LocalFile } from '../../media/LocalFile';
import type { Workspace } from '../Workspace';
import { Downloader } from './Downloader';
import { FileChoices } from './FileChoices';
import { Library } from './Library';
import { ShownFiles } from './ShownFiles';
import { hashesInWork, isUploadKey } from './storedWork';
import { Stocktakes } from './Stocktakes';
import { Uploader } from './Uploader';
import { UploadQueue } from './UploadQueue';
import {
  hashesHeld,
  isClaimed,
  isPending,
  withFiles,
  type FileGroup,
  type HeldFile,
} from './uploads';

/** Every file of one user, from capture to the media store and from there to other devices. */
export class Transfers {
  /** Attachments (not files) that saved commands name and that are not yet uploaded. */
  readonly pendingCount = new Observable(0);
  readonly choices: FileChoices;
  readonly library: Library;
  readonly queue: UploadQueue;
  readonly uploader: Uploader;
  readonly stocktakes: Stocktakes;
  readonly downloader: Downloader;
  readonly shown: ShownFiles;

  constructor(private readonly workspace: Workspace) {
    this.choices = new FileChoices(workspace);
    this.library = new Library(workspace);
    this.queue = new UploadQueue(workspace.store);
    this.uploader = new Uploader(workspace, this.queue, this.library, this.choices);
    this.stocktakes = new Stocktakes(workspace.store, this.library);
    this.downloader = new Downloader(workspace, this.stocktakes, this.library, this.choices);
    this.shown = new ShownFiles(workspace, this.library);
    const count = () => this.pendingCount.set(this.queue.shelf.get().filter(isPending).length);
    this.queue.shelf.subscribe(count);
    count();
  }

  start(): void {
    this.uploader.start();
    this.downloader.start();
    this.shown.start();
    this.dropOrphans(() => true).catch((error) => {
      const passing = error instanceof NotSaved || error instanceof StoreClosed;
      if (!passing) this.workspace.services.reportError(error);
    });
  }

  /** After this resolves, no download or upload may write a file. */
  async stop(): Promise<void> {
    this.shown.stop();
    await Promise.all([this.uploader.stop(), this.downloader.stop(), this.library.close()]);
  }

  /** Copies content onto the device. It is uploaded only if it is then held and a command names it. */
  store(scope: string, content: Uint8Array | LocalFile, type: FileType): Promise<FileRef> {
    return this.library.store(scope, content, type);
  }

  /** Keeps stored files, as one pending upload, for as long as a draft or a command names them. */
  hold(group: FileGroup): Promise<void> {
    return this.queue.hold(group, this.workspace.account.now());
  }

  /** From the device, or else from the media store. What it throws says why the file is absent. */
  open(scope: string, file: FileRef): Promise<LocalFile> {
    return this.library.open(scope, file);
  }

  bytesOf(scope: string, file: FileRef): Promise<Uint8Array> {
    return this.library.using(scope, file, (local) => local.read());
  }

  retry(uploadId: string): Promise<void> {
    return this.queue.change(uploadId, (upload) => ({ ...upload, failures: 0 }));
  }

  /** Hashes of captured files, not yet uploaded, that this payload's JSON names. */
  unsentIn(scope: string, json: string): string[] {
    return this.queue.unsentIn(scope, json);
  }

  /** Durably ties each command's `files` to it, then runs `save`; unties them if `save` throws. */
  async claim(commands: readonly Command[], save: () => Promise<void>): Promise<void> {
    await this.queue.claim(commands, save);
    for (const { scope, files } of commands) this.library.saved(scope, files);
  }

  /** The user discarded this refused command: drop the unsent files that nothing else names. */
  async discard(commandId: string): Promise<void> {
    const hashes = await this.queue.discard(commandId);
    await this.dropOrphans(({ hash }) => hashes.includes(hash));
  }

  /** The user gave up on uploads that they may no longer send. What only a draft holds stays. */
  async discardUploads(ids: readonly string[]): Promise<void> {
    for (const { id, scope, files } of ids.flatMap((id) => this.queue.shelf.find(id) ?? [])) {
      await this.queue.change(id, (upload) =>
        withFiles(upload, (held) => (isClaimed(held) ? null : held)),
      );
      await this.evict(
        scope,
        files.map(({ file }) => file),
      );
    }
  }

  /** Access to a site has gone: remove its downloaded files, never its unsent ones. */
  async wipeScope(scope: string): Promise<void> {
    this.stocktakes.withdrawn.add(scope);
    await this.library.abandon(scope);
    await this.evict(scope, await this.library.files.list(scope));
  }

  /** Removes what can be downloaded again and would not download by itself. Gives the bytes freed. */
  async freeUp(scope: string): Promise<number> {
    const files = await this.library.files.list(scope);
    if (files.length === 0) return 0;
    const tiers = TIERS.filter((tier) => this.choices.wants(scope, tier));
    const wanted = await this.stocktakes.hashesWanted(scope, tiers);
    const spare = files.filter(({ hash }) => !wanted.has(hash));
    return bytesIn(spare.length ? await this.evict(scope, spare) : []);
  }

  /** Removes those of these files that are not unsent work, and gives the ones that went. */
  private evict(scope: string, files: readonly FileRef[]): Promise<FileRef[]> {
    const unsent = () => hashesHeld(this.queue.shelf.get(), scope);
    return this.stocktakes.forgetting(scope, () => this.library.remove(scope, files, unsent));
  }

  /** An orphan is one that no command claims, no open form can hold and no shelf mentions. */
  private async dropOrphans(among: (file: FileRef) => boolean): Promise<void> {
    const { account, services } = this.workspace;
    const isLoose = (scope: string, held: HeldFile) =>
      among(held.file) && !isClaimed(held) && !this.library.isFresh(scope, held.file);
    const suspects = this.queue.shelf
      .get()
      .filter(({ scope, files }) => files.some((held) => isLoose(scope, held)));
    if (suspects.length === 0) return;

    const named = await hashesInWork(services, account.access.get().id, (key) => !isUploadKey(key));
    for (const { id, scope } of suspects) {
      const orphans: FileRef[] = [];
      await this.queue.change(id, (upload) =>
        withFiles(upload, (held) => {
          if (!isLoose(scope, held) || named.has(held.file.hash)) return held;
          orphans.push(held.file);
          return null;
        }),
      );
      if (orphans.length) await this.evict(scope, orphans);
    }
  }
}
