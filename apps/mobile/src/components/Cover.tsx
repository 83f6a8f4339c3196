import { useEffect, useLayoutEffect, useReducer, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

export type CoverProps = Readonly<{
  title: string;
  onClose: () => unknown;
  /** It is usually open for as long as it is rendered. */
  visible?: boolean;
  /** Called once it has gone, but never on Android. */
  onDismiss?: () => void;
  /** It is rendered last in a view that fills the screen, and nothing will open above it. */
  topmost?: boolean;
  children: ReactNode;
}>;

/** Puts its content over the whole app. Sheets, dialogs and full-screen views are all built on it. */
export function Cover({
  title,
  onClose,
  visible = true,
  onDismiss,
  topmost,
  children,
}: CoverProps) {
  // On iOS, a modal that closes together with the one beneath it can leave that one on screen for
  // good. Answers to questions often close their sheet, so a question is no modal there.
  const inPlace = topmost === true && Platform.OS === 'ios';
  const presented = useTurn(visible && !inPlace);
  // The web's Modal adds to the page as it renders, so a render that React abandons would leak.
  const [mounted, mount] = useReducer(() => true, Platform.OS !== 'web');
  useLayoutEffect(mount, [mount]);

  useEffect(() => {
    // A phone would give the focus back on closing, and scroll the form back to that field.
    if (visible && Platform.OS !== 'web') Keyboard.dismiss();
  }, [visible]);

  if (!mounted) return null;
  return inPlace ? (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      visible={presented}
      onDismiss={onDismiss}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

const LEAVING_MS = 100;

let departures = 0;

/** iOS never shows a modal that arrives in the same render in which another leaves, so it waits. */
function useTurn(wanted: boolean): boolean {
  const takesTurns = Platform.OS === 'ios';
  const [before] = useState(departures);
  const [due, setDue] = useState(!takesTurns);

  useEffect(() => {
    if (!takesTurns) return;
    const takeTurn = () => setDue(true);
    if (departures === before) return takeTurn();
    const timer = setTimeout(takeTurn, LEAVING_MS);
    return () => clearTimeout(timer);
  }, [takesTurns, before]);

  useEffect(() => {
    if (!wanted) return;
    return () => {
      departures += 1;
    };
  }, [wanted]);

  return wanted && due;
}
