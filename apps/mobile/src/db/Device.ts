import { Mutex } from 'async-mutex';

import type { Access } from '@emberseal/domain/access/model';
import type { Contact } from '@emberseal/domain/sync/clock';
import type { DeviceKey } from '@emberseal/domain/sync/wire';

import { Disk } from './Disk';
import type { OpenStorage } from './KeyValues';
import { migrate, MIGRATIONS } from './migrations';
import { Observable, type Watchable } from './Observable';

/** Someone who has signed in here, and may have left unsent work. */
export interface Visitor {
  id: string;
  orgId: string;
  signedInAt: number;
  /** Set before a wipe begins, so that one cut short is finished at the next start. */
  wipe: 'downloads' | 'everything' | null;
}

export interface StoredSession {
  access: Access;
  email: string;
  contact: Contact;
  lastSyncAt: number | null;
}

export interface DeviceState {
  session: StoredSession | null;
  visitors: Visitor[];
  /** By organisation. These survive every wipe, so that no item number is issued twice. */
  keys: Record<string, DeviceKey & { counter: number }>;
  theme: 'system' | 'light' | 'dark';
}

const KEY = 'device';
const NEW_DEVICE: DeviceState = { session: null, visitors: [], keys: {}, theme: 'system' };

/** What belongs to the device itself rather than to any one of its users. */
export class Device {
  readonly state: Watchable<DeviceState>;
  private readonly turn = new Mutex();

  private constructor(
    private readonly disk: Disk,
    private readonly current: Observable<DeviceState>,
  ) {
    this.state = current;
  }

  static async open(openStorage: OpenStorage): Promise<Device> {
    const disk = new Disk(openStorage('emberseal-device'));
    await migrate(disk, MIGRATIONS.device);
    const [text] = await disk.read([KEY]);
    return new Device(disk, new Observable(text ? JSON.parse(text) : NEW_DEVICE));
  }

  update(change: (state: DeviceState) => Partial<DeviceState>): Promise<DeviceState> {
    return this.turn.runExclusive(async () => {
      const next = { ...this.current.get(), ...change(this.current.get()) };
      await this.disk.write([[KEY, JSON.stringify(next)]]);
      this.current.set(next);
      return next;
    });
  }

  close(): Promise<void> {
    return this.turn.runExclusive(() => this.disk.close());
  }
}
