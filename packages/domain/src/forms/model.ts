import { Type, type Static } from '@sinclair/typebox';

import type { Author } from '../access/model';
import { LIMITS } from '../limits';
import type { Attachment } from '../media/model';
import { Id, Instant, Name, OneOf, Shape, ShortText } from '../schema/primitives';
import type { SystemChoice } from '../systems/model';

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

/** Where lists, Review and reports show an answer. */
export const MARKS = ['location', 'summary', 'before', 'after'] as const;
export type Mark = (typeof MARKS)[number];

/** What an answer stands for when a record is checked against a tested system. */
export const MEANINGS = [
  'substrate',
  'orientation',
  'thickness',
  'rating',
  'width',
  'height',
  'diameter',
  'gap',
  'service',
  'serviceSize',
  'insulation',
  'installedOn',
] as const;
export type Meaning = (typeof MEANINGS)[number];

/** A date field's default. */
export const TODAY = 'today';

export const Options = Type.Array(Name, { maxItems: LIMITS.fieldOptions });

/** Options by their text, or true and false for yes and no. */
const Choices = Type.Array(Type.Union([ShortText, Type.Boolean()]), {
  maxItems: LIMITS.fieldOptions,
});

/** No condition holds until the field that it names is showing and answered. */
const Condition = Shape({ field: Id, test: OneOf(['is', 'isNot', 'answered']), values: Choices });
export type Condition = Static<typeof Condition>;

const settings = {
  /** Generated, unique within the form, and never made from the label. */
  key: Id,
  label: ShortText,
  type: OneOf(FIELD_TYPES),
  required: Type.Boolean(),
  help: Type.Optional(Type.String({ maxLength: 1000 })),
  default: Type.Optional(Type.Union([ShortText, Type.Number(), Type.Boolean()])),
  /** All of them must hold. */
  showIf: Type.Optional(Type.Array(Condition, { maxItems: 20 })),
  /** Whether "Same as last" and new work may copy the answer. */
  carry: Type.Optional(OneOf(['always', 'samePlan'])),
  mark: Type.Optional(OneOf(MARKS)),
  meaning: Type.Optional(OneOf(MEANINGS)),
  failing: Type.Optional(Choices),
  multiline: Type.Optional(Type.Boolean()),
  unit: Type.Optional(Type.String({ maxLength: 20 })),
  min: Type.Optional(Type.Number()),
  max: Type.Optional(Type.Number()),
  whole: Type.Optional(Type.Boolean()),
  /** Sizes offered as buttons. */
  common: Type.Optional(Type.Array(Type.Number(), { maxItems: 12 })),
  options: Type.Optional(Options),
  /** A shared list, in place of `options`. */
  listId: Type.Optional(Id),
  /** Also takes a typed answer. */
  other: Type.Optional(Type.Boolean()),
  /** The least number of files or rows. */
  least: Type.Optional(Type.Integer({ minimum: 1, maximum: LIMITS.groupRows })),
};

const RowField = Shape(settings);
const Field = Shape({
  ...settings,
  /** A repeating group's own fields. */
  fields: Type.Optional(Type.Array(RowField, { maxItems: LIMITS.formFields })),
});
export type Field = Static<typeof Field>;

const Section = Shape({
  key: Id,
  title: ShortText,
  fields: Type.Array(Field, { maxItems: LIMITS.formFields }),
});
export type Section = Static<typeof Section>;

/** What the builder edits and a file holds. `designProblems` says whether it can be published. */
export const FormDesign = Shape({
  name: ShortText,
  workflowId: Id,
  /** A check form, such as a door's, is filled in afresh at each inspection. */
  check: Type.Boolean(),
  sections: Type.Array(Section, { maxItems: LIMITS.formFields }),
});
export type FormDesign = Static<typeof FormDesign>;

/** All that filling in a form depends on, published or not. */
export type Questions = Pick<FormDesign, 'sections'>;

/** A form across its versions. */
export interface Form {
  id: string;
  name: string;
  /** The newest published version. */
  version: number;
  retired: boolean;
  /** How many of the newest versions are still in this device's outbox. */
  unsent?: number;
}

/** One published version of a form. It never changes. */
export interface Template extends FormDesign {
  id: string;
  formId: string;
  version: number;
  by: Author;
  at: number;
}

export const templateId = (formId: string, version: number) => `${formId}_${version}`;

/** What new records use. An unsent version may yet be given another number by the server. */
export const templateIdInUse = ({ id, version, unsent = 0 }: Form) =>
  templateId(id, Math.max(1, version - unsent));

export interface OptionList {
  id: string;
  name: string;
  options: string[];
  /** The forms that have been published with a rule that names one of its options. */
  namedBy?: string[];
}

/** As a `listId`, this offers the names in the defect library. */
export const DEFECTS_LIST = 'defects';

/** An answer from this list says that the item could not be reached. */
export const NO_ACCESS_LIST = 'no-access';

/** Kept as an SVG path in the answer itself, so that it travels with the record. */
export const Signature = Shape({
  name: Name,
  at: Instant,
  path: Type.String({ pattern: '^M[MLCQSTZmlcqstz0-9 ,.-]+$', maxLength: 50_000 }),
  width: Type.Number({ minimum: 1 }),
  height: Type.Number({ minimum: 1 }),
});
export type Signature = Static<typeof Signature>;

export interface GroupRow {
  id: string;
  values: Values;
}

/** In a draft, a number that could not be read is kept as the text that was typed. */
export type Value =
  string | number | boolean | string[] | Signature | SystemChoice | Attachment[] | GroupRow[];

/** Answers by field key. An unanswered field has no entry. */
export type Values = Record<string, Value>;
