import { storageName } from '@emberseal/mobile/src/db/Store';
import { Session } from '@emberseal/mobile/src/sync/Session';

import { memoryServices, type MemoryServices } from './memoryServices';
import type { MemorySite } from './memorySite';
import type { Login } from './openSession';

type Site = Pick<MemorySite, 'backend' | 'siteId'>;

const running = new Set<Session>();

afterEach(async () => {
  await Promise.all([...running].map((session) => session.stop()));
  running.clear();
});

/** A device running the real session, store and sync, for tests that tell a story about one. */
export class Phone {
  session: Session;

  constructor(
    private readonly site: Site,
    readonly services: MemoryServices = memoryServices(site.backend),
  ) {
    this.session = new Session(services);
  }

  static async signedIn(site: Site, login: Login, services?: MemoryServices) {
    const phone = new Phone(site, services);
    await phone.launch();
    await phone.signIn(login);
    return phone;
  }

  get state() {
    return this.session.state.get();
  }

  get workspace() {
    if (this.state.phase !== 'open') throw new Error(`The session is ${this.state.phase}.`);
    return this.state.workspace;
  }

  get view() {
    return this.workspace.store.view;
  }

  get outbox() {
    return this.workspace.store.outbox.get();
  }

  /** Ends the app if it is running, and opens it afresh on what is stored. */
  async launch(): Promise<void> {
    await this.session.stop();
    this.session = new Session(this.services);
    running.add(this.session);
    await this.session.start();
    await this.idle();
  }

  async signIn({ email, password }: Login): Promise<void> {
    await this.session.signIn(email, password);
    await this.idle();
  }

  async setOnline(online: boolean): Promise<void> {
    this.services.setOnline(online);
    await this.idle();
  }

  async sync(): Promise<void> {
    await this.workspace.scheduler.syncNow();
    await this.idle();
  }

  /** Waits for whatever the app has started by itself. */
  async idle(): Promise<void> {
    await new Promise(setImmediate);
    if (this.state.phase === 'open') await this.workspace.scheduler.nudge();
    await new Promise(setImmediate);
  }

  /** The room on each record of the site, by item. */
  async rooms() {
    const records = await this.view.rows(this.site.siteId, 'records').load();
    return Object.fromEntries(records.map(({ itemId, values }) => [itemId, values.room]));
  }

  /** One part of what a user has on this device, as AsyncStorage holds it. */
  stored({ id }: { id: string }, part: 'work' | 'copy'): Map<string, string> {
    return this.services.storage.stores.get(storageName(id, part)) ?? new Map();
  }
}
