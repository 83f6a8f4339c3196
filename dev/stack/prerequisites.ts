import which from 'which';

import { portsOf, type StackAddress } from './address';
import { assertPortsFree } from './listening';

const ADVICE = {
  firebase:
    'The Firebase CLI is missing: install it with "npm install --global firebase-tools@14" and try again.',
  java: 'The Firestore emulator needs Java: install version 17 or later and try again.',
};

/** Fails at once, with a sentence that says what to do, if this stack could not start. */
export async function assertCanStart(stack: StackAddress) {
  for (const [program, advice] of Object.entries(ADVICE)) {
    if (!(await which(program, { nothrow: true }))) throw new Error(advice);
  }
  await assertPortsFree(stack.host, portsOf(stack));
}
