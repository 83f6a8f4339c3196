import { useState } from 'react';

import { figure } from '@emberseal/domain/text/counting';

import { TickedButtons } from '../../components/TickedButtons';
import { AssignSheet } from './AssignSheet';
import type { LogView } from './useLogView';

/** Acts only on ticked issues that the filters still show. */
export function AssignBar({ view }: Readonly<{ view: LogView }>) {
  const [choosing, setChoosing] = useState(false);
  const { ticked, stop } = view.ticks;
  const assignable = view.found?.filter(view.canAssign) ?? [];
  const chosen = assignable.filter(({ id }) => ticked?.has(id));
  return (
    <>
      <TickedButtons
        ticks={view.ticks}
        ids={assignable.map(({ id }) => id)}
        action={{ label: `Assign ${figure(chosen.length)}`, onPress: () => setChoosing(true) }}
      />
      {choosing && (
        <AssignSheet issues={chosen} onAssigned={stop} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
