import type { FileRef } from '@emberseal/domain/media/model';

import type { LocalFile } from '../../media/LocalFile';
import { FileAbsent, type Library } from '../../sync/files/Library';

/** On Wi-Fi that leads nowhere, a report must not wait out a timeout for every photo. */
const FAILURES_IN_A_ROW = 3;

/** The files of one report: from the device, or fetched while the network lasts. */
export class ReportFiles {
  readonly lacking = new Set<string>();
  private failures = 0;

  constructor(private readonly library: Library) {}

  readonly open = async (scope: string, file: FileRef): Promise<LocalFile | null> => {
    const local = (await this.library.files.open(scope, file)) ?? (await this.fetch(scope, file));
    if (!local) this.lacking.add(file.hash);
    return local;
  };

  private async fetch(scope: string, file: FileRef): Promise<LocalFile | null> {
    if (this.failures >= FAILURES_IN_A_ROW) return null;
    try {
      const local = await this.library.open(scope, file);
      this.failures = 0;
      return local;
    } catch (error) {
      if (!(error instanceof FileAbsent)) throw error;
      // With no cause, nothing was tried, so fetching resumes if the signal comes back.
      if (error.cause) this.failures += 1;
      return null;
    }
  }
}
