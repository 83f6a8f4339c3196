import { moved } from '../../lists/moved';
import { everyFieldOf, fieldsByKey, fieldsOf, groupsByKey, partKey, perForm } from '../fields';
import type { Field, FormDesign, Section } from '../model';
import { withFieldAt, withoutPart } from './editing';

/** One line of the builder: a section's heading, a field, or the end of a section or group. */
export type Line = { key: string; section: Section; parentKey: string; group?: Field } & (
  { kind: 'field'; field: Field } | { kind: 'heading' | 'end'; field?: undefined }
);

function linesWithin(section: Section, group?: Field): Line[] {
  const { fields = [] } = group ?? section;
  const parentKey = partKey(group ?? section);
  const place = { section, parentKey, group };
  return [
    ...fields.flatMap((field): Line[] => [
      { ...place, kind: 'field', key: field.key, field },
      ...(field.type === 'group' && !group ? linesWithin(section, field) : []),
    ]),
    { ...place, kind: 'end', key: parentKey },
  ];
}

export const outlineOf = perForm((form): readonly Line[] =>
  form.sections.flatMap((section): Line[] => [
    { kind: 'heading', key: partKey(section), section, parentKey: partKey(section) },
    ...linesWithin(section),
  ]),
);

/** Moves the field or section on one line to the nearest place that can hold it, at or past another. */
export function withLineMoved(design: FormDesign, from: number, to: number): FormDesign {
  const lines = outlineOf(design);
  const [line, landing] = [lines[from], lines[Math.max(0, Math.min(to, lines.length - 1))]];
  if (!line || !landing || line === landing) return design;
  const { field } = line;
  if (!field) {
    const position = ({ section }: Line) => design.sections.indexOf(section);
    return { ...design, sections: moved(design.sections, position(line), position(landing)) };
  }

  const places = lines
    .map((place, index) => ({ ...place, index }))
    .filter(({ kind, group }) => kind !== 'heading' && !(group && field.type === 'group'));
  // Going ahead of the very next place would leave the field where it is.
  const onTheWay =
    to > from
      ? places.filter(({ index }) => index > from).slice(1)
      : places.filter(({ index }) => index < from).reverse();
  const place =
    onTheWay.find(({ index }) => (to > from ? index > to : index <= to)) ?? onTheWay.at(-1);
  return place ? withFieldAt(withoutPart(design, field.key), field, place) : design;
}

/** One place up or down. A field steps into and out of groups, and on to the next section. */
export function withPartNudged(design: FormDesign, key: string, by: 1 | -1): FormDesign {
  const position = design.sections.findIndex((section) => partKey(section) === key);
  if (position >= 0)
    return { ...design, sections: moved(design.sections, position, position + by) };
  const from = outlineOf(design).findIndex((line) => line.key === key);
  return withLineMoved(design, from, from + by);
}

/** The fields that a field's conditions may name: any other, but for those in other groups. */
export function possibleCauses(design: FormDesign, { key }: Field): Field[] {
  const groups = groupsByKey(design);
  const own = groups.get(key);
  return everyFieldOf(design).filter(
    (other) => other.key !== key && other !== own && (groups.get(other.key) ?? own) === own,
  );
}

const EXCERPT_FIELDS = 60;

/** The section around a field, or the start of the form, with every field that it depends on. */
export function excerptAround(design: FormDesign, key: string | undefined): FormDesign {
  const line = outlineOf(design).find((one) => one.key === key);
  const nearby = line?.section.fields ?? fieldsOf(design);
  const centre = nearby.findIndex((field) => field === (line?.group ?? line?.field));
  const start = Math.max(0, centre - EXCERPT_FIELDS / 2);
  const wanted = new Set<Field | undefined>(nearby.slice(start, start + EXCERPT_FIELDS));
  for (const field of wanted) {
    for (const inner of field?.fields ?? []) wanted.add(inner);
    for (const condition of field?.showIf ?? [])
      wanted.add(fieldsByKey(design).get(condition.field));
  }
  if (fieldsOf(design).every((field) => wanted.has(field))) return design;
  const sections = design.sections.map((section) => ({
    ...section,
    fields: section.fields.filter((field) => wanted.has(field)),
  }));
  return { ...design, sections: sections.filter(({ fields }) => fields.length > 0) };
}
