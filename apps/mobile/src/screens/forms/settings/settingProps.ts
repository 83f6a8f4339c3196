import type { Field } from '@emberseal/domain/forms/model';

import type { FormBuilder } from '../useFormBuilder';

export type SettingProps = Readonly<{
  builder: FormBuilder;
  field: Field;
  set: (settings: Partial<Field>) => void;
  /** The same for a keystroke, so that Undo takes back the run of typing as one step. */
  type: (settings: Partial<Field>) => void;
}>;
