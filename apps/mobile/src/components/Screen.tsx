import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHere } from '../navigation/Here';
import { isTab } from '../navigation/tabs';
import { contentWidth, space } from '../theme/scale';
import { useGutter, useIsWide } from '../theme/useIsWide';
import { useTheme } from '../theme/useTheme';
import { Button, type Action } from './Button';
import { Divider } from './Divider';
import { FloatingButton, floatingClearance } from './FloatingButton';
import { useClearOfNotices } from './footRoom';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from './keyboard';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Pane } from './SplitView';
import { Stack } from './Stack';
import { FootClearance } from './useListLayout';

type Props = ScreenHeaderProps &
  Readonly<{
    /** False gives an unpadded body that fills the screen, for a `List` or a plan. */
    scroll?: boolean;
    scrollRef?: Ref<KeyboardAwareScrollViewRef>;
    width?: keyof typeof contentWidth | 'full';
    /** Stays under the header: a search box, chips or tabs. */
    toolbar?: ReactNode;
    /** Stays at the foot, above the keyboard. */
    footer?: ReactNode;
    /** Floats under the thumb on a phone, and joins the header at a desk. */
    mainAction?: Action | false;
    children?: ReactNode;
  }>;

export function Screen({
  scroll = true,
  scrollRef,
  width,
  toolbar,
  footer,
  mainAction,
  trailing,
  children,
  ...header
}: Props) {
  const { colours } = useTheme();
  const wide = useIsWide();
  const gutter = useGutter();
  const safeArea = useSafeArea();
  const column = useColumn(width, wide && header.large);
  const wholeDesk = !use(Pane) && wide;
  const [footerHeight, setFooterHeight] = useState(0);
  const padded = [column, { paddingHorizontal: gutter }];
  const floating = !wide && mainAction;
  const clearance = floating ? floatingClearance : 0;
  const belowHeader = !isTab(useHere().name) && !wide && styles.belowDivider;
  useClearOfNotices('footer', footer ? footerHeight : 0);

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colours.page }]}>
      <ScreenHeader
        {...header}
        column={padded}
        trailing={
          wide && mainAction ? (
            <>
              {trailing}
              <Button {...mainAction} />
            </>
          ) : (
            trailing
          )
        }
      />
      {toolbar ? (
        <Stack gap="tiny" style={[padded, styles.toolbar]}>
          {toolbar}
        </Stack>
      ) : null}
      <View style={styles.fill}>
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            bottomOffset={(footer ? footerHeight : 0) + space.page}
            contentContainerStyle={styles.grow}
          >
            <Stack
              style={[
                styles.body,
                padded,
                !toolbar && belowHeader,
                { paddingBottom: gutter + clearance },
              ]}
            >
              {children}
            </Stack>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, column]}>
            <FootClearance value={clearance}>{children}</FootClearance>
          </View>
        )}
        {floating && <FloatingButton {...floating} />}
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: safeArea.paddingBottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={{ backgroundColor: colours.page }}
        >
          <Divider />
          <View style={padded}>
            <Stack style={[styles.footer, wholeDesk && styles.deskFooter]}>{footer}</Stack>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** The tab bar and the sidebar keep clear of the edges that they sit on. */
function useSafeArea() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const wide = useIsWide();
  const aboveTabBar = isTab(useHere().name) && !wide;
  return {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: aboveTabBar ? 0 : bottom,
    paddingLeft: wide ? 0 : left,
  };
}

/** The sidebar's destinations keep to its side, so that their titles all stand in one place. */
function useColumn(wanted: Props['width'], bySidebar?: boolean) {
  const pane = use(Pane);
  const width = wanted ?? (pane ? 'full' : 'readable');
  return [
    styles.column,
    width !== 'full' && { maxWidth: contentWidth[width] },
    bySidebar && styles.start,
  ];
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  toolbar: { paddingVertical: space.small },
  body: { flexGrow: 1, paddingTop: space.tiny },
  belowDivider: { paddingTop: space.medium },
  footer: { paddingVertical: space.medium },
  deskFooter: { alignSelf: 'flex-end', width: contentWidth.readable / 2 },
  start: { alignSelf: 'flex-start' },
});
