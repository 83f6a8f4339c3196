import { spelling } from './Glossary';

const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');

const NAMED: [RegExp, string][] = [
  [/^(g|gf|gnd|grd|ground|l?0+)$/, 'Ground'],
  [/^(lg|lgf|lowerground)$/, 'Lower ground'],
  [/^(b|bsmt|basement)$/, 'Basement'],
  [/^(?:b|basement)0*(\d)$/, 'Basement $1'],
  [/^(mezz|mezzanine)$/, 'Mezzanine'],
  [/^(rf|roof)$/, 'Roof'],
  [/^[lf]?0*(\d{1,3})(?:st|nd|rd|th|f)?$/, 'Level $1'],
];

/** GF, G and L00 all give "Ground". Anything with more to it, such as "L1 void", gives nothing. */
export function standardLevel(written: string): string | undefined {
  const bare = written.toLowerCase().replace(/floor|level|storey|lvl|flr|\s|\.$/g, '');
  const text = ORDINALS.includes(bare) ? `${ORDINALS.indexOf(bare) + 1}` : bare;
  const match = NAMED.find(([pattern]) => pattern.test(text));
  return match && text.replace(...match);
}

export const levelKey = (written: string) => standardLevel(written) ?? spelling(written);
