import type { Verdict } from '../inspections/model';
import { LIMITS } from '../limits';
import { everyAnswerOf, failingAnswers } from './answers';
import { NO_ACCESS_LIST, type FormDesign, type Values } from './model';

/** What a check comes to as an inspection result. Something that was not reached never passes. */
export function outcomeOf(form: FormDesign, values: Values): { verdict: Verdict; reason?: string } {
  if (failingAnswers(form, values).length > 0) return { verdict: 'fail' };
  const reason = everyAnswerOf(form, values).find(({ field }) => field.listId === NO_ACCESS_LIST);
  return reason ? { verdict: 'not_accessible', reason: reason.text } : { verdict: 'pass' };
}

/** The words that an issue starts from, or null where no answer fails. */
export function issueWording(form: FormDesign, values: Values) {
  const lines = [
    ...new Set(failingAnswers(form, values).map(({ label, text }) => `${label}: ${text}`)),
  ];
  if (lines.length === 0) return null;
  return {
    title: `${form.name}, ${lines[0]}`.slice(0, LIMITS.nameCharacters),
    description: lines.join('\n'),
  };
}
