import { counted } from '@emberseal/domain/text/counting';

import type { Unsent } from '../../sync/Workspace';

export function signOutWarning({ changes, uploads, drafts }: Unsent, offline: boolean): string {
  const unsent = [
    changes > 0 && counted(changes, 'change'),
    uploads > 0 && counted(uploads, 'upload'),
    drafts > 0 && counted(drafts, 'draft'),
  ].filter(Boolean);
  return [
    unsent.length > 0 &&
      `Not sent yet: ${unsent.join(', ')}. This work stays on the device, out of sight, until you sign in here again.`,
    'Downloaded sites and photos are removed from this device.',
    offline && 'You are offline. Nobody can sign in again until there is a signal.',
  ]
    .filter(Boolean)
    .join('\n\n');
}
