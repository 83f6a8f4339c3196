import { readNumber } from '@emberseal/domain/forms/numbers';

const ROUND = /[ø⌀]|dia(meter|\.)?/i;

/** "300x200" or "110 dia". A lone "110" could be a side or a diameter, so is not read. */
export function splitSize(written: string) {
  if (ROUND.test(written)) {
    const diameter = readNumber(written.replace(ROUND, ''), 'mm');
    return diameter === null ? null : { diameter };
  }
  const [width = null, height = null, ...more] = written
    .split(/[x×*]|by/i)
    .map((side) => readNumber(side, 'mm'));
  return width === null || height === null || more.length ? null : { width, height };
}

const BETWEEN_SERVICES = /[+;&\n]|,(?!\d)|\sand\s/i;
/** In "50x50 trunking" the first figure is a size, so only a small one before an x is a count. */
const QUANTITY = /^(\d+)\s*(?:no\b\.?|nr\b\.?|off\b|[x×](?=\s*[a-z]))|^(\d)\s*[x×]|\s[x×]\s*(\d)$/i;
const SIZE = /(?:^|\s)([ø⌀]\s*)?(\d+(?:[.,]\d+)?)(\s*mm)?(\s*(?:dia\b\.?|[ø⌀]))?(?=\s|$)/i;

interface Service {
  kind: string;
  quantity?: number;
  size?: number;
}

function serviceIn(written: string): Service {
  const count = QUANTITY.exec(written)?.findLast(Boolean);
  const quantity = count === undefined ? undefined : Number(count);
  const sized = written.replace(QUANTITY, '').trim();
  const [, sign, figures, unit, suffix] = SIZE.exec(sized) ?? [];
  const kind = sized.replace(SIZE, '').trim();
  if (!kind) return { kind: written };
  // "12 cables" and "Cat 6" hold no size.
  const leads = figures && sized.startsWith(figures) && (quantity || !/s$|cable/i.test(kind));
  const size = figures && (sign || unit || suffix || leads) ? readNumber(figures) : null;
  const sure = size !== null && !/\d/.test(kind) && (sign || unit || suffix || size >= 10);
  return sure ? { kind, quantity, size } : { kind: sized, quantity };
}

/** "2no 110 PVC + tray" is two 110 mm PVC pipes and a tray. */
export function splitServices(written: string): Service[] {
  return written
    .split(BETWEEN_SERVICES)
    .map((part) => part.trim())
    .filter(Boolean)
    .map(serviceIn);
}
