import type { MediaStore } from '@emberseal/mobile/src/media/MediaStore';

import { nodeStore } from '../media/nodeStore';
import { urlOf, type StackAddress } from '../stack/address';
import type { SeededPerson } from './person';

const SIGN_IN = '/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator';

export type StoreFor = (person: SeededPerson) => MediaStore;

export async function idTokenOn(
  stack: StackAddress,
  { email, password }: SeededPerson,
): Promise<string> {
  const reply = await fetch(urlOf(stack, 'auth') + SIGN_IN, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password, returnSecureToken: true }),
  });
  return (await reply.json()).idToken;
}

/** A stack's media store, as a person who signs in at their first upload. */
export function mediaOn(stack: StackAddress): StoreFor {
  return (person) => {
    let token: Promise<string> | undefined;
    return nodeStore({
      url: urlOf(stack, 'media'),
      token: () => (token ??= idTokenOn(stack, person)),
    });
  };
}
