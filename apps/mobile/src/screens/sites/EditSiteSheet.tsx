import type { Site } from '@emberseal/domain/sites/model';
import { useState } from 'react';

import { useCommands } from '../../application/commands';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useForm } from '../../components/useForm';
import { siteProblems } from '../../application/sites/siteProblems';

type Props = Readonly<{ site: Site; onClose: () => void }>;

export function EditSiteSheet({ site, onClose }: Props) {
  const { run } = useCommands();
  // Only what was retyped is sent, so a colleague's change to the other detail stands.
  const [initial] = useState({ name: site.name, reference: site.reference });
  const form = useForm({
    initial,
    problems: siteProblems,
    async onSubmit({ name, reference }) {
      await run('site.edit', site.id, {
        ...(name !== initial.name && { name }),
        ...(reference !== initial.reference && { reference }),
      });
      onClose();
    },
  });
  return (
    <FormSheet title="Edit site" form={form} onClose={onClose} submitLabel="Save">
      <TextField required label="Site name" autoCapitalize="words" {...form.text('name')} />
      <TextField label="Reference" autoCapitalize="characters" {...form.text('reference')} />
    </FormSheet>
  );
}
