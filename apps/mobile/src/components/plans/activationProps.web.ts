import type { MouseEvent } from 'react';

/** A screen reader clicks with no pointer. The list of pins, not Tab, serves the keyboard. */
export function activationProps(press: () => void) {
  return { tabIndex: -1, onClick: ({ detail }: MouseEvent) => detail === 0 && press() };
}
