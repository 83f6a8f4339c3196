import { Type } from '@sinclair/typebox';

import { managers } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { changesBetween } from '../history/changesBetween';
import { ORGANISATION } from '../organisation/model';
import { Id, Shape } from '../schema/primitives';
import { SystemDetails, systemName, type ScopeRow, type TestedSystem } from './model';

function rowProblem({
  minSize = 0,
  maxSize = Infinity,
  integrity = Infinity,
  insulation = 0,
  ...row
}: ScopeRow) {
  if (minSize > maxSize) return 'the smallest service is larger than the largest.';
  if (insulation > integrity) return 'insulation (I) cannot last longer than integrity (E).';
  return row.noServices && row.services.length
    ? 'it lists services and also says that there are none.'
    : null;
}

function earlierRevisions(system: TestedSystem | null, newest: string): TestedSystem['earlier'] {
  if (!system) return [];
  const { revision, scope, earlier } = system;
  return [{ revision, scope }, ...earlier].filter((one) => one.revision !== newest);
}

/** Every detail, with null for an empty one, so that clearing one is logged too. */
function logged(details: SystemDetails): Record<string, unknown> {
  const empty = Object.keys(SystemDetails.properties).map((name) => [name, null]);
  return { ...Object.fromEntries(empty), ...details };
}

export const saveSystem = defineCommand({
  scope: 'shared',
  schema: Shape({
    systemId: Id,
    /** The entry's `version` when its author began, or 0 for a new one. */
    basedOn: Type.Integer({ minimum: 0 }),
    details: SystemDetails,
  }),
  allow: managers,
  subject: ({ systemId }) => ['systems', systemId],
  reads: () => [ORGANISATION],
  describe: ({ details }) => ({ thing: systemName(details), change: 'Tested system saved' }),
  apply(docs, { systemId, basedOn, details: typed }) {
    typed.scope.forEach((row, index) => {
      const problem = rowProblem(row);
      if (problem) refuse(`In scope row ${index + 1}, ${problem}`);
    });
    const system = docs.get('systems', systemId);
    if ((system?.version ?? 0) !== basedOn) {
      refuse('Someone else has changed this tested system. Open it again to see their changes.');
    }

    const details = {
      ...typed,
      maker: typed.maker.trim(),
      reference: typed.reference.trim(),
      revision: typed.revision.trim(),
    };
    const earlier = earlierRevisions(system, details.revision);
    docs.put('systems', { ...details, id: systemId, version: basedOn + 1, earlier });
    docs.log(ORGANISATION, {
      action: 'system.save',
      title: `Tested system “${systemName(details)}” ${system ? 'changed' : 'added'}`,
      changes: system ? changesBetween(logged(system), logged(details)) : [],
    });
  },
});
