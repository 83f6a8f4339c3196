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

/** On a phone's interpreter, one long text folds several times faster than many short ones. */
export function foldEach(texts: readonly string[]): string[] {
  const folded = fold(texts.join('\0')).split('\0');
  return folded.length === texts.length ? folded : texts.map(fold);
}

const wordsOf = (query: string) => fold(query).split(/\s+/).filter(Boolean);

/** Tests folded text for every word of a query, in any order. An empty query matches all. */
export function matcher(query: string): (folded: string) => boolean {
  const words = wordsOf(query);
  return (folded) => words.every((word) => folded.includes(word));
}

interface Shortlist<Row> {
  rows: readonly Row[];
  texts: readonly string[];
}

// A bare loop, because on a phone's interpreter a call for each row costs more than the matching.
function narrowed<Row>({ rows, texts }: Shortlist<Row>, word: string): Shortlist<Row> {
  const [keptRows, keptTexts] = [rows.slice(), texts.slice()];
  let kept = 0;
  for (let place = 0, end = texts.length; place < end; place++) {
    const text = texts[place] as string;
    if (!text.includes(word)) continue;
    if (kept < place) {
      keptTexts[kept] = text;
      keptRows[kept] = rows[place] as Row;
    }
    kept++;
  }
  keptRows.length = keptTexts.length = kept;
  return { rows: keptRows, texts: keptTexts };
}

/** Searches a fixed list as someone types. Each further letter looks only at what still matched. */
export function searcher<Row>(
  rows: readonly Row[],
  foldedTextOf: (row: Row, place: number) => string,
): (query: string) => readonly Row[] {
  let all: Shortlist<Row> | undefined;
  let last: { words: string[]; found: Shortlist<Row> } | undefined;
  return (query) => {
    const words = wordsOf(query);
    if (words.length === 0) return rows;
    all ??= { rows, texts: rows.map(foldedTextOf) };
    const narrower = last?.words.every((word, place) => words[place]?.includes(word));
    const from = narrower ? last : undefined;
    const untried = words.filter((word) => !from?.words.includes(word));
    last = { words, found: untried.reduce(narrowed, from?.found ?? all) };
    return last.found.rows;
  };
}
