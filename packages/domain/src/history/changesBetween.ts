import { dequal } from 'dequal';

import type { Change } from '../merge/model';

/** The old and new values for an event, of those details that really differ. */
export function changesBetween<Row extends object>(row: Row, details: Partial<Row>): Change[] {
  const before = new Map(Object.entries(row));
  return Object.entries(details)
    .map(([field, to]) => ({ field, from: before.get(field), to }))
    .filter(({ from, to }) => !dequal(from, to));
}
