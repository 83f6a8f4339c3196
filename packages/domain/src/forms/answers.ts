import { dateText, dateTimeText } from '../calendar/dates';
import type { Attachment } from '../media/model';
import { systemName } from '../systems/model';
import { counted } from '../text/counting';
import { fieldsOf, isAmong, isFileType, visibleValues } from './fields';
import type { Field, Questions, Value, Values } from './model';
import { amountText } from './numbers';
import { attachmentsOf, isAnswered, optionsOf, rowsOf } from './values';

export interface Answer {
  label: string;
  text: string;
  field: Field;
  value: Value;
  failing: boolean;
  /** The answers in each row, for a repeating group. */
  rows: Answer[][];
}

export interface AnsweredSection {
  key: string;
  title: string;
  answers: Answer[];
}

/** An answer in words: "450 mm", "No", "8 Jan 2027", "2 photos". Empty where there is none. */
export function answerText(field: Field, value: Value | null | undefined): string {
  if (value === null || !isAnswered(value)) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return amountText(value, field.unit);
  if (typeof value === 'string') return field.type === 'date' ? dateText(value) : value;
  if ('path' in value) return `${value.name}, ${dateTimeText(value.at)}`;
  if ('systemId' in value) return `${systemName(value)}${value.systemId ? '' : ' (not listed)'}`;
  if (isFileType(field.type)) return counted(value.length, field.type);
  if (field.type !== 'group') return optionsOf(value).join(', ');
  return rowsOf(value)
    .map((row) =>
      answersTo(field.fields ?? [], row.values)
        .map(briefText)
        .join(', '),
    )
    .filter(Boolean)
    .join('; ');
}

/** For a line with no labels, where a bare "Yes", "Fail" or "2" would say nothing. */
export function briefText({ field, label, text }: Answer): string {
  const bare =
    field.type === 'yesNo' || field.failing?.length || (field.type === 'number' && !field.unit);
  return bare ? `${label}: ${text}` : text;
}

export function answersTo(fields: readonly Field[], values: Values): Answer[] {
  return fields.flatMap((field) => {
    const value = values[field.key];
    if (!isAnswered(value)) return [];
    const rows = rowsOf(value).map((row) => answersTo(field.fields ?? [], row.values));
    const failing = isAmong(value, field.failing ?? []);
    return { label: field.label, text: answerText(field, value), field, value, failing, rows };
  });
}

/** What a record says, section by section. Hidden and unanswered fields are left out. */
export function answersOf(form: Questions, values: Values): AnsweredSection[] {
  const visible = visibleValues(form, values);
  return form.sections
    .map(({ key, title, fields }) => ({ key, title, answers: answersTo(fields, visible) }))
    .filter(({ answers }) => answers.length > 0);
}

/** The same answers in one list, with each repeating group followed by those in its rows. */
export function everyAnswerOf(form: Questions, values: Values): Answer[] {
  const answers = answersTo(fieldsOf(form), visibleValues(form, values));
  return answers.flatMap((answer) => [answer, ...answer.rows.flat()]);
}

export function failingAnswers(form: Questions, values: Values): Answer[] {
  return everyAnswerOf(form, values).filter(({ failing }) => failing);
}

export function attachmentsIn(values: Values): Attachment[] {
  return Object.values(values).flatMap((value) => [
    ...attachmentsOf(value),
    ...rowsOf(value).flatMap((row) => attachmentsIn(row.values)),
  ]);
}
