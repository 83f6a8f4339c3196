import { counted } from '@emberseal/domain/text/counting';

import { Badge } from '../Badge';

export function UsedByBadge({ forms }: Readonly<{ forms: number }>) {
  const label = forms > 0 ? `Used by ${counted(forms, 'form')}` : 'No form uses it yet';
  return <Badge icon="form-select" label={label} />;
}
