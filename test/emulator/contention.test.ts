import { chainBreak } from '@emberseal/domain/history/chain';
import { CENSUS } from '@emberseal/domain/sites/model';
import type { Command } from '@emberseal/domain/sync/wire';

import { emulatedBackend } from '../../dev/seed/emulatedBackend';
import { seedOrganisation } from '../../dev/seed/organisation';
import type { SeededPerson } from '../../dev/seed/person';
import { seedSite } from '../../dev/seed/site';
import { newSeal, roomEdit } from '../support/seals';

const backend = emulatedBackend();
const upTo = (length: number) => Array.from({ length }, (_, index) => index);

/** The handlers race in Firestore, but run here: the emulator would start a process for each. */
async function readyToSend(person: SeededPerson, commands: Command[]) {
  await person.device();
  return async () => (await person.send(commands)).outcomes.map(({ status }) => status);
}

test('20 devices send 50 changes each to one site at once, and none is lost or doubled', async () => {
  const { organisation, siteId, teamId, manager } = await seedSite(await seedOrganisation(backend));
  const [seen] = await manager.runAll([newSeal(siteId, 'everyones')]);
  const earlier = await organisation.rows(siteId, 'events');
  const sent = earlier.map(({ commandId }) => commandId);
  const devices = [];
  for (const device of upTo(20)) {
    const person = await organisation.addPerson({ role: 'inspector', teamIds: [teamId] });
    const commands = [
      ...upTo(49).map((seal) => person.command(newSeal(siteId, `seal-${device}-${seal}`))),
      person.command(roomEdit(siteId, 'everyones', `Room ${device}`, seen)),
    ];
    sent.push(...commands.map(({ id }) => id));
    devices.push(await readyToSend(person, commands));
  }

  const statuses = await Promise.all(devices.map((send) => send()));

  expect(statuses.flat()).toEqual(Array(1000).fill('applied'));
  const events = await organisation.rows(siteId, 'events');
  expect(events.map(({ commandId }) => commandId).sort()).toEqual(sent.sort());
  expect(await organisation.rows(siteId, 'items')).toHaveLength(981);
  expect((await organisation.row(siteId, ...CENSUS)).auditable).toBe(981);

  const { chain } = await organisation.row(siteId, 'items', 'everyones');
  const contested = events.filter(({ subjectId }) => subjectId === 'everyones');
  expect(
    chainBreak(
      contested.sort((a, b) => a.position - b.position),
      chain,
    ),
  ).toBeNull();
  expect((await organisation.row(siteId, 'records', 'everyones-record')).values.room).toBe(
    'Room 19',
  );
});

test('a new record sent ten times at once makes one item, one event and no conflict', async () => {
  const { organisation, siteId, inspector } = await seedSite(await seedOrganisation(backend));
  const send = await readyToSend(inspector, [inspector.command(newSeal(siteId, 'seal'))]);

  expect((await Promise.all(upTo(10).map(send))).flat()).toEqual(Array(10).fill('applied'));
  expect(await organisation.rows(siteId, 'items')).toMatchObject([{ chain: { length: 1 } }]);
  expect(await organisation.rows(siteId, 'conflicts')).toEqual([]);
});
