import { box, dot, line, moved, oval, pen, type Shapes } from '../art/svg';
import { times } from '../dice';
import { DOOR, type Room, type Use } from './layout';

export const INK = '#23282e';
const FAINT = '#7d8791';
const THIN = pen(FAINT, 2.5);

const piece = (x: number, y: number, width: number, depth: number, rx = 4) =>
  box(x, y, width, depth, '#fff', { rx, ...THIN });

const partition = (path: string) => line(path, INK, 9);

/** A gap in a wall that runs along the x axis, with its leaf and swing. */
export function doorway(x: number, y: number, width = DOOR.width): Shapes {
  return [
    box(x, y - 19, width, 38, '#fff'),
    line(`M${x} ${y}v${width}`, INK, 5),
    line(`M${x} ${y + width}a${width} ${width} 0 0 0 ${width} ${-width}`, FAINT, 2.5),
  ];
}

const toilet = (x: number, y: number) => [
  oval(x, y - 42, 19, 26, '#fff', THIN),
  piece(x - 24, y - 20, 48, 18),
];

const grid = (columns: number, rows: number, draw: (column: number, row: number) => Shapes) =>
  times(Math.floor(columns), (column) => times(Math.floor(rows), (row) => draw(column, row)));

/** What stands in each kind of room, drawn from its corner on the corridor. */
export const FITTINGS: Record<Use, (room: Room) => Shapes> = {
  flat: ({ width, depth }) => [
    partition(`M0 220H${width}M520 220V${depth}M660 0V220`),
    doorway(390, 220, 80),
    doorway(550, 220, 80),
    moved('translate(660 200) rotate(-90)', doorway(0, 0, 75)),
    piece(width - 92, 26, 72, 176, 26),
    moved('scale(1 -1)', toilet(750, -16)),
    piece(16, 230, 62, 290),
    grid(2, 2, (column, row) => dot(34 + column * 26, 275 + row * 28, 10, 'none', THIN)),
    piece(26, 420, 42, 60, 10),
    piece(60, depth - 125, 220, 85, 16),
    piece(120, depth - 215, 100, 52),
    dot(410, depth - 170, 55, '#fff', THIN),
    piece(width - 220, depth - 260, 200, 160),
    [245, 172].map((up) => piece(width - 68, depth - up, 38, 58, 10)),
    piece(width - 78, 235, 60, 160),
  ],
  core: ({ width, depth }) => [
    times(11, (tread) => line(`M14 ${depth - 150 - tread * 28}h286`, FAINT, 2.5)),
    piece(147, depth - 430, 20, 280),
    line(`M80 ${depth - 440}V${depth - 85}H235V${depth - 420}m-16 30l16-30 16 30`, INK, 3),
    line(`M310 ${depth - 430}V${depth}M310 ${depth - 270}h85m110 0H${width}`, INK, 20),
    piece(345, depth - 240, 220, 200),
    line(`M345 ${depth - 240}l220 200m0-200l-220 200`, '#c3c9cf', 2),
  ],
  riser: ({ depth }) => times(5, (index) => dot(48 + index * 46, depth - 45, 14, '#fff', THIN)),
  desks: ({ width, depth }) =>
    grid((width - 80) / 190, (depth - 400) / 140, (column, row) => [
      piece(80 + column * 190, 410 + row * 140, 130, 55),
      [95, 157].map((x) => piece(x + column * 190, 471 + row * 140, 38, 34, 10)),
    ]),
  consulting: ({ width, depth }) => [
    piece(width - 105, depth - 300, 72, 195, 14),
    piece(30, depth - 125, 170, 75),
    dot(115, depth - 165, 26, '#fff', THIN),
    piece(30, depth - 290, 46, 46, 10),
    piece(width - 75, 40, 56, 150),
    oval(width - 47, 90, 18, 24, '#fff', THIN),
  ],
  seats: ({ width, depth }) => [
    piece(width - 380, 110, 320, 70, 30),
    grid((width - 160) / 62, (depth - 440) / 150, (column, row) =>
      piece(90 + column * 62, 460 + row * 150, 50, 50, 10),
    ),
  ],
  toilets: ({ width, depth }) => [
    times(Math.floor(width / 100), (stall) => [
      toilet(55 + stall * 100, depth - 22),
      line(`M${stall * 100 + 70} ${depth - 180}h32v180`, FAINT, 4),
    ]),
    times(3, (basin) => oval(width - 42, 400 + basin * 70, 20, 25, '#fff', THIN)),
  ],
  plant: ({ width, depth }) => [
    times(Math.floor(width / 200), (unit) => [
      piece(45 + unit * 190, depth - 190, 140, 140),
      dot(115 + unit * 190, depth - 120, 50, 'none', THIN),
    ]),
    piece(width - 70, 60, 50, 170),
  ],
  store: ({ width, depth }) =>
    grid(2, (depth - 400) / 100, (column, row) =>
      piece(20 + column * (width - 90), 380 + row * 100, 50, 100, 0),
    ),
  court: ({ width, depth }) => [
    box(120, 400, width - 240, depth - 500, 'none', THIN),
    line(`M${width / 2} 400V${depth - 100}`, FAINT, 2.5),
    dot(width / 2, depth / 2 + 150, 110, 'none', THIN),
    line(
      `M120 ${depth / 2 - 50}a200 200 0 0 1 0 400M${width - 120} ${depth / 2 - 50}a200 200 0 0 0 0 400`,
      FAINT,
      2.5,
    ),
  ],
};

/** The names of the spaces within a room, and where each is written. */
export function spacesIn({ use, depth }: Room): [name: string, along: number, inward: number][] {
  if (use === 'core') return [['Lift', 455, depth - 140]];
  if (use !== 'flat') return [];
  return [
    ['Living / kitchen', 290, 470],
    ['Bedroom', 700, 470],
    ['Bath', 765, 112],
  ];
}
