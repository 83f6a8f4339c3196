import type { StandingReply } from '@emberseal/domain/sync/wire';

import type { Device, Visitor } from '../db/Device';
import { storageName } from '../db/Store';
import { withoutCounter } from './Account';
import { wipeFiles } from './files/storedWork';
import type { Services } from './Services';

/** The people who have signed in on this device, and the wiping of what they leave on it. */
export class Visitors {
  constructor(
    private readonly services: Services,
    private readonly device: Device,
  ) {}

  /** Asks with the device's secret, because a deactivated user can no longer get a token. */
  async standingOf(userId: string): Promise<StandingReply['standing']> {
    const { visitors, keys } = this.device.state.get();
    const visitor = visitors.find(({ id }) => id === userId);
    const key = visitor && keys[visitor.orgId];
    if (!key) return 'good';
    const { orgId, signedInAt } = visitor;
    const device = withoutCounter(key);
    const reply = await this.services.server.call('standing', {
      orgId,
      device,
      userId,
      signedInAt,
    });
    return reply.standing;
  }

  /** Ends the user's session, if it is the open one, and wipes only what is theirs. */
  async wipe(userId: string, wipe: NonNullable<Visitor['wipe']>): Promise<void> {
    // Downloads can always be fetched again, and clearing them makes room on a full device.
    await this.services.openStorage(storageName(userId, 'copy')).clear();
    await this.device.update(({ session, visitors }) => ({
      session: session?.access.id === userId ? null : session,
      visitors: visitors.map((visitor) => (visitor.id === userId ? { ...visitor, wipe } : visitor)),
    }));
    await this.finishWipes();
  }

  async finishWipes(): Promise<void> {
    for (const visitor of this.device.state.get().visitors.filter(({ wipe }) => wipe)) {
      const everything = visitor.wipe === 'everything';
      await wipeFiles(this.services, visitor);
      if (everything) await this.services.openStorage(storageName(visitor.id, 'work')).clear();
      await this.device.update(({ visitors }) => {
        const others = visitors.filter(({ id }) => id !== visitor.id);
        return { visitors: everything ? others : [...others, { ...visitor, wipe: null }] };
      });
    }
  }
}
