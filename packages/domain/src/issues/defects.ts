import { Type } from '@sinclair/typebox';

import { managers } from '../access/permissions';
import { defineCommand } from '../commands/define';
import { changesBetween } from '../history/changesBetween';
import { ORGANISATION } from '../organisation/model';
import { Id, LongText, Name, OneOf, Shape } from '../schema/primitives';
import { compareText } from '../text/compareText';
import { SEVERITIES, type Defect } from './model';

export const MOST_DEADLINE_DAYS = 3650;

/** The worst first, then by name. */
export function inLibraryOrder(defects: readonly Defect[]): Defect[] {
  const rank = ({ severity }: Defect) => SEVERITIES.indexOf(severity);
  return [...defects].sort((a, b) => rank(a) - rank(b) || compareText(a.name, b.name));
}

export const saveDefect = defineCommand({
  scope: 'shared',
  schema: Shape({
    defectId: Id,
    name: Name,
    severity: OneOf(SEVERITIES),
    remedy: LongText,
    days: Type.Integer({ minimum: 0, maximum: MOST_DEADLINE_DAYS }),
  }),
  allow: managers,
  subject: ({ defectId }) => ['defects', defectId],
  reads: () => [ORGANISATION],
  describe: ({ name }) => ({ thing: name.trim(), change: 'Defect saved' }),
  apply(docs, { defectId, name, severity, remedy, days }) {
    const known = docs.get('defects', defectId);
    const defect = { id: defectId, name: name.trim(), severity, remedy: remedy.trim(), days };
    const changes = known ? changesBetween(known, defect) : [];
    if (known && changes.length === 0) return;
    docs.put('defects', defect);
    const title = `Defect ${known ? 'changed' : 'added'} · ${defect.name}`;
    docs.log(ORGANISATION, { action: 'defect.save', title, changes });
  },
});

/** Issues copy what they need from a defect, so none of them changes. */
export const removeDefect = defineCommand({
  scope: 'shared',
  schema: Shape({ defectId: Id }),
  allow: managers,
  subject: ({ defectId }) => ['defects', defectId],
  reads: () => [ORGANISATION],
  describe: () => ({ thing: 'Defect library', change: 'Defect removed' }),
  apply(docs, { defectId }) {
    const defect = docs.get('defects', defectId);
    if (!defect) return;
    docs.remove('defects', defectId);
    docs.log(ORGANISATION, { action: 'defect.remove', title: `Defect removed · ${defect.name}` });
  },
});
