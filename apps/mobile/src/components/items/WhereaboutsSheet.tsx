import type { Whereabouts } from '@emberseal/domain/items/place';
import { planProblems } from '@emberseal/domain/plans/planDetails';
import { inOrder } from '@emberseal/domain/sites/buildings';

import { useLevels } from '../../application/items/places';
import { useRows } from '../../application/rows';
import { Choice } from '../Choice';
import { FormSheet } from '../FormSheet';
import { namedOption } from '../options';
import { useForm } from '../useForm';

type Props = Readonly<{
  siteId: string;
  start: Whereabouts;
  onSave: (whereabouts: Whereabouts) => unknown;
  onClose: () => void;
}>;

/** For an item with no pin. A pinned one takes its building and level from its plan. */
export function WhereaboutsSheet({ siteId, start, onSave, onClose }: Props) {
  const buildings = inOrder(useRows(siteId, 'buildings') ?? []);
  const levels = useLevels(siteId);
  const form = useForm<Whereabouts>({
    initial: { buildingId: start.buildingId, level: start.level },
    problems: ({ level }) => ({ level: planProblems({ name: '', level }).level }),
    async onSubmit(whereabouts) {
      await onSave(whereabouts);
      onClose();
    },
  });
  const building = form.field('buildingId');
  const level = form.field('level');
  return (
    <FormSheet title="Building and level" form={form} onClose={onClose} submitLabel="Save">
      {buildings.length > 0 && (
        <Choice
          label="Building"
          options={buildings.map(namedOption)}
          value={building.value ?? undefined}
          onChange={building.onChange}
          onClear={() => building.onChange(null)}
        />
      )}
      <Choice
        {...level}
        label="Level"
        options={levels}
        value={level.value || undefined}
        onOther={level.onChange}
        onClear={() => level.onChange('')}
      />
    </FormSheet>
  );
}
