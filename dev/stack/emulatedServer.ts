import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { FirebaseServer } from '@emberseal/mobile/src/sync/firebase/FirebaseServer';

import { portOf, urlOf, type StackAddress } from './address';

/** The app's real Firebase adapter, pointed at a stack's emulators. */
export function emulatedServer(stack: StackAddress, name?: string): FirebaseServer {
  const project = { projectId: stack.projectId, apiKey: 'emulated' };
  const server = new FirebaseServer(project, console.error, name);
  const { auth, functions, live, lite } = server.firebase;
  connectAuthEmulator(auth, urlOf(stack, 'auth'), { disableWarnings: true });
  connectFunctionsEmulator(functions, stack.host, portOf(stack, 'functions'));
  connectFirestoreEmulator(live, stack.host, portOf(stack, 'firestore'));
  connectLiteEmulator(lite, stack.host, portOf(stack, 'firestore'));
  return server;
}
