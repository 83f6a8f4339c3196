import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { darkTheme, lightTheme } from '../theme/palette';
import { contentWidth, radius, space, touchTarget } from '../theme/scale';
import { useReducedMotion } from '../theme/useReducedMotion';
import { ThemeContext, useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { useFootRoom } from './footRoom';
import { Icon } from './Icon';
import { handNoticeOn, type Notice } from './notices';
import { Row } from './Row';
import { Text } from './Text';

function NoticeBar({ message, failed, action }: Notice) {
  const inverse = useTheme().dark ? lightTheme : darkTheme;
  const marginBottom = useFootRoom();
  return (
    <ThemeContext value={inverse}>
      <View
        role="alert"
        style={[styles.bar, { marginBottom, backgroundColor: inverse.colours.surface }]}
      >
        <Row grow gap="medium" style={styles.message}>
          {failed && <Icon name="alert-circle-outline" tone="bad" size="medium" />}
          <Text grow>{message}</Text>
        </Row>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={() => {
              Toast.hide();
              return action.onPress();
            }}
          />
        )}
      </View>
    </ThemeContext>
  );
}

const config = {
  notice: ({ isVisible, props }: ToastConfigParams<Notice>) =>
    isVisible && <NoticeBar {...props} />,
};

type Props = Readonly<{
  /** For a sheet or a full-screen view, whose controls fill the foot. */
  atTop?: boolean;
}>;

/** Mounted at the root and in each sheet, since a sheet covers everything beneath it. */
export function NoticeHost({ atTop }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  useEffect(() => handNoticeOn, []);
  return (
    <Toast
      config={config}
      type="notice"
      position={atTop ? 'top' : 'bottom'}
      swipeable={false}
      topOffset={top + space.small}
      bottomOffset={bottom + space.medium}
      animationConfig={{ type: 'timing', duration: still ? 0 : 160 }}
    />
  );
}

const styles = StyleSheet.create({
  // Taps pass through all but the action, so that a notice never holds up the next seal.
  bar: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    maxWidth: contentWidth.dialog,
    minHeight: touchTarget,
    borderRadius: radius.field,
  },
  message: { pointerEvents: 'none', paddingHorizontal: space.large, paddingVertical: space.medium },
});
