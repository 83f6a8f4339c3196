import { useMemo } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { itemsWithin } from '@emberseal/domain/inspections/extent';
import { WHOLE_SITE } from '@emberseal/domain/inspections/model';
import { inOrder } from '@emberseal/domain/sites/buildings';
import { counted } from '@emberseal/domain/text/counting';
import { byName } from '@emberseal/domain/text/compareText';

import { useLevels } from '../../../application/items/places';
import { useRows } from '../../../application/rows';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { MultiChoice } from '../../../components/Choice';
import { namedOption } from '../../../components/options';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import type { ScheduleFormState } from './useScheduleForm';

export function ExtentFields({ form }: Readonly<{ form: ScheduleFormState }>) {
  const { siteId, buildingIds, levels, formIds } = form.values;
  const items = useRows(siteId, 'items');
  const buildings = useRows(siteId, 'buildings') ?? [];
  const forms = useRows(SHARED, 'forms') ?? [];
  const plans = useRows(siteId, 'plans');
  const siteLevels = useLevels(siteId);
  const covered = useMemo(() => {
    const extent = { ...WHOLE_SITE, buildingIds, levels, formIds };
    return itemsWithin(extent, items ?? [], plans ?? []).length;
  }, [items, plans, buildingIds, levels, formIds]);

  const choices = [
    ['buildingIds', 'Buildings', inOrder(buildings).map(namedOption)],
    ['levels', 'Levels', siteLevels],
    ['formIds', 'Forms', [...forms].sort(byName).map(namedOption)],
  ] as const;

  return (
    <Card
      title="What it covers"
      trailing={items && <Badge tone="accent" label={counted(covered, 'item')} />}
    >
      <Text variant="small" tone="muted">
        Leave a choice empty to include them all.
      </Text>
      {choices.map(
        ([name, label, options]) =>
          options.length > 0 && (
            <MultiChoice
              key={name}
              label={label}
              placeholder="All"
              options={options}
              values={form.values[name]}
              onChange={form.field(name).onChange}
            />
          ),
      )}
      <TextField
        label="Sample"
        unit="%"
        inputMode="numeric"
        help={`Of ${counted(covered, 'item')}. Those that failed or were not reached last time are always added.`}
        {...form.text('sample')}
      />
    </Card>
  );
}
