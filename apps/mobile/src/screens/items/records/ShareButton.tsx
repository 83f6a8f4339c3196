import type { ItemFilters } from '@emberseal/domain/items/listing';

import { Menu } from '../../../components/Menu';
import { useGo } from '../../../navigation/useGo';
import { KINDS } from '../../reports/kinds';

const OFFERED = ['sheets', 'register', 'labels', 'pack'] as const;

type Props = Readonly<{ siteId: string; filters: ItemFilters }>;

export function ShareButton({ siteId, filters: { building, level, form, status, person } }: Props) {
  const go = useGo();
  const actions = OFFERED.map((kind) => ({
    label: KINDS[kind].title,
    icon: KINDS[kind].icon,
    onPress: () => go.to('Reports', { siteId, kind, building, level, form, status, person }),
  }));
  return (
    <Menu icon="export-variant" label="Share as a report" title="Share as" actions={actions} />
  );
}
