import type { Collection } from '@emberseal/domain/commands/collections';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import { awaitedMark } from '@emberseal/domain/media/awaited';
import type { FileRef } from '@emberseal/domain/media/model';
import {
  filesWanted,
  WITH_FILES,
  type Tier,
  type WantedFile,
} from '@emberseal/domain/media/wanted';

import type { Arrival } from '../../db/ScopeCopy';
import { eachInSlices, giveWay } from '../../db/slices';
import type { Store } from '../../db/Store';
import type { DeviceFiles } from '../../media/files/DeviceFiles';
import type { Absence } from './Library';

/** Past this many new rows it is cheaper to read the stored pages again than to hold on to them. */
const ROWS_HELD = 300;
const FILES_A_LOOK = 25;
/** For this few, asking after each file costs less than a list of all that the site has. */
const PAGES_UNLISTED = 2;

/**
 * Finds which of a tier's files a site lacks. It reads the stored rows a few pages at a time, only
 * as far as the next missing file, and after that looks only at rows as they arrive.
 */
export class Stocktake {
  readonly missing = new Map<string, WantedFile>();
  /** Missing files that have been asked for lately, with why they did not come. */
  readonly tried = new Map<string, Absence>();
  /** Whether what is on disk for the next launch is up to date. */
  noted: boolean;
  private readonly nextRead = new Map<Collection, number>();
  private heard: { collection: Collection; json: string }[] = [];
  /** Files known to be here. Asking after each of thousands leaves much for a browser to collect. */
  private present: Set<string> | undefined;
  private reading = false;
  private awaitedChanges = 0;

  /** With `missing`, it carries on from a stocktake that was finished. */
  constructor(
    private readonly store: Store,
    private readonly files: DeviceFiles,
    readonly scope: string,
    readonly tier: Tier,
    missing?: readonly WantedFile[],
  ) {
    this.noted = missing !== undefined;
    if (missing) for (const wanted of missing) this.missing.set(wanted.file.hash, wanted);
    else for (const collection of WITH_FILES) this.nextRead.set(collection, 0);
  }

  /** Whether `missing` is the whole of what is lacking. */
  get finished(): boolean {
    return !this.reading && this.nextRead.size === 0 && this.heard.length === 0;
  }

  untried(): FileRef[] {
    return [...this.missing].flatMap(([hash, { file }]) => (this.tried.has(hash) ? [] : file));
  }

  forgiveFailures(): void {
    for (const [hash, reason] of this.tried) {
      if (reason === 'notDownloaded') this.tried.delete(hash);
    }
  }

  /** Sets aside files that are still on their author's device, until the site next hears of one. */
  async skipAwaited(readMarks: () => Promise<ReadonlySet<string>>): Promise<void> {
    const asked = this.awaitedChanges;
    const marks = await readMarks();
    if (asked !== this.awaitedChanges) return this.skipAwaited(readMarks);
    for (const { hash } of this.untried()) {
      if (marks.has(awaitedMark(hash))) this.tried.set(hash, 'notUploaded');
    }
  }

  downloaded(hash: string): void {
    this.tried.delete(hash);
    this.present?.add(hash);
    if (this.missing.delete(hash)) this.noted = false;
  }

  hear(arrivals: readonly Arrival[]): void {
    for (const { collection, rows } of arrivals) {
      if (collection === 'awaited') {
        this.awaitedChanges += 1;
        this.tried.clear();
      }
      if (!WITH_FILES.includes(collection)) continue;
      this.noted = false;
      for (const { json } of rows)
        if (json?.includes('"bytes"')) this.heard.push({ collection, json });
    }
    if (this.heard.length <= ROWS_HELD) return;
    for (const { collection } of this.heard.splice(0)) this.nextRead.set(collection, 0);
  }

  /** A stocktake whose `advance` has thrown has skipped rows, and must be thrown away. */
  async advance(signal: AbortSignal): Promise<void> {
    this.reading = true;
    const wanted: WantedFile[] = [];
    await eachInSlices(this.heard.splice(0), ({ json }) =>
      filesWanted(JSON.parse(json), this.tier, wanted),
    );
    await this.look(wanted);
    for (const collection of [...this.nextRead.keys()]) {
      let found = false;
      while (!found && this.nextRead.has(collection) && !signal.aborted) {
        found = await this.readPages(collection);
      }
    }
    if (this.nextRead.size === 0) this.present = undefined;
    this.reading = false;
  }

  private async readPages(collection: Collection): Promise<boolean> {
    const number = this.nextRead.get(collection) ?? 0;
    this.nextRead.set(collection, number + 1);
    const pages = await this.store.storedPages(this.scope, collection, number);
    // Back at 0, it was started again while these pages were being read.
    if (pages.length === 0 && this.nextRead.get(collection) !== 0) this.nextRead.delete(collection);
    if (pages.length > PAGES_UNLISTED) {
      this.present ??= new Set((await this.files.list(this.scope)).map(({ hash }) => hash));
    }
    const wanted: WantedFile[] = [];
    await eachInSlices(pages, (rows) => filesWanted(rows, this.tier, wanted));
    return this.look(wanted);
  }

  private async look(wanted: readonly WantedFile[]): Promise<boolean> {
    const lacking: WantedFile[] = [];
    const unknown = wanted.filter(({ file }) => !this.present?.has(file.hash));
    for (const some of inBatches(unknown, FILES_A_LOOK)) {
      await giveWay();
      const held = await Promise.all(some.map(({ file }) => this.files.has(this.scope, file)));
      lacking.push(...some.filter((_, index) => !held[index]));
    }
    for (const one of lacking) this.missing.set(one.file.hash, one);
    return lacking.length > 0;
  }
}
