import type { Values } from '@emberseal/domain/forms/model';
import type { Attachment } from '@emberseal/domain/media/model';

import type { Moment } from '../art/scenes';
import { nth, type Dice } from '../dice';
import type { Room } from '../floors/layout';
import type { Kind } from './kinds';
import { builtTo } from './systems';

export interface Visit {
  dice: Dice;
  room: Room;
  /** Sizes go by the take, as they do in its pictures. */
  take: number;
  photo: (moment: Moment) => Attachment[];
  judgement: () => Attachment[];
}

const PARTITION = { substrate: 'Plasterboard partition', rating: 'EI 60' };

const passing = (...checks: string[]) => Object.fromEntries(checks.map((key) => [key, 'Pass']));

const installed = ({ photo, dice }: Visit, thickness: number, orientation = 'Wall') => ({
  orientation,
  thickness,
  beforePhoto: photo('before'),
  afterPhoto: photo('after'),
  batch: `B${dice.whole(2100, 2140)}`,
});

const carrying = ({ dice }: Visit, service: string, serviceSize: number, more?: Values) => ({
  hasServices: true,
  services: [{ id: dice.id(), values: { service, serviceSize, quantity: 1, ...more } }],
  support: dice.pick([150, 200, 250]),
});

const batt = (visit: Visit) => ({
  ...PARTITION,
  ...installed(visit, 125),
  shape: 'Rectangular',
  width: nth([400, 450, 500, 550], visit.take),
  height: nth([250, 300, 320, 350], visit.take),
  materials: ['Double batt', 'Acrylic mastic'],
  depth: 100,
  faces: 'Both',
  farFacePhoto: visit.photo('again'),
});

function piped(visit: Visit, service: string, sizes: number[]) {
  const size = nth(sizes, visit.take);
  const pipe = carrying(visit, service, size, { insulation: 'None' });
  return { ...pipe, shape: 'Round', diameter: size + 20, faces: 'One' };
}

function door({ room, dice, take, photo }: Visit): Values {
  const gap = () => dice.pick([2.5, 3, 3.5, 4]);
  const gaps = {
    topGap: gap(),
    hingeGap: gap(),
    closingGap: gap(),
    thresholdGap: dice.whole(3, 8),
  };
  const glazed = take % 2 === 1;
  return {
    ...PARTITION,
    ...(room.use === 'riser'
      ? { rating: 'FD60S', use: 'Cupboard', locked: true }
      : {
          rating: 'FD30S',
          use: room.use === 'flat' ? 'Flat entrance' : 'Communal',
          selfCloses: true,
        }),
    reached: true,
    certified: true,
    glazed,
    leaves: [{ id: dice.id(), values: gaps }],
    ...passing('leaf', 'frame', 'seals', 'hinges', 'hardware', 'signs'),
    ...(glazed && passing('glazing')),
    doorPhoto: photo('after'),
  };
}

/** Complete answers for each kind of item, but for its room, date and signature. */
export const ANSWERS: Record<Kind, (visit: Visit) => Values> = {
  bundle: (visit) => ({
    ...batt(visit),
    ...carrying(visit, 'Cable bundle', nth([45, 60, 70, 80], visit.take)),
    ...builtTo('FICTION-1'),
  }),
  tray: (visit) => ({
    ...batt(visit),
    ...carrying(visit, 'Cable tray', 300),
    basis: 'Engineering judgement',
    judgement: visit.judgement(),
  }),
  collar: (visit) => ({
    substrate: 'Concrete floor',
    rating: 'EI 120',
    ...installed(visit, 225, 'Floor'),
    ...piped(visit, 'PVC pipe', [110, 110, 82, 50]),
    ...builtTo('FICTION-2'),
    materials: ['Collar', 'Mortar'],
    depth: 150,
  }),
  copper: (visit) => ({
    substrate: 'Blockwork',
    rating: 'E 120',
    ...installed(visit, 140),
    ...piped(visit, 'Copper pipe', [22, 28, 35, 54]),
    ...builtTo('FICTION-3'),
    materials: ['Acrylic mastic'],
    depth: 25,
  }),
  joint: (visit) => ({
    substrate: 'Blockwork',
    rating: 'EI 90',
    ...installed(visit, 140),
    ...builtTo('FICTION-4'),
    jointPosition: 'Wall head',
    adjoining: 'Concrete floor',
    gap: nth([15, 18, 20, 25], visit.take),
    jointDepth: 15,
    length: visit.room.depth / 100,
    moves: false,
    materials: ['Acrylic mastic', 'Mineral wool'],
    faces: 'One',
  }),
  barrier: (visit) => ({
    substrate: 'Brickwork',
    rating: 'E30/I15',
    ...installed(visit, 102),
    ...builtTo('FICTION-5'),
    barrierPosition: 'Façade',
    barrierKind: 'Closed',
    cavity: nth([100, 125, 150, 175], visit.take),
    length: visit.room.width / 100,
    compression: 10,
    bracketSpacing: 300,
    jointsTight: true,
  }),
  door,
  damper: ({ photo }) => ({
    ...PARTITION,
    damperKind: 'Spring',
    reached: true,
    ...passing('condition', 'supports', 'surroundingSeal'),
    closedFully: true,
    reset: true,
    foundPhoto: photo('before'),
    closedPhoto: photo('after'),
    reopenedPhoto: photo('again'),
  }),
};
