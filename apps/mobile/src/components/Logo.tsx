import Svg, { Circle, Rect } from 'react-native-svg';

import { ember, lightTheme } from '../theme/palette';

/** An ember held inside a ring. The mark is the same in both themes. */
export function Logo({ size = 32 }: Readonly<{ size?: number }>) {
  const { accent, onAccent } = lightTheme.colours;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={accent} />
      <Circle cx={32} cy={32} r={18} fill="none" stroke={onAccent} strokeWidth={6} />
      <Circle cx={32} cy={32} r={9} fill={ember} />
    </Svg>
  );
}
