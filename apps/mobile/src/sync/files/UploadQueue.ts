import { Mutex } from 'async-mutex';

import { distinctFiles } from '@emberseal/domain/media/model';
import type { Command } from '@emberseal/domain/sync/wire';

import { isDue } from '../../db/Outbox';
import type { Shelf } from '../../db/Shelf';
import type { Store } from '../../db/Store';
import {
  freedOf,
  isClaimed,
  UPLOADS_SHELF,
  withFiles,
  type FileGroup,
  type HeldFile,
  type Upload,
} from './uploads';

const NAMED_HASH = /"hash":"([0-9a-f]{64})"/g;

/** The durable account of captured files: which commands name them, and how far each has got. */
export class UploadQueue {
  readonly shelf: Shelf<Upload>;
  private readonly turn = new Mutex();
  /** Commands that may be out of the outbox with no effect: being saved, or refused. */
  private readonly unapplied = new Set<string>();

  constructor(private readonly store: Store) {
    this.shelf = store.work.shelf<Upload>(UPLOADS_SHELF, (a, b) => a.heldAt - b.heldAt);
    const noteRefusals = () => {
      for (const queued of store.outbox.get()) {
        if (queued.command.files.length === 0) continue;
        if (isDue(queued)) this.unapplied.delete(queued.id);
        else this.unapplied.add(queued.id);
      }
    };
    store.outbox.subscribe(noteRefusals);
    noteRefusals();
  }

  /** Holding a group again, as a new markup does, adds to its files. */
  hold({ id: groupId, files, ...group }: FileGroup, heldAt: number): Promise<void> {
    const id = `${group.scope}_${groupId}`;
    return this.turn.runExclusive(() => {
      const before = this.shelf.find(id) ?? { files: [], thing: '', failures: 0, failedAt: 0 };
      const known = new Set(before.files.map(({ file }) => file.hash));
      const added = distinctFiles(files)
        .filter(({ hash }) => !known.has(hash))
        .map((file) => ({ file, commandIds: [], sent: false }));
      const all = [...before.files, ...added];
      return this.shelf.put({ ...before, ...group, id, groupId, heldAt, files: all });
    });
  }

  unsentIn(scope: string, json: string): string[] {
    const named = new Set(Array.from(json.matchAll(NAMED_HASH), ([, hash]) => hash));
    if (named.size === 0) return [];
    const held = this.shelf.get().flatMap((upload) => (upload.scope === scope ? upload.files : []));
    const unsent = held.filter(({ file, sent }) => !sent && named.has(file.hash));
    return [...new Set(unsent.map(({ file }) => file.hash))];
  }

  /** The tie is stored first. A crash before the save then costs a needless upload, never a file. */
  claim(commands: readonly Command[], save: () => Promise<void>): Promise<void> {
    const naming = commands.filter(({ files }) => files.length > 0);
    const ids = naming.map(({ id }) => id);
    return this.turn.runExclusive(async () => {
      if (naming.length === 0) return save();
      for (const id of ids) this.unapplied.add(id);
      const tied = this.tiedTo(naming);
      await this.shelf.put(...tied);
      try {
        await save();
      } catch (error) {
        await this.untie(ids);
        throw error;
      }
      // The change is saved, so it neither waits for its caption nor fails with it.
      this.caption(tied, ids).catch(() => undefined);
    });
  }

  /** Unties a refused command that has been thrown away, and gives the hashes that it named. */
  discard(commandId: string): Promise<string[]> {
    return this.turn.runExclusive(async () => {
      const queued = this.store.outbox.get().some(({ id }) => id === commandId);
      return queued || !this.unapplied.has(commandId) ? [] : this.untie([commandId]);
    });
  }

  /** Each upload that has anything to send, cut down to the commands that the server has applied. */
  due(): Upload[] {
    const waiting = new Set([...this.store.outbox.get().map(({ id }) => id), ...this.unapplied]);
    const applied = (held: HeldFile) => {
      const commandIds = held.commandIds.filter((id) => !waiting.has(id));
      return commandIds.length ? { ...held, commandIds } : null;
    };
    const uploads = this.shelf.get().map((upload) => withFiles(upload, applied));
    return uploads.filter(({ files }) => files.length > 0);
  }

  /** From here on no new command tells the server to await these. */
  markSent(id: string, hashes: ReadonlySet<string>): Promise<void> {
    return this.change(id, (upload) =>
      withFiles(upload, (held) => (hashes.has(held.file.hash) ? { ...held, sent: true } : held)),
    );
  }

  /** Settles what `due` gave. A command tied on since then is still owed its own confirmation. */
  confirmed(due: Upload): Promise<void> {
    const paid = new Map(due.files.map(({ file, commandIds }) => [file.hash, commandIds]));
    return this.change(due.id, (upload) =>
      withFiles({ ...upload, failures: 0 }, (held) => {
        const left = freedOf(held, paid.get(held.file.hash) ?? []);
        return paid.has(held.file.hash) && !isClaimed(left) ? null : left;
      }),
    );
  }

  change(id: string, change: (upload: Upload) => Upload): Promise<void> {
    return this.turn.runExclusive(async () => {
      const upload = this.shelf.find(id);
      const next = upload && change(upload);
      await (next?.files.length ? this.shelf.put(next) : this.shelf.remove(id));
    });
  }

  /** The same bytes may be in several groups. Those that the command names by id come first. */
  private tiedTo(commands: readonly Command[]): Upload[] {
    const tied = new Map<string, Upload>();
    for (const { id, scope, files, payload } of commands) {
      const json = JSON.stringify(payload);
      const all = new Set(files);
      const loose = new Set(files);
      const tie = (upload: Upload, wanted: Set<string>) => {
        if (!upload.files.some(({ file }) => wanted.has(file.hash))) return;
        const next = withFiles(tied.get(upload.id) ?? upload, (held) =>
          wanted.has(held.file.hash) ? { ...held, commandIds: [...held.commandIds, id] } : held,
        );
        tied.set(upload.id, next);
        for (const { file } of upload.files) loose.delete(file.hash);
      };
      const uploads = this.shelf.get().filter((upload) => upload.scope === scope);
      for (const upload of uploads) if (json.includes(`"${upload.groupId}"`)) tie(upload, all);
      for (const upload of uploads) tie(upload, loose);
    }
    return [...tied.values()];
  }

  private async untie(ids: readonly string[]): Promise<string[]> {
    const isTied = ({ commandIds }: HeldFile) => commandIds.some((id) => ids.includes(id));
    const tied = this.shelf.get().filter(({ files }) => files.some(isTied));
    await this.shelf.put(...tied.map((upload) => withFiles(upload, (held) => freedOf(held, ids))));
    return tied.flatMap(({ files }) => files.filter(isTied).map(({ file }) => file.hash));
  }

  private async caption(uploads: readonly Upload[], ids: readonly string[]): Promise<void> {
    const saved = this.store.outbox.get().filter(({ id }) => ids.includes(id));
    for (const { id, files } of uploads) {
      const queued = saved.find(({ id }) => files.some((held) => held.commandIds.includes(id)));
      await this.change(id, (upload) => ({ ...upload, thing: queued?.description.thing ?? '' }));
    }
  }
}
