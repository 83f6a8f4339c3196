import { keyBy } from '@emberseal/domain/lists/keyBy';
import { clamp } from '@emberseal/domain/plans/camera';
import type { Area, Drawing, Plan, Point } from '@emberseal/domain/plans/model';
import { layersUpTo, tilesIn } from '@emberseal/domain/plans/tiles';

import { INKS } from '../pdf/look';
import type { Pages } from '../pdf/Pages';
import { drawLack } from '../pdf/photos';
import { among, type Source } from '../source';

/** About 200 dots an inch. */
const PIXELS_A_POINT = 2.8;

/** A plan on a page: where the whole of it would lie, and the window through which it shows. */
export interface PlanView {
  whole: Area;
  window: Area;
}

export const onPage = ({ whole }: PlanView, { x, y }: Point): Point => ({
  x: whole.left + x * whole.width,
  y: whole.top + y * whole.height,
});

/** The plan at this many points wide, with `centre` as near the window's middle as its edges allow. */
export function viewOf(plan: Plan, window: Area, width: number, centre: Point): PlanView {
  const height = (width * plan.height) / plan.width;
  const start = (span: number, length: number, fraction: number) =>
    length <= span ? (span - length) / 2 : clamp(span / 2 - fraction * length, span - length, 0);
  const left = window.left + start(window.width, width, centre.x);
  const top = window.top + start(window.height, height, centre.y);
  return { window, whole: { left, top, width, height } };
}

/** The drawing that each plan uses, by the plan's id. */
export async function drawingsInUse(source: Source): Promise<ReadonlyMap<string, Drawing>> {
  const inUse = among(source.plans.flatMap(({ drawingIds }) => drawingIds.slice(-1)));
  const drawings = await source.atOnce(source.site.id, (read) => read('drawings', inUse));
  return keyBy(drawings, ({ planId }) => planId);
}

async function tilesShowing(pages: Pages, drawing: Drawing, { whole, window }: PlanView) {
  const layer = layersUpTo(drawing.layers, whole.width * PIXELS_A_POINT).at(-1);
  if (!layer) return [];
  const seen = {
    left: (window.left - whole.left) / whole.width,
    top: (window.top - whole.top) / whole.height,
    width: window.width / whole.width,
    height: window.height / whole.height,
  };
  const [across, down] = [whole.width / layer.width, whole.height / layer.height];
  return Promise.all(
    tilesIn(layer, drawing.tileSize, seen).map(async (tile) => {
      const file = layer.tiles[tile.index];
      return {
        picture: file && (await pages.pictures.open(file)),
        left: whole.left + tile.left * across,
        top: whole.top + tile.top * down,
        size: { width: tile.width * across, height: tile.height * down },
      };
    }),
  );
}

export async function drawTiles(pages: Pages, drawing: Drawing | undefined, view: PlanView) {
  const { doc } = pages;
  const { window } = view;
  const tiles = drawing ? await tilesShowing(pages, drawing, view) : [];
  doc.save().rect(window.left, window.top, window.width, window.height).clip();
  for (const { picture, left, top, size } of tiles)
    if (picture) doc.image(picture, left, top, size);
  // The drawing is faded, so that pins and numbers stand out from it in any print.
  doc.fillOpacity(0.42);
  pages.box(window, INKS.paper, 0);
  doc.restore();
  if (!drawing || tiles.some(({ picture }) => !picture)) {
    drawLack(pages, window, 'Some of this drawing is not on this device');
  }
  pages.frame(window, 'outline', 0.5);
}
