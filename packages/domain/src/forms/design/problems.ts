import { LIMITS } from '../../limits';
import { schemaProblem } from '../../schema/validator';
import { figure } from '../../text/counting';
import { everyFieldOf, fieldsByKey, groupsByKey, partKey } from '../fields';
import { FormDesign, type Condition, type Field } from '../model';
import { fieldProblems, offers, type ListOptions } from './fieldProblems';

export interface DesignProblem {
  /** The `partKey` of the field or section to mend, or null for the form as a whole. */
  key: string | null;
  message: string;
}

export interface Surroundings {
  hasWorkflow(workflowId: string): boolean;
  listOptions: ListOptions;
}

export const quoted = ({ label }: Field) => (label.trim() ? `“${label.trim()}”` : 'A field');

function conditionProblem(
  design: FormDesign,
  field: Field,
  condition: Condition,
  listOptions: ListOptions,
) {
  const target = fieldsByKey(design).get(condition.field);
  if (!target) return 'depends on a field that has been removed.';
  const group = groupsByKey(design).get(target.key);
  if (group && group !== groupsByKey(design).get(field.key)) {
    return `depends on ${quoted(target)}, which is inside a repeating group.`;
  }
  if (condition.test === 'answered') return null;
  if (condition.values.length === 0) return `depends on ${quoted(target)} but names no answer.`;
  return condition.values.every((choice) => offers(target, choice, listOptions))
    ? null
    : `depends on an answer that ${quoted(target)} does not offer.`;
}

function dependsOnItself(design: FormDesign, { key, showIf = [] }: Field): boolean {
  const reached = new Set(showIf.map(({ field }) => field));
  for (const other of reached) {
    for (const { field } of fieldsByKey(design).get(other)?.showIf ?? []) reached.add(field);
  }
  return reached.has(key);
}

function sizeProblem(design: FormDesign): DesignProblem | null {
  const fields = everyFieldOf(design);
  if (fields.length > LIMITS.formFields) {
    return {
      key: null,
      message: `The form has ${figure(fields.length)} fields, over the limit of ${LIMITS.formFields}.`,
    };
  }
  const long = fields.find(({ options = [] }) => options.length > LIMITS.fieldOptions);
  if (!long) return null;
  return {
    key: long.key,
    message: `${quoted(long)} is over the limit of ${figure(LIMITS.fieldOptions)} options.`,
  };
}

/** What makes a design unfit even to be edited: its size, its format or its keys. */
export function structureProblem(design: FormDesign): DesignProblem | null {
  const tooLarge = sizeProblem(design);
  if (tooLarge) return tooLarge;
  const clash = [everyFieldOf(design), design.sections].some((parts) => {
    const keys = parts.map(({ key }) => key);
    // Answers are kept in plain objects, where a key such as "constructor" is already taken.
    return new Set(keys).size < keys.length || keys.some((key) => key in Object.prototype);
  });
  const message =
    schemaProblem(FormDesign, design) ??
    (clash && 'Each field and section needs a key of its own.');
  return message ? { key: null, message } : null;
}

/** Everything that stops a form from being published, in plain words. */
export function designProblems(
  design: FormDesign,
  { hasWorkflow, listOptions }: Surroundings,
): DesignProblem[] {
  const unsound = structureProblem(design);
  if (unsound) return [unsound];

  const problems: DesignProblem[] = [];
  const report = (key: string | null, message: string) => problems.push({ key, message });
  if (!design.name.trim()) report(null, 'The form needs a name.');
  if (!hasWorkflow(design.workflowId)) report(null, 'Choose a workflow for this form.');
  if (design.sections.length === 0) report(null, 'The form has no fields.');

  for (const section of design.sections) {
    const { title, fields } = section;
    const key = partKey(section);
    if (!title.trim()) report(key, 'A section needs a title.');
    else if (fields.length === 0) report(key, `The section “${title}” has no fields.`);
  }
  for (const field of everyFieldOf(design)) {
    const endings = [
      ...fieldProblems(field, listOptions),
      ...(field.showIf ?? []).map((one) => conditionProblem(design, field, one, listOptions)),
      dependsOnItself(design, field) && 'can never show, because its conditions form a loop.',
    ];
    for (const ending of new Set(endings))
      if (ending) report(field.key, `${quoted(field)} ${ending}`);
  }
  return problems;
}
