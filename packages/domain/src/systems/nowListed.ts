import { pathOf, visibleValues } from '../forms/fields';
import { withAnswerAt } from '../forms/filling/typing';
import type { Questions, Values } from '../forms/model';
import { rowsOf, systemOf } from '../forms/values';
import { fold } from '../search/matching';
import { choiceOf, type SystemChoice, type TestedSystem } from './model';
import { notListedWarning } from './warnings';

/** "B-201", "b 201" and "B201" are one reference. */
const spelling = ({ maker, reference }: Pick<SystemChoice, 'maker' | 'reference'>) =>
  [maker, reference].map((words) => fold(words).replace(/[\s-]/g, '')).join('\n');

/**
 * A system that was typed as "Not listed" and that the library now holds, with the answers as they
 * would be if it were chosen. A person must choose it, since the typed one names no revision.
 */
export function nowListed(form: Questions, values: Values, systems: readonly TestedSystem[]) {
  const answers = Object.entries(visibleValues(form, values)).flatMap(([key, value]) => [
    { path: key, value },
    ...rowsOf(value).flatMap((row) =>
      Object.entries(row.values).map(([inRow, value]) => ({
        path: pathOf(key, row.id, inRow),
        value,
      })),
    ),
  ]);
  for (const { path, value } of answers) {
    const typed = systemOf(value);
    if (typed?.systemId !== null) continue;
    const system = systems.find((listed) => spelling(listed) === spelling(typed));
    if (!system) continue;
    const warning = notListedWarning(typed);
    return { system, warning, values: withAnswerAt(values, path, choiceOf(system)) };
  }
  return undefined;
}
