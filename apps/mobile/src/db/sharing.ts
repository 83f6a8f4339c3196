import type { Slot } from './pages';

type Fields = Record<string, unknown>;

/** A file is never the same as its neighbour's, so no time is spent on comparing one. */
const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value) && !('bytes' in value);

function shareMembers(list: unknown[], model: readonly unknown[]): boolean {
  let same = list.length === model.length;
  for (let place = 0; place < list.length && place < model.length; place++) {
    if (share(list[place], model[place])) list[place] = model[place];
    else same = false;
  }
  return same;
}

function shareFields(fields: Fields, model: Fields): boolean {
  let same = true;
  for (const key in fields) {
    const part = model[key];
    if (share(fields[key], part)) fields[key] = part;
    else same = false;
  }
  return same && shareMembers(Object.keys(fields), Object.keys(model));
}

/** Gives whether the two are equal, having swapped each equal part of `value` for the model's. */
function share(value: unknown, model: unknown): boolean {
  if (typeof value !== 'object' || value === null) return value === model;
  if (Array.isArray(value)) return Array.isArray(model) && shareMembers(value, model);
  return isFields(value) && isFields(model) && shareFields(value, model);
}

/**
 * Neighbouring rows mostly have one author, one form and many of the same answers. In a page that
 * has just been parsed, this leaves one copy of each in memory.
 */
export function shareAlikeParts(slots: Slot[]): void {
  let previous: unknown;
  for (const slot of slots) {
    const row = slot[2];
    if (!row) continue;
    if (slot[0] === row.id) slot[0] = row.id;
    share(row, previous);
    previous = row;
  }
}
