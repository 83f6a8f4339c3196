import type { Readable } from '@emberseal/domain/media/contentHash';

/** A file that is on this device but not in memory: on a phone's disk, or a browser's Blob. */
export interface LocalFile extends Readable {
  /** For image and video views. Never store it: it holds for this run of the app only. */
  readonly uri: string;
  /** Whoever was handed the file calls this once they, and whatever shows it, have finished. */
  release(): void;
}

/** What a picker or the camera hands over. */
export interface PickedFile {
  name: string;
  file: LocalFile;
}
