import { nth, times, type Dice } from '../dice';
import type { Kind } from '../work/kinds';
import {
  barrel,
  bundle,
  cable,
  coating,
  crack,
  foam,
  hole,
  pipe,
  pipeShadow,
  ragged,
  screw,
  sticker,
  tray,
} from './parts';
import { blockwork, brickwork, concrete, everywhere, plasterboard, soffit } from './surfaces';
import { BOLD, box, dot, line, moved, oval, pen, shape, words, type Shapes } from './svg';

/** `again` is a batt's far face, or a damper that was open before, shut after, and is open again. */
export type Moment = 'before' | 'after' | 'again' | 'faulty';

export function momentsOf(kind: Kind): Moment[] {
  if (kind === 'door') return ['after', 'faulty'];
  const usual: Moment[] = ['before', 'after', 'faulty'];
  return ['bundle', 'tray', 'damper'].includes(kind) ? [...usual, 'again'] : usual;
}

const facing = (moment: Moment, shapes: Shapes) =>
  moment === 'again' ? moved('scale(-1 1)', shapes) : shapes;

/** Drawn about the origin. Each take is a different place, which is the same at every moment. */
type Scene = (dice: Dice, take: number, moment: Moment) => Shapes;

const batt: Scene = (dice, take, moment) => {
  const [across, down] = [190 + take * 12, 125 + take * 8];
  const wall = plasterboard(dice, take);
  const opening = ragged(dice, across, down, 0.12);
  if (moment === 'before')
    return [wall, hole(opening), box(across - 80, -down + 6, 34, down * 2 - 30, '#5d6368')];
  return [
    wall,
    coating(ragged(dice, across + 28, down + 28, 0.2), '#e4e2da'),
    coating(opening, '#f1efe8'),
    line(`M${-across} 8H${across}`, '#0001', 12),
    coating(ragged(dice, 84, 66), '#dddbd3'),
    sticker(across + 44, -down - 30),
  ];
};

const collar: Scene = (dice, take, moment) => {
  const radius = nth([92, 92, 74, 56], take);
  const colour = nth(['#7d8387', '#b4602f', '#2e3033', '#d9d8d2'], take);
  const lugs = [-10, -62, -118, -170, 150, 30].map((angle) =>
    moved(
      `scale(1 .72) rotate(${angle})`,
      box(radius, -18, 88, 36, '#c3c8cc', { rx: 12, ...pen('#0006', 2) }),
      screw(radius + 66, 0),
    ),
  );
  const fitted = [
    lugs,
    barrel(radius + 26, -8, 84, '#c9ced2'),
    barrel(radius + 27, 22, 54, '#c2301f'),
    oval(0, 84, radius + 29, (radius + 29) * 0.6, '#2b2b2d', pen('#b5babe', 7)),
  ];
  return [
    concrete(dice),
    moment === 'before'
      ? hole(ragged(dice, radius + 48, radius * 0.7 + 40))
      : coating(ragged(dice, radius + 105, radius * 0.7 + 80), '#bdb9ae'),
    pipeShadow(radius),
    moved(
      `rotate(${take * 7 - 9})`,
      moment === 'after' ? [fitted, pipe(radius, colour, 84)] : pipe(radius, colour),
    ),
    moment !== 'before' && sticker(-400, -190),
  ];
};

const copper: Scene = (dice, take, moment) => {
  const radius = 34 + take * 8;
  return [
    blockwork(dice, take),
    moment === 'before'
      ? hole(ragged(dice, radius + 58, radius + 54))
      : [
          coating(ragged(dice, radius + 78, radius + 72), nth(['#efede6', '#b5493a'], take)),
          dot(0, 0, radius + 34, 'none', pen('#00000014', 16)),
          sticker(190, -170),
        ],
    moment === 'faulty' && crack(dice, -radius - 56, -radius - 8, 11 + take),
    pipeShadow(radius),
    moved(`rotate(${nth([38, -52, 20, -35], take)})`, pipe(radius, '#c47442')),
  ];
};

const joint: Scene = (dice, take, moment) => [
  blockwork(dice, take),
  soffit(-50),
  moved(
    'translate(0 -30)',
    moment === 'before'
      ? shape(ragged(dice, 900, 20 + take * 3, 0.3), '#12110f', pen('#0005', 9))
      : [
          coating(ragged(dice, 900, 32 + take * 3, 0.3), nth(['#e9e7df', '#b5493a'], take)),
          sticker(200, 90),
        ],
    moment === 'faulty' && crack(dice, -170, 0, 23),
  ),
];

