import type { Collection } from '@emberseal/domain/commands/collections';
import { sumOf } from '@emberseal/domain/lists/sumOf';
import type { StoredRow } from '@emberseal/domain/sync/wire';

const FIRST_ROWS = 250;
// The SDK reads a whole reply in one piece, and no tap is heard meanwhile.
const LONGEST_STALL_MS = 60;
const MOST_ROWS = 1500;
const MOST_CHARACTERS = 4_000_000;
/** History comes last, while people are at work, and its rows vary most in size. */
const MOST_EVENTS = 400;
const STEP = 4;

/**
 * How many rows to ask for. Pages grow while they arrive, so that a large site takes few round
 * trips, and shrink when they do not, so that large rows on a weak signal still get through. On a
 * slow device they stay small.
 */
export class PageSizes {
  private readonly sizes = new Map<Collection, number>();

  of(collection: Collection): number {
    const size = this.sizes.get(collection) ?? FIRST_ROWS;
    return Math.min(size, collection === 'events' ? MOST_EVENTS : MOST_ROWS);
  }

  filled(collection: Collection, rows: readonly StoredRow[], stallMs: number): void {
    const characters = sumOf(rows, ({ json }) => json?.length ?? 0);
    const carried = rows.length * Math.min(STEP, MOST_CHARACTERS / characters);
    const unnoticed = Math.max(FIRST_ROWS, (rows.length * LONGEST_STALL_MS) / stallMs);
    this.sizes.set(collection, Math.ceil(Math.min(carried, unnoticed)));
  }

  failed(collection: Collection, asked: number): void {
    this.sizes.set(collection, Math.ceil(asked / STEP));
  }
}
