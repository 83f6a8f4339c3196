import { STATUS_NAMES, type Status } from '@emberseal/domain/items/status';

import { Badge } from '../Badge';
import { STATUS_LOOKS } from './statusLook';

type Props = Readonly<{ status: Status; deleted?: boolean }>;

export function StatusBadge({ status, deleted }: Props) {
  if (deleted) return <Badge label="Deleted" icon="delete-outline" />;
  const { tone, glyph } = STATUS_LOOKS[status];
  return <Badge label={STATUS_NAMES[status]} tone={tone} icon={glyph} />;
}