const barrier: Scene = (dice, take, moment) => {
  const slab = (x: number) => [
    box(x, 70, 396, 110, 'url(#shade)'),
    ['#b8a45c', 'url(#wool)'].map((fill) => box(x, -90, 396, 165, fill, { rx: 9 })),
    box(x, -92, 396, 58, '#cfd3d6'),
    box(x, -92, 396, 58, 'url(#brushed)'),
    words(x + 198, -54, 22, 'CAVITY BARRIER', { fill: '#b3261e', ...BOLD }),
  ];
  const brackets = times(5, (index) => [
    box(index * 270 - 556, -190, 32, 170, '#b9bfc4', pen('#0006', 2)),
    screw(index * 270 - 540, -165),
  ]);
  const slabs = moment === 'faulty' ? [-890, -490, 90, 490] : [-800, -400, 0, 400];
  return [
    brickwork(dice, take),
    line('M-900 -92H900', '#2b56c4aa', 3),
    brackets,
    moment !== 'before' && slabs.map(slab),
  ];
};

const door: Scene = ({ whole }, take, moment) => [
  everywhere(nth(['#dcd8cc', '#c9d6d2', '#e2dccf', '#cfd3dc'], take)),
  box(-900, 270, 1800, 32, '#f0eee8', pen('#0003', 2)),
  [nth(['#59616b', '#8b8272'], take), 'url(#grit)'].map((fill) => box(-900, 300, 1800, 400, fill)),
  box(-150, -302, 312, 604, '#0003'),
  box(-156, -308, 312, 610, '#f0eee8', pen('#0004', 2)),
  box(-133, -285, 266, 587, '#14110e'),
  box(
    -130,
    -282,
    moment === 'faulty' ? 248 : 260,
    580,
    nth(['#b98a52', '#3f6478', '#8a5a36', '#c7a572'], take),
  ),
  times(50, () =>
    line(`M${whole(-124, 112)} -280q${whole(-9, 9)} 290 0 576`, '#0000000f', whole(1, 4)),
  ),
  take % 2 === 1 && [
    box(20, -200, 62, 250, '#a9c0c6', pen('#4a3520', 8)),
    shape('M24 -120l54-60v50l-54 60Z', '#fff6'),
  ],
  box(-122, 226, 236, 64, '#c5c9cc', pen('#0004', 1)),
  box(-112, -272, 84, 24, '#b9bdc1', { rx: 3, ...pen('#0006', 2) }),
  line('M-60 -272L20 -282L-40 -296', '#74797e', 5),
  [-230, -130, 200].map((y) => box(-136, y, 8, 34, '#9da2a6')),
  dot(96, 84, 13, '#c9cdd0', pen('#0006', 2)),
  cable('M96 84h-48', '#dfe2e4', 9),
  dot(-36, -110, 33, '#1558b0', pen('#fff', 3)),
  ['Fire door', 'keep shut'].map((text, row) =>
    words(-36, row * 15 - 113, 12, text, { fill: '#fff', ...BOLD }),
  ),
  box(230, -20, 46, 46, '#c2301f', { rx: 4, ...pen('#0004', 2) }),
  box(239, -4, 28, 18, '#fff'),
  box(-370, -220, 140, 54, '#12813f', pen('#fff', 3)),
  words(-300, -185, 24, 'Fire exit', { fill: '#fff', ...BOLD }),
];

const damper: Scene = (dice, take, moment) => {
  const blades = { before: 1, after: 9, again: 1, faulty: 4 }[moment];
  return [
    plasterboard(dice, take + 1),
    coating(ragged(dice, 285, 225, 0.15), '#ecebe4'),
    box(-228, -168, 470, 354, '#0005'),
    ['#b4bbc0', 'url(#grit)'].map((fill) => box(-235, -178, 470, 352, fill, pen('#e8ebed', 3))),
    box(-190, -135, 380, 270, '#0f1113'),
    shape('M-190 135l80-70h240l60 70Z', '#596066'),
    shape('M-190 135l80-70v-160l-80-40Z', '#363b40'),
    shape('M190 135l-60-70v-160l60-40Z', '#474d52'),
    times(blades, (blade) =>
      ['#c3c9cd', 'url(#shade)'].map((fill) => box(-190, blade * 30 - 135, 380, 30, fill)),
    ),
    blades === 1 && [line('M0 -105v40', '#999', 4), box(-22, -72, 44, 16, '#c9a23c', { rx: 5 })],
    [-212, 0, 212].map((x) => [screw(x, -157), screw(x, 155)]),
    sticker(300, -120),
  ];
};

export const SCENES: Record<Kind, Scene> = {
  bundle: (dice, take, moment) => [
    batt(dice, take, moment),
    facing(moment, bundle(take)),
    moment === 'faulty' &&
      moved(
        'translate(120 -60)',
        hole(ragged(dice, 44, 38)),
        cable('M0 0C60 90 200 -40 600 -300', '#e3c22b', 14),
      ),
  ],
  tray: (dice, take, moment) => [
    batt(dice, take, moment),
    moment === 'faulty' && foam(dice),
    facing(moment, tray(take)),
  ],
  collar,
  copper,
  joint,
  barrier,
  door,
  damper,
};
