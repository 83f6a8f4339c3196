import { isCalendarDate } from '../../calendar/dates';
import { fold } from '../../search/matching';
import { millimetresIn } from '../../systems/facts';
import { TODAY, type Field } from '../model';
import { FIELD_TYPE_NAMES, MARK_USES, MEANING_USES, SETTING_KEYS, SETTINGS } from './settings';

/** The options of a shared list, or undefined where there is no such list. */
export type ListOptions = (listId: string) => readonly string[] | undefined;

export function offeredBy({ listId, options }: Field, listOptions: ListOptions) {
  return listId ? listOptions(listId) : options;
}

export function firstRepeated(texts: readonly string[]): string | undefined {
  const seen = new Set<string>();
  return texts.find((text) => seen.size === seen.add(fold(text.trim())).size);
}

/** Whether a field can be given this option, or this yes or no. */
export function offers(field: Field, choice: unknown, listOptions: ListOptions): boolean {
  if (field.type === 'yesNo') return typeof choice === 'boolean';
  if (typeof choice !== 'string') return false;
  if (field.type === 'text' || field.other) return true;
  return offeredBy(field, listOptions)?.includes(choice) ?? false;
}

const inRange = ({ min = -Infinity, max = Infinity, whole }: Field, value: unknown) =>
  typeof value === 'number' && value >= min && value <= max && (!whole || Number.isInteger(value));

function takesDefault(field: Field, listOptions: ListOptions): boolean {
  const { type, default: preset } = field;
  if (preset === undefined || preset === '') return true;
  if (type === 'number') return inRange(field, preset);
  if (type === 'date') return preset === TODAY || isCalendarDate(String(preset));
  return offers(field, preset, listOptions);
}

function optionProblems({ type, listId, options = [] }: Field, listOptions: ListOptions) {
  if (!SETTINGS.options.types.includes(type)) return [];
  if (listId) return [!listOptions(listId) && 'uses a shared list that does not exist here.'];
  const repeated = firstRepeated(options);
  return [options.length === 0 && 'has no options.', repeated && `lists “${repeated}” twice.`];
}

function numberProblems(field: Field) {
  const { type, min = -Infinity, max = Infinity, common = [], meaning, unit } = field;
  if (type !== 'number') return [];
  return [
    min > max && 'has a lowest value above its highest.',
    !common.every((size) => inRange(field, size)) && 'offers a common size outside its range.',
    meaning &&
      !millimetresIn(unit) &&
      'must be in mm, cm or m to be checked against tested systems.',
  ];
}

function settingProblems(field: Field) {
  const { type, mark, meaning } = field;
  const kind = `a ${FIELD_TYPE_NAMES[type].toLowerCase()} field`;
  return [
    ...SETTING_KEYS.filter((setting) => field[setting] !== undefined).map(
      (setting) => SETTINGS[setting],
    ),
    mark && MARK_USES[mark],
    meaning && MEANING_USES[meaning],
  ].map((use) => use && !use.types.includes(type) && `is ${kind}, which cannot use “${use.name}”.`);
}

/** What is wrong with one field by itself, each as the end of a sentence that starts with its name. */
export function fieldProblems(field: Field, listOptions: ListOptions): string[] {
  return [
    !field.label.trim() && 'needs a label.',
    field.type === 'group' && !field.fields?.length && 'has no fields to repeat.',
    field.fields?.some(({ type }) => type === 'group') && 'cannot hold another repeating group.',
    ...settingProblems(field),
    ...optionProblems(field, listOptions),
    ...numberProblems(field),
    !takesDefault(field, listOptions) && 'has a default that is not an allowed answer.',
    field.failing?.some((choice) => !offers(field, choice, listOptions)) &&
      'has a failing answer that is not one of its options.',
  ].filter((problem) => typeof problem === 'string');
}
