import type { FileType } from '@emberseal/domain/media/model';

import { nodeStore, putBytes } from '../../../dev/media/nodeStore';
import type { SeededPerson } from '../../../dev/seed/person';
import { testStack, urlOf } from '../../../dev/stack/address';

const SIGN_IN = '/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator';

export async function idTokenOf({ email, password }: SeededPerson): Promise<string> {
  const reply = await fetch(urlOf(testStack, 'auth') + SIGN_IN, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password, returnSecureToken: true }),
  });
  return (await reply.json()).idToken;
}

/** Puts a file in the media store as this person, for one of their commands to name. */
export function uploadAs(person: SeededPerson, scope: string, bytes: Uint8Array, type: FileType) {
  const store = nodeStore({ url: urlOf(testStack, 'media'), token: () => idTokenOf(person) });
  return putBytes(store, { orgId: person.orgId, scope }, bytes, type);
}
