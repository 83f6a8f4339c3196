import { dotted } from '../../text/dotted';
import { answersTo, briefText, type Answer } from '../answers';
import { isFileType, visibleValues } from '../fields';
import type { Field, Questions, Values } from '../model';
import type { Problem } from '../validation';
import { isAnswered } from '../values';

/** Of the fields showing, those that Submit depends on. A repeating group counts as one. */
export function sectionProgress(showing: readonly Field[], problems: readonly Problem[]) {
  const faulty = new Set(problems.map(({ key }) => key));
  const needed = showing.filter(({ key, required }) => required || faulty.has(key));
  return { needed: needed.length, done: needed.filter(({ key }) => !faulty.has(key)).length };
}

const SAYS_LITTLE = /^(none|one|both|full|partial|other|unknown)$/i;

function summaryOf(answer: Answer): string {
  const { field, label, text, rows } = answer;
  if (rows.length > 0) return rows.map((row) => row.map(summaryOf).join(', ')).join('; ');
  if (isFileType(field.type)) return label;
  return SAYS_LITTLE.test(text) ? `${label}: ${text}` : briefText(answer);
}

/** A collapsed section's answers on one line. */
export function sectionSummary(form: Questions, fields: readonly Field[], values: Values): string {
  return dotted(...answersTo(fields, visibleValues(form, values)).map(summaryOf));
}

/** The notes, files and signatures that a collapsed section still has room for. */
export function evidenceToAdd(fields: readonly Field[], values: Values): string[] {
  return fields
    .filter(({ type, multiline }) => multiline || type === 'signature' || isFileType(type))
    .filter(({ key, required }) => !required && !isAnswered(values[key]))
    .map(({ label }) => label);
}
