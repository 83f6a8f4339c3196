import { dequal } from 'dequal';

import type { Item } from '../items/model';
import { statusOf, type Status } from '../items/status';
import type { ItemRecord, Move } from '../records/model';
import type { Happening } from './model';

/** What an item's events must add up to. */
export interface ItemFacts extends Pick<
  Item,
  'number' | 'labelCode' | 'buildingId' | 'level' | 'pin' | 'removed' | 'deleted'
> {
  recordId: string | null;
  status: Status;
}

/** What a record's events must add up to, besides its answers. */
export type RecordFacts = Pick<
  ItemRecord,
  'templateId' | 'workflowId' | 'stage' | 'status' | 'final' | 'follows' | 'deleted'
>;

/** An event holds only the facts that it changed, so a first event leaves these out. */
export const NO_ITEM: ItemFacts = {
  number: '',
  labelCode: null,
  buildingId: null,
  level: '',
  pin: null,
  removed: false,
  deleted: false,
  recordId: null,
  status: 'unverified',
};

export const NO_RECORD: RecordFacts = {
  templateId: '',
  workflowId: '',
  stage: '',
  status: 'draft',
  final: null,
  follows: null,
  deleted: false,
};

export function itemFacts(item: Item): ItemFacts {
  const { number, labelCode, buildingId, level, pin, removed, deleted } = item;
  const derived = { recordId: item.current?.recordId ?? null, status: statusOf(item) };
  return { number, labelCode, buildingId, level, pin, removed, deleted, ...derived };
}

export function recordFacts(record: RecordFacts): RecordFacts {
  const { templateId, workflowId, stage, status, final, follows, deleted } = record;
  return { templateId, workflowId, stage, status, final, follows, deleted };
}

/** Those of `facts` that are not the same in `other`. */
export function differing<Facts extends object>(facts: Facts, other: Facts): Partial<Facts> {
  const parts: Partial<Facts> = {};
  for (const key in facts) if (!dequal(facts[key], other[key])) parts[key] = facts[key];
  return parts;
}

export interface FactChange<Facts> {
  from?: Partial<Facts>;
  to: Partial<Facts>;
}

export function factChange<Facts extends object>(
  before: Facts | null,
  after: Facts,
  blank: Facts,
): FactChange<Facts> | undefined {
  if (!before) return { to: differing(after, blank) };
  const to = differing(after, before);
  return Object.keys(to).length ? { from: differing(before, after), to } : undefined;
}

export interface ItemEventDetail {
  item?: FactChange<ItemFacts>;
  record?: FactChange<RecordFacts>;
  /** The locked record whose answers a correction starts from. */
  copyOf?: string;
  /** The form on which answers were given, where the record had no field for them. */
  givenOn?: string;
  direction?: Move['direction'];
  self?: true;
  /** The `contentOf` what was approved. */
  content?: string;
  /** What an approval overlooked. */
  warnings?: string[];
  filesToCome?: number;
}

export const detailOf = (event: Happening): ItemEventDetail => event.detail ?? {};
