import { Type, type Static } from '@sinclair/typebox';

import type { Author } from '../access/model';
import { FileRef } from '../media/model';
import { Id, Shape } from '../schema/primitives';

export interface Plan {
  id: string;
  buildingId: string;
  name: string;
  level: string;
  order: number;
  /** Every revision, oldest first. The last is the one in use. */
  drawingIds: string[];
  width: number;
  height: number;
  thumbnail: FileRef;
  /** Hidden rather than erased, so that a pin placed on it offline can bring it back. */
  removed: boolean;
}

/** One zoom level of a drawing, cut into square tiles listed row by row. */
export const TileLayer = Shape({
  width: Type.Integer({ minimum: 1 }),
  height: Type.Integer({ minimum: 1 }),
  tiles: Type.Array(FileRef, { minItems: 1, maxItems: 1024 }),
});
export type TileLayer = Static<typeof TileLayer>;

/** One revision of a plan, as a tile manifest. It never changes. */
export interface Drawing {
  id: string;
  planId: string;
  fileName: string;
  by: Author;
  at: number;
  tileSize: number;
  /** Coarsest first. The first layer is a single tile. */
  layers: TileLayer[];
}

const Fraction = Type.Number({ minimum: 0, maximum: 1 });

/** A place on a plan, as fractions of its width and height, so that it survives a new drawing. */
export const Pin = Shape({ planId: Id, x: Fraction, y: Fraction });
export type Pin = Static<typeof Pin>;

export type Point = Readonly<{ x: number; y: number }>;
export type Size = Readonly<{ width: number; height: number }>;
export type Area = Size & Readonly<{ left: number; top: number }>;
