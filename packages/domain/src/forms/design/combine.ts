import { dequal } from 'dequal';

import type { Field, FormDesign, Section } from '../model';

/** `base` is what both began from, `theirs` was published first, and `ours` comes after it. */
type Combine<T> = (base: T, theirs: T, ours: T) => T;

/** Takes each property from whoever changed it, and ours where both did. */
function combineProperties<T extends object>(base: T, theirs: T, ours: T): T {
  const combined = { ...ours };
  for (const name of Object.keys({ ...base, ...theirs }) as (keyof T)[]) {
    if (!dequal(base[name], ours[name])) continue;
    if (name in theirs) combined[name] = theirs[name];
    else delete combined[name];
  }
  return combined;
}

function combineByKey<T extends { key: string }>(
  combine: Combine<T>,
  base: T[],
  theirs: T[],
  ours: T[],
): T[] {
  const find = (parts: T[], { key }: T) => parts.find((part) => part.key === key);
  const combined = ours.flatMap((part) => {
    const [was, other] = [find(base, part), find(theirs, part)];
    if (was && other) return [combine(was, other, part)];
    return dequal(was, part) ? [] : [part];
  });
  theirs.forEach((part, index) => {
    if (find(base, part) || find(ours, part)) return;
    const previous = combined.findIndex(({ key }) => key === theirs[index - 1]?.key);
    combined.splice(previous + 1, 0, part);
  });
  return combined;
}

function combineParts<T extends Field | Section>(base: T, theirs: T, ours: T): T {
  const combined = combineProperties(base, theirs, ours);
  if (!base.fields || !theirs.fields || !ours.fields) return combined;
  return {
    ...combined,
    fields: combineByKey<Field>(combineParts, base.fields, theirs.fields, ours.fields),
  };
}

/** Two admins' edits of one version, as a single design that holds both. */
export const combineDesigns: Combine<FormDesign> = (base, theirs, ours) => ({
  ...combineProperties(base, theirs, ours),
  sections: combineByKey<Section>(combineParts, base.sections, theirs.sections, ours.sections),
});
