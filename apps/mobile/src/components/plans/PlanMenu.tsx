import type { Plan } from '@emberseal/domain/plans/model';
import { planProblems } from '@emberseal/domain/plans/planDetails';
import { holdsNothing } from '@emberseal/domain/sites/census';
import type { Census } from '@emberseal/domain/sites/model';
import { useState } from 'react';

import { useCommands } from '../../application/commands';
import { useGo } from '../../navigation/useGo';
import { confirmRemoval } from '../dialogs';
import { FormSheet } from '../FormSheet';
import { Menu } from '../Menu';
import { reorderActions } from '../reorderActions';
import { TextField } from '../TextField';
import { useForm } from '../useForm';

type Props = Readonly<{
  siteId: string;
  plan: Plan;
  /** Its building's plans, in order. */
  plans: readonly Plan[];
  census: Census | null;
}>;

export function PlanMenu({ siteId, plan, plans, census }: Props) {
  const go = useGo();
  const { run } = useCommands();
  const [renaming, setRenaming] = useState(false);
  const { id: planId, buildingId, name } = plan;

  async function remove() {
    const sure = await confirmRemoval(name, 'It has no pins, so no record is affected.');
    if (sure) await run('plan.remove', siteId, { planId });
  }

  return (
    <>
      <Menu
        title={name}
        label={`Actions for ${name}`}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setRenaming(true) },
          {
            label: 'Replace drawing',
            description: 'Pins stay where they are.',
            icon: 'file-replace-outline',
            onPress: () => go.to('UploadPlan', { siteId, buildingId, replacePlanId: planId }),
          },
          ...reorderActions(plans, plan, (planIds) => run('plan.order', siteId, { planIds })),
          holdsNothing(census, planId) && {
            label: 'Remove plan',
            icon: 'trash-can-outline',
            danger: true,
            onPress: remove,
          },
        ]}
      />
      {renaming && <RenameSheet siteId={siteId} plan={plan} onClose={() => setRenaming(false)} />}
    </>
  );
}

type RenameProps = Pick<Props, 'siteId' | 'plan'> & Readonly<{ onClose: () => void }>;

function RenameSheet({ siteId, plan, onClose }: RenameProps) {
  const { run } = useCommands();
  const form = useForm({
    initial: { name: plan.name, level: plan.level },
    problems: planProblems,
    async onSubmit(details) {
      await run('plan.edit', siteId, { planId: plan.id, ...details });
      onClose();
    },
  });
  return (
    <FormSheet title="Rename plan" form={form} onClose={onClose} submitLabel="Save">
      <TextField autoFocus required label="Plan name" {...form.text('name')} />
      <TextField label="Level" {...form.text('level')} />
    </FormSheet>
  );
}
