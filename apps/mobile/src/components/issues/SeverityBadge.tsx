import type { Severity } from '@emberseal/domain/issues/model';
import { SEVERITY_NAMES } from '@emberseal/domain/issues/wording';

import { Badge } from '../Badge';
import { SEVERITY_LOOKS } from './issueLooks';

export function SeverityBadge({ severity }: Readonly<{ severity: Severity }>) {
  return <Badge label={SEVERITY_NAMES[severity]} {...SEVERITY_LOOKS[severity]} />;
}
