const BEYOND_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;

/** Characters that do not come apart into a letter and an accent, as a British keyboard types them. */
const PLAIN: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '×': 'x',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Text without its case and accents. Fold each row once and keep the result. */
export function fold(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(NOT_PLAIN, (character) => PLAIN[character] ?? character);
}

/** Tests folded text for every word of a query, in any order. An empty query matches all. */
export function matcher(query: string): (folded: string) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  // The longest word rules out the most rows.
  const [longest = '', ...others] = words.sort((a, b) => b.length - a.length);
  if (others.length === 0) return (folded) => folded.includes(longest);
  return (folded) => folded.includes(longest) && others.every((word) => folded.includes(word));
}

/** Searches a fixed list as someone types. Each further letter looks only at what still matched. */
export function searcher<Row>(
  rows: readonly Row[],
  foldedTextOf: (row: Row) => string,
): (query: string) => readonly Row[] {
  let last = { query: '', found: rows };
  return (typed) => {
    const query = fold(typed).trim();
    if (query === last.query) return last.found;
    const matches = matcher(query);
    const candidates = query.startsWith(last.query) ? last.found : rows;
    last = { query, found: candidates.filter((row) => matches(foldedTextOf(row))) };
    return last.found;
  };
}
