import { useMemo } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import type { ListOptions } from '@emberseal/domain/forms/design/fieldProblems';
import { DEFECTS_LIST, type Form } from '@emberseal/domain/forms/model';
import type { TestedSystem } from '@emberseal/domain/systems/model';
import { byName } from '@emberseal/domain/text/compareText';

import { useClock, useCommands } from '../commands';
import { useRows } from '../rows';
import { useMe } from '../session';

/** All that a form takes from the world around it. */
export type FormLibrary = Readonly<{
  listOptions: ListOptions;
  /** Undefined while they load. */
  systems: readonly TestedSystem[] | undefined;
  myName: string;
  now: () => number;
  today: () => string;
  newId: () => string;
}>;

export function useFormLibrary(): FormLibrary {
  const lists = useRows(SHARED, 'lists');
  const defects = useRows(SHARED, 'defects');
  const systems = useRows(SHARED, 'systems');
  const { name: myName } = useMe();
  const clock = useClock();
  const { newId } = useCommands();
  return useMemo(() => {
    const options = new Map(lists?.map((list) => [list.id, list.options]));
    options.set(DEFECTS_LIST, [...new Set(defects?.map(({ name }) => name))].sort());
    return { listOptions: (listId) => options.get(listId), systems, myName, newId, ...clock };
  }, [lists, defects, systems, myName, newId, clock]);
}

/** The forms that a new record may use, by name. */
export function useFormsOnOffer(): readonly Form[] | undefined {
  const forms = useRows(SHARED, 'forms');
  return useMemo(() => forms?.filter(({ retired }) => !retired).sort(byName), [forms]);
}
