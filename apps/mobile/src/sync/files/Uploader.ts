import { levelOn, managers } from '@emberseal/domain/access/permissions';
import { SHARED } from '@emberseal/domain/commands/collections';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import { bytesIn } from '@emberseal/domain/media/model';

import { Observable } from '../../db/Observable';
import type { MediaStore } from '../../media/MediaStore';
import { Subscriptions } from '../Subscriptions';
import type { Workspace } from '../Workspace';
import type { FileChoices } from './FileChoices';
import type { Library } from './Library';
import { inLanes, isOnline, transfer } from './transfer';
import type { UploadQueue } from './UploadQueue';
import { waitBefore, type Upload } from './uploads';

const UPLOADS_AT_ONCE = 2;
const FILES_AT_ONCE = 3;
const HASHES_A_COMMAND = 1000;
/** How long to hold off when even a failure cannot be stored. */
const REST_MS = 30_000;
const TURN: Record<Upload['kind'], number> = { photo: 0, plan: 1, document: 2, video: 3 };

interface Run {
  upload: Upload;
  control: AbortController;
  ended: Promise<void>;
}

/** Sends what the queue says is due, beside sync and never in its way. */
export class Uploader {
  /** From 0 to 1, for each upload under way. */
  readonly progress = new Observable<ReadonlyMap<string, number>>(new Map());
  private readonly runs = new Map<string, Run>();
  private readonly subscriptions = new Subscriptions();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private resting: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly workspace: Workspace,
    private readonly queue: UploadQueue,
    private readonly library: Library,
    private readonly choices: FileChoices,
  ) {}

  start(): void {
    const { store, services, scheduler } = this.workspace;
    const causes = [
      this.queue.shelf,
      this.choices.shelf,
      store.outbox,
      services.connection,
      scheduler.activity,
    ];
    this.subscriptions.add(...causes.map((cause) => cause.subscribe(this.wake)));
    this.wake();
  }

  async stop(): Promise<void> {
    this.subscriptions.end();
    for (const { control } of this.runs.values()) control.abort();
    await this.settled();
    clearTimeout(this.timer);
    clearTimeout(this.resting);
  }

  /** Resolves once nothing is being sent. */
  async settled(): Promise<void> {
    while (this.runs.size) await Promise.all([...this.runs.values()].map(({ ended }) => ended));
  }

  waitsForWifi({ kind }: Upload): boolean {
    const metered = this.workspace.services.connection.get() === 'metered';
    return kind === 'video' && metered && this.choices.videosWaitForWifi();
  }

  private readonly wake = (): void => {
    const { connection, mediaStore, deviceTime } = this.workspace.services;
    clearTimeout(this.timer);
    for (const { upload, control } of this.runs.values()) {
      if (connection.get() === 'none' || this.waitsForWifi(upload)) control.abort();
    }
    const idle = !this.subscriptions.active || this.resting || this.queue.shelf.get().length === 0;
    if (idle || !mediaStore || !isOnline(this.workspace)) return;

    let soonest = Infinity;
    for (const upload of this.queue.due().sort((a, b) => TURN[a.kind] - TURN[b.kind])) {
      if (this.runs.has(upload.id) || this.waitsForWifi(upload) || this.lacksAccess(upload))
        continue;
      const wait = waitBefore(upload, deviceTime());
      // A video starts only on a clear line, and a later photo does not wait for it.
      const room = this.runs.size < (upload.kind === 'video' ? 1 : UPLOADS_AT_ONCE);
      if (wait > 0) soonest = Math.min(soonest, wait);
      else if (room) this.begin(upload, mediaStore);
    }
    if (soonest < Infinity) this.timer = setTimeout(this.wake, soonest);
  };

  /** Just after a sign-in, or with write access withdrawn, there is nowhere to send the files. */
  lacksAccess({ scope }: Pick<Upload, 'scope'>): boolean {
    const me = this.workspace.account.access.get();
    if (scope === SHARED) return !managers({ ...me, level: null });
    const site = this.workspace.store.view.summary(scope).get()?.site;
    return !site || levelOn(site.teams, me) !== 'write';
  }

  private begin(upload: Upload, mediaStore: MediaStore): void {
    const control = new AbortController();
    const ended = this.send(upload, mediaStore, control.signal)
      .then(() => this.confirm(upload))
      .catch(() => this.failed(upload, control.signal))
      .catch(() => this.rest())
      .finally(() => {
        this.runs.delete(upload.id);
        this.report(upload, null);
        this.wake();
      });
    this.runs.set(upload.id, { upload, control, ended });
    this.report(upload, 0);
  }

  private async send(upload: Upload, mediaStore: MediaStore, signal: AbortSignal): Promise<void> {
    const { id, scope, files } = upload;
    const total = bytesIn(files.map(({ file }) => file));
    const left = files.flatMap(({ file, sent }) => (sent ? [] : file));
    const arrived = new Set<string>();
    let done = total - bytesIn(left);

    try {
      await inLanes(FILES_AT_ONCE, left, async (file) => {
        let moved = 0;
        const advance = (bytes: number) => {
          done += bytes - moved;
          moved = bytes;
          this.report(upload, done / total);
        };
        const key = this.library.keyOf(scope, file);
        await this.library.using(scope, file, (local) =>
          transfer(
            signal,
            (options) => mediaStore.put(key, local, { ...options, type: file.type }),
            advance,
          ),
        );
        advance(file.bytes);
        arrived.add(file.hash);
      });
    } finally {
      if (arrived.size) await this.queue.markSent(id, arrived);
    }
  }

  /** The command is saved before the queue lets go, so a crash between them only repeats it. */
  private async confirm(upload: Upload): Promise<void> {
    const sent = upload.scope === SHARED ? [] : upload.files.map(({ file }) => file.hash);
    for (const hashes of inBatches(sent, HASHES_A_COMMAND)) {
      await this.workspace.run('files.confirm', upload.scope, { hashes });
    }
    await this.queue.confirmed(upload);
  }

  /** Time offline uses up no attempt, so a failure counts only if the server can be reached. */
  private async failed({ id }: Upload, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    // Sync may be what is closing this workspace, so stopping must not wait for it.
    const stopped = new Promise((resolve) => signal.addEventListener('abort', resolve));
    await Promise.race([this.workspace.scheduler.syncNow(), stopped]);
    if (signal.aborted || !isOnline(this.workspace)) return;
    const failedAt = this.workspace.services.deviceTime();
    await this.queue.change(id, (now) => ({ ...now, failures: now.failures + 1, failedAt }));
  }

  private rest(): void {
    this.resting ??= setTimeout(() => {
      this.resting = undefined;
      this.wake();
    }, REST_MS);
  }

  private report({ id }: Upload, share: number | null): void {
    const shown = share === null ? undefined : Math.floor(share * 100) / 100;
    const next = new Map(this.progress.get());
    if (next.get(id) === shown) return;
    if (shown === undefined) next.delete(id);
    else next.set(id, shown);
    this.progress.set(next);
  }
}
