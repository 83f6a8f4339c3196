import { Type } from '@sinclair/typebox';

import { refuse } from '../../commands/define';
import { LIMITS } from '../../limits';
import { Id } from '../../schema/primitives';
import { fits, schemaProblem } from '../../schema/validator';
import { byteLength } from '../../text/counting';
import { everyFieldOf } from '../fields';
import { FormDesign, Options, type Field } from '../model';
import type { ListOptions } from './fieldProblems';
import { structureProblem } from './problems';

const FORMAT = 1;

/** A form must fit in one row, and its file is indented and carries lists as well. */
const FILE_BYTES = 5 * LIMITS.rowBytes;

const Heading = Type.Object({ embersealForm: Type.Integer() });
const FormFile = Type.Object({ form: FormDesign, lists: Type.Optional(Type.Record(Id, Options)) });

export function designOf({ name, workflowId, check, sections }: FormDesign): FormDesign {
  return { name, workflowId, check, sections };
}

/** The form as JSON, with the shared lists that it uses. */
export function writeFormFile(design: FormDesign, listOptions: ListOptions): string {
  const lists = everyFieldOf(design).flatMap(({ listId }) =>
    listId ? [[listId, listOptions(listId)]] : [],
  );
  const file = { embersealForm: FORMAT, form: designOf(design), lists: Object.fromEntries(lists) };
  return JSON.stringify(file, null, 2);
}

export function checkFormFileSize(bytes: number): void {
  if (bytes > FILE_BYTES) refuse('This file is over the limit of 5 MB for a form.');
}

function parsed(text: string): unknown {
  checkFormFileSize(byteLength(text));
  try {
    return JSON.parse(text.trim());
  } catch {
    return refuse('This file is not JSON, or it has been cut short.');
  }
}

/** Throws a refusal that names the cause. A list that is missing here becomes the field's options. */
export function readFormFile(text: string, listOptions: ListOptions): FormDesign {
  const file = parsed(text);
  if (!fits(Heading, file)) refuse('This file is not a form exported from Emberseal.');
  if (file.embersealForm > FORMAT) refuse('This form needs a newer version of Emberseal.');
  if (!fits(FormFile, file))
    refuse(`This form cannot be imported. ${schemaProblem(FormFile, file)}`);
  const unsound = structureProblem(file.form);
  if (unsound) refuse(`This form cannot be imported. ${unsound.message}`);

  const carried = new Map(Object.entries(file.lists ?? {}));
  function settled(field: Field): Field {
    if (field.fields) return { ...field, fields: field.fields.map(settled) };
    const { listId, ...rest } = field;
    const options = listId && !listOptions(listId) && carried.get(listId);
    return options ? { ...rest, options } : field;
  }
  const sections = file.form.sections.map((section) => ({
    ...section,
    fields: section.fields.map(settled),
  }));
  return { ...file.form, sections };
}
