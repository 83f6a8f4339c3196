import { refuse, type Context, type Documents } from '../commands/define';
import { attachmentsIn } from '../forms/answers';
import type { Template } from '../forms/model';
import { shapeProblem } from '../forms/validation';
import type { Happening } from '../history/model';
import type { Item } from '../items/model';
import { readCell } from '../merge/cells';
import type { Clash, Edit, Stamp } from '../merge/model';
import { changesFrom, checkShape, NOT_COMPLETE, reportDisputes, withAnswers } from './answering';
import { asOnlyAnswer } from './cellText';
import type { ItemRecord } from './model';
import { recordIn, templateIn } from './recordIn';
import { saveRecord } from './saveRecord';

/** Answers, with the form on which their author gave them. */
export interface Amendment {
  template: Template;
  edits: readonly Edit[];
  submit: boolean;
}

/** The record that takes an amendment. One of version 0 is a follow-up that starts with it. */
export interface Target {
  record: ItemRecord;
  /** The locked record that a new correction was copied from. */
  copyOf?: ItemRecord;
}

/** Edits with no field on the record that takes them, and old evidence offered for new work. */
function straysIn(docs: Documents, item: Item, record: ItemRecord, amendment: Amendment): Edit[] {
  const { follows, templateId } = record;
  const earlier = follows?.kind === 'work' && follows.recordId;
  const old = earlier ? attachmentsIn(recordIn(docs, item, earlier).values) : [];
  const oldPhotos = new Set(old.filter(({ kind }) => kind !== 'document').map(({ id }) => id));
  const otherForm = templateId !== amendment.template.id && templateIn(docs, templateId);
  if (!otherForm && oldPhotos.size === 0) return [];

  return amendment.edits.filter((edit) => {
    const answer = asOnlyAnswer(edit, edit.value);
    checkShape(amendment.template, answer);
    if (otherForm && shapeProblem(otherForm, answer)) return true;
    return attachmentsIn(answer).some(({ id }) => oldPhotos.has(id));
  });
}

/** An answer that met no rival, but that its author must still hear about. */
function unplaced(record: ItemRecord, { value, seen, ...cell }: Edit, { by, at }: Stamp): Clash {
  const kept = { value: readCell(record.values, cell), by: record.createdBy, at: record.updatedAt };
  return { ...cell, kept, lost: { value, by, at } };
}

/** Otherwise it may have been complete on its author's screen, and is kept as a draft. */
function isOwnWork(record: ItemRecord, { template }: Amendment, { device }: Stamp): boolean {
  const asSeen = record.templateId === template.id && record.follows?.kind !== 'correction';
  return asSeen && record.stamps.every((stamp) => stamp.device === device);
}

function headline(before: ItemRecord, after: ItemRecord): Pick<Happening, 'action' | 'title'> {
  const submitted = after.status === 'submitted';
  if (before.version === 0) {
    const thing = after.follows?.kind === 'work' ? 'Follow-up' : 'Correction';
    const progress = submitted ? 'recorded' : 'started';
    const done = after.deleted ? 'received after deletion' : progress;
    return { action: 'record.followUp', title: `${thing} ${done}` };
  }
  const action = 'record.edit';
  if (after.deleted) return { action, title: 'Edit received after deletion' };
  if (before.status === after.status) return { action, title: 'Answers changed' };
  if (submitted) return { action: 'record.submit', title: 'Submitted' };
  return { action, title: 'Incomplete, so a draft again' };
}

/** Applies answers to whichever record can take them now, and loses none of them. */
export function amend(
  docs: Documents,
  context: Context,
  item: Item,
  { record, copyOf }: Target,
  amendment: Amendment,
): void {
  const { stamp } = context;
  const template = templateIn(docs, record.templateId);
  const strays = straysIn(docs, item, record, amendment);
  const edits = amendment.edits.filter((edit) => !strays.includes(edit));
  const { submit } = amendment;
  const { answered, changes, clashes } = withAnswers(record, template, { edits, submit }, stamp);

  if (submit && answered.status === 'draft' && isOwnWork(record, amendment, stamp)) {
    refuse(NOT_COMPLETE);
  }
  if (record.version > 0 && !amendment.edits.length && answered.status === record.status) return;

  const fieldless = strays.map((edit) => unplaced({ ...record, values: {} }, edit, stamp));
  const late = record.deleted ? edits.map((edit) => unplaced(record, edit, stamp)) : [];
  reportDisputes(docs, context, item, record.id, [
    record.deleted
      ? { cause: 'deleted', clashes: late, template }
      : { cause: 'bothChanged', clashes, template },
    { cause: 'noField', clashes: fieldless, template: amendment.template },
  ]);

  const losers = [...clashes, ...fieldless];
  saveRecord(docs, item, answered, {
    ...headline(record, answered),
    changes: copyOf ? changesFrom(copyOf.values, answered.values) : changes,
    ...(losers.length > 0 && { clashes: losers }),
    detail: {
      ...(copyOf && { copyOf: copyOf.id }),
      ...(fieldless.length > 0 && { givenOn: amendment.template.id }),
    },
  });
}
