import { useMemo, useState } from 'react';

import { resultAt } from '@emberseal/domain/inspections/checklist';
import type { Counts } from '@emberseal/domain/inspections/model';
import { fold, searcher } from '@emberseal/domain/search/matching';

import { dotted } from '../../../components/items/wording';
import type { ChecklistState } from './useChecklist';

/** Only pending items can be chosen together, so only they show while `choosing`. */
export function useListFilters({ walk, inspection }: ChecklistState, choosing: boolean) {
  const [query, setQuery] = useState('');
  const [floorKey, setFloorKey] = useState<string>();
  const [wanted, setResult] = useState<keyof Counts>();
  const result = choosing ? 'pending' : wanted;
  const searching = query.trim() !== '';
  // Only a filter by result has to look through the list again after each tap.
  const marks = result && inspection.marks;

  const search = useMemo(() => {
    const rows = (searching ? walk.stops : []).map((stop) => {
      const { number, labelCode, current } = stop.item;
      const text = dotted(
        number,
        labelCode,
        current?.location,
        current?.summary,
        current?.formName,
      );
      return { stop, text: fold(text) };
    });
    return searcher(rows, ({ text }) => text);
  }, [walk, searching]);

  const stops = useMemo(
    () =>
      (searching ? search(query).map(({ stop }) => stop) : walk.stops).filter(
        (stop) =>
          (!floorKey || stop.floor.key === floorKey) &&
          (!marks || resultAt(marks, stop) === result),
      ),
    [walk, search, searching, query, floorKey, marks, result],
  );

  return {
    stops,
    query: { value: query, onChangeText: setQuery },
    floor: { value: floorKey, onChange: setFloorKey },
    result: { value: result, onChange: setResult },
  };
}
