import { counted } from '@emberseal/domain/text/counting';

import type { Unsent } from '../../sync/Workspace';

/** "2 changes, 1 upload", or nothing. */
export function unsentText({ changes, uploads, drafts }: Unsent): string {
  return [
    changes > 0 && counted(changes, 'change'),
    uploads > 0 && counted(uploads, 'upload'),
    drafts > 0 && counted(drafts, 'draft'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function signOutWarning(work: Unsent, offline: boolean): string {
  const unsent = unsentText(work);
  return [
    unsent &&
      `Not sent yet: ${unsent}. This work stays on the device, out of sight, until you sign in here again.`,
    'Downloaded sites and photos are removed from this device.',
    offline && 'You are offline. Nobody can sign in again until there is a signal.',
  ]
    .filter(Boolean)
    .join('\n\n');
}
