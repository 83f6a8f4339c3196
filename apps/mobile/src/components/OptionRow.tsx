import type { ComponentProps } from 'react';

import { Icon } from './Icon';
import { ToggleRow } from './ToggleRow';

export const optionGlyphs = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

type Props = ComponentProps<typeof ToggleRow> & Readonly<{ role: keyof typeof optionGlyphs }>;

export function OptionRow(props: Props) {
  const { role, checked } = props;
  const glyph = optionGlyphs[role][checked ? 'on' : 'off'];
  return (
    <ToggleRow {...props} leading={<Icon name={glyph} tone={checked ? 'accent' : 'muted'} />} />
  );
}
