import { fits, schemaProblem } from '@emberseal/domain/schema/validator';
import { BuildingDetails, MOST_FLOORS } from '@emberseal/domain/sites/buildings';
import type { Building } from '@emberseal/domain/sites/model';

import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useForm } from '../../components/useForm';

type Props = Readonly<{
  building?: Building;
  onSave: (details: Pick<Building, 'name' | 'floors'>) => Promise<unknown>;
  onClose: () => void;
}>;

const floorsFrom = (typed: string) => (typed.trim() === '' ? null : Number(typed));

export function BuildingSheet({ building, onSave, onClose }: Props) {
  const form = useForm({
    initial: { name: building?.name ?? '', floors: String(building?.floors ?? '') },
    problems: ({ name, floors }) => ({
      name: schemaProblem(BuildingDetails, { name, floors: null }),
      floors:
        !fits(BuildingDetails.properties.floors, floorsFrom(floors)) &&
        `Give a whole number from 1 to ${MOST_FLOORS}, or leave this empty.`,
    }),
    async onSubmit({ name, floors }) {
      await onSave({ name, floors: floorsFrom(floors) });
      onClose();
    },
  });
  return (
    <FormSheet
      title={building ? 'Edit building' : 'New building'}
      form={form}
      onClose={onClose}
      submitLabel={building ? 'Save' : 'Add building'}
    >
      <TextField
        autoFocus
        required
        label="Building name"
        autoCapitalize="words"
        {...form.text('name')}
      />
      <TextField label="Floors" inputMode="numeric" {...form.text('floors')} />
    </FormSheet>
  );
}
