import { canCarry } from '../filling/carry';
import { FIELD_TYPES, type Field, type FieldType, type Mark, type Meaning } from '../model';

export type Setting = Exclude<keyof Field, 'key'>;

interface Use {
  name: string;
  /** The types of field that can have it. */
  types: readonly FieldType[];
}

export const FIELD_TYPE_NAMES: Record<FieldType, string> = {
  text: 'Text',
  number: 'Number',
  select: 'Select',
  multiSelect: 'Multi-select',
  yesNo: 'Yes or no',
  date: 'Date',
  signature: 'Signature',
  photo: 'Photo',
  video: 'Video',
  document: 'Document',
  system: 'Tested system',
  group: 'Repeating group',
};

const SELECTS = ['select', 'multiSelect'] as const;
const NAMED = ['text', ...SELECTS] as const;

export const SETTINGS: Record<Setting, Use> = {
  label: { name: 'label', types: FIELD_TYPES },
  type: { name: 'type', types: FIELD_TYPES },
  required: { name: 'required', types: FIELD_TYPES },
  help: { name: 'help text', types: FIELD_TYPES },
  showIf: { name: 'conditions', types: FIELD_TYPES },
  mark: { name: 'place in lists', types: FIELD_TYPES },
  meaning: { name: 'meaning', types: FIELD_TYPES },
  default: { name: 'default', types: [...NAMED, 'number', 'yesNo', 'date'] },
  carry: { name: 'Same as last', types: FIELD_TYPES.filter(canCarry) },
  failing: { name: 'failing answers', types: [...SELECTS, 'yesNo'] },
  multiline: { name: 'several lines', types: ['text'] },
  unit: { name: 'unit', types: ['number'] },
  min: { name: 'lowest value', types: ['number'] },
  max: { name: 'highest value', types: ['number'] },
  whole: { name: 'whole numbers', types: ['number'] },
  common: { name: 'common sizes', types: ['number'] },
  options: { name: 'options', types: SELECTS },
  listId: { name: 'shared list', types: SELECTS },
  other: { name: 'other answers', types: SELECTS },
  least: { name: 'least number', types: ['photo', 'video', 'document', 'group'] },
  fields: { name: 'fields', types: ['group'] },
};

export const SETTING_KEYS = Object.keys(SETTINGS) as Setting[];

export const MARK_USES: Record<Mark, Use> = {
  location: { name: 'Location', types: [...NAMED, 'number'] },
  summary: { name: 'Summary', types: [...NAMED, 'number', 'yesNo', 'date', 'system'] },
  before: { name: 'Before photo', types: ['photo'] },
  after: { name: 'After photo', types: ['photo'] },
};

export const MEANING_USES: Record<Meaning, Use> = {
  substrate: { name: 'Substrate', types: NAMED },
  orientation: { name: 'Orientation', types: ['text', 'select'] },
  thickness: { name: 'Substrate thickness', types: ['number'] },
  rating: { name: 'Required rating', types: ['text', 'select'] },
  width: { name: 'Opening width', types: ['number'] },
  height: { name: 'Opening height', types: ['number'] },
  diameter: { name: 'Opening diameter', types: ['number'] },
  gap: { name: 'Joint gap or cavity', types: ['number'] },
  service: { name: 'Service', types: NAMED },
  serviceSize: { name: 'Service size', types: ['number'] },
  insulation: { name: 'Service insulation', types: ['text', 'select'] },
  installedOn: { name: 'Installation date', types: ['date'] },
};
