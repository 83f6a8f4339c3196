import { Mutex } from 'async-mutex';

import { tidyEmail } from '@emberseal/domain/access/invitees';
import { MINUTE } from '@emberseal/domain/calendar/dates';
import { daysLeft } from '@emberseal/domain/sync/clock';

import { Device, type DeviceState } from '../db/Device';
import { NewerStore, StoreClosed } from '../db/errors';
import { Observable } from '../db/Observable';
import { nextSlice } from '../db/slices';
import { Account } from './Account';
import { Denied, Unreachable, TokenLost } from './Server';
import type { Services } from './Services';
import { authenticate, signedIn } from './signIn';
import { Subscriptions } from './Subscriptions';
import { Visitors } from './Visitors';
import { Workspace } from './Workspace';

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'signedOut'; because: 'deactivated' | 'ended' | null }
  /** Everything is kept, and opens again after an online sign-in. */
  | { phase: 'locked'; because: 'expired' | 'tokenLost'; email: string }
  | { phase: 'open'; workspace: Workspace }
  /** Another browser tab has the store. `start` takes it back. */
  | { phase: 'elsewhere' }
  | { phase: 'failed'; because: 'newerStore' | 'unreadable' };

const LOOK_EVERY_MS = 5 * MINUTE;

/** Who is signed in on this device, and what happens to their data when that ends. */
export class Session {
  readonly state = new Observable<SessionState>({ phase: 'starting' });
  readonly theme = new Observable<DeviceState['theme']>('system');
  private readonly turn = new Mutex();
  private held: { device: Device; visitors: Visitors } | null = null;
  private claimed = false;
  private readonly subscriptions = new Subscriptions();

  constructor(readonly services: Services) {}

  /** Opens what is stored, with no need of a network. Also retries after `failed` or `elsewhere`. */
  start(): Promise<void> {
    return this.turn.runExclusive(async () => {
      await this.shut({ phase: 'starting' });
      await this.orFail(async () => {
        if (!this.claimed) await this.services.claimStore(() => this.handOver());
        this.claimed = true;
        const device = await Device.open(this.services.openStorage);
        this.held = { device, visitors: new Visitors(this.services, device) };
        this.theme.set(device.state.get().theme);
        await this.held.visitors.finishWipes();
        await this.resume();
        this.keepLooking();
      });
    });
  }

  stop(): Promise<void> {
    return this.turn.runExclusive(() => this.shut({ phase: 'starting' }));
  }

  /** Throws an error whose message says what to do next. */
  async signIn(typedEmail: string, password: string): Promise<void> {
    const email = tidyEmail(typedEmail);
    try {
      await this.turn.runExclusive(async () => {
        const { device, visitors } = this.opened();
        const reply = await authenticate(this.services, device, email, password);
        const lockedOut = device.state.get().session?.access.id;
        if (lockedOut && lockedOut !== reply.access.id) await visitors.wipe(lockedOut, 'downloads');
        await device.update((state) => signedIn(state, reply, email, this.services.deviceTime()));
        await this.orFail(() => this.resume());
      });
    } finally {
      this.inBackground(this.wipeDeactivated());
    }
  }

  /** A new password ends every older session, so one that is open here has to begin again. */
  signInAfresh(email: string, password: string): Promise<void> {
    if (this.state.get().phase !== 'open') return this.signIn(email, password);
    return this.turn.runExclusive(() => this.renew(password));
  }

  changePassword(current: string, next: string): Promise<void> {
    return this.turn.runExclusive(async () => {
      await this.renew(current);
      await this.services.server.setPassword(next);
      // The password has changed even if this fails. The user is then asked to sign in again.
      await Promise.allSettled([this.renew(next)]);
    });
  }

  /** Wipes what was downloaded. Unsent work waits, out of sight, for the same user. */
  signOut(): Promise<void> {
    return this.turn.runExclusive(() => this.end(null));
  }

  async chooseTheme(theme: DeviceState['theme']): Promise<void> {
    this.theme.set(theme);
    await this.opened().device.update(() => ({ theme }));
  }

  private opened() {
    if (!this.held) throw new StoreClosed();
    return this.held;
  }

  /** Signs the same user in again, leaving their workspace open. */
  private async renew(password: string): Promise<void> {
    const { device } = this.opened();
    const email = device.state.get().session?.email;
    if (!email) throw new TokenLost();
    const reply = await authenticate(this.services, device, email, password);
    await device.update((state) => signedIn(state, reply, email, this.services.deviceTime()));
  }

