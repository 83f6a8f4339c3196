const MOST_KEPT = 2_000;
const GUESSES = 256;

/** Gives one copy of each text that a column repeats. Keeping them all costs more than parsing. */
export class Repeats {
  private readonly kept = new Map<string, string>();
  private readonly guesses = new Array<string>(GUESSES).fill('');

  copyOf(text: string): string {
    if (text === '' || this.kept.size > MOST_KEPT) return text;
    // Length and last character tell most values apart, far more cheaply than a Map's hash.
    const slot = (text.length * 37 + text.charCodeAt(text.length - 1)) % GUESSES;
    const guess = this.guesses[slot];
    if (guess === text) return guess;
    const copy = this.kept.get(text);
    if (copy === undefined) this.kept.set(text, text);
    return (this.guesses[slot] = copy ?? text);
  }
}
