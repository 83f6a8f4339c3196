const NAMES = [
  [/is not in the library of tested systems\.$/, 'System not listed'],
  [/^This system was withdrawn/, 'System withdrawn'],
  [/^Substrate thickness of/, 'Substrate too thin'],
  [/is (over|under) the tested [\d,.]+\smm\.$/, 'Outside tested size'],
  [/are required\.$/, 'Rating too low'],
] as const;

/** One of `warningsFor`'s sentences in the few words that fit a badge. */
export function warningName(warning: string): string {
  return NAMES.find(([sentence]) => sentence.test(warning))?.[1] ?? 'Outside tested scope';
}
