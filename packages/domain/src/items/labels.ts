import type { Named } from '../commands/collections';
import { shortHash } from '../history/hashing';
import type { Item } from './model';

/** What a QR label holds. `code` is an item's id or, on a blank label, its printed number. */
export function labelUrl(appUrl: string, code: string): string {
  return `${appUrl.replace(/\/$/, '')}/label/${encodeURIComponent(code)}`;
}

/** The code in a scanned text: the end of one of our own links, or all of anyone else's sticker. */
export function codeIn(scanned: string): string {
  const text = scanned.trim();
  const [, code] = /\/label\/([^/?#\s]+)\/?$/.exec(text) ?? [];
  try {
    return code ? decodeURIComponent(code) : text;
  } catch {
    return text;
  }
}

const ALREADY_PLAIN = /^[-\dA-Z]*$/;

/** Case, spaces and the kind of dash never tell two codes apart. */
export const plainCode = (code: string) =>
  ALREADY_PLAIN.test(code) ? code : code.replace(/\s/g, '').replace(/[‐-―]/g, '-').toUpperCase();

/** A command asks for each of its codes several times over. */
const recentIds = new Map<string, string>();
const RECENT_CODES = 500;

/** Numbers and label codes share one set of rows, so that a scan finds one item on a site. */
export function codeRow(code: string) {
  const id = recentIds.get(code) ?? shortHash(plainCode(code));
  if (recentIds.size === RECENT_CODES) recentIds.clear();
  recentIds.set(code, id);
  return ['codes', id] as const satisfies Named;
}

type Labelled = Pick<Item, 'id' | 'number' | 'labelCode'>;

function matching<Entry extends Labelled>(
  items: readonly Entry[],
  code: string,
  spell: (code: string) => string,
): Entry[] {
  const wanted = spell(code);
  if (!wanted) return [];
  return items.filter(
    ({ id, number, labelCode }) =>
      id === code || spell(number) === wanted || (labelCode && spell(labelCode) === wanted),
  );
}

export function itemsWithCode<Entry extends Labelled>(items: readonly Entry[], code: string) {
  return matching(items, code, plainCode);
}

/** "k7 142" is how a gloved hand types K7-0142. */
const looseCode = (code: string) =>
  code
    .toUpperCase()
    .split(/[\s./_‐-―-]+/)
    .map((part) => part.replace(/^0+(?=\d)/, ''))
    .filter(Boolean)
    .join('-');

const undashed = (code: string) => plainCode(code).replaceAll('-', '');

export function itemsWithTypedCode<Entry extends Labelled>(items: readonly Entry[], code: string) {
  const exact = itemsWithCode(items, code);
  if (exact.length) return exact;
  return [...new Set([...matching(items, code, looseCode), ...matching(items, code, undashed)])];
}

export const labelInUse = (holder: Pick<Item, 'number'>) =>
  `That label is already in use on this site, on ${holder.number}.`;

/** The code on an item's own label, which is never a blank to be given to another item. */
export const isItemId = (code: string) =>
  /^[0-9a-f]{8}(-?[0-9a-f]{4}){3}-?[0-9a-f]{12}$/.test(code);
