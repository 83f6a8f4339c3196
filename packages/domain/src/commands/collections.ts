import { ROLES, type Role, type Team, type User } from '../access/model';
import type { Form, OptionList, Template } from '../forms/model';
import type { HistoryEvent } from '../history/model';
import type { ChecklistPage, Inspection, Result } from '../inspections/model';
import type { Defect, Issue } from '../issues/model';
import type { Item } from '../items/model';
import type { AwaitedFiles } from '../media/awaited';
import type { Conflict } from '../merge/model';
import type { Organisation } from '../organisation/model';
import type { Drawing, Plan } from '../plans/model';
import type { ItemRecord } from '../records/model';
import type { Building, Census, Site } from '../sites/model';
import type { TestedSystem } from '../systems/model';
import type { Workflow } from '../workflows/model';

/** A scope is a site's id, or this for the organisation's own documents. */
export const SHARED = 'shared';

export interface Rows {
  organisation: Organisation;
  workflows: Workflow;
  forms: Form;
  templates: Template;
  lists: OptionList;
  systems: TestedSystem;
  defects: Defect;
  teams: Team;
  users: User;
  activity: HistoryEvent;

  sites: Site;
  buildings: Building;
  plans: Plan;
  drawings: Drawing;
  census: Census;
  items: Item;
  records: ItemRecord;
  issues: Issue;
  inspections: Inspection;
  checklists: ChecklistPage;
  results: Result;
  conflicts: Conflict;
  awaited: AwaitedFiles;
  events: HistoryEvent;
  /** Which item holds each number or label code of a site. */
  codes: { id: string; itemId: string };
}

export type Collection = keyof Rows;
export type Row = Rows[Collection];

/** A row as a command names it. Its scope follows from the collection and the command's site. */
export type Named = readonly [collection: Collection, id: string];

export interface Address {
  scope: string;
  collection: Collection;
  id: string;
}

const EVERYONE: readonly Role[] = ROLES;
const STAFF: readonly Role[] = ['admin', 'manager', 'inspector'];

const shared = (readers = EVERYONE) => ({ shared: true, readers });
const onSite = (readers = EVERYONE) => ({ shared: false, readers });

/** Where each collection lives and who may download it, in the order that devices fetch them. */
export const COLLECTIONS: Record<Collection, { shared: boolean; readers: readonly Role[] }> = {
  organisation: shared(),
  workflows: shared(),
  forms: shared(),
  templates: shared(),
  lists: shared(),
  systems: shared(),
  defects: shared(),
  teams: shared(STAFF),
  users: shared(STAFF),
  sites: onSite(),
  buildings: onSite(),
  plans: onSite(),
  drawings: onSite(),
  census: onSite(),
  awaited: onSite(),
  items: onSite(),
  records: onSite(),
  issues: onSite(),
  inspections: onSite(),
  checklists: onSite(),
  results: onSite(),
  conflicts: onSite(),
  events: onSite(),
  activity: shared(['admin']),
  codes: onSite([]),
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as Collection[];

export function addressOf(commandScope: string, [collection, id]: Named): Address {
  return { scope: COLLECTIONS[collection].shared ? SHARED : commandScope, collection, id };
}

export const addressKey = ({ scope, collection, id }: Address) => `${scope}/${collection}/${id}`;
