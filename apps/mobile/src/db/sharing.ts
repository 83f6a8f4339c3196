import type { Value } from '@emberseal/domain/forms/model';
import type { ItemRecord } from '@emberseal/domain/records/model';

import type { Slot } from './pages';

type Person = ItemRecord['createdBy'];

/** The copy that is already held, where the two say the same. */
const once = <T>(value: T, held: T | undefined): T => (value === held ? (held as T) : value);

function personIn(people: Person[], person: Person): Person {
  for (const known of people) {
    if (known.id === person.id && known.name === person.name) return known;
  }
  people.push(person);
  return person;
}

function shareAuthors(answer: Value | undefined, people: Person[]): void {
  if (!Array.isArray(answer)) return;
  for (const member of answer) {
    if (typeof member !== 'object' || !('by' in member)) return;
    member.by = personIn(people, member.by);
  }
}

function shareRecord(record: ItemRecord, previous: ItemRecord | undefined, people: Person[]) {
  record.templateId = once(record.templateId, previous?.templateId);
  record.workflowId = once(record.workflowId, previous?.workflowId);
  record.createdBy = personIn(people, record.createdBy);
  if (record.moved) record.moved.by = personIn(people, record.moved.by);
  for (const stamp of record.stamps) stamp.by = personIn(people, stamp.by);
  const { values } = record;
  for (const field in values) shareAuthors(values[field], people);
}

/**
 * In a page that has just been parsed, leaves one copy of each id, and of the form and the people
 * that records name over and over. Comparing every part of every row would cost as much as parsing.
 */
export function shareAlikeParts(slots: Slot[]): void {
  const people: Person[] = [];
  let previous: ItemRecord | undefined;
  for (const slot of slots) {
    const row = slot[2];
    if (!row) continue;
    slot[0] = once(slot[0], row.id);
    if (!('follows' in row)) continue;
    try {
      shareRecord(row, previous, people);
      previous = row;
    } catch {
      // A row of an unforeseen shape stays as it is, or its page would count as damaged for good.
    }
  }
}
