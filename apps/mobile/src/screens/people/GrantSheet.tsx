import { useState } from 'react';

import { LEVELS, type Level } from '@emberseal/domain/access/model';

import { Choice, MultiChoice } from '../../components/Choice';
import { FormSheet } from '../../components/FormSheet';
import { namedOption } from '../../components/options';
import { useForm } from '../../components/useForm';
import { LEVEL_LOOKS } from './looks';

const MEANINGS: Record<Level, string> = {
  read: 'Members see everything on the site, and change nothing.',
  write: 'Members work on the site, as far as their roles allow.',
};

export const LEVEL_OPTIONS = LEVELS.map((level) => ({
  value: level,
  label: LEVEL_LOOKS[level].label,
  description: MEANINGS[level],
}));

type Props<Named> = Readonly<{
  label: string;
  choices: readonly Named[];
  onGrant: (chosen: Named, level: Level) => Promise<unknown>;
  onClose: () => void;
}>;

export function GrantSheet<Named extends { id: string; name: string }>(props: Props<Named>) {
  const { label, onGrant, onClose } = props;
  // Each grant takes its choice off the list, which must hold still while they are saved.
  const [choices] = useState(props.choices);
  const form = useForm<{ ids: string[]; level: Level }>({
    initial: { ids: [], level: 'write' },
    problems: ({ ids }) => ({ ids: ids.length === 0 && 'Choose at least one.' }),
    async onSubmit({ ids, level }) {
      for (const choice of choices) if (ids.includes(choice.id)) await onGrant(choice, level);
      onClose();
    },
  });
  const { value: ids, ...chosen } = form.field('ids');
  return (
    <FormSheet title="Give access" form={form} onClose={onClose} submitLabel="Give access">
      <MultiChoice
        required
        label={label}
        options={choices.map(namedOption)}
        values={ids}
        {...chosen}
      />
      <Choice
        label="Level"
        options={LEVEL_OPTIONS}
        help={MEANINGS[form.values.level]}
        {...form.field('level')}
      />
    </FormSheet>
  );
}
