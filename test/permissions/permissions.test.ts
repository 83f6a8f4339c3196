import { needsNoUser } from '@emberseal/domain/access/calls';
import { ROLES } from '@emberseal/domain/access/model';
import { SHARED } from '@emberseal/domain/commands/collections';
import { COMMANDS, type CommandType } from '@emberseal/domain/commands/registry';
import { fileKey } from '@emberseal/domain/media/model';
import { WIRE_FORMAT, type Command } from '@emberseal/domain/sync/wire';
import type { Backend } from '@emberseal/functions/Backend';
import { BadCall } from '@emberseal/functions/calls';
import { HANDLERS } from '@emberseal/functions/handlers';
import { inviteeId } from '@emberseal/functions/people/invitations';
import type { Calls } from '@emberseal/mobile/src/sync/Server';

import { ADMINS, each, MEMBERS } from '../support/callers';
import { photoNamed } from '../support/forms';
import { MemoryMailer } from '../support/memory/MemoryMailer';
import { COMMAND_TABLE, type CommandRow } from './commandTable';
import { setStage, type Stage } from './stage';

// The same callers try every collection in test/emulator/rules.test.ts, which needs the real rules.

const OUTSIDERS = each(ROLES, ['deactivated', 'another organisation']);
const EVERYONE = [...MEMBERS, ...OUTSIDERS, 'self-registered', 'signed out'].sort();
const TYPES = Object.keys(COMMANDS) as CommandType[];
const INVITEE = {
  email: 'new@emberseal.test',
  name: 'New',
  role: 'admin' as const,
  teamIds: ['crew'],
};

let stage: Stage;
beforeAll(async () => {
  stage = await setStage();
  await stage.backend.accounts.create({ id: 'stranger', email: 'stranger@emberseal.test' });
  await HANDLERS.invite(stage.backend, { userId: stage.admin.id, data: INVITEE });
  for (const person of Object.values(stage.people)) await person.device();
});

/** Someone with no device of their own borrows the admin's, and the signed-out claim to be them. */
async function senderFor(caller: string) {
  const person = stage.people[caller] ?? stage.admin;
  const userId = caller === 'self-registered' ? 'stranger' : person.id;
  return { format: WIRE_FORMAT, userId, device: await person.device() };
}

/** Notes what a call would write and stores none of it, so that every try meets the same stage. */
async function attempt(caller: string, name: keyof Calls, data: unknown) {
  const { database } = stage.backend;
  const written: string[] = [];
  const backend: Backend = {
    ...stage.backend,
    mailer: new MemoryMailer(),
    database: {
      read: database.read.bind(database),
      list: database.list.bind(database),
      commit: async (writes) => void written.push(...writes.map(({ path }) => path)),
    },
  };
  const userId = caller === 'signed out' ? null : (await senderFor(caller)).userId;
  const reply = await HANDLERS[name](backend, { userId, data }).catch((error) =>
    error instanceof BadCall ? { refused: error.message } : Promise.reject(error),
  );
  const last = 'outcomes' in reply ? reply.outcomes.at(-1) : undefined;
  const accepted =
    !('denied' in reply || 'refused' in reply) && (!last || last.status === 'applied');
  // People of another organisation may do the same there. What counts is whether it reaches this one.
  const astray =
    caller.endsWith('another organisation') &&
    !needsNoUser(name) &&
    !JSON.stringify([written, reply]).includes(stage.admin.orgId);
  return { accepted: accepted && !astray, written: astray ? [] : written, answer: last ?? reply };
}

async function send(caller: string, ...asked: Pick<Command, 'type' | 'scope' | 'payload'>[]) {
  const commands = asked.map((request) => stage.admin.command(request));
  return attempt(caller, 'sync', { ...(await senderFor(caller)), commands });
}

async function sendRow(caller: string, type: CommandType, siteId: string) {
  const [, given, before]: CommandRow = COMMAND_TABLE[type];
  const scope = { shared: SHARED, site: siteId, newSite: 'new' }[COMMANDS[type].scope];
  const payload = typeof given === 'function' ? given((await senderFor(caller)).userId) : given;
  return send(caller, ...(before ? [{ ...before, scope }] : []), { type, scope, payload });
}

