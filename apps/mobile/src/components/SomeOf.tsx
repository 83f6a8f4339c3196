import { useState, type ReactNode } from 'react';

import { figure } from '@emberseal/domain/text/counting';

import { Button } from './Button';
import { useGradually } from './useGradually';

const ROWS_AT_A_TIME = 20;

type Props<T> = Readonly<{ list: readonly T[]; children: (member: T) => ReactNode }>;

/** The start of a list that shares a scrolling page with others, and a button for more of it. */
export function SomeOf<T>({ list, children }: Props<T>) {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const mounted = useGradually(Math.min(shown, list.length), ROWS_AT_A_TIME / 2);
  return (
    <>
      {list.slice(0, mounted).map((member) => children(member))}
      {list.length > shown && (
        <Button
          variant="text"
          label={`Show more of ${figure(list.length)}`}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </>
  );
}
