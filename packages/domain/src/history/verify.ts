import { dequal } from 'dequal';

import { dateText } from '../calendar/dates';
import type { Template } from '../forms/model';
import type { Item } from '../items/model';
import { readCell } from '../merge/cells';
import { changesFrom } from '../records/answering';
import { cellLabel } from '../records/cellText';
import type { ItemRecord } from '../records/model';
import { contentOf } from '../records/rules';
import { BEFORE_ANY_EVENT, currentIn, stateAfter, type ItemState, type RecordState } from './asAt';
import { chainBreak, eventName, type Break } from './chain';
import { detailOf, differing, itemFacts, recordFacts, type ItemFacts } from './facts';
import type { HistoryEvent } from './model';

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

const includes = (whole: object | null | undefined, part: object | undefined) =>
  !part || dequal(whole, { ...whole, ...part });

export interface Dossier {
  item: Item;
  records: readonly ItemRecord[];
  /** Oldest first. */
  events: readonly HistoryEvent[];
  templates: ReadonlyMap<string, Template>;
  /** The commands in this device's outbox, whose events have no hash yet. */
  unsentIds?: ReadonlySet<string>;
}

function recordFault(replayed: RecordState, { records, templates }: Dossier): string | undefined {
  const it = `the record of ${dateText(replayed.createdAt)}`;
  const record = records.find(({ id }) => id === replayed.id);
  if (!record) return `The events describe ${it}, which is missing.`;
  const part = firstDifference(comparable(record), comparable(replayed), RECORD_PARTS);
  if (part) return `The ${part} of ${it} is not what its events add up to.`;
  if (dequal(record.values, replayed.values)) return undefined;
  const [change] = changesFrom(replayed.values, record.values);
  const template = templates.get(replayed.templateId);
  const answer = change && template ? `“${cellLabel(template, change)}”` : 'An answer';
  return `${answer} on ${it} is not what its events add up to.`;
}

function itemFault(state: ItemState, { item }: Dossier): string | undefined {
  const replayed = currentIn(state);
  const digest = replayed && {
    stage: replayed.stage,
    state: replayed.final ?? replayed.status,
    by: replayed.createdBy,
  };
  const part =
    firstDifference<ItemFacts>(itemFacts(item), state, ITEM_PARTS) ||
    (!dequal(item.recordIds, [...state.records.keys()]) && 'list of records') ||
    (digest && !includes(item.current, digest) && 'entry in lists');
  return part ? `The item’s ${part} is not what its events add up to.` : undefined;
}

/** A later edit or approval would otherwise paper over what was altered before it. */
function startsFrom(state: ItemState, event: HistoryEvent): boolean {
  const { item, record, copyOf, content } = detailOf(event);
  const replayed = state.records.get(copyOf ?? event.recordId ?? '');
  if (!includes(state, item?.from)) return false;
  if (!replayed) return true;
  return (
    includes(replayed, record?.from) &&
    (!content || content === contentOf(replayed)) &&
    (event.changes ?? []).every((change) => dequal(readCell(replayed.values, change), change.from))
  );
}

/** Where an item stops agreeing with its history, or null if it never does. */
export function historyBreak(dossier: Dossier): Break | null {
  const { item, events, unsentIds } = dossier;
  const unsent = events.find(({ hash, commandId }) => !hash && unsentIds?.has(commandId));
  const broken = unsent
    ? chainBreak(events.slice(0, events.indexOf(unsent)), {
        length: unsent.position - 1,
        hash: unsent.previous,
      })
    : chainBreak(events, item.chain);
  if (broken) return broken;

  let state = BEFORE_ANY_EVENT;
  for (const event of events) {
    if (!startsFrom(state, event)) {
      const message = `${eventName(event)} found a change that no earlier event accounts for.`;
      return { position: event.position, message };
    }
    state = stateAfter(state, event);
  }
  const faults = [...state.records.values()].map((replayed) => recordFault(replayed, dossier));
  const message = faults.find(Boolean) ?? itemFault(state, dossier);
  return message ? { message } : null;
}
