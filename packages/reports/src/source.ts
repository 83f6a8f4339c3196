import type { Collection, Rows } from '@emberseal/domain/commands/collections';
import type { Template } from '@emberseal/domain/forms/model';
import type { Issue } from '@emberseal/domain/issues/model';
import type { Item } from '@emberseal/domain/items/model';
import type { Hasher, Readable } from '@emberseal/domain/media/contentHash';
import type { FileRef } from '@emberseal/domain/media/model';
import type { Organisation } from '@emberseal/domain/organisation/model';
import type { Plan } from '@emberseal/domain/plans/model';
import type { Building, Site } from '@emberseal/domain/sites/model';
import type { TestedSystem } from '@emberseal/domain/systems/model';
import type { Workflow } from '@emberseal/domain/workflows/model';

import type { Pace } from './paced';

/** The rows whose ids pass a test, or all of them. */
export type Read = <C extends Collection>(
  collection: C,
  wanted?: (id: string) => boolean,
) => Promise<Rows[C][]>;

/** The small rows of a site. Records and events are bulky, and are read a batch at a time. */
export interface SiteRows {
  organisation: Organisation;
  site: Site;
  /** Every site that the author reaches. */
  sites: readonly Site[];
  buildings: readonly Building[];
  plans: readonly Plan[];
  items: readonly Item[];
  issues: readonly Issue[];
  templates: ReadonlyMap<string, Template>;
  workflows: readonly Workflow[];
  systems: readonly TestedSystem[];
  /** No row changes while `work` runs, so that an item agrees with its records and events. */
  atOnce<T>(siteId: string, work: (read: Read) => Promise<T>): Promise<T>;
}

type Fonts = Record<'regular' | 'bold', Uint8Array>;

export interface RowSource extends SiteRows {
  progress: Pace;
}

/** All that a report is made from. The app supplies it, so the writers know no platform. */
export interface Source extends RowSource {
  author: string;
  now: number;
  appUrl: string;
  sync: { unsentChanges: number; filesToCome: number; behind: boolean };
  fonts(): Promise<Fonts>;
  /** Null where the file is not on the device and cannot be fetched. */
  open(scope: string, file: FileRef): Promise<Readable | null>;
  sha256: Hasher;
}

export function among(ids: Iterable<string | null>) {
  const wanted = new Set(ids);
  return (id: string) => wanted.has(id);
}
