import type { FileRef } from '@emberseal/domain/media/model';

import type { LocalFile } from '../../media/LocalFile';
import { FileAbsent, type Library } from '../../sync/files/Library';

/** On Wi-Fi that leads nowhere, a report must not wait out a timeout for every photo. */
const FAILURES_IN_A_ROW = 3;
/** Once this many are lacking, one list of what the device holds costs less than asking for each. */
const LACKING_BEFORE_LISTING = 50;

/** Enough of a hash to rule a file out, and far smaller to hold. */
const stubOf = ({ hash }: FileRef) => parseInt(hash.slice(0, 7), 16);

/** The files of one report: from the device, or fetched while the network lasts. */
export class ReportFiles {
  readonly lacking = new Set<string>();
  private readonly listed = new Map<string, Promise<Set<number>>>();
  private failures = 0;

  constructor(private readonly library: Library) {}

  readonly open = async (scope: string, file: FileRef): Promise<LocalFile | null> => {
    const local = (await this.held(scope, file)) ?? (await this.fetch(scope, file));
    if (!local) this.lacking.add(file.hash);
    return local;
  };

  private async held(scope: string, file: FileRef): Promise<LocalFile | null> {
    const { files } = this.library;
    if (this.lacking.size >= LACKING_BEFORE_LISTING && !this.listed.has(scope)) {
      this.listed.set(
        scope,
        files.list(scope).then((all) => new Set(all.map(stubOf))),
      );
    }
    const stubs = await this.listed.get(scope);
    return stubs?.has(stubOf(file)) === false ? null : files.open(scope, file);
  }

  private async fetch(scope: string, file: FileRef): Promise<LocalFile | null> {
    if (this.failures >= FAILURES_IN_A_ROW) return null;
    try {
      await this.library.download(scope, file);
      this.failures = 0;
      (await this.listed.get(scope))?.add(stubOf(file));
      return await this.library.files.open(scope, file);
    } catch (error) {
      if (!(error instanceof FileAbsent)) throw error;
      // With no cause, nothing was tried, so fetching resumes if the signal comes back.
      if (error.cause) this.failures += 1;
      return null;
    }
  }
}
