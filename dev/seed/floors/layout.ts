import type { Point } from '@emberseal/domain/plans/model';

import type { Dice } from '../dice';

export type Use =
  | 'flat'
  | 'core'
  | 'riser'
  | 'desks'
  | 'consulting'
  | 'seats'
  | 'toilets'
  | 'plant'
  | 'store'
  | 'court';

/** All lengths are in centimetres. */
export type Bay = readonly [name: string, use: Use, width: number, depth?: number];

/** Two rows of rooms, each `LENGTH` long, on either side of a corridor. */
export type Floor = Readonly<{ name: string; level: string; north: Bay[]; south: Bay[] }>;

export interface Room {
  name: string;
  use: Use;
  left: number;
  width: number;
  depth: number;
  /** -1 north of the corridor, and 1 south of it. */
  side: number;
}

export const LENGTH = 4200;
export const HALF_CORRIDOR = 110;
export const DOOR = { from: 40, width: 95 };
export const SHEET = { width: 2896, height: 2048 };
/** Where the west end of the corridor lies on the sheet, and the pixels to a centimetre. */
export const PLACING = { x: 270, y: 960, scale: 0.57 };

export function roomsOf({ north, south }: Floor): Room[] {
  const row = (bays: Bay[], side: number) => {
    let right = 0;
    return bays.flatMap(([name, use, width, depth = 850]): Room[] => {
      const room = { name, use, left: right, width, depth, side };
      right += width;
      if (use !== 'core') return [room];
      const riser = {
        name: name.replace('Stair', 'Riser'),
        left: right - 280,
        width: 280,
        depth: 230,
      };
      return [room, { ...riser, use: 'riser', side }];
    });
  };
  return [...row(north, -1), ...row(south, 1)];
}

/** A point so far along a room and so far in from the corridor, from the corridor's west end. */
export const within = ({ left, side }: Room, along: number, inward: number): Point => ({
  x: left + along,
  y: side * (HALF_CORRIDOR + inward),
});

const PLACES = {
  corridorWall: ({ width, use }, { between }) => [
    between(170, width - (use === 'core' ? 310 : 30)),
    0,
  ],
  sideWall: ({ depth }, { between }) => [0, between(120, depth - 60)],
  outerWall: ({ width, depth }, { pick }) => [pick([35, width - 35]), depth],
  floor: ({ width, depth }, { between }) => [
    between(30, width - 30),
    between(depth - 110, depth - 25),
  ],
  doorway: () => [DOOR.from + DOOR.width / 2, 0],
} satisfies Record<string, (room: Room, dice: Dice) => [along: number, inward: number]>;

export type Place = keyof typeof PLACES;

/** Somewhere on that part of a room, as fractions of the sheet. */
export function spotOn(room: Room, place: Place, dice: Dice): Point {
  const { x, y } = within(room, ...PLACES[place](room, dice));
  return {
    x: (PLACING.x + x * PLACING.scale) / SHEET.width,
    y: (PLACING.y + y * PLACING.scale) / SHEET.height,
  };
}

/** Eight flats and two stairs. */
export function floorOfFlats(storey: number): Floor {
  const flat = (door: number, depth?: number): Bay => [
    `Flat ${storey}0${door}`,
    'flat',
    900,
    depth,
  ];
  return {
    name: `Level ${storey}`,
    level: `Level ${storey}`,
    north: [flat(1, 1000), ['Stair 1', 'core', 600], flat(2), flat(3), flat(4, 1000)],
    south: [flat(5, 1000), flat(6), flat(7), ['Stair 2', 'core', 600], flat(8, 1000)],
  };
}
