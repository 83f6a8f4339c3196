import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palette';
import { radius, space, touchTarget } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

const glyphs: Record<Tone, IconName> = {
  accent: 'information-outline',
  good: 'check-circle-outline',
  waiting: 'alert-outline',
  bad: 'alert-circle-outline',
  neutral: 'information-outline',
};

type Props = Readonly<{
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action | false;
}>;

export function Banner({ message, title, tone = 'accent', icon = glyphs[tone], action }: Props) {
  const { tints } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: tints[tone] }]}>
      <Row role={tone === 'bad' ? 'alert' : 'status'} style={styles.words}>
        <Icon name={icon} tone={tone} size="medium" />
        <Stack grow gap="none">
          {title ? (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        </Stack>
      </Row>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone={tone}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: radius.field,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180, padding: space.medium },
  action: {
    minHeight: touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.large,
    borderRadius: radius.field,
  },
});
