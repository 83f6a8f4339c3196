import type { Evidence } from '@emberseal/domain/records/model';

import { useStillToCome } from '../../application/items/concerns';
import { Badge } from '../Badge';

type Props = Readonly<{ siteId: string; missing: Evidence }>;

/** Marks an approved record until the files that it was approved without have arrived. */
export function EvidenceBadge({ siteId, missing }: Props) {
  if (useStillToCome(siteId, missing) === 0) return null;
  return <Badge tone="waiting" icon="image-off-outline" label="Evidence missing" />;
}
