import { nextSlice } from '../db/slices';

/** For what redraws a whole screen. The tap itself only closes a sheet or shows a spinner. */
export const afterTap =
  <Values extends unknown[]>(action: (...values: Values) => unknown) =>
  (...values: Values) =>
    nextSlice().then(() => action(...values));
