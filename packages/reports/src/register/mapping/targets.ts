import { fieldsOf, isFileType, perForm } from '@emberseal/domain/forms/fields';
import type { Field, Meaning, Questions } from '@emberseal/domain/forms/model';
import { LIMITS } from '@emberseal/domain/limits';

import { columnsOf, rowHeader } from '../../spreadsheets/answerColumns';
import { topicOf } from '../headings';
import type { Column } from '../model';

/** Where a column can go. A field's label is its heading in an exported register. */
export type Target = { id: string; label: string } & (
  | { kind: 'number' | 'label' | 'building' | 'level' | 'form' | 'size' | 'notes' | 'skip' }
  | { kind: 'services'; group: Field }
  | { kind: 'field'; field: Field; within?: { group: Field; index: number } }
);

export const fieldMeaning = (fields: readonly Field[] | undefined, wanted: Meaning) =>
  fields?.find((field) => field.meaning === wanted);

export const notesFieldOf = perForm((form) => {
  const texts = fieldsOf(form).filter(({ type, showIf }) => type === 'text' && !showIf?.length);
  return texts.find(({ label }) => topicOf(label)?.topic === 'notes');
});

const takesText = ({ type }: Field) => !isFileType(type) && type !== 'signature';

function fieldTargets(form: Questions, columns: readonly Column[]): Target[] {
  const numbered = columns.map(({ name }) => Number(/ (\d+): /.exec(name)?.[1] ?? 1));
  const length = Math.min(LIMITS.groupRows, Math.max(1, ...numbered));
  return columnsOf(form).flatMap(({ header, field: outer, columns: own }): Target[] => {
    const id = `field:${outer.key}`;
    if (outer.type !== 'group') return [{ id, label: header, kind: 'field', field: outer }];
    const rows = Array.from({ length }, (_, index) =>
      own.map(({ field, header: name }): Target => ({
        id: `${id}:${index}:${field.key}`,
        label: rowHeader(header, index, name),
        kind: 'field',
        field,
        within: { group: outer, index },
      })),
    );
    const label = `${header}, split into quantity, size and type`;
    const split: Target = { id, label, kind: 'services', group: outer };
    return fieldMeaning(outer.fields, 'service') ? [split, ...rows.flat()] : rows.flat();
  });
}

export const SKIP: Target = { id: 'skip', kind: 'skip', label: 'Do not import' };

export function targetsFor(form: Questions, columns: readonly Column[]): Target[] {
  const sized = fieldMeaning(fieldsOf(form), 'width') && fieldMeaning(fieldsOf(form), 'height');
  const size: Target = { id: 'size', kind: 'size', label: 'Size, split into width and height' };
  return [
    { id: 'notes', kind: 'notes', label: `Keep in ${notesFieldOf(form)?.label ?? 'history'}` },
    SKIP,
    { id: 'number', kind: 'number', label: 'Number' },
    { id: 'building', kind: 'building', label: 'Building' },
    { id: 'level', kind: 'level', label: 'Level' },
    { id: 'label', kind: 'label', label: 'Label code' },
    { id: 'form', kind: 'form', label: 'Name of the form' },
    ...(sized ? [size] : []),
    ...fieldTargets(form, columns).filter((one) => one.kind !== 'field' || takesText(one.field)),
  ];
}
