import { dequal } from 'dequal';

import { everyFieldOf, fieldsByKey } from '../fields';
import type { Field, FormDesign } from '../model';
import { quoted } from './problems';
import { SETTING_KEYS, SETTINGS, type Setting } from './settings';

const TOLD_APART: readonly Setting[] = ['label', 'required', 'fields'];

function fieldChanges(was: Field | undefined, field: Field) {
  if (!was) return [`Added ${quoted(field)}${field.required ? ', required' : ''}`];
  const changed = SETTING_KEYS.filter(
    (setting) => !TOLD_APART.includes(setting) && !dequal(was[setting], field[setting]),
  );
  return [
    was.label !== field.label && `Renamed ${quoted(was)} to ${quoted(field)}`,
    was.required !== field.required &&
      `Made ${quoted(field)} ${field.required ? 'required' : 'optional'}`,
    changed.length > 0 &&
      `Changed ${quoted(field)}: ${changed.map((setting) => SETTINGS[setting].name).join(', ')}`,
  ];
}

function sectionChanges(before: FormDesign, after: FormDesign) {
  const removed = before.sections.filter(
    ({ key }) => !after.sections.some((one) => one.key === key),
  );
  return [
    ...removed.map(({ title }) => `Removed the section “${title}”`),
    ...after.sections.map(({ key, title }) => {
      const was = before.sections.find((one) => one.key === key);
      if (!was) return `Added the section “${title}”`;
      return was.title !== title && `Renamed the section “${was.title}” to “${title}”`;
    }),
  ];
}

/** Where each field sits, leaving out those that the other design lacks. */
const layoutOf = (design: FormDesign, other: FormDesign) =>
  design.sections.flatMap((section) =>
    everyFieldOf({ sections: [section] })
      .filter(({ key }) => fieldsByKey(other).has(key))
      .map(({ key }) => [section.key, key]),
  );

/** What differs between two versions of a form, a line for each change. */
export function designChanges(before: FormDesign, after: FormDesign): string[] {
  return [
    before.name !== after.name && `Renamed the form to “${after.name}”`,
    before.workflowId !== after.workflowId && 'Changed the workflow',
    before.check !== after.check &&
      (after.check ? 'Made it a check form' : 'No longer a check form'),
    ...sectionChanges(before, after),
    ...everyFieldOf(after).flatMap((field) =>
      fieldChanges(fieldsByKey(before).get(field.key), field),
    ),
    ...everyFieldOf(before).map(
      (field) => !fieldsByKey(after).has(field.key) && `Removed ${quoted(field)}`,
    ),
    !dequal(layoutOf(before, after), layoutOf(after, before)) && 'Changed the order of the fields',
  ].filter((change) => typeof change === 'string');
}
