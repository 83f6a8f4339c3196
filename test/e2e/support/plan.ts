import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { TILE_SIZE } from '@emberseal/domain/plans/tiles';

import type { SeededSite } from '../../../dev/seed/site';
import { uploadAs } from './upload';

const SIZE = { width: 1000, height: 700 };

const rooms = [40, 270, 500, 730].flatMap((x) =>
  [40, 400].map((y) => `<rect x="${x}" y="${y}" width="230" height="260"/>`),
);
const FLOOR = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE.width}" height="${SIZE.height}">
  <rect width="100%" height="100%" fill="white"/>
  <g fill="none" stroke="#333" stroke-width="4">
    <rect x="40" y="40" width="920" height="620"/>${rooms.join('')}
  </g>
</svg>`;

/** Adds a plan of eight rooms off a corridor, in one tile, and gives its id. */
export async function seedPlan(
  { siteId, buildingId, manager }: SeededSite,
  { name = 'Ground floor', level = 'Ground', order = 0 } = {},
): Promise<string> {
  const picture = await sharp(Buffer.from(FLOOR)).png().toBuffer();
  const tile = await uploadAs(manager, siteId, picture, 'image/png');
  const drawing = {
    id: randomUUID(),
    fileName: 'floor.png',
    tileSize: TILE_SIZE,
    layers: [{ ...SIZE, tiles: [tile] }],
    thumbnail: tile,
  };
  const planId = randomUUID();
  await manager.run('plan.add', siteId, { planId, buildingId, name, level, order, drawing });
  return planId;
}
