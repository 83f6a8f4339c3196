import type { ReactNode } from 'react';

import type { Mark } from '@emberseal/domain/media/marks';
import type { FileType } from '@emberseal/domain/media/model';
import type { Size } from '@emberseal/domain/plans/model';

import type { LocalFile } from '../LocalFile';

/** Decoded and upright pixels, held outside JavaScript's memory until closed. */
export interface Picture<Pixels = unknown> extends Size {
  pixels: Pixels;
  encode(size: Size, quality: number): Promise<{ file: LocalFile; type: FileType }>;
  close(): void;
}

export interface Footage {
  seconds: number;
  poster(): Promise<Picture>;
  close(): void;
}

export interface Flattener<Pixels> {
  /** Paints marks, laid out on `grid`, into a new picture of about `size`. */
  flatten(photo: Picture<Pixels>, marks: readonly Mark[], grid: Size, size: Size): Promise<Picture>;
  /** To be rendered, out of sight, for as long as the flattener is in use. */
  stage: ReactNode;
}
