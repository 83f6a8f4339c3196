import type { Counts } from '@emberseal/domain/inspections/model';

import type { StatusLook } from '../items/statusLook';

export const RESULT_LOOKS: Record<keyof Counts, StatusLook> = {
  pass: { tone: 'good', glyph: 'check-bold', hollow: false },
  fail: { tone: 'bad', glyph: 'close-thick', hollow: false },
  not_accessible: { tone: 'neutral', glyph: 'eye-off-outline', hollow: false },
  pending: { tone: 'accent', glyph: 'dots-horizontal', hollow: true },
};
