import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Arrow } from '@emberseal/domain/workflows/diagram';

import { useTheme } from '../../theme/useTheme';

const LANE = 12;
const BEND = 10;
const HEAD = 9;

type Props = Readonly<{
  arrows: readonly Arrow[];
  /** 1 for the right of the boxes, and -1 for the left. */
  side: 1 | -1;
  line: number;
  height: number;
  /** The stage whose ways out stand out. */
  selected: string | undefined;
}>;

const reach = ({ lane }: Arrow) => (Math.abs(lane) + 1) * LANE;

/** Out from the box's edge, along its lane, and back in. */
function route(arrow: Arrow, line: number): string {
  const [x, start, end] = [reach(arrow), arrow.start * line, arrow.end * line];
  const bend = Math.sign(end - start) * BEND;
  return `M4 ${start}H${x - BEND}Q${x} ${start} ${x} ${start + bend}V${end - bend}Q${x} ${end} ${x - BEND} ${end}H${HEAD}`;
}

export function Arrows({ arrows, side, line, height, selected }: Props) {
  const { colours } = useTheme();
  const standsOut = ({ transition }: Arrow) => transition.from === selected;
  const own = arrows
    .filter(({ lane }) => Math.sign(lane) === side)
    .sort((a, b) => Number(standsOut(a)) - Number(standsOut(b)));
  const width = Math.max(0, ...own.map(reach)) + 2;
  return (
    <Svg aria-hidden {...{ width, height }}>
      <G transform={`translate(${side < 0 ? width : 0} 0) scale(${side} 1)`}>
        {own.map((arrow) => {
          const colour = standsOut(arrow) ? colours.accent : colours.outline;
          return (
            <G key={arrow.start} fill={colour}>
              <Path d={route(arrow, line)} fill="none" stroke={colour} strokeWidth={2} />
              <Circle cx={4} cy={arrow.start * line} r={4} />
              <Path d={`M1 ${arrow.end * line}l${HEAD} -5v10z`} />
            </G>
          );
        })}
      </G>
    </Svg>
  );
}
