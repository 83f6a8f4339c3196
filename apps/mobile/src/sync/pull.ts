import { SHARED } from '@emberseal/domain/commands/collections';

import { isDue } from '../db/Outbox';
import type { Arrival } from '../db/ScopeCopy';
import type { Store } from '../db/Store';
import type { Gap } from '../db/summaries';
import type { PageSizes } from './PageSizes';
import { Unreachable, type Server } from './Server';
import { withLongestStall } from './withLongestStall';

const REQUESTS_AT_ONCE = 6;
/** After this many pages of one collection, the device looks again at what is most urgent. */
const PAGES_A_PULL = 16;
const SHORTFALLS_BELIEVED = 3;

interface Source {
  server: Server;
  orgId: string;
  pageSizes: PageSizes;
  /** How often a download has ended at each place that is short of its head. */
  shortfalls: Map<string, number>;
}

interface Need {
  scope: string;
  gap: Gap;
}

/** Forms first, then every site's name, then each site's work, and history last. */
function urgency({ scope, gap: { collection } }: Need): number {
  if (collection === 'events' || collection === 'activity') return 3;
  if (scope === SHARED) return 0;
  return collection === 'sites' ? 1 : 2;
}

export function needsOf(store: Store): Need[] {
  return store.scopes().flatMap((scope) => store.gaps(scope).map((gap) => ({ scope, gap })));
}

async function readPage(source: Source, { scope, gap }: Need): Promise<Arrival> {
  const { server, orgId, pageSizes, shortfalls } = source;
  const { collection, cursor: after, latest } = gap;
  const limit = pageSizes.of(collection);
  const reading = server.readRows({ orgId, scope, collection, after, limit });
  const [rows, stallMs] = await withLongestStall(reading).catch((error) => {
    pageSizes.failed(collection, limit);
    throw error;
  });
  const last = rows.at(-1) ?? after;
  const isFull = rows.length === limit;
  if (isFull) pageSizes.filled(collection, rows, stallMs);
  if (isFull || last.seq >= latest) {
    // A reply can end early with no error, so only the server's mark or an empty page ends a commit.
    const isWhole = rows.length === 0 || rows.at(-1)?.endsCommit;
    const cursor = { seq: last.seq, id: isWhole ? null : last.id };
    return { collection, rows, cursor };
  }

  // The SDK passes over an error part-way through a reply, so the last page must reach the head.
  const place = [scope, collection, latest, last.seq, last.id].join();
  const times = (shortfalls.get(place) ?? 0) + 1;
  shortfalls.set(place, times);
  if (times < SHORTFALLS_BELIEVED) throw new Unreachable();
  // Unless its newest rows were taken out of the database. Each check-in asks for them again.
  const seq = last.id === null ? last.seq : last.seq - 1;
  return { collection, rows, cursor: { seq, id: null }, latest: seq };
}

/** All are awaited even when one fails, so that a pull never overlaps the push that follows. */
async function allEnded(tasks: readonly Promise<unknown>[]): Promise<void> {
  const results = await Promise.allSettled(tasks);
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}

/** Each page is on its way while the one before it is being stored. */
async function pullPages(source: Source, store: Store, { scope, gap: first }: Need) {
  let gap = first;
  let arrival = await readPage(source, { scope, gap });
  for (let page = 1; page < PAGES_A_PULL && arrival.cursor.id !== null; page += 1) {
    if (store.outbox.get().some(isDue)) break;
    const next = { ...gap, cursor: arrival.cursor };
    const coming = readPage(source, { scope, gap: next });
    await allEnded([store.receive(scope, gap, arrival), coming]);
    [gap, arrival] = [next, await coming];
  }
  await store.receive(scope, gap, arrival);
}

/** Downloads the next few pages that the device lacks. */
export async function pullSome(source: Source, store: Store): Promise<void> {
  const needs = needsOf(store);
  const first = needs.reduce((lowest, need) => Math.min(lowest, urgency(need)), Infinity);
  const next = needs.filter((need) => urgency(need) === first).slice(0, REQUESTS_AT_ONCE);
  await allEnded(next.map((need) => pullPages(source, store, need)));
}
