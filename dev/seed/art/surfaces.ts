import { diceFrom, nth, times, type Dice } from '../dice';
import { box, dot, line, oval, ROUNDED, tag, type Shapes } from './svg';

type Stop = [offset: number, colour: string, opacity: number];

export const gradientStops = (...stops: Stop[]) =>
  stops.map(([offset, colour, opacity]) =>
    tag('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity }),
  );

function texture(id: string, count: number, fleck: (dice: Dice, x: number, y: number) => string) {
  const dice = diceFrom(id);
  const flecks = times(count, () => fleck(dice, dice.whole(0, 190), dice.whole(0, 190)));
  return tag('pattern', { id, width: 190, height: 190, patternUnits: 'userSpaceOnUse' }, flecks);
}

/** The textures and shading that scenes name as `url(#…)`. */
export const MATERIALS = [
  texture('grit', 320, ({ between, pick }, x, y) =>
    dot(x, y, between(0.6, 2.4), pick(['#0003', '#0002', '#fff3'])),
  ),
  texture('wool', 260, ({ whole, pick }, x, y) =>
    line(`M${x} ${y}q8 ${whole(-6, 6)} 20 ${whole(-5, 5)}`, pick(['#3a2c0c55', '#fff5c055']), 1.4),
  ),
  texture('brushed', 150, ({ whole, pick }, x, y) =>
    line(
      `M${x} ${y}l${whole(8, 30)} ${whole(-7, 2)}`,
      pick(['#00000012', '#ffffff22']),
      3,
      ROUNDED,
    ),
  ),
  tag(
    'linearGradient',
    { id: 'round' },
    gradientStops(
      [0, '#000', 0.55],
      [0.2, '#000', 0],
      [0.33, '#fff', 0.55],
      [0.45, '#fff', 0.05],
      [0.7, '#000', 0.25],
      [1, '#000', 0.7],
    ),
  ),
  tag(
    'linearGradient',
    { id: 'shade', x2: 0, y2: 1 },
    gradientStops([0, '#000', 0.5], [1, '#000', 0]),
  ),
];

export const everywhere = (fill: string) => box(-900, -700, 1800, 1400, fill);

/** Dashed lines, because a pattern over a whole picture is slow to draw. */
const PITTED = ['#0003', '#fff3'].map((colour) => {
  const { whole } = diceFrom(colour);
  const rows = times(
    64,
    (row) => `M${whole(-760, -600)} ${row * 16 - 500}L620 ${row * 16 - whole(440, 560)}`,
  );
  const dashes = times(11, () => `${whole(2, 4)} ${whole(5, 34)}`);
  return line(rows.join(''), colour, 2.6, { 'stroke-dasharray': dashes.join(' ') });
});

export function plasterboard({ whole }: Dice, take: number): Shapes {
  const studs = [-whole(340, 420), whole(350, 430)];
  return [
    everywhere(nth(['#d8a9a3', '#cfcabd', '#dcb4ae', '#aebfc6'], take)),
    studs.map((x) => [
      [70, 52, 30].map((width) =>
        line(`M${x} -700q${whole(-14, 14)} 700 0 1400`, '#f3f0e888', width),
      ),
      times(8, (row) => [
        dot(x - 52, row * 150 - 560, 13, '#f3f0e8aa'),
        dot(x - 52, row * 150 - 560, 4, '#444'),
      ]),
    ]),
    line(`M-330 -${whole(185, 200)}h640M-${whole(262, 280)} -250v470`, '#3338', 1.5),
  ];
}

function masonry(length: number, height: number, colour: () => string): Shapes {
  const unit = (x: number, y: number) => [
    box(x, y, length - 14, height - 14, colour(), { rx: 3 }),
    line(`M${x} ${y + height - 13}h${length - 13}v${14 - height}`, '#0004', 4),
  ];
  const courses = times(Math.ceil(1200 / height), (row) =>
    times(Math.ceil(1500 / length) + 1, (column) =>
      unit((column - (row % 2) / 2) * length - 730, row * height - 600),
    ),
  );
  return [everywhere('#b3ada0'), courses, PITTED];
}

export const blockwork = ({ whole }: Dice, take: number) =>
  masonry(480, 240, () => `hsl(40,${4 + take * 2}%,${whole(52, 60)}%)`);

export const brickwork = ({ whole }: Dice, take: number) =>
  masonry(
    240,
    84,
    () => `hsl(${whole(10, 20) + (take % 2) * 20},${whole(34, 46)}%,${whole(38, 50)}%)`,
  );

export function concrete({ whole }: Dice): Shapes {
  return [
    everywhere(`hsl(45,4%,${whole(58, 68)}%)`),
    times(4, (board) => line(`M-900 ${board * 330 - whole(540, 580)}l1800 60`, '#0002', 5)),
    times(70, () => oval(whole(-600, 600), whole(-450, 450), whole(2, 7), whole(2, 4), '#0004')),
    PITTED,
  ];
}

/** The underside of a floor slab, from the top of the picture down to `y`. */
export const soffit = (y: number): Shapes => [
  ['#8d8c87', 'url(#grit)'].map((fill) => box(-900, -700, 1800, 700 + y, fill)),
  times(5, (board) => line(`M${board * 300 - 600} ${y}L${board * 620 - 1240} -700`, '#0003', 4)),
  box(-900, y, 1800, 150, 'url(#shade)', { opacity: 0.6 }),
];
