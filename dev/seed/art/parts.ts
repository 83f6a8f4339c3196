import { diceFrom, nth, times, type Dice } from '../dice';
import { BOLD, box, dot, line, moved, pen, ROUNDED, shape, words, type Shapes } from './svg';

/** Widening strokes, which cost far less to draw than a blur. */
const shadowOf = (path: string, width: number) =>
  times(7, (step) => line(path, '#0000000d', width * 0.7 + step * 11, ROUNDED));

/** An outline cut or spread by hand: an oval, or with a low `roundness` nearly a rectangle. */
export function ragged({ between }: Dice, across: number, down: number, roundness = 1): string {
  const reach = (share: number, most: number) =>
    (Math.sign(share) * Math.abs(share) ** roundness * most + between(-3, 3)).toFixed(1);
  const corners = times(56, (step) => {
    const angle = ((step + 0.5) * Math.PI) / 28;
    return `${reach(Math.cos(angle), across)} ${reach(Math.sin(angle), down)}`;
  });
  return `M${corners.join('L')}Z`;
}

export const hole = (outline: string): Shapes => [
  shape(outline, '#57524a', pen('#e6e1d5', 7)),
  moved('translate(-9 -9) scale(.88)', shape(outline, '#0e0d0c', pen('#0007', 16))),
];

/** Sealant or coated board, standing a little proud of the wall. */
export const coating = (outline: string, colour: string): Shapes => [
  moved('translate(3 5)', shape(outline, '#0004', pen('#0002', 7))),
  shape(outline, colour, pen('#fff5', 2)),
  shape(outline, 'url(#brushed)'),
];

export function crack({ whole }: Dice, x: number, y: number, steps: number): Shapes {
  const path = `M${x} ${y}${times(steps, () => `l${whole(8, 22)} ${whole(-8, 8)}`).join('')}`;
  return [line(path, '#0003', 13, ROUNDED), line(path, '#17130f', 6)];
}

export const foam = ({ whole }: Dice): Shapes =>
  times(70, () => {
    const [x, y, size] = [whole(-170, 170), whole(-100, -10), whole(16, 34)];
    return [
      dot(x + 3, y + 5, size, '#6b4a1255'),
      dot(x, y, size, `hsl(44,68%,${whole(64, 72)}%)`),
      dot(x - size / 4, y - size / 3, size / 2, '#fff3'),
    ];
  });

export const screw = (x: number, y: number): Shapes => [
  dot(x + 1, y + 2, 9, '#0006'),
  dot(x, y, 8, '#d5d8da'),
  line(`M${x - 4} ${y}h8M${x} ${y - 4}v8`, '#333', 2),
];

export const cable = (path: string, colour: string, width: number): Shapes => [
  line(path, colour, width, ROUNDED),
  line(path, '#0007', width + 2, ROUNDED),
  moved('translate(-1 -2)', line(path, colour, width * 0.66, ROUNDED)),
  moved('translate(-3 -3)', line(path, '#fff5', width * 0.18, ROUNDED)),
];

const SHEATHS = [
  ['#8c9094', '#e8e6df', '#6d7175'],
  ['#6f4a9e', '#7d59ad', '#2f62ad'],
  ['#c22f26', '#e8e6df', '#b02a22'],
  ['#232426', '#35373a', '#d9772a'],
];

export function bundle(take: number): Shapes {
  const { whole, pick } = diceFrom('bundle', take);
  const way = take % 2 ? 1 : -1;
  const run = (x: number, y: number, sag: number) =>
    `M${x} ${y}C${x + way * 40} ${y + 170} ${way * 260} ${y + sag} ${way * 800} ${y * 2 + sag}`;
  const strands = times(9 + take * 3, () =>
    cable(
      run(whole(-42, 42), whole(-34, 26), whole(260, 330)),
      pick(nth(SHEATHS, take)),
      whole(15, 21),
    ),
  );
  return [shadowOf(run(14, 30, 380), 80), strands];
}

export function tray(take: number): Shapes {
  const { whole, pick } = diceFrom('tray', take);
  const slots = times(12, (row) =>
    times(9, (column) => {
      const spread = 1 + row * 0.075;
      return box((column - 4) * 31 * spread - 4, 62 + row * 46, 8 * spread, 26, '#23262a', {
        rx: 4,
      });
    }),
  );
  const cables = times(6 + take, (index) => {
    const x = index * 21 - 120;
    return cable(
      `M${x} 26Q${x * 1.4 + whole(-22, 22)} 300 ${x * 2} 660`,
      pick(nth(SHEATHS, take + 3)),
      22,
    );
  });
  return moved(
    `skewX(${take % 2 ? 24 : -20})`,
    shadowOf('M110 90L270 660', 150),
    shape('M-150 40h300L300 660h-600Z', '#a9b0b5'),
    shape('M-150 40h300L300 660h-600Z', 'url(#grit)'),
    slots,
    shape('M-150 40v-44L-330 590l30 70Z', '#7d858b', pen('#dfe3e6', 3)),
    shape('M150 40v-44L330 590l-30 70Z', '#c6ccd0', pen('#eef1f3', 3)),
    cables,
  );
}

/** A length of something round, running down the picture and widening as it nears the camera. */
export function barrel(radius: number, from: number, to: number, colour: string): Shapes {
  const [far, near] = [radius * (1 + from / 3000), radius * (1 + to / 3000)];
  const outline = `M${-far} ${from}A${far} ${far * 0.6} 0 0 1 ${far} ${from}L${near} ${to}A${near} ${near * 0.6} 0 0 0 ${-near} ${to}Z`;
  return [shape(outline, colour, pen('#0005', 2)), shape(outline, 'url(#round)')];
}

export const pipeShadow = (radius: number) => shadowOf('M10 30L260 760', radius * 2);

export const pipe = (radius: number, colour: string, from = 0): Shapes => [
  barrel(radius, from, 900, colour),
  barrel(radius * 1.12, 270, 290 + radius, colour),
];

export function sticker(x: number, y: number): Shapes {
  const { pick, whole } = diceFrom(x, y);
  const code = times(100, (cell) =>
    box(10 + (cell % 10) * 5, 40 + Math.floor(cell / 10) * 5, 5, 5, pick(['#222', 'none'])),
  );
  return moved(
    `translate(${x} ${y}) rotate(${whole(-5, 5)})`,
    box(2, 3, 160, 100, '#0004', { rx: 6 }),
    box(0, 0, 160, 100, '#fbfaf6', { rx: 6 }),
    box(0, 0, 160, 32, '#c2301f', { rx: 6 }),
    words(80, 24, 21, 'FIRE SEAL', { fill: '#fff', ...BOLD }),
    words(110, 52, 12, 'Do not disturb'),
    line('M70 72h80M70 90h80', '#888', 1),
    line('M74 69q5-14 9-2t9-3 10 0 12-2 14 1M74 87q6-12 10-2t12-3 16 1', '#1d3a8a', 2),
    code,
  );
}
