import { attachmentsIn, answersOf } from '../forms/answers';
import { isFileType } from '../forms/fields';
import type { Template, Values } from '../forms/model';
import { verdictName } from '../inspections/wording';
import { addedPhotos, issueCellLabel, issueCellText, issueChangeLines } from '../issues/wording';
import { distinctBy } from '../lists/keyBy';
import { Attachment } from '../media/model';
import type { Change, Clash, Side } from '../merge/model';
import { asOnlyAnswer, cellLabel, cellText, fieldAt } from '../records/cellText';
import { fits } from '../schema/validator';
import { BEFORE_ANY_EVENT, stateAfter, type ItemState, type RecordState } from './asAt';
import { detailOf } from './facts';
import type { HistoryEvent } from './model';

/** An old and a new value in words. One that is first given has no `from`. */
export interface Line {
  label: string;
  from?: string;
  to: string;
}

/** A value that lost a merge, or that had nowhere to go. */
export interface Loser extends Pick<Side, 'by' | 'at'> {
  label: string;
  text: string;
}

export interface Particulars {
  lines: Line[];
  photos: Attachment[];
  losers: Loser[];
}

export interface TimelineEntry extends Particulars {
  event: HistoryEvent;
  /** The item as this event left it, unless an earlier event is not to hand. */
  state: ItemState | null;
}

type Templates = ReadonlyMap<string, Template>;

const photosIn = (values: Values) => attachmentsIn(values).filter(({ kind }) => kind === 'photo');

function fileChangeText({ from, to }: Change): string {
  if (to === null) return 'Removed';
  return from === null ? 'Added' : 'Marked up';
}

function answerLine(template: Template, change: Change): Line[] {
  const { from, to } = change;
  const label = cellLabel(template, change);
  const type = fieldAt(template, change)?.type;
  if (type && isFileType(type)) return [{ label, to: fileChangeText(change) }];
  const was = from === null ? undefined : cellText(template, change, from);
  return [{ label, from: was, to: cellText(template, change, to) }];
}

const ALWAYS_NEW = ['photo', 'video', 'document', 'signature', 'date'];

/** New work starts from nothing, so it is told by where it differs from the record before. */
function linesAgainst(record: RecordState, state: ItemState, templates: Templates): Line[] {
  const answers = (of?: RecordState) => {
    const template = of && templates.get(of.templateId);
    return template ? answersOf(template, of.values).flatMap((section) => section.answers) : [];
  };
  const earlier = answers(state.records.get(record.follows?.recordId ?? ''));
  return answers(record).flatMap(({ field, label, text }) => {
    const from = earlier.find((answer) => answer.field.key === field.key)?.text;
    return from && from !== text && !ALWAYS_NEW.includes(field.type)
      ? { label, from, to: text }
      : [];
  });
}

function ofRecord(event: HistoryEvent, state: ItemState, templates: Templates): Particulars | null {
  const record = state.records.get(event.recordId ?? '');
  const template = record && templates.get(record.templateId);
  if (!template) return null;
  const { copyOf, givenOn, record: facts } = detailOf(event);
  const { changes = [], clashes = [] } = event;
  const changedOn = templates.get(facts?.from?.templateId ?? '') ?? template;
  const loser = (clash: Clash): Loser => {
    const form = (!fieldAt(template, clash) && templates.get(givenOn ?? '')) || template;
    const { by, at, value } = clash.lost;
    return { by, at, label: cellLabel(form, clash), text: cellText(form, clash, value) };
  };
  const photos = [
    ...changes.flatMap((change) => photosIn(asOnlyAnswer(change, change.to ?? change.from))),
    ...clashes.flatMap((clash) => photosIn(asOnlyAnswer(clash, clash.lost.value))),
  ];
  return {
    lines:
      facts && !facts.from && !copyOf
        ? linesAgainst(record, state, templates)
        : changes.flatMap((change) => answerLine(changedOn, change)),
    photos: distinctBy(photos, ({ id }) => id),
    losers: clashes.map(loser),
  };
}

function otherLines(event: HistoryEvent, issueChanges: readonly Change[]): Line[] {
  if (event.action === 'issue.raise') return [];
  if (event.action !== 'item.label') return issueChangeLines(issueChanges);
  const { from, to } = detailOf(event).item ?? {};
  return [{ label: 'Sticker', from: from?.labelCode ?? undefined, to: to?.labelCode ?? 'None' }];
}

function ofOtherEvent(event: HistoryEvent): Particulars {
  const changes = event.action.startsWith('issue.') ? (event.changes ?? []) : [];
  const photos: unknown[] = Array.isArray(event.detail?.photos) ? event.detail.photos : [];

  return {
    lines: otherLines(event, changes),
    photos: photos.length
      ? photos.filter((photo) => fits(Attachment, photo))
      : addedPhotos(changes),
    losers: (event.clashes ?? []).map((clash) => {
      const { by, at, value } = clash.lost;
      const result = clash.field === 'verdict' && verdictName(value);
      if (result) return { by, at, label: 'Result', text: result };
      return { by, at, label: issueCellLabel(clash), text: issueCellText(clash, value) };
    }),
  };
}

/** Every event of an item in words, oldest first. */
export function timelineOf(events: readonly HistoryEvent[], templates: Templates): TimelineEntry[] {
  let state = BEFORE_ANY_EVENT;
  return events.map((event, index) => {
    state = stateAfter(state, event);
    const particulars = ofRecord(event, state, templates) ?? ofOtherEvent(event);
    return { event, state: event.position === index + 1 ? state : null, ...particulars };
  });
}
