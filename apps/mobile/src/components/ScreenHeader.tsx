import { useNavigation } from '@react-navigation/native';
import { startTransition, use, useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useHere } from '../navigation/Here';
import { isTab } from '../navigation/tabs';
import { useGo } from '../navigation/useGo';
import { space } from '../theme/scale';
import { useIsWide } from '../theme/useIsWide';
import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Pane } from './SplitView';
import { Stack } from './Stack';
import { Text } from './Text';
import { useBackKey } from './useBackKey';

export type ScreenHeaderProps = Readonly<{
  title: string;
  subtitle?: string;
  /** For the destinations of the tabs and the sidebar. Opened from More, they get a way back. */
  large?: boolean;
  /** Badges and buttons at the end of the header. */
  trailing?: ReactNode;
  /** Icon buttons and a menu, after those. */
  actions?: ReactNode;
  /** Replaces the usual step back. */
  onBack?: () => unknown;
}>;

type Props = ScreenHeaderProps & Readonly<{ column: StyleProp<ViewStyle> }>;

export function ScreenHeader({ title, subtitle, large, trailing, actions, onBack, column }: Props) {
  const navigation = useNavigation();
  const route = useHere();
  const go = useGo();
  const wide = useIsWide();
  const detail = use(Pane) === 'detail';
  const topLevel = !detail && (isTab(route.name) || (wide && large === true));
  const back = onBack ?? (topLevel || detail ? undefined : go.back);
  useBackKey(back);

  useEffect(() => {
    if (!detail) startTransition(() => navigation.setOptions({ title }));
  }, [navigation, detail, title]);

  return (
    <>
      <Row style={[styles.header, (topLevel || wide) && styles.roomy, column]}>
        {back && (
          <View style={styles.back}>
            <IconButton
              icon={detail ? 'close' : 'arrow-left'}
              label={detail ? 'Close' : 'Back'}
              onPress={back}
            />
          </View>
        )}
        <Stack grow gap="none">
          <Text
            variant={topLevel ? 'display' : 'title'}
            heading={detail ? 2 : 1}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {trailing ? (
          <Row wrap justify="flex-end" style={styles.trailing}>
            {trailing}
          </Row>
        ) : null}
        {actions ? (
          <Row gap="none" style={styles.actions}>
            {actions}
          </Row>
        ) : null}
      </Row>
      {!topLevel && !wide && <Divider />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingVertical: space.small },
  roomy: { minHeight: 76, paddingTop: space.large },
  // Icon buttons overhang the margin, so that their glyphs line up with the content.
  back: { marginLeft: -space.medium, marginRight: -space.tiny },
  actions: { marginRight: -space.small },
  trailing: { maxWidth: '60%' },
});
