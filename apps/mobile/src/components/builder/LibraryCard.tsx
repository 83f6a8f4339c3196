import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palette';
import { space } from '../../theme/scale';
import { useIsCramped } from '../../theme/useIsWide';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

type Props = Readonly<{
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  /** A button or menu for its corner. */
  control?: ReactNode;
  badges: ReactNode;
  onPress: () => unknown;
  children: ReactNode;
}>;

export const versionText = (published?: { version: number }) =>
  published ? `Version ${published.version}` : 'Not published';

/** A form, workflow or shared list, with a glimpse of what is in it. */
export function LibraryCard({
  icon,
  tone,
  title,
  subtitle,
  control,
  badges,
  onPress,
  children,
}: Props) {
  const cramped = useIsCramped();
  return (
    <View style={styles.grow}>
      <Card onPress={onPress} style={styles.grow}>
        <Row gap="medium" style={Boolean(control) && styles.clearOfControl}>
          {!cramped && <IconDisc {...{ icon, tone }} />}
          <Stack grow gap="none">
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          </Stack>
        </Row>
        <View style={styles.grow}>{children}</View>
        <Row wrap>{badges}</Row>
      </Card>
      <View style={styles.corner}>{control}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  clearOfControl: { paddingRight: space.page },
  corner: { position: 'absolute', top: space.medium, right: space.tiny },
});
