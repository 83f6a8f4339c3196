/**
 * Numbers each different text. Chromium puts every text that a Map is asked about into one table of
 * strings. That takes longer than parsing the text did, and lengthens each pause to collect garbage.
 */
export class Codebook {
  private readonly texts: string[] = [];
  private readonly codesByHash = new Map<number, number>();

  /** How many other texts came before this one first did. With `adding` off, -1 if it has not. */
  codeOf(text: string, adding = true): number {
    let hash = 0;
    for (let at = 0; at < text.length; at++)
      hash = (Math.imul(hash, 131) + text.charCodeAt(at)) | 0;
    // Thirty bits need no boxing. Of two texts with one hash, the later takes the next that is free.
    for (let key = hash & 0x3fffffff; ; key += 65_537) {
      const code = this.codesByHash.get(key);
      if (code === undefined) return adding ? this.add(text, key) : -1;
      if (this.texts[code] === text) return code;
    }
  }

  has(text: string): boolean {
    return this.codeOf(text, false) >= 0;
  }

  private add(text: string, key: number): number {
    this.codesByHash.set(key, this.texts.length);
    return this.texts.push(text) - 1;
  }
}
