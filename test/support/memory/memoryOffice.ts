import type { InviteRequest } from '@emberseal/domain/access/calls';
import { SHARED } from '@emberseal/domain/commands/collections';
import { answer } from '@emberseal/functions/answer';
import type { Calls } from '@emberseal/mobile/src/sync/Server';

import { memoryBackend } from './memoryBackend';
import { memorySite } from './memorySite';

export const NEW_PASSWORD = 'batt and mastic';

/** A site in memory, with short ways to call the account functions. */
export async function memoryOffice(backend = memoryBackend()) {
  const site = await memorySite(backend);
  const { organisation, admin, teamId } = site;
  const callAs =
    (person: { id: string } | null) =>
    <N extends keyof Calls>(name: N, data: Calls[N]['request']) =>
      answer(backend, name, { userId: person?.id ?? null, data }, 'office');
  const asAdmin = callAs(admin);
  const asAnyone = callAs(null);
  return {
    ...site,
    callAs,
    asAdmin,
    asAnyone,
    invite: (email: string, given: Partial<InviteRequest> = {}) =>
      asAdmin('invite', { email, name: 'New', role: 'inspector', teamIds: [teamId], ...given }),
    accept: (code: string) => asAnyone('setPassword', { code, password: NEW_PASSWORD }),
    async activity() {
      const events = await organisation.rows(SHARED, 'activity');
      return events.sort((a, b) => a.position - b.position).map(({ title }) => title);
    },
  };
}
