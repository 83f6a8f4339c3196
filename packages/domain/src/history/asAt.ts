import type { Author } from '../access/model';
import { dayIn } from '../calendar/dates';
import type { Values } from '../forms/model';
import { withCells } from '../merge/cells';
import type { Move } from '../records/model';
import { detailOf, NO_ITEM, NO_RECORD, type ItemFacts, type RecordFacts } from './facts';
import type { HistoryEvent } from './model';

export interface RecordState extends RecordFacts {
  id: string;
  values: Values;
  createdBy: Author;
  createdAt: number;
  moved?: Move;
}

/** An item and its records, worked out from its events alone. */
export interface ItemState extends ItemFacts {
  /** Oldest first. */
  records: ReadonlyMap<string, RecordState>;
}

export const BEFORE_ANY_EVENT: ItemState = { ...NO_ITEM, records: new Map() };

function recordAfter({ records }: ItemState, id: string, event: HistoryEvent): RecordState {
  const { by, editedAt: at, note: reason } = event;
  const { record, copyOf, direction, self } = detailOf(event);
  const values = records.get(copyOf ?? id)?.values ?? {};
  const before = records.get(id) ?? { ...NO_RECORD, id, createdBy: by, createdAt: at };
  return {
    ...before,
    ...record?.to,
    values: withCells(values, event.changes ?? []),
    ...(direction && {
      moved: { direction, by, at, ...(reason && { reason }), ...(self && { self }) },
    }),
  };
}

export function stateAfter(state: ItemState, event: HistoryEvent): ItemState {
  const { recordId, action } = event;
  const next = { ...state, ...detailOf(event).item?.to };
  if (!recordId || !action.startsWith('record.')) return next;
  const records = new Map(state.records).set(recordId, recordAfter(state, recordId, event));
  return { ...next, records };
}

/** `events` are one item's, oldest first. */
export function replay(events: readonly HistoryEvent[]): ItemState {
  return events.reduce(stateAfter, BEFORE_ANY_EVENT);
}

/** The events that had reached the server by the end of a day, which no device can backdate. */
export function arrivedBy(events: readonly HistoryEvent[], day: string, timeZone: string) {
  return events.filter(({ arrivedAt }) => arrivedAt !== null && dayIn(timeZone, arrivedAt) <= day);
}

export function currentIn({ records, recordId }: ItemState): RecordState | undefined {
  return recordId ? records.get(recordId) : undefined;
}
