import type { Request } from '@emberseal/domain/commands/registry';
import { Refusal } from '@emberseal/domain/commands/define';
import { Device } from '@emberseal/mobile/src/db/Device';
import { NotSaved } from '@emberseal/mobile/src/db/errors';
import { Account } from '@emberseal/mobile/src/sync/Account';
import { Unreachable } from '@emberseal/mobile/src/sync/Server';
import { authenticate, signedIn } from '@emberseal/mobile/src/sync/signIn';
import { Workspace } from '@emberseal/mobile/src/sync/Workspace';

import type { SeededPerson } from '../../dev/seed/person';
import type { MemoryBackend } from '../support/memory/memoryBackend';
import { memoryServices, type MemoryServices } from '../support/memory/memoryServices';
import type { MemoryStorage } from '../support/memory/MemoryStorage';

const never = () => new Promise<never>(() => {});

/** What the app shows as a message or a calm state. Anything else fails the run. */
const isExpected = (error: unknown) =>
  [Refusal, NotSaved, Unreachable].some((kind) => error instanceof kind);

/** A phone with the real store, outbox and sync. It has no timers: the run says when it syncs. */
export class Handset {
  workspace!: Workspace;
  storage: MemoryStorage;
  backup: MemoryStorage;
  full = false;
  /** The app is killed in place of the write that takes this below zero. */
  writesLeft = Infinity;
  readonly surprises: unknown[] = [];
  private syncing = false;

  private constructor(
    readonly person: SeededPerson,
    readonly services: MemoryServices,
  ) {
    this.storage = services.storage;
    this.backup = services.storage.copy();
  }

  static async signIn(backend: MemoryBackend, person: SeededPerson): Promise<Handset> {
    const services = memoryServices(backend);
    const device = await Device.open(services.openStorage);
    const reply = await authenticate(services, device, person.email, person.password);
    await device.update((state) => signedIn(state, reply, person.email, services.deviceTime()));
    const handset = new Handset(person, services);
    await handset.launch();
    await handset.sync();
    handset.backup = handset.storage.copy();
    return handset;
  }

  get killed(): boolean {
    return this.writesLeft < 0;
  }

  /** Whatever the old app was in the middle of stops there for good. */
  async launch(from = this.storage): Promise<void> {
    this.storage.before = never;
    this.storage = from.copy();
    this.writesLeft = Infinity;
    this.syncing = false;
    this.storage.before = ({ method }) => {
      if (!method.startsWith('get')) this.writesLeft -= 1;
      if (this.killed) return never();
      if (this.full && method === 'setMany') throw new Error('The disk is full.');
      return undefined;
    };

    const services = { ...this.services, openStorage: this.storage.open };
    const device = await Device.open(services.openStorage);
    const { session } = device.state.get();
    if (!session) throw new Error('The session was lost.');
    const account = new Account(device, session, services.deviceTime);
    this.workspace = await Workspace.open(services, account, async () => {});
  }

  async sync(): Promise<void> {
    if (this.syncing) return;
    const { workspace } = this;
    this.syncing = true;
    workspace.syncer.inDoubt = true;
    await this.attempt(() => workspace.syncer.round());
    if (this.workspace === workspace) this.syncing = false;
  }

  /** The command's id, if the app called it saved. */
  save({ type, scope, payload }: Request): Promise<string | undefined> {
    return this.attempt(() => this.workspace.run(type, scope, payload));
  }

  async attempt<T>(work: () => Promise<T>): Promise<T | undefined> {
    try {
      return await work();
    } catch (error) {
      if (!isExpected(error)) this.surprises.push(error);
      return undefined;
    }
  }
}
