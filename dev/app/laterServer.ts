import { laterFirebase } from '@emberseal/mobile/src/sync/firebase/laterFirebase';

import type * as Emulated from '../stack/emulatedServer';

/** Starts the SDK as the released app does. */
export async function laterServer(): Promise<typeof Emulated> {
  await laterFirebase();
  return require('../stack/emulatedServer');
}
