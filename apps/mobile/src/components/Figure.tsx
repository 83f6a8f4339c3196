import { figure } from '@emberseal/domain/text/counting';

import { Stack } from './Stack';
import { Text, type TextTone } from './Text';

type Props = Readonly<{ value: number; label: string; tone?: TextTone }>;

/** A large count over its name. Several share a row equally. */
export function Figure({ value, label, tone }: Props) {
  const count = figure(value);
  return (
    <Stack grow gap="none" accessible role="group" aria-label={`${count} ${label}`}>
      <Text variant="display" tone={tone} tabular maxFontSizeMultiplier={1.3}>
        {count}
      </Text>
      <Text variant="small" tone="muted" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Stack>
  );
}
