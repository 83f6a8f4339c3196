import type { Pin } from '@emberseal/domain/plans/model';

import type { Company } from '../company';
import { times, type Dice } from '../dice';
import { roomsOf, spotOn, type Room } from '../floors/layout';
import type { DrawnFloor } from '../floors/sheet';
import type { Ledger } from '../Ledger';
import { KINDS, type Kind } from './kinds';

export interface Premises {
  name: string;
  reference: string;
  openedDaysAgo: number;
  clientReads: boolean;
  buildings: { name: string; floors: DrawnFloor[] }[];
}

export type Storey = Readonly<{ planId: string; buildingId: string; level: string; rooms: Room[] }>;

/** A site that is being written. */
export type Works = Readonly<{ company: Company; ledger: Ledger; storeys: Storey[] }>;

/** Somewhere that needs an item, and the id that the item will have. */
export type Spot = Readonly<{ itemId: string; kind: Kind; take: number; room: Room; pin: Pin }>;

export function newDrawing(ledger: Ledger, { drawing }: DrawnFloor) {
  const files = [drawing.thumbnail, ...drawing.layers.flatMap(({ tiles }) => tiles)];
  for (const { hash } of files) ledger.files.add(hash);
  return { id: ledger.dice.id(), ...drawing };
}

export function openSite(company: Company, dice: Dice, premises: Premises): Works {
  const { manager, admin, teams } = company;
  const { name, reference } = premises;
  const ledger = company.shared.forNewSite(dice);
  ledger.daysAgo(premises.openedDaysAgo);
  ledger.run(manager, 'site.create', { name, reference, teamId: teams.installation });
  ledger.run(admin, 'access.set', { teamId: teams.audit, level: 'write' });
  if (premises.clientReads)
    ledger.run(admin, 'access.set', { teamId: teams.client, level: 'read' });

  const storeys = premises.buildings.flatMap(({ name, floors }, order) => {
    const buildingId = dice.id();
    ledger.run(manager, 'building.add', { buildingId, name, floors: floors.length || null, order });
    return floors.map((floor, order) => {
      const place = { planId: dice.id(), buildingId, level: floor.level };
      ledger.run(manager, 'plan.add', {
        ...place,
        name: floor.name,
        order,
        drawing: newDrawing(ledger, floor),
      });
      return { ...place, rooms: roomsOf(floor) };
    });
  });
  return { company, ledger, storeys };
}

export function roomNamed({ rooms }: Storey, name: string): Room {
  const room = rooms.find((each) => each.name === name);
  if (!room) throw new Error(`The plan has no ${name}.`);
  return room;
}

export function spotIn(
  { ledger: { dice } }: Works,
  { planId }: Storey,
  room: Room,
  kind: Kind,
): Spot {
  const pin = { planId, ...spotOn(room, KINDS[kind].place, dice) };
  return { itemId: dice.id(), kind, take: dice.whole(0, 3), room, pin };
}

const IN_RISERS: Kind[] = ['collar', 'collar', 'collar', 'bundle', 'copper'];
const IN_ROOMS: Kind[] = [
  'bundle',
  'bundle',
  'tray',
  'copper',
  'copper',
  'joint',
  'barrier',
  'damper',
];

/** A door for every third room, and other items in the rest of the count, in the order of the rooms. */
export function spotsOn(works: Works, storey: Storey, count: number): Spot[] {
  const { rooms } = storey;
  return rooms.flatMap((room, place) =>
    times(Math.ceil((count - place) / rooms.length), (index) => {
      const kind = works.ledger.dice.pick(room.use === 'riser' ? IN_RISERS : IN_ROOMS);
      return spotIn(works, storey, room, index === 0 && place % 3 === 2 ? 'door' : kind);
    }),
  );
}
