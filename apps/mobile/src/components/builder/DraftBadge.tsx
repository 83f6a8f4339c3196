import { Badge } from '../Badge';

export function DraftBadge() {
  return <Badge tone="accent" icon="pencil" label="Draft" />;
}
