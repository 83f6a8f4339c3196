import { refuse } from '../../commands/define';
import { LIMITS } from '../../limits';
import { everyFieldOf, partKey } from '../fields';
import type { Field, FieldType, FormDesign, Section } from '../model';
import { MARK_USES, MEANING_USES, SETTING_KEYS, SETTINGS } from './settings';

export function blankForm(workflowId: string, sectionKey: string): FormDesign {
  const sections = [{ key: sectionKey, title: 'Details', fields: [] }];
  return { name: '', workflowId, check: false, sections };
}

export function blankField(key: string, type: FieldType): Field {
  return { key, label: '', type, required: false, ...(type === 'group' && { fields: [] }) };
}

export const copyName = (name: string) => `Copy of ${name}`.slice(0, LIMITS.nameCharacters);

const isUnset = (value: unknown) =>
  Array.isArray(value) ? value.length === 0 : !value && value !== 0;

/** A setting that is cleared or switched off is left out, so that it reads as never having been set. */
export function withSettings(field: Field, settings: Partial<Field>): Field {
  const { key, label, type, required, fields, ...optional } = { ...field, ...settings };
  const kept = Object.entries(optional).filter(
    ([name, value]) => !isUnset(value) || (name === 'default' && value === false),
  );
  return { key, label, type, required, ...Object.fromEntries(kept), ...(fields && { fields }) };
}

/** What changing a field's type does to its settings: those that no longer apply are cleared. */
export function retyping(field: Field, type: FieldType): Partial<Field> {
  const { mark, meaning } = field;
  const sameAnswers = [field.type, type].every((one) => SETTINGS.options.types.includes(one));
  const cleared = [
    ...SETTING_KEYS.filter((setting) => !SETTINGS[setting].types.includes(type)),
    ...(sameAnswers || type === field.type ? [] : ['default', 'failing']),
    ...(mark && !MARK_USES[mark].types.includes(type) ? ['mark'] : []),
    ...(meaning && !MEANING_USES[meaning].types.includes(type) ? ['meaning'] : []),
  ];
  return { ...Object.fromEntries(cleared.map((setting) => [setting, undefined])), type };
}

type Rework = (fields: Field[], parentKey: string) => Field[];

/** Reworks the fields of each section and group. What is untouched keeps its identity. */
function reworked(design: FormDesign, rework: Rework): FormDesign {
  function within<Parent extends Section | Field>(parent: Parent): Parent {
    const before: Field[] | undefined = parent.fields;
    if (!before) return parent;
    const fields = rework(before.map(within), partKey(parent));
    const same = fields.length === before.length && fields.every((one, at) => one === before[at]);
    return same ? parent : { ...parent, fields };
  }
  return { ...design, sections: design.sections.map(within) };
}

function withinLimit(design: FormDesign): FormDesign {
  if (everyFieldOf(design).length <= LIMITS.formFields) return design;
  return refuse(`A form holds up to ${LIMITS.formFields} fields.`);
}

export const withField = (design: FormDesign, field: Field) =>
  reworked(design, (fields) => fields.map((one) => (one.key === field.key ? field : one)));

/** For a preview, in which a field that is still to be named needs a name all the same. */
export const withEveryFieldLabelled = (design: FormDesign, label: string) =>
  everyFieldOf(design)
    .filter((field) => !field.label.trim())
    .reduce((form, field) => withField(form, { ...field, label }), design);

/** A section or group, and the field in it to go ahead of. With none, the place is its end. */
export interface Place {
  parentKey: string;
  field?: Pick<Field, 'key'>;
}

export function withFieldAt(design: FormDesign, field: Field, place: Place): FormDesign {
  return withinLimit(
    reworked(design, (fields, parentKey) => {
      if (parentKey !== place.parentKey) return fields;
      if (!place.field) return [...fields, field];
      return fields.flatMap((one) => (one.key === place.field?.key ? [field, one] : one));
    }),
  );
}

/** Replaces the section of that key, or adds it at the end. */
export function withSection(design: FormDesign, section: Section): FormDesign {
  const sections = design.sections.map((one) => (one.key === section.key ? section : one));
  return { ...design, sections: sections.includes(section) ? sections : [...sections, section] };
}

/** Removes a field or a section. Conditions that named it stay, to be reported as problems. */
export function withoutPart(design: FormDesign, key: string): FormDesign {
  const others = <Part extends Section | Field>(parts: Part[]) =>
    parts.filter((part) => partKey(part) !== key);
  return reworked({ ...design, sections: others(design.sections) }, others);
}

/** Under new keys. Conditions between the copied fields follow them. */
function copiesOf(fields: Field[], newKey: () => string): Field[] {
  const every = fields.flatMap((field) => [field, ...(field.fields ?? [])]);
  const keys = new Map(every.map(({ key }) => [key, newKey()]));
  const renamed = (key: string) => keys.get(key) ?? key;
  const copy = (field: Field): Field =>
    withSettings(field, {
      key: renamed(field.key),
      showIf: field.showIf?.map((condition) => ({ ...condition, field: renamed(condition.field) })),
      fields: field.fields?.map(copy),
    });
  return fields.map(copy);
}

/** Puts a copy of a field or a section straight after it. */
export function withDuplicate(design: FormDesign, key: string, newKey: () => string): FormDesign {
  function doubled<Part extends Section | Field>(part: Part): Part[] {
    if (partKey(part) !== key) return [part];
    const named: Section | Field = part;
    const name =
      'title' in named ? { title: copyName(named.title) } : { label: copyName(named.label) };
    const contents = part.fields && { fields: copiesOf(part.fields, newKey) };
    return [part, { ...part, ...name, ...contents, key: newKey() }];
  }
  const sections = design.sections.flatMap(doubled);
  return withinLimit(reworked({ ...design, sections }, (fields) => fields.flatMap(doubled)));
}
