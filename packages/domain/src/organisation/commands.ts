import { Type } from '@sinclair/typebox';

import { admins } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { changesBetween } from '../history/changesBetween';
import { Attachment } from '../media/model';
import { Id, Name, Nullable, Shape } from '../schema/primitives';
import { ORGANISATION } from './model';
import { organisationIn } from './organisationIn';
import { isTimeZone } from './timeZones';

const editOrganisation = defineCommand({
  scope: 'shared',
  schema: Type.Partial(Shape({ name: Name, timeZone: Name, logo: Nullable(Attachment) })),
  allow: admins,
  subject: () => ORGANISATION,
  describe: () => ({ thing: 'Organisation', change: 'Settings changed' }),
  apply(docs, payload) {
    const organisation = organisationIn(docs);
    const { name, timeZone, logo } = payload;
    if (timeZone && !isTimeZone(timeZone)) {
      refuse(`${timeZone} is not a time zone. Give one such as Europe/London.`);
    }
    if (logo && logo.kind !== 'photo') refuse('The logo must be a picture.');
    const details = { ...payload, name: name?.trim() ?? organisation.name };
    const changes = changesBetween(organisation, details);
    if (changes.length === 0) return;
    docs.put('organisation', { ...organisation, ...details });
    docs.log(ORGANISATION, {
      action: 'organisation.edit',
      title: 'Organisation settings changed',
      changes,
    });
  },
});

const renameSelf = defineCommand({
  scope: 'shared',
  schema: Shape({ userId: Id, name: Name }),
  allow: () => true,
  subject: ({ userId }) => ['users', userId],
  reads: () => [ORGANISATION],
  describe: ({ name }) => ({ thing: name.trim(), change: 'Name changed' }),
  apply(docs, { userId, ...typed }, { actor }) {
    if (userId !== actor.id) refuse('You can change only your own name.');
    const name = typed.name.trim();
    // A viewer's device holds no people, so there the change waits for the server.
    const user = docs.get('users', userId);
    if (!user || user.name === name) return;
    docs.put('users', { ...user, name });
    docs.log(ORGANISATION, {
      action: 'account.rename',
      title: `${user.name} is now called ${name}`,
      changes: changesBetween(user, { name }),
    });
  },
});

export const organisationCommands = {
  'organisation.edit': editOrganisation,
  'account.rename': renameSelf,
};
