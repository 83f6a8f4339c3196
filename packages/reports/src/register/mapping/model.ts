import type { ListOptions } from '@emberseal/domain/forms/design/fieldProblems';
import type { Template, Values } from '@emberseal/domain/forms/model';
import type { Item } from '@emberseal/domain/items/model';
import type { Building } from '@emberseal/domain/sites/model';
import type { TestedSystem } from '@emberseal/domain/systems/model';

import type { Way } from '../notation';

/** The site and form that a register is going into. */
export interface Destination {
  siteId: string;
  template: Template;
  listOptions: ListOptions;
  systems: readonly TestedSystem[];
  buildings: readonly Building[];
  /** As the site's plans name them. */
  levels: readonly string[];
  items: readonly Item[];
}

/** Where the manager has overruled a suggestion or answered a question. */
export interface Choices {
  /** A target's id, by column name. */
  targets: ReadonlyMap<string, string>;
  /** What a value stands for, by `Term.key`. */
  terms: ReadonlyMap<string, string>;
  /** By column name. */
  ways: ReadonlyMap<string, Way>;
  /** For rows that name no building. */
  buildingId?: string;
  /** Imports a row despite values that cannot be read, and keeps those in its notes. */
  lenient: boolean;
}

export const NO_CHOICES: Choices = {
  targets: new Map(),
  terms: new Map(),
  ways: new Map(),
  lenient: false,
};

/** As a term's choice. No option or name is blank. */
export const LEAVE_BLANK = ' ';

/** What one value of a column comes to. */
export interface Reading {
  /** For an item's number, label, building, level or form. */
  text?: string;
  values?: Values;
  /** The value as written goes into the notes, because the answers do not say all of it. */
  keep?: boolean;
  warning?: string;
  /** Why its row cannot be imported. */
  fault?: string;
}
