import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentWidth, radius, space, type Space } from '../theme/scale';
import { useGutter, useIsWide } from '../theme/useIsWide';
import { useReducedMotion } from '../theme/useReducedMotion';
import { useTheme } from '../theme/useTheme';
import { InButtonRow } from './ButtonRow';
import { Cover, type CoverProps } from './Cover';
import { GestureRoot } from './GestureRoot';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useFieldInView } from './useFieldInView';
import { FootClearance } from './useListLayout';

export type SheetFrameProps = Pick<CoverProps, 'title' | 'visible' | 'immediate' | 'onDismiss'> &
  Readonly<{
    subtitle?: string;
    onClose: () => void;
    /** False gives a tall, unpadded body for a `List` or a canvas. */
    scroll?: boolean;
    gap?: Space | 'none';
    width?: keyof typeof contentWidth;
    toolbar?: ReactNode;
    footer?: ReactNode;
    children?: ReactNode;
  }>;

type Props = SheetFrameProps & Pick<CoverProps, 'topmost'> & Readonly<{ overlay?: ReactNode }>;

export function SheetFrame({ visible, immediate, onDismiss, topmost, overlay, ...panel }: Props) {
  const { colours } = useTheme();
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Cover
      {...{ visible, immediate, onDismiss, topmost }}
      title={panel.title}
      onClose={panel.onClose}
    >
      {/* A sheet takes no layout from the place where it happens to be rendered. */}
      <InButtonRow value={false}>
        <FootClearance value={0}>
          <GestureRoot style={[styles.fill, { backgroundColor: colours.scrim }]}>
            <KeyboardAvoidingView
              behavior="padding"
              // The keyboard covers the home bar, which the panel leaves room for.
              keyboardVerticalOffset={-bottom}
              style={[styles.stage, wide && styles.centred, { marginTop: top + space.section }]}
            >
              <Panel {...panel} />
            </KeyboardAvoidingView>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={panel.onClose}
              style={StyleSheet.absoluteFill}
            />
            <View style={[StyleSheet.absoluteFill, styles.overlay]}>{overlay}</View>
          </GestureRoot>
        </FootClearance>
      </InButtonRow>
    </Cover>
  );
}

function Panel(props: SheetFrameProps) {
  const {
    title,
    subtitle,
    onClose,
    scroll = true,
    gap = 'large',
    width = 'dialog',
    toolbar,
    footer,
    children,
  } = props;
  const { colours, dark } = useTheme();
  const wide = useIsWide();
  const gutter = useGutter();
  const { bottom } = useSafeAreaInsets();
  const fieldInView = useFieldInView();
  const sides = { paddingHorizontal: gutter };
  return (
    <Animated.View
      style={[
        styles.panel,
        wide && styles.dialog,
        !scroll && styles.tall,
        dark && { borderWidth: 1, borderColor: colours.divider },
        { backgroundColor: colours.page, maxWidth: contentWidth[width], paddingBottom: bottom },
        { transform: [{ translateY: useRise() }] },
      ]}
    >
      <Row style={[styles.header, { paddingLeft: gutter }]}>
        <Stack grow gap="none" style={styles.heading}>
          <Text variant="title" heading={2} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      {toolbar ? (
        <Stack gap="small" style={[styles.toolbar, sides]}>
          {toolbar}
        </Stack>
      ) : null}
      {scroll ? (
        <ScrollView {...fieldInView} keyboardShouldPersistTaps="handled" style={styles.body}>
          <Stack gap={gap} style={[sides, { paddingBottom: footer ? space.small : gutter }]}>
            {children}
          </Stack>
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <Stack style={[styles.footer, sides, { paddingBottom: gutter }]}>{footer}</Stack>
      ) : null}
    </Animated.View>
  );
}

function useRise() {
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(still ? 0 : space.page));
  useEffect(() => {
    const rise = Animated.timing(offset, {
      toValue: 0,
      duration: 140,
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return offset;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The scrim comes after the panel, so that focus lands in the panel, yet must lie beneath it.
  stage: {
    flex: 1,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  overlay: { zIndex: 2, pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', margin: space.section },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { borderRadius: radius.sheet },
  tall: { height: 680 },
  header: { padding: space.medium, paddingBottom: space.small },
  heading: { paddingVertical: space.tiny },
  toolbar: { paddingBottom: space.small },
  body: { flexGrow: 0 },
  footer: { paddingTop: space.medium },
});