/** Also checks that nothing is written for those who cannot. */
async function whoCan(tryAs: (caller: string) => ReturnType<typeof attempt>) {
  const allowed: string[] = [];
  for (const caller of EVERYONE) {
    const { accepted, written } = await tryAs(caller);
    if (accepted) allowed.push(caller);
    else expect({ caller, written }).toEqual({ caller, written: [] });
  }
  return allowed;
}

test.each(TYPES)('%s takes effect for those it is meant for, and nobody else', async (type) => {
  const tryAs = (caller: string) => sendRow(caller, type, stage.siteId);
  expect(COMMAND_TABLE).toHaveProperty([type]);
  expect((await tryAs('admin: write')).answer).toEqual({
    id: expect.any(String),
    status: 'applied',
  });
  expect(await whoCan(tryAs)).toEqual(COMMAND_TABLE[type][0]);
});

type Sender = Awaited<ReturnType<typeof senderFor>>;
const invitee = () => ({ userId: inviteeId(stage.admin.orgId, INVITEE.email) });
const link = () => ({ code: stage.backend.mailer.codeFor(INVITEE.email) });

const FUNCTION_TABLE: { [N in keyof Calls]: [string[], (sender: Sender) => Calls[N]['request']] } =
  {
    checkIn: [MEMBERS, (sender) => sender],
    sync: [MEMBERS, (sender) => ({ ...sender, commands: [] })],
    invite: [ADMINS, () => INVITEE],
    resendInvitation: [ADMINS, invitee],
    cancelInvitation: [ADMINS, invitee],
    setRole: [ADMINS, () => ({ userId: 'colleague', role: 'admin' })],
    setActive: [ADMINS, () => ({ userId: 'colleague', active: false })],
    standing: [
      EVERYONE,
      ({ device, userId }) => ({ orgId: stage.admin.orgId, device, userId, signedInAt: 0 }),
    ],
    requestReset: [EVERYONE, () => ({ email: stage.viewer.email })],
    readLink: [EVERYONE, link],
    setPassword: [EVERYONE, () => ({ ...link(), password: 'a long enough password' })],
  };

test.each(Object.keys(HANDLERS) as (keyof Calls)[])(
  'the function %s answers those it is meant for, and nobody else',
  async (name) => {
    const [allowed, requestFrom] = FUNCTION_TABLE[name];
    const tryAs = async (caller: string) =>
      attempt(caller, name, requestFrom(await senderFor(caller)));
    expect(await whoCan(tryAs)).toEqual(allowed);
  },
);

describe('a command that names one site, and the rows of another', () => {
  /** These name no row of a site, or remove one and so succeed where it is not there. */
  const HARMLESS: CommandType[] = [
    'access.set',
    'site.edit',
    'site.archive',
    'site.restore',
    'site.setAuditDate',
    'site.addDocument',
    'site.removeDocument',
    'building.add',
    'files.confirm',
    'conflict.dismiss',
  ];

  test.each(TYPES.filter((type) => COMMANDS[type].scope === 'site'))(
    '%s never reaches them, even for an admin',
    async (type) => {
      const { accepted, written } = await sendRow('admin: write', type, 'next-door');
      expect(accepted).toBe(HARMLESS.includes(type));
      expect(written.filter((path) => path.includes(`/scopes/${stage.siteId}`))).toEqual([]);
    },
  );

  test('cannot name a file by its key', async () => {
    const photo = photoNamed('borrowed');
    const key = fileKey(stage.admin.orgId, stage.siteId, photo.original);
    for (const naming of [{ key }, { hash: key }]) {
      const document = { ...photo, kind: 'document', original: { ...photo.original, ...naming } };
      const request = { type: 'site.addDocument', scope: 'next-door', payload: { document } };
      expect(await send('admin: write', request)).toMatchObject({ accepted: false, written: [] });
    }
  });
});
