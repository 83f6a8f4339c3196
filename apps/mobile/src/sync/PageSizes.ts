import type { Collection } from '@emberseal/domain/commands/collections';
import { sumOf } from '@emberseal/domain/lists/sumOf';
import type { StoredRow } from '@emberseal/domain/sync/wire';

const FIRST_ROWS = 500;
// The SDK reads a whole reply in one piece, and no tap is heard meanwhile.
const MOST_ROWS = 1500;
const MOST_CHARACTERS = 4_000_000;
/** History comes last, while people are at work, and its rows vary most in size. */
const MOST_EVENTS = 400;
const STEP = 4;

/**
 * How many rows to ask for. Pages grow while they arrive, so that a large site takes few round
 * trips, and shrink when they do not, so that large rows on a weak signal still get through.
 */
export class PageSizes {
  private readonly sizes = new Map<Collection, number>();

  of(collection: Collection): number {
    const size = this.sizes.get(collection) ?? FIRST_ROWS;
    return Math.min(size, collection === 'events' ? MOST_EVENTS : MOST_ROWS);
  }

  filled(collection: Collection, rows: readonly StoredRow[]): void {
    const characters = sumOf(rows, ({ json }) => json?.length ?? 0);
    const growth = Math.min(STEP, MOST_CHARACTERS / characters);
    this.sizes.set(collection, Math.ceil(rows.length * growth));
  }

  failed(collection: Collection, asked: number): void {
    this.sizes.set(collection, Math.ceil(asked / STEP));
  }
}
