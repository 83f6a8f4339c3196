import { dequal } from 'dequal';

import type { Access } from '@emberseal/domain/access/model';
import { itemNumber } from '@emberseal/domain/items/numbers';
import type { Sender } from '@emberseal/domain/commands/execute';
import { aged, contactAt, correctedTime } from '@emberseal/domain/sync/clock';
import { WIRE_FORMAT, type DeviceKey } from '@emberseal/domain/sync/wire';

import type { Device, DeviceState, StoredSession } from '../db/Device';
import { NotSaved } from '../db/errors';
import { Observable } from '../db/Observable';

export const withoutCounter = ({ code, secret }: DeviceKey): DeviceKey => ({ code, secret });

/** A device that is given a new code starts its count again. */
export function withKey({ keys }: DeviceState, orgId: string, key: DeviceKey): DeviceState['keys'] {
  const counter = keys[orgId]?.code === key.code ? keys[orgId].counter : 0;
  return { ...keys, [orgId]: { ...key, counter } };
}

/** The signed-in user as this device knows them: their access, its clock and its item numbers. */
export class Account {
  readonly session: Observable<StoredSession>;
  readonly access: Observable<Access>;

  constructor(
    private readonly device: Device,
    session: StoredSession,
    readonly deviceTime: () => number,
  ) {
    this.session = new Observable(session);
    this.access = new Observable(session.access);
  }

  readonly sender = (): Sender => ({
    access: this.access.get(),
    device: this.key().code,
    arrivedAt: null,
  });

  key(state = this.device.state.get()): DeviceState['keys'][string] {
    const key = state.keys[this.access.get().orgId];
    if (!key) throw new Error('A session was stored without its device key.');
    return key;
  }

  /** What a check-in and a batch of commands both say of their sender. */
  envelope() {
    return {
      format: WIRE_FORMAT,
      userId: this.access.get().id,
      device: withoutCounter(this.key()),
    };
  }

  /** The time by the server's clock. Use this, never the device's own. */
  now(): number {
    return correctedTime(this.session.get().contact, this.deviceTime());
  }

  /** Such as K7-0142. It is stored as used before anyone sees it, so it is final while offline. */
  async nextNumber(): Promise<string> {
    const { orgId } = this.access.get();
    const counted = await this.device.update((state) => {
      const key = this.key(state);
      return { keys: { ...state.keys, [orgId]: { ...key, counter: key.counter + 1 } } };
    });
    const { code, counter } = this.key(counted);
    return itemNumber(code, counter);
  }

  async checkedIn(access: Access, key: DeviceKey): Promise<void> {
    if (dequal(access, this.access.get()) && key.code === this.key().code) return;
    const session = { ...this.session.get(), access };
    await this.device.update((state) =>
      this.isCurrent(state) ? { session, keys: withKey(state, access.orgId, key) } : {},
    );
    this.session.set(session);
    this.access.set(access);
  }

  heardFrom(serverTime: number): Promise<void> {
    return this.note({ contact: contactAt(serverTime, this.deviceTime()) });
  }

  synced(): Promise<void> {
    return this.note({ lastSyncAt: this.now() });
  }

  /** Counts the time that has passed towards the session's 30 days. */
  age(): Promise<void> {
    return this.note({ contact: aged(this.session.get().contact, this.deviceTime()) });
  }

  private isCurrent({ session }: DeviceState): boolean {
    return session?.access.id === this.access.get().id;
  }

  /** Bookkeeping that must not stop a full device from opening or from sending its work. */
  private async note(change: Partial<StoredSession>): Promise<void> {
    this.session.set({ ...this.session.get(), ...change });
    try {
      await this.device.update((state) =>
        this.isCurrent(state) ? { session: this.session.get() } : {},
      );
    } catch (error) {
      if (!(error instanceof NotSaved)) throw error;
    }
  }
}
