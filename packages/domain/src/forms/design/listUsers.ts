import type { Documents, RowReader } from '../../commands/define';
import { systemName, type TestedSystem } from '../../systems/model';
import { SCOPE_NAMES } from '../../systems/wording';
import { everyFieldOf, fieldsByKey } from '../fields';
import { templateId, type FormDesign, type OptionList } from '../model';

function optionsNamedBy(form: FormDesign, listId: string): unknown[] {
  return everyFieldOf(form).flatMap((field) => [
    ...(field.listId === listId ? [field.default, ...(field.failing ?? [])] : []),
    ...(field.showIf ?? []).flatMap(({ field: key, values }) =>
      fieldsByKey(form).get(key)?.listId === listId ? values : [],
    ),
  ]);
}

/** A command cannot list forms, so each one signs the lists that its rules depend on. */
export function signLists(docs: Documents, formId: string, design: FormDesign): void {
  for (const listId of new Set(everyFieldOf(design).flatMap((field) => field.listId ?? []))) {
    const list = docs.get('lists', listId);
    const named = optionsNamedBy(design, listId);
    if (list?.options.some((one) => named.includes(one)) && !list.namedBy?.includes(formId)) {
      docs.put('lists', { ...list, namedBy: [...(list.namedBy ?? []), formId] });
    }
  }
}

/** The newest version of each form that has signed the list. */
export function signatoriesOf(docs: RowReader, { namedBy = [] }: OptionList): FormDesign[] {
  return namedBy
    .flatMap((formId) => docs.get('forms', formId) ?? [])
    .flatMap(({ id, version }) => docs.get('templates', templateId(id, version)) ?? []);
}

export const formsUsing = (listId: string, forms: readonly FormDesign[]) =>
  forms.filter((form) => everyFieldOf(form).some((field) => field.listId === listId));

/**
 * Rules name an option by its text. Were "Fail" reworded, a failed check would pass unnoticed, so
 * an option stays for as long as a form or a tested system names it.
 */
export function lostOptionProblem(
  list: OptionList,
  options: readonly string[],
  forms: readonly FormDesign[],
  systems: readonly TestedSystem[],
): string | null {
  const fields = forms
    .flatMap((form) => everyFieldOf(form))
    .filter(({ listId }) => listId === list.id);
  const compared = SCOPE_NAMES.filter(({ meaning }) =>
    fields.some((one) => one.meaning === meaning),
  );
  const users = [
    ...forms.map((form) => ({ name: form.name, named: optionsNamedBy(form, list.id) })),
    ...systems.map((system) => ({
      name: systemName(system),
      named: system.scope.flatMap((row) => compared.flatMap(({ key }): unknown[] => row[key])),
    })),
  ];
  const kept = new Set(options);
  for (const option of list.options.filter((one) => !kept.has(one))) {
    const names = users.filter(({ named }) => named.includes(option)).map(({ name }) => name);
    if (names.length === 0) continue;
    return `“${option}” cannot be removed or reworded yet. Put it back, with any new wording on a line of its own. Then change what depends on it: ${names.join('; ')}.`;
  }
  return null;
}