  private async resume(): Promise<void> {
    const { device } = this.opened();
    const { session } = device.state.get();
    if (!session) return this.leave({ phase: 'signedOut', because: null });

    const account = new Account(device, session, this.services.deviceTime);
    if (await this.lockIfExpired(account)) return;
    const workspace: Workspace = await Workspace.open(this.services, account, (error) =>
      this.refused(workspace, error),
    );
    await this.leave({ phase: 'open', workspace });
    workspace.start();
  }

  private async lockIfExpired(account: Account): Promise<boolean> {
    this.inBackground(account.age());
    const { contact, email } = account.session.get();
    const expired = daysLeft(contact) === 0;
    if (expired) await this.leave({ phase: 'locked', because: 'expired', email });
    return expired;
  }

  private keepLooking(): void {
    const look = () =>
      this.inBackground(
        this.turn.runExclusive(async () => {
          const state = this.state.get();
          if (state.phase === 'open') await this.lockIfExpired(state.workspace.account);
        }),
      );
    const tidy = () => this.inBackground(this.wipeDeactivated());
    this.subscriptions.every(LOOK_EVERY_MS, look);
    this.subscriptions.add(
      this.services.onForeground(look),
      this.services.connection.subscribe(tidy),
    );
    tidy();
  }

  /** Only the server's own word wipes anything. */
  private async refused(workspace: Workspace, error: Denied | TokenLost): Promise<void> {
    const reason = error instanceof Denied ? error.reason : null;
    if (reason === 'updateRequired' || reason === 'unknownDevice') return;
    const { access, email } = workspace.account.session.get();
    const standing =
      reason === 'deactivated' ? reason : await this.opened().visitors.standingOf(access.id);
    await this.turn.runExclusive(async () => {
      const state = this.state.get();
      if (state.phase !== 'open' || state.workspace !== workspace) return;
      if (standing === 'good') await this.leave({ phase: 'locked', because: 'tokenLost', email });
      else await this.end(standing);
    });
  }

  private async end(because: 'deactivated' | 'ended' | null): Promise<void> {
    const { device, visitors } = this.opened();
    const userId = device.state.get().session?.access.id;
    // Taking the screens down is long, and so is stopping the server's listeners.
    await this.leave({ phase: 'starting' }, nextSlice);
    await this.orFail(async () => {
      if (userId)
        await visitors.wipe(userId, because === 'deactivated' ? 'everything' : 'downloads');
      await this.services.server.signOut();
      this.state.set({ phase: 'signedOut', because });
    });
  }

  /** What was left behind a lock or at a sign-out goes too, once its owner is deactivated. */
  private async wipeDeactivated(): Promise<void> {
    if (this.services.connection.get() === 'none') return;
    const isAtWork = (userId: string) => {
      const state = this.state.get();
      return state.phase === 'open' && state.workspace.account.access.get().id === userId;
    };
    const { device, visitors } = this.opened();
    for (const { id } of device.state.get().visitors) {
      if (isAtWork(id) || (await visitors.standingOf(id)) !== 'deactivated') continue;
      await this.turn.runExclusive(async () => {
        if (isAtWork(id) || this.opened().device !== device) return;
        const isLockedOut = device.state.get().session?.access.id === id;
        await (isLockedOut ? this.end('deactivated') : visitors.wipe(id, 'everything'));
      });
    }
  }

  private handOver(): Promise<void> {
    return this.turn.runExclusive(async () => {
      await this.shut({ phase: 'elsewhere' });
      this.claimed = false;
    });
  }

  private async shut(next: SessionState): Promise<void> {
    this.subscriptions.end();
    await this.leave(next);
    await this.held?.device.close();
    this.held = null;
  }

  private async leave(next: SessionState, pause?: () => Promise<void>): Promise<void> {
    const state = this.state.get();
    this.state.set(next);
    if (state.phase !== 'open') return;
    if (pause) await pause();
    await state.workspace.close();
  }

  private async orFail(work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      const newer = error instanceof NewerStore;
      if (!newer) this.services.reportError(error);
      await this.shut({ phase: 'failed', because: newer ? 'newerStore' : 'unreadable' });
    }
  }

  private inBackground(work: Promise<unknown>): void {
    work.catch((error) => {
      const passing = error instanceof Unreachable || error instanceof StoreClosed;
      if (!passing) this.services.reportError(error);
    });
  }
}
