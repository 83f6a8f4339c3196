import type { Counts } from '@emberseal/domain/inspections/model';
import { RESULT_NAMES } from '@emberseal/domain/inspections/wording';

import { Badge } from '../Badge';
import { RESULT_LOOKS } from './resultLooks';

export function ResultBadge({ result }: Readonly<{ result: keyof Counts }>) {
  const { tone, glyph } = RESULT_LOOKS[result];
  return <Badge label={RESULT_NAMES[result]} tone={tone} icon={glyph} />;
}
