import { dateText, isCalendarDate } from '../calendar/dates';
import type { Template } from '../forms/model';
import { verdictName } from '../inspections/wording';
import { Attachment } from '../media/model';
import { Edits, type Edit } from '../merge/model';
import { cellLabel, cellText, fieldAt } from '../records/cellText';
import { fits } from '../schema/validator';
import type { Command } from '../sync/wire';
import { capitalised, keyWords } from '../text/keyWords';

export interface ContentLine {
  label: string;
  text: string;
  attachments: Attachment[];
}

/** Parts of a payload that tie it to other rows, and that nobody typed. */
const PLUMBING = /^(id|at|seen\w*|page|order|submit|basedOn|from|pin|path|layers|tileSize)$|Ids?$/;

const partsOf = (value: unknown): [string, unknown][] =>
  typeof value === 'object' && value !== null ? Object.entries(value) : [];

const typedParts = (value: unknown) => partsOf(value).filter(([key]) => !PLUMBING.test(key));

function attachmentsWithin(value: unknown): Attachment[] {
  if (fits(Attachment, value)) return [value];
  return partsOf(value).flatMap(([, part]) => attachmentsWithin(part));
}

function plainText(value: unknown): string {
  if (fits(Attachment, value)) return value.name;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return String(value);
  if (typeof value !== 'string') {
    return typedParts(value)
      .flatMap(([, part]) => plainText(part) || [])
      .join(', ');
  }
  return verdictName(value) ?? (isCalendarDate(value) ? dateText(value) : value);
}

function plainLine(key: string, value: unknown): ContentLine {
  const attachments = attachmentsWithin(value);
  const text = key === 'severity' ? capitalised(plainText(value)) : plainText(value);
  return { label: capitalised(keyWords(key)), text, attachments };
}

function editLine(template: Template | null, edit: Edit): ContentLine {
  const line = plainLine(edit.field, edit.value);
  if (!template || !fieldAt(template, edit)) return { ...line, text: line.text || 'Cleared' };
  return { ...line, label: cellLabel(template, edit), text: cellText(template, edit, edit.value) };
}

/** One of the ids that a command names, such as `itemId`, whatever kind of command it is. */
export function idNamedBy({ payload }: Command, key: `${string}Id`): string | undefined {
  const id = partsOf(payload).find(([name]) => name === key)?.[1];
  return typeof id === 'string' ? id : undefined;
}

/** What someone put into a command, in words. It needs none of the site's rows, which may be gone. */
export function contentLines({ payload }: Command, template: Template | null): ContentLine[] {
  return typedParts(payload)
    .flatMap(([key, value]) => {
      if (key === 'edits' && fits(Edits, value))
        return value.map((edit) => editLine(template, edit));
      if (key === 'values') return typedParts(value).map((part) => plainLine(...part));
      return [plainLine(key, value)];
    })
    .filter(({ text }) => text !== '');
}
