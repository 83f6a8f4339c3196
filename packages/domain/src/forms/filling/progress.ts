import { dotted } from '../../text/dotted';
import { answersTo, briefText } from '../answers';
import { visibleValues } from '../fields';
import type { Field, Questions, Values } from '../model';
import type { Problem } from '../validation';

/** Of the fields showing, those that Submit depends on. A repeating group counts as one. */
export function sectionProgress(showing: readonly Field[], problems: readonly Problem[]) {
  const faulty = new Set(problems.map(({ key }) => key));
  const needed = showing.filter(({ key, required }) => required || faulty.has(key));
  return { needed: needed.length, done: needed.filter(({ key }) => !faulty.has(key)).length };
}

/** A collapsed section's answers on one line. */
export function sectionSummary(form: Questions, fields: readonly Field[], values: Values): string {
  return dotted(...answersTo(fields, visibleValues(form, values)).map(briefText));
}
