import { useState } from 'react';

import { figure } from '@emberseal/domain/text/counting';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { AssignSheet } from './AssignSheet';
import type { LogView } from './useLogView';

/** Acts only on ticked issues that the filters still show. */
export function AssignBar({ view }: Readonly<{ view: LogView }>) {
  const [choosing, setChoosing] = useState(false);
  const { ticked, tick, stop } = view.ticks;
  const assignable = view.found?.filter(view.canAssign) ?? [];
  const chosen = assignable.filter(({ id }) => ticked?.has(id));
  return (
    <>
      <ButtonRow>
        {chosen.length < assignable.length ? (
          <Button
            variant="outlined"
            label="Select all"
            onPress={() => tick(assignable.map(({ id }) => id))}
          />
        ) : (
          <Button variant="outlined" label="Cancel" onPress={stop} />
        )}
        {chosen.length > 0 && (
          <Button label={`Assign ${figure(chosen.length)}`} onPress={() => setChoosing(true)} />
        )}
      </ButtonRow>
      {choosing && (
        <AssignSheet issues={chosen} onAssigned={stop} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
