import { SHARED } from '@emberseal/domain/commands/collections';
import { lostOptionProblem } from '@emberseal/domain/forms/design/listUsers';
import type { FormDesign, OptionList } from '@emberseal/domain/forms/model';
import type { TestedSystem } from '@emberseal/domain/systems/model';

import { useCommands } from '../../application/commands';
import { NameField } from '../../components/builder/NameField';
import { OptionsField } from '../../components/TypedField';
import { FormSheet } from '../../components/FormSheet';
import { notify } from '../../components/notices';
import { useForm } from '../../components/useForm';

type Props = Readonly<{
  list: OptionList;
  forms: readonly FormDesign[];
  systems: readonly TestedSystem[];
  onClose: () => void;
}>;

export function ListSheet({ list, forms, systems, onClose }: Props) {
  const { run } = useCommands();
  const seen = list.options.length > 0 ? list.options : undefined;
  const form = useForm({
    initial: list,
    problems: ({ name, options }) => ({
      name: !name.trim() && 'Give the list a name.',
      options:
        options.length === 0
          ? 'Type at least one option.'
          : lostOptionProblem(list, options, forms, systems),
    }),
    async onSubmit({ id: listId, name, options }) {
      await run('list.save', SHARED, { listId, name, options, seen });
      onClose();
      notify(`${name.trim()} saved`);
    },
  });
  return (
    <FormSheet
      title={seen ? list.name : 'New list'}
      subtitle="Forms offer your changes at once. Answers already given stay as they are."
      form={form}
      onClose={onClose}
      submitLabel="Save list"
    >
      <NameField label="Name" {...form.text('name')} />
      <OptionsField required label="Options" tallest={12} {...form.field('options')} />
    </FormSheet>
  );
}
