import { dateText } from '../calendar/dates';
import { fieldsOf, perForm, visibleValues } from '../forms/fields';
import type { Questions, Values } from '../forms/model';
import { rowsOf, systemOf } from '../forms/values';
import { ascending } from '../lists/sortedBy';
import { factsOf, type Facts } from './facts';
import { choiceOf, systemName, type SystemChoice, type TestedSystem } from './model';
import { byCloseness, compareWithScope, type Comparison } from './scope';

interface Library {
  get(collection: 'systems', id: string): TestedSystem | null | undefined;
}

export const libraryOf = (systems: readonly TestedSystem[]): Library => ({
  get: (_, id) => systems.find((system) => system.id === id),
});

export const notListedWarning = (choice: SystemChoice) =>
  `${systemName(choice)} is not in the library of tested systems.`;

export function checkChoice(
  choice: SystemChoice,
  system: TestedSystem | null | undefined,
  facts: readonly Facts[],
): Comparison {
  const used =
    system && [system, ...system.earlier].find(({ revision }) => revision === choice.revision);
  if (!system || !used) return { warnings: [notListedWarning(choice)], compared: 0 };
  const { warnings, compared } = compareWithScope(facts, used.scope);
  const { withdrawnOn } = system;
  if (withdrawnOn && facts.some(({ installedOn }) => installedOn && withdrawnOn < installedOn)) {
    warnings.push(
      `This system was withdrawn on ${dateText(withdrawnOn)}, before the work was done.`,
    );
  }
  return { warnings, compared };
}

/** The answers that a system picked inside a repeating group is checked against: its own row's. */
export function withOnlyRow(values: Values, groupKey: string, rowId: string): Values {
  return { ...values, [groupKey]: rowsOf(values[groupKey]).filter(({ id }) => id === rowId) };
}

const pickersOf = perForm((form) =>
  fieldsOf(form).filter((field) =>
    [field, ...(field.fields ?? [])].some(({ type }) => type === 'system'),
  ),
);

/** Where a record falls outside the tested systems that it names. Warnings never block saving. */
export function warningsFor(form: Questions, values: Values, docs: Library): string[] {
  if (pickersOf(form).length === 0) return [];
  const visible = visibleValues(form, values);
  function check(choice: SystemChoice | undefined, answers: Values): string[] {
    if (!choice) return [];
    const system = choice.systemId ? docs.get('systems', choice.systemId) : null;
    return checkChoice(choice, system, factsOf(form, answers)).warnings;
  }
  const warnings = pickersOf(form).flatMap(({ key }) => [
    ...check(systemOf(visible[key]), visible),
    ...rowsOf(visible[key]).flatMap((row) =>
      Object.values(row.values).flatMap((value) =>
        check(systemOf(value), withOnlyRow(visible, key, row.id)),
      ),
    ),
  ]);
  return [...new Set(warnings)];
}

/** The library for a picker, best matches first. */
export function rankSystems(systems: readonly TestedSystem[], facts: readonly Facts[]) {
  return systems
    .map((system) => ({ system, ...checkChoice(choiceOf(system), system, facts) }))
    .sort((a, b) => byCloseness(a, b) || ascending(systemName(a.system), systemName(b.system)));
}

/** Never "compliant": the app compares a few values, and no more. */
export function verdictText({ warnings, compared }: Comparison): string {
  if (warnings.length > 0) return warnings.join(' ');
  return compared > 0 ? 'No mismatch found' : 'Not checked';
}
