import { dequal } from 'dequal';

import { dateText } from '../calendar/dates';
import type { Template } from '../forms/model';
import type { Item } from '../items/model';
import { changesFrom } from '../records/answering';
import { cellLabel } from '../records/cellText';
import type { ItemRecord } from '../records/model';
import { currentIn, replay, type ItemState, type RecordState } from './asAt';
import { differing, itemFacts, recordFacts, type ItemFacts } from './facts';
import { eventHash } from './hashing';
import type { ChainHead, HistoryEvent } from './model';

export interface Break {
  message: string;
  /** The place in the chain, from 1, where the fault lies in an event. */
  position?: number;
}

function linkBreak(event: HistoryEvent, position: number, previous: string): Break | null {
  const it = `Event ${position}, “${event.title}”,`;
  if (event.position > position) return { position, message: `Event ${position} is missing.` };
  if (eventHash(event) !== event.hash || event.position !== position) {
    const fault = event.previous === previous ? 'has been altered' : 'is out of order or altered';
    return { position, message: `${it} ${fault}.` };
  }
  if (event.previous === previous) return null;
  return { position, message: `${it} does not follow from the event before it.` };
}

/** Checks any subject's events, oldest first, against each other and the head on its row. */
export function chainBreak(events: readonly HistoryEvent[], head?: ChainHead): Break | null {
  let previous = '';
  for (const [index, event] of events.entries()) {
    const broken = linkBreak(event, index + 1, previous);
    if (broken) return broken;
    previous = event.hash;
  }
  const { length = 0, hash = '' } = head ?? {};
  const position = Math.min(length, events.length) + 1;
  if (length > events.length) return { position, message: `Event ${position} is missing.` };
  if (length < events.length) {
    return { position, message: `Event ${position} is not part of the history that was kept.` };
  }
  if (hash === previous) return null;
  return { position: length, message: `Event ${length} does not match the stored fingerprint.` };
}

const ITEM_PARTS: Record<keyof ItemFacts, string> = {
  number: 'number',
  labelCode: 'label',
  buildingId: 'building',
  level: 'level',
  pin: 'pin',
  removed: 'removal',
  deleted: 'deletion',
  recordId: 'current record',
  status: 'status',
};

const comparable = (record: RecordState) => {
  const { createdBy, createdAt, moved } = record;
  return { ...recordFacts(record), createdBy, createdAt, moved };
};

const RECORD_PARTS: Record<keyof ReturnType<typeof comparable>, string> = {
  templateId: 'form',
  workflowId: 'workflow',
  stage: 'stage',
  status: 'status',
  final: 'lock',
  follows: 'link to the earlier record',
  deleted: 'deletion',
  createdBy: 'author',
  createdAt: 'date',
  moved: 'last change of stage',
};

function firstDifference<Facts extends object>(a: Facts, b: Facts, names: Record<string, string>) {
  const [key] = Object.keys(differing(a, b));
  return key && names[key];
}

export interface Dossier {
  item: Item;
  records: readonly ItemRecord[];
  /** Oldest first. */
  events: readonly HistoryEvent[];
  templates: ReadonlyMap<string, Template>;
}

function recordFault(told: RecordState, { records, templates }: Dossier): string | undefined {
  const it = `the record of ${dateText(told.createdAt)}`;
  const record = records.find(({ id }) => id === told.id);
  if (!record) return `The events describe ${it}, which is missing.`;
  const part = firstDifference(comparable(record), comparable(told), RECORD_PARTS);
  if (part) return `The ${part} of ${it} is not what its events add up to.`;
  if (dequal(record.values, told.values)) return undefined;
  const [change] = changesFrom(told.values, record.values);
  const template = templates.get(told.templateId);
  const answer = change && template ? `“${cellLabel(template, change)}”` : 'An answer';
  return `${answer} on ${it} is not what its events add up to.`;
}

function itemFault(state: ItemState, { item }: Dossier): string | undefined {
  const told = currentIn(state);
  const digest = told && {
    stage: told.stage,
    state: told.final ?? told.status,
    by: told.createdBy,
  };
  const part =
    firstDifference<ItemFacts>(itemFacts(item), state, ITEM_PARTS) ||
    (!dequal(item.recordIds, [...state.records.keys()]) && 'list of records') ||
    (digest && !dequal(item.current, { ...item.current, ...digest }) && 'entry in lists');
  return part ? `The item’s ${part} is not what its events add up to.` : undefined;
}

/** Where the server's copy of an item stops agreeing with its history, or null if it never does. */
export function historyBreak(dossier: Dossier): Break | null {
  const broken = chainBreak(dossier.events, dossier.item.chain);
  if (broken) return broken;
  const state = replay(dossier.events);
  const faults = [...state.records.values()].map((told) => recordFault(told, dossier));
  const message = faults.find(Boolean) ?? itemFault(state, dossier);
  return message ? { message } : null;
}
