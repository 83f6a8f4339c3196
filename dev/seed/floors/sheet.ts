import sharp from 'sharp';

import type { Files } from '../art/Files';
import { BOLD, box, dot, line, moved, pen, shape, svgFile, words, type Shapes } from '../art/svg';
import { times } from '../dice';
import { tiledDrawing } from '../drawing';
import { doorway, FITTINGS, INK, spacesIn } from './fittings';
import {
  DOOR,
  HALF_CORRIDOR,
  LENGTH,
  PLACING,
  roomsOf,
  SHEET,
  within,
  type Floor,
  type Room,
} from './layout';

export type Titles = Readonly<{ site: string; building: string; revision: string }>;

const ESCAPE = '#e9f4ea';
const RISER = '#fdf1d8';
const GLASS = '#3d86c6';
const GREY = { fill: '#5d6770' };
const START = { 'text-anchor': 'start' };
const GRID_STEP = 600;

const compartmentLine = (path: string) => line(path, '#e5484d', 7, { 'stroke-dasharray': '38 18' });

const inRoom = ({ left, side }: Room, ...shapes: Shapes[]) =>
  moved(`translate(${left} ${side * HALF_CORRIDOR}) scale(1 ${side})`, shapes);

function gridLines(): Shapes {
  const axis = (path: string, x: number, y: number, name: string) => [
    line(path, '#aab4be', 2, { 'stroke-dasharray': '50 12 8 12' }),
    dot(x, y, 46, '#fff', pen('#5d6770', 3)),
    words(x, y + 16, 46, name, GREY),
  ];
  return [
    times(LENGTH / GRID_STEP + 1, (index) => [
      axis(`M${index * GRID_STEP} -1480V1340`, index * GRID_STEP, -1500, String(index + 1)),
      line(`M${index * GRID_STEP - 14} -1386l28-28`, INK, 4),
      index > 0 && words((index - 0.5) * GRID_STEP, -1414, 32, String(GRID_STEP * 10), GREY),
    ]),
    line(`M0 -1400H${LENGTH}`, INK, 2),
    [-960, -HALF_CORRIDOR, HALF_CORRIDOR, 960].map((y, index) =>
      axis(`M-260 ${y}H${LENGTH + 200}`, -280, y, 'ABCD'.charAt(index)),
    ),
  ];
}

function walls(room: Room): Shapes {
  const { use, width, depth } = room;
  const fill = use === 'riser' ? RISER : use === 'core' ? ESCAPE : '#fff';
  return inRoom(
    room,
    box(0, 0, width, depth, fill),
    FITTINGS[use](room),
    box(0, 0, width, depth, 'none', pen(INK, 22)),
  );
}

function openings(room: Room): Shapes {
  const { use, width, depth } = room;
  const count = Math.max(1, Math.floor(width / 400));
  const windows = times(count, (index) => {
    const x = ((index + 0.5) * width) / count - (use === 'core' ? 230 : 90);
    return [
      box(x, depth - 13, 180, 36, '#fff', pen(INK, 3)),
      line(`M${x} ${depth + 5}h180`, GLASS, 6),
    ];
  });
  return inRoom(
    room,
    use === 'riser'
      ? compartmentLine(`M0 ${depth}H${width}`)
      : [line(`M-11 ${depth + 5}H${width + 11}`, INK, 36), windows],
    compartmentLine(`M0 ${depth}V0H${use === 'core' ? width - 280 : width}`),
    doorway(DOOR.from, 0),
  );
}

function names(room: Room): Shapes {
  const { name, use, width, depth } = room;
  const write = (
    text: string,
    along: number,
    inward: number,
    size: number,
    look = {},
    down = 0,
  ) => {
    const { x, y } = within(room, along, inward);
    return words(x, y + size / 3 + down, size, text, look);
  };
  if (use === 'riser') return write(name, 205, 70, 30, BOLD);
  const inward = use === 'flat' ? 115 : 305;
  return [
    write(name, width / 2, inward, 44, BOLD, -16),
    write(`${((width * depth) / 10_000).toFixed(1)} m²`, width / 2, inward, 28, GREY, 28),
    spacesIn(room).map((space) => write(...space, 30, GREY)),
  ];
}

