import type { Stop } from '@emberseal/domain/inspections/walk/walk';
import { dotted } from '@emberseal/domain/text/dotted';
import { useMemo, useState } from 'react';

import { resultAt } from '@emberseal/domain/inspections/checklist';
import type { Counts } from '@emberseal/domain/inspections/model';

import { useSearched } from '../../../application/useSearched';
import type { ChecklistState } from './useChecklist';

const NO_STOPS: readonly Stop[] = [];

const textOf = ({ item: { number, labelCode, current } }: Stop) =>
  dotted(number, labelCode, current?.location, current?.summary, current?.formName);

/** Only pending items can be chosen together, so only they show while `choosing`. */
export function useListFilters({ walk, inspection }: ChecklistState, choosing: boolean) {
  const [query, setQuery] = useState('');
  const [floorKey, setFloorKey] = useState<string>();
  const [wanted, setResult] = useState<keyof Counts>();
  const result = choosing ? 'pending' : wanted;
  const searching = query.trim() !== '';
  // Only a filter by result has to look through the list again after each tap.
  const marks = result && inspection.marks;

  const found = useSearched(searching ? walk.stops : NO_STOPS, textOf, query);

  const stops = useMemo(
    () =>
      (searching ? found : walk.stops).filter(
        (stop) =>
          (!floorKey || stop.floor.key === floorKey) &&
          (!marks || resultAt(marks, stop) === result),
      ),
    [walk, found, searching, floorKey, marks, result],
  );

  return {
    stops,
    criteria: [query, floorKey, result],
    query: { value: query, onChangeText: setQuery },
    floor: { value: floorKey, onChange: setFloorKey },
    result: { value: result, onChange: setResult },
  };
}
