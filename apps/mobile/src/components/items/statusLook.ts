import type { Status } from '@emberseal/domain/items/status';

import type { Tone } from '../../theme/palette';
import type { IconName } from '../Icon';

export type StatusLook = Readonly<{ tone: Tone; glyph: IconName; hollow: boolean }>;

/** Each status has a glyph of its own, so that none is told by colour alone. */
export const STATUS_LOOKS: Record<Status, StatusLook> = {
  defective: { tone: 'bad', glyph: 'exclamation-thick', hollow: false },
  inProgress: { tone: 'waiting', glyph: 'clock-outline', hollow: false },
  draft: { tone: 'neutral', glyph: 'pencil', hollow: false },
  approved: { tone: 'good', glyph: 'check-bold', hollow: false },
  verified: { tone: 'good', glyph: 'eye-check-outline', hollow: true },
  unverified: { tone: 'neutral', glyph: 'help', hollow: true },
  void: { tone: 'neutral', glyph: 'cancel', hollow: true },
  removed: { tone: 'neutral', glyph: 'minus-thick', hollow: true },
};
