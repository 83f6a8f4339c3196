import { LIMITS } from '../limits';

const LEVELS: [RegExp, string][] = [
  [/\b(?:level|lvl|floor|l) ?0*(\d{1,3})\b/i, 'Level $1'],
  [/\b(\d{1,3})(?:st|nd|rd|th) floor\b/i, 'Level $1'],
  [/\blower ground\b/i, 'Lower ground'],
  [/\b(?:ground|gf)\b/i, 'Ground'],
  [/\bbasement\b/i, 'Basement'],
  [/\bmezzanine\b/i, 'Mezzanine'],
  [/\broof\b/i, 'Roof'],
  [/\bfirst\b/i, 'Level 1'],
  [/\bsecond\b/i, 'Level 2'],
  [/\bthird\b/i, 'Level 3'],
];

/** A name and level to start from, read from a drawing's file name. */
export function detailsFromFileName(fileName: string): { name: string; level: string } {
  const name = fileName
    .replace(/\.\w{3,4}$/, '')
    .replace(/[_\s]+|-(?=[a-z])/g, ' ')
    .trim()
    .slice(0, LIMITS.nameCharacters);
  const levels = LEVELS.map(([pattern, level]) => pattern.exec(name)?.[0].replace(pattern, level));
  return { name, level: levels.find(Boolean) ?? '' };
}
