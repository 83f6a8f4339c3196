import type { Role } from '@emberseal/domain/access/model';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  type Collection,
} from '@emberseal/domain/commands/collections';
import type { Site } from '@emberseal/domain/sites/model';
import type { Cursor } from '@emberseal/domain/sync/wire';

import type { Overlay } from './Overlay';
import { NO_CONTENTS } from './pages';
import { addTo, type Tallies } from './projections';
import type { Cover } from './ScopeCopy';

/** A collection in which the server has rows that this device lacks. */
export interface Gap {
  collection: Collection;
  cursor: Cursor;
  latest: number;
}

export interface SiteSummary {
  site: Site;
  tallies: Readonly<Partial<Tallies>>;
  /** Empty once everything is downloaded. */
  gaps: readonly Gap[];
  /** Its unsent work is still being replayed, so it has no tallies yet. */
  opening?: boolean;
}

export function gapsIn(cover: Cover, role: Role): Gap[] {
  const gaps: Gap[] = [];
  for (const collection of COLLECTION_NAMES) {
    const latest = cover.latest[collection] ?? 0;
    const { cursor } = cover.tables[collection] ?? NO_CONTENTS;
    const behind = cursor.seq < latest || cursor.id !== null;
    if (behind && COLLECTIONS[collection].readers.includes(role)) {
      gaps.push({ collection, cursor, latest });
    }
  }
  return gaps;
}

export function summarise(cover: Cover, overlay: Overlay | undefined, role: Role) {
  const site = (overlay?.rows.get('sites')?.get(overlay.scope) as Site | undefined) ?? cover.site;
  if (!site) return null;
  const tallies = { ...overlay?.tallies };
  for (const contents of Object.values(cover.tables)) {
    for (const [key, count] of Object.entries(contents.tallies)) addTo(tallies, key, count);
  }
  return { site, tallies, gaps: gapsIn(cover, role) } satisfies SiteSummary;
}
