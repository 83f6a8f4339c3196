import type { Author } from '../access/model';
import type { Attachment } from '../media/model';

export const FIELD_TYPES = [
  'text',
  'number',
  'select',
  'multiSelect',
  'yesNo',
  'date',
  'signature',
  'photo',
  'video',
  'document',
  'system',
  'group',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export interface Field {
  key: string;
  label: string;
  type: FieldType;
  required: boolean;
}

export interface Section {
  key: string;
  title: string;
  fields: Field[];
}

/** A form across its versions. */
export interface Form {
  id: string;
  name: string;
  /** The newest published version. */
  version: number;
  retired: boolean;
}

/** One published version of a form. It never changes. */
export interface Template {
  id: string;
  formId: string;
  version: number;
  name: string;
  workflowId: string;
  /** A check form, such as a door's, is filled in afresh at each inspection. */
  check: boolean;
  sections: Section[];
  by: Author;
  at: number;
}

export const templateId = (formId: string, version: number) => `${formId}_${version}`;

export interface OptionList {
  id: string;
  name: string;
  options: string[];
}

/** Kept as an SVG path in the answer itself, so that it travels with the record. */
export interface Signature {
  name: string;
  at: number;
  path: string;
  width: number;
  height: number;
}

export interface GroupRow {
  id: string;
  values: Values;
}

export type Value = string | number | boolean | string[] | Signature | Attachment[] | GroupRow[];

/** Answers by field key. An unanswered field has no entry. */
export type Values = Record<string, Value>;
