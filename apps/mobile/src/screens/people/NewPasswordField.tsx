import type { ComponentProps } from 'react';

import { SHORTEST_PASSWORD } from '@emberseal/domain/access/passwords';

import { TextField } from '../../components/TextField';

export function NewPasswordField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  return (
    <TextField
      password
      label="New password"
      help={`${SHORTEST_PASSWORD} characters or more, such as a few unrelated words.`}
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
