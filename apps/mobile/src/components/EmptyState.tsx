import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/palette';
import { space } from '../theme/scale';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = Readonly<{
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step, for those who may take it. */
  action?: Action | false;
  children?: ReactNode;
}>;

export function EmptyState({ icon, title, message, tone, action, children }: Props) {
  return (
    <Stack gap="large" align="center" style={styles.state}>
      <IconDisc large icon={icon} tone={tone} />
      <Stack gap="tiny" style={styles.words}>
        <Text variant="title" heading={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.large,
    paddingVertical: space.page + space.large,
  },
  words: { width: '100%', maxWidth: 380 },
});
