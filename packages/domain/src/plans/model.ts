import type { Author } from '../access/model';
import type { FileRef } from '../media/model';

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
export interface TileLayer {
  width: number;
  height: number;
  tiles: FileRef[];
}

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

/** A place on a plan, as fractions of its width and height, so that it survives a new drawing. */
export interface Pin {
  planId: string;
  x: number;
  y: number;
}
