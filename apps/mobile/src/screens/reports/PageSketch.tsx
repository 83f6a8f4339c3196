import Svg, { G, Path, Rect } from 'react-native-svg';

import { onPaper, paper } from '../../components/plans/paper';
import type { KindName } from './kinds';

const PAGE = { width: 72, height: 96 };

type Stroke = readonly [colour: keyof typeof onPaper, width: number, path: string];

const across = (left: number, width: number, ...heights: number[]) =>
  heights.map((y) => `M${left} ${y}h${width}`).join('');

const HEADING: Stroke[] = [
  ['text', 3, 'M8 11h22'],
  ['accent', 1, 'M8 17h56'],
];
const LABEL_TOPS = [10, 38, 66];
const labels = (left: number, width: number, down: number) =>
  [7, 39].map((x) => across(x + left, width, ...LABEL_TOPS.map((y) => y + down))).join('');

const SKETCHES: Record<KindName, readonly Stroke[]> = {
  sheets: [
    ...HEADING,
    ['good', 4, 'M52 11h12'],
    ['divider', 2, across(8, 26, 25, 31, 37, 43, 49, 55, 61) + across(8, 56, 74, 80, 86)],
    ['outline', 18, 'M39 33h25'],
    ['divider', 18, 'M39 55h25'],
  ],
  plan: [
    ...HEADING,
    ['outline', 1, 'M8 24h56v64h-56zM8 48h56M8 62h56M27 24v24M46 24v24M36 62v26'],
    ['good', 6, 'M14 48h6M50 48h6M20 62h6M24 34h6'],
    ['bad', 6, 'M44 62h6'],
  ],
  audit: [
    ...HEADING,
    ['good', 10, 'M8 29h36'],
    ['bad', 10, 'M46 29h8'],
    ['outline', 10, 'M56 29h8'],
    ['divider', 2, across(8, 40, 44, 51, 58, 65, 72, 79, 86)],
    ['good', 2, across(54, 10, 44, 51, 58, 65, 72, 79, 86)],
  ],
  issues: [
    ...HEADING,
    ['outline', 16, across(8, 16, 32, 55, 78)],
    ['divider', 2, across(28, 36, 33, 39, 56, 62, 79, 85)],
    ['bad', 3, across(28, 14, 26, 49)],
    ['good', 3, 'M28 72h14'],
  ],
  register: [
    [
      'divider',
      1,
      `${across(8, 56, 24, 32, 40, 48, 56, 64, 72, 80, 88)}M22 16v72M36 16v72M50 16v72`,
    ],
    ['accent', 8, 'M8 12h56'],
    ['outline', 2, across(9, 10, 20, 28, 36, 44, 52, 60, 68, 76, 84)],
  ],
  labels: [
    ['text', 4, labels(0, 26, 0)],
    ['text', 4, labels(0, 4, 7) + labels(8, 4, 7) + labels(4, 4, 11) + labels(0, 4, 15)],
    ['divider', 2, labels(15, 11, 6) + labels(15, 11, 11) + labels(15, 11, 16)],
  ],
  pack: [
    ...HEADING,
    ['accent', 8, across(8, 10, 29, 43, 57, 71, 85)],
    ['divider', 3, across(23, 41, 29, 43, 57, 71, 85)],
  ],
};

/** How a report's page is laid out, in miniature. */
export function PageSketch({ kind }: Readonly<{ kind: KindName }>) {
  return (
    <Svg aria-hidden {...PAGE}>
      <Rect {...PAGE} rx={4} fill={paper} />
      <G fill="none">
        {SKETCHES[kind].map(([colour, width, path]) => (
          <Path key={path} d={path} stroke={onPaper[colour]} strokeWidth={width} />
        ))}
      </G>
    </Svg>
  );
}
