import type { ComponentProps } from 'react';

import { LIMITS } from '@emberseal/domain/limits';

import { TextField } from '../TextField';

/** Takes the cursor when it appears empty, as it does on a part that has just been added. */
export function NameField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField required autoFocus={!props.value} maxLength={LIMITS.nameCharacters} {...props} />
  );
}
