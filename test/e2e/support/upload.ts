import type { FileType } from '@emberseal/domain/media/model';

import { putBytes } from '../../../dev/media/nodeStore';
import type { SeededPerson } from '../../../dev/seed/person';
import { idTokenOn, mediaOn } from '../../../dev/seed/upload';
import { testStack } from '../../../dev/stack/address';

export const idTokenOf = (person: SeededPerson) => idTokenOn(testStack, person);

/** Puts a file in the media store as this person, for one of their commands to name. */
export function uploadAs(person: SeededPerson, scope: string, bytes: Uint8Array, type: FileType) {
  return putBytes(mediaOn(testStack)(person), { orgId: person.orgId, scope }, bytes, type);
}