function corridorDoors(x: number): Shapes {
  const leaf = moved('rotate(-90)', doorway(-85, 0, 85));
  return moved(
    `translate(${x} 0)`,
    line(`M0 ${-HALF_CORRIDOR}V${HALF_CORRIDOR}`, INK, 22),
    leaf,
    moved('scale(1 -1)', leaf),
  );
}

const endWindow = (x: number): Shapes => [
  box(x - 11, -HALF_CORRIDOR, 22, 2 * HALF_CORRIDOR, '#fff', pen(INK, 3)),
  line(`M${x} ${-HALF_CORRIDOR}V${HALF_CORRIDOR}`, GLASS, 6),
];

function titleBlock({ site, building, revision }: Titles, floor: Floor): Shapes {
  const cell = (x: number, heading: string, text: string, note: string) => [
    line(`M${x} 0v200`, INK, 2),
    words(x + 24, 44, 20, heading, { ...START, ...GREY }),
    words(x + 24, 106, 36, text, { ...START, ...BOLD }),
    words(x + 24, 158, 23, note, START),
  ];
  const key = ['Compartment wall', 'Protected escape route', 'Service riser'];
  return moved(
    'translate(40 1808)',
    line(`M0 0H${SHEET.width - 80}`, INK, 4),
    line('M30 50h94', INK, 16),
    compartmentLine('M30 50h94'),
    [ESCAPE, RISER].map((fill, row) => box(30, 86 + row * 50, 94, 30, fill, pen(INK, 1))),
    key.map((text, row) => words(146, 58 + row * 51, 24, text, START)),
    times(5, (metre) =>
      box(
        480 + metre * 100 * PLACING.scale,
        96,
        100 * PLACING.scale,
        14,
        metre % 2 ? '#fff' : INK,
        pen(INK, 2),
      ),
    ),
    words(480, 142, 22, '0'),
    words(480 + 500 * PLACING.scale, 142, 22, '5 m'),
    dot(900, 116, 48, 'none', pen(INK, 2)),
    shape('M900 70l22 82-22-20-22 20Z', INK),
    words(900, 54, 28, 'N', BOLD),
    cell(1020, 'PROJECT', site, building),
    cell(1660, 'DRAWING', floor.name, 'Fire compartmentation plan'),
    cell(2160, 'STATUS', 'Fictional sample', 'Not for construction'),
    cell(2620, 'REVISION', revision, 'Sizes in mm'),
  );
}

/** An architect's drawing of a floor, as SVG. */
export function sheetOf(floor: Floor, titles: Titles): Buffer {
  const rooms = roomsOf(floor);
  return svgFile(
    SHEET,
    box(0, 0, SHEET.width, SHEET.height, '#fff'),
    box(40, 40, SHEET.width - 80, SHEET.height - 80, 'none', pen(INK, 4)),
    moved(
      `translate(${PLACING.x} ${PLACING.y}) scale(${PLACING.scale})`,
      gridLines(),
      box(0, -HALF_CORRIDOR, LENGTH, 2 * HALF_CORRIDOR, ESCAPE),
      [walls, openings, names].map((layer) => rooms.map(layer)),
      corridorDoors(LENGTH / 2 - 120),
      [0, LENGTH].map(floor.level === 'Ground' ? corridorDoors : endWindow),
      [0.25, 0.75].map((share) => words(LENGTH * share, 12, 36, 'Corridor', GREY)),
    ),
    titleBlock(titles, floor),
  );
}

export type DrawnFloor = Awaited<ReturnType<typeof drawFloor>>;

export async function drawFloor(files: Files, floor: Floor, titles: Titles, width = SHEET.width) {
  const picture = await sharp(sheetOf(floor, titles))
    .resize(width)
    .removeAlpha()
    .png({ compressionLevel: 1 })
    .toBuffer();
  const fileName = `${titles.building}, ${floor.name}, revision ${titles.revision}.png`;
  return {
    ...floor,
    drawing: { fileName, ...(await tiledDrawing(picture, (jpeg) => files.keep(jpeg))) },
  };
}
