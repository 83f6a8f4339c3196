import { Platform } from 'react-native';

export const USUAL_REM = 16;

/**
 * Makes text sizes follow the reader's setting, up to `mostTimes` larger. A phone does that by
 * itself, but a browser only for sizes in rem.
 */
export function scalable(
  { fontSize, lineHeight }: Readonly<{ fontSize: number; lineHeight?: number }>,
  mostTimes?: number,
): object {
  if (Platform.OS !== 'web') return { fontSize, lineHeight };
  function inRem(size: number) {
    const rem = `${size / USUAL_REM}rem`;
    return mostTimes ? `min(${rem}, ${size * mostTimes}px)` : rem;
  }
  return { fontSize: inRem(fontSize), lineHeight: lineHeight && inRem(lineHeight) };
}
