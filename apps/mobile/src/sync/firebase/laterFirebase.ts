import { nextSlice } from '../../db/slices';
import type * as Adapter from './FirebaseServer';

const PARTS = [
  () => require('./sdk/auth'),
  () => require('./sdk/live'),
  () => require('./sdk/lite'),
];

/** The SDK starts while the first screen is in use, so it is evaluated a part at a time. */
export async function laterFirebase(): Promise<typeof Adapter> {
  for (const evaluate of PARTS) {
    evaluate();
    await nextSlice();
  }
  return require('./FirebaseServer');
}
