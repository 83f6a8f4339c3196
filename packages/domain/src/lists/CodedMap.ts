import { Codebook } from './Codebook';
import type { IdMap } from './IdMap';

/** In Chromium, 200,000 keys in Maps would make each pause to collect garbage four times as long. */
export class CodedMap<Value> implements IdMap<Value> {
  size = 0;
  private readonly ids = new Codebook();
  private readonly held: (Value | undefined)[] = [];

  get(id: string): Value | undefined {
    const code = this.ids.codeOf(id, false);
    return code < 0 ? undefined : this.held[code];
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  set(id: string, value: Value): this {
    const code = this.ids.codeOf(id);
    if (this.held[code] === undefined) this.size += 1;
    this.held[code] = value;
    return this;
  }

  delete(id: string): void {
    if (!this.has(id)) return;
    this.held[this.ids.codeOf(id)] = undefined;
    this.size -= 1;
  }

  values(): Value[] {
    return this.held.filter((value) => value !== undefined);
  }
}
