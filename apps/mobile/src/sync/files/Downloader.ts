import { MB } from '@emberseal/domain/limits';
import { bytesIn } from '@emberseal/domain/media/model';
import { TIERS, WITH_FILES, type Tier } from '@emberseal/domain/media/wanted';

import { NotSaved, StoreClosed } from '../../db/errors';
import type { Unsubscribe } from '../../db/Observable';
import { Topics } from '../../db/Topics';
import { Subscriptions } from '../Subscriptions';
import type { Workspace } from '../Workspace';
import type { FileChoices } from './FileChoices';
import { FileAbsent, type Library } from './Library';
import type { Stocktake } from './Stocktake';
import type { Stocktakes } from './Stocktakes';
import { inLanes, isOnline } from './transfer';

/** Downloads stop while there is still room for a day's own photos. */
const ROOM_TO_LEAVE: Record<Tier, number> = { basics: 100 * MB, kept: 500 * MB };
const FILES_AT_ONCE = 3;
const FILES_A_STEP = 30;
/** A stocktake reads no further while this many of its files cannot be had. */
const MOST_MISSING = 2000;
const AFTER_CALM_MS = 400;
const TRY_AGAIN_MS = 30_000;

type Step = () => Promise<void>;

/** Fetches, in small steps and while sync is quiet, the files that should be here with no signal. */
export class Downloader {
  /** Tiers for which the device had no room when it last looked. */
  readonly full = new Set<Tier>();
  private readonly watchers = new Topics();
  private readonly life = new AbortController();
  private readonly subscriptions = new Subscriptions();
  private starting: ReturnType<typeof setTimeout> | undefined;
  private running: Promise<void> | undefined;
  private resting = false;

  constructor(
    private readonly workspace: Workspace,
    private readonly stocktakes: Stocktakes,
    private readonly library: Library,
    private readonly choices: FileChoices,
  ) {}

  start(): void {
    const { store, scheduler } = this.workspace;
    const causes = [
      store.arrived,
      scheduler.activity,
      this.choices.shelf,
      this.library.lastDownloaded,
    ];
    this.subscriptions.every(TRY_AGAIN_MS, () => this.tryAgain());
    this.subscriptions.add(
      ...causes.map((cause) => cause.subscribe(this.wake)),
      this.workspace.services.connection.subscribe(() => this.tryAgain(true)),
    );
  }

  async stop(): Promise<void> {
    this.subscriptions.end();
    this.life.abort();
    clearTimeout(this.starting);
    await this.running;
  }

  /** A site that is being watched goes first, and has its stock taken even with no signal. */
  watch(scope: string, listener: () => void): Unsubscribe {
    this.wake();
    return this.watchers.subscribe(scope, listener);
  }

  /** Files that failed get another turn only once the rest have had theirs. */
  tryAgain(everything = !this.resting): void {
    for (const scope of everything ? this.workspace.store.scopes() : []) {
      for (const tier of TIERS) this.stocktakes.find(scope, tier)?.forgiveFailures();
    }
    this.resting = false;
    this.full.clear();
    this.wake();
  }

  /** Resolves once there is nothing more that can be done for now. */
  run(): Promise<void> {
    return (this.running ??= this.takeSteps().finally(() => (this.running = undefined)));
  }

  private readonly wake = (): void => {
    if (!this.subscriptions.active) return;
    this.starting ??= setTimeout(() => {
      this.starting = undefined;
      void this.run();
    }, AFTER_CALM_MS);
  };

  private async takeSteps(): Promise<void> {
    try {
      for (;;) {
        this.watchers.announce(this.watchers.heard());
        const step = this.life.signal.aborted ? undefined : this.nextStep();
        if (!step) return;
        await step();
      }
    } catch (error) {
      this.resting = true;
      if (error instanceof NotSaved) for (const tier of TIERS) this.full.add(tier);
      else if (!(error instanceof StoreClosed)) this.workspace.services.reportError(error);
    }
  }

  private nextStep(): Step | undefined {
    const { store, scheduler } = this.workspace;
    const held = store.scopes().filter((scope) => !this.stocktakes.withdrawn.has(scope));
    const watched = this.watchers.heard().filter((scope) => held.includes(scope));
    for (const scopes of [watched, scheduler.activity.get() === 'idle' ? held : []]) {
      for (const tier of TIERS) {
        for (const scope of scopes) {
          const step = this.stepFor(scope, tier);
          const isDue =
            step && !store.gaps(scope).some((gap) => WITH_FILES.includes(gap.collection));
          if (isDue) return step;
        }
      }
    }
    return undefined;
  }

  private stepFor(scope: string, tier: Tier): Step | undefined {
    const stocktake = this.stocktakes.find(scope, tier);
    const advance = () => this.stocktakes.advance(scope, tier, this.life.signal);
    if (!stocktake) return advance;
    const lacking = stocktake.missing.size;
    const fetching = lacking > 0 && this.mayFetch(scope, tier);
    if (fetching && stocktake.untried().length) return () => this.fetch(stocktake);
    if (stocktake.finished)
      return stocktake.noted ? undefined : () => this.stocktakes.note(scope, tier);
    return lacking === 0 || (fetching && lacking < MOST_MISSING) ? advance : undefined;
  }

  private mayFetch(scope: string, tier: Tier): boolean {
    const able = this.workspace.services.mediaStore !== null && isOnline(this.workspace);
    const stopped = this.resting || this.full.has(tier) || this.stocktakes.withdrawn.has(scope);
    return able && !stopped && this.choices.wants(scope, tier);
  }

  private async fetch(stocktake: Stocktake): Promise<void> {
    const { scope, tier, tried } = stocktake;
    await stocktake.skipAwaited(() => this.stocktakes.marksAwaited(scope));
    const files = stocktake.untried().slice(0, FILES_A_STEP);
    const room = (await this.library.files.freeBytes()) - bytesIn(files);
    if (room < ROOM_TO_LEAVE[tier]) this.full.add(tier);

    // Asked for together, these share one transaction.
    const held = await Promise.all(files.map((file) => this.library.files.has(scope, file)));
    await inLanes(FILES_AT_ONCE, [...files.entries()], async ([place, file]) => {
      try {
        if (held[place]) stocktake.downloaded(file.hash);
        else if (this.mayFetch(scope, tier)) await this.library.download(scope, file);
      } catch (error) {
        if (!(error instanceof FileAbsent)) throw error;
        tried.set(file.hash, error.reason);
      }
    });
    const failed = files.filter(({ hash }) => tried.get(hash) === 'notDownloaded');
    if (failed.length === FILES_A_STEP) this.resting = true;
  }
}
