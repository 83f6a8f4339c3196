import { darkTheme, lightTheme, type Tone } from '../palette';

const tones: Tone[] = ['accent', 'good', 'waiting', 'bad', 'neutral'];

function luminance(hex: string): number {
  const channel = (start: number) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast(first: string, second: string): number {
  const levels = [luminance(first), luminance(second)];
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colours, tints }) => {
  const grounds = [colours.page, colours.surface, colours.field];
  const weakest = (colour: string, behind: string[]) =>
    Math.min(...behind.map((ground) => contrast(colour, ground)));

  it.each(['text', 'muted'] as const)('keeps %s legible on every ground and tint', (ink) => {
    const behind = [...grounds, ...Object.values(tints)];
    expect(weakest(colours[ink], behind)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(tones)('keeps %s legible on every ground and on its own tint', (tone) => {
    expect(weakest(colours[tone], [...grounds, tints[tone]])).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps the labels of filled buttons legible', () => {
    expect(weakest(colours.onAccent, [colours.accent, colours.bad])).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps the outlines of controls visible', () => {
    expect(weakest(colours.outline, grounds)).toBeGreaterThanOrEqual(3);
  });
});
