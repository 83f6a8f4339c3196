const BEYOND_ASCII = /[\u0080-\uffff]/g;
const ACCENTS = /[\u0300-\u036f]/g;

/** Starts with the characters that are not a letter plus an accent, and remembers the rest. */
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

const plain = (character: string) =>
  (PLAIN[character] ??= character.normalize('NFKD').toLowerCase().replace(ACCENTS, ''));

/** Text without its case and accents. Fold each row once and keep the result. */
export function fold(text: string): string {
  return text.toLowerCase().replace(BEYOND_ASCII, plain);
}

/** The folded names, each in its row's place, or nothing if none of them has the word. */
export type NamesWith = (word: string) => readonly string[] | undefined;

/** On a phone's interpreter, one long text is folded and ruled out faster than many short ones. */
export function namesIn(names: readonly string[]): NamesWith {
  const together = fold(names.join('\0'));
  let apart: string[] | undefined;
  return (word) => {
    if (!together.includes(word)) return undefined;
    apart ??= together.split('\0');
    return apart.length === names.length ? apart : names.map(fold);
  };
}

const wordsOf = (query: string) => fold(query).split(/\s+/).filter(Boolean);

/** Tests folded text for every word of a query, in any order. An empty query matches all. */
export function matcher(query: string): (folded: string) => boolean {
  const words = wordsOf(query);
  return (folded) => words.every((word) => folded.includes(word));
}

interface Shortlist<Row> {
  rows: readonly Row[];
  /** Where each of them is in the whole list. */
  places: readonly number[];
}

// A bare loop, because on a phone's interpreter a call for each row costs more than the matching.
function narrowed<Row>(
  { rows, places }: Shortlist<Row>,
  word: string,
  texts: readonly string[],
  names: readonly string[] | undefined,
): Shortlist<Row> {
  const [keptRows, keptPlaces] = [rows.slice(), places.slice()];
  let kept = 0;
  for (let at = 0, end = places.length; at < end; at++) {
    const place = places[at] as number;
    if (!texts[place]?.includes(word) && !names?.[place]?.includes(word)) continue;
    if (kept < at) {
      keptPlaces[kept] = place;
      keptRows[kept] = rows[at] as Row;
    }
    kept++;
  }
  keptRows.length = keptPlaces.length = kept;
  return { rows: keptRows, places: keptPlaces };
}

/**
 * Searches a fixed list as someone types. Each further letter looks only at what still matched.
 * A word may be in a row's text or in its name, which saves making a copy of the two together.
 */
export function searcher<Row>(
  rows: readonly Row[],
  foldedTextOf: (row: Row, place: number) => string,
  namesWith?: NamesWith,
): (query: string) => readonly Row[] {
  let all: (Shortlist<Row> & { texts: readonly string[] }) | undefined;
  let last: { words: string[]; found: Shortlist<Row> } | undefined;
  return (query) => {
    const words = wordsOf(query);
    if (words.length === 0) return rows;
    all ??= { rows, places: [...rows.keys()], texts: rows.map(foldedTextOf) };
    const narrower = last?.words.every((word, place) => words[place]?.includes(word));
    const from = narrower ? last : undefined;
    let found = from?.found ?? all;
    for (const word of words.filter((each) => !from?.words.includes(each))) {
      found = narrowed(found, word, all.texts, namesWith?.(word));
    }
    last = { words, found };
    return found.rows;
  };
}
