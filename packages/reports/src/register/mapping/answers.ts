import type { Field, Questions, Value, Values } from '@emberseal/domain/forms/model';
import { findingProblems, problemsIn } from '@emberseal/domain/forms/validation';

import type { Reading } from './model';

const solos = new WeakMap<Field, Questions>();

/** A form of this field alone, so that the form's own rules can judge one value. */
function soloOf(field: Field): Questions {
  const fields = [{ ...field, showIf: undefined }];
  const solo = solos.get(field) ?? { sections: [{ key: 'solo', title: '', fields }] };
  solos.set(field, solo);
  return solo;
}

/** A field's rules are compiled when they are first used, which must not be all in one step. */
export const readying = (field: Field, value: Value) =>
  findingProblems(soloOf(field), { [field.key]: value });

export function checkedAnswer(field: Field, value: Value): Reading {
  const values = { [field.key]: value };
  const problem = problemsIn(soloOf(field), values).find(({ missing }) => !missing);
  return problem ? { fault: problem.message } : { values };
}

/** The parts of one cell as one reading. A fault in any of them spoils it. */
export function together(parts: readonly Reading[]): Reading {
  return (
    parts.find(({ fault }) => fault) ?? {
      values: Object.assign({}, ...parts.map(({ values }) => values)),
      keep: parts.some(({ keep }) => keep),
    }
  );
}

/** Rows are named by their place, so that every device gives them the same ids. */
export const groupRow = (values: Values, index: number) => ({ id: `row-${index + 1}`, values });
