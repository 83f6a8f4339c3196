import { Type } from '@sinclair/typebox';

import { admins } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { changesBetween } from '../history/changesBetween';
import { LIMITS } from '../limits';
import { ORGANISATION } from '../organisation/model';
import { Id, Name, Shape } from '../schema/primitives';
import { figure } from '../text/counting';
import { firstRepeated } from './design/fieldProblems';
import { lostOptionProblem, signatoriesOf } from './design/listUsers';
import { DEFECTS_LIST, Options } from './model';

/** Keeps what someone else added or removed since this author saw the list. */
function combined(seen: readonly string[], standing: readonly string[], ours: readonly string[]) {
  const [saw, stands] = [new Set(seen), new Set(standing)];
  const kept = ours.filter((option) => stands.has(option) || !saw.has(option));
  return [...new Set([...kept, ...standing.filter((option) => !saw.has(option))])];
}

/** Records hold an option's text, so editing a list changes none of them. */
export const saveList = defineCommand({
  scope: 'shared',
  schema: Shape({
    listId: Id,
    name: Name,
    options: Options,
    /** The options when its author began. A new list has none. */
    seen: Type.Optional(Options),
  }),
  allow: admins,
  subject: ({ listId }) => ['lists', listId],
  reads: () => [ORGANISATION],
  creates: ({ listId, seen }) => (seen ? [] : [['lists', listId]]),
  describe: ({ name }) => ({ thing: name, change: 'List saved' }),
  apply(docs, { listId, seen = [], ...typed }) {
    if (listId === DEFECTS_LIST) refuse('Defects are edited in the defect library.');
    const repeated = firstRepeated(typed.options);
    if (repeated) refuse(`“${repeated.trim()}” is on the list twice.`);

    const list = docs.get('lists', listId);
    const name = typed.name.trim();
    const options = combined(
      seen,
      list?.options ?? [],
      typed.options.map((option) => option.trim()),
    );
    if (options.length === 0) refuse('A list needs at least one option.');
    if (options.length > LIMITS.fieldOptions)
      refuse(`There are more than ${figure(LIMITS.fieldOptions)} options.`);
    const lost = list && lostOptionProblem(list, options, signatoriesOf(docs, list), []);
    if (lost) refuse(lost);

    const changes = list ? changesBetween(list, { name, options }) : [];
    if (list && changes.length === 0) return;
    docs.put('lists', { ...list, id: listId, name, options });
    docs.log(ORGANISATION, {
      action: 'list.save',
      title: `List “${name}” ${list ? 'changed' : 'added'}`,
      changes,
    });
  },
});
