import {
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useReducer,
  useState,
  type ReactNode,
} from 'react';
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
  /** Opens within the tap, which Safari asks of a field that is to bring up the keyboard. */
  immediate?: boolean;
  children: ReactNode;
}>;

/** Puts its content over the whole app. Sheets, dialogs and full-screen views are all built on it. */
export function Cover(props: CoverProps) {
  const { title, onClose, onDismiss, topmost, children } = props;
  const visible = useOpened(props);
  // On iOS, a modal that closes together with the one beneath it can leave that one on screen for
  // good. Answers to questions often close their sheet, so a question is no modal there.
  const inPlace = topmost === true && Platform.OS === 'ios';
  const presented = useTurn(visible && !inPlace);
  // The web's Modal adds to the page as it renders, so a render that React abandons would leak.
  const [mounted, mount] = useReducer(() => true, Platform.OS !== 'web');
  // A layout effect would hold its whole screen's effects in one task, so a closed one waits.
  useEffect(mount, [mount]);
  useLayoutEffect(() => {
    if (visible) mount();
  }, [visible, mount]);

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

/** A browser draws what opens in slices. A question must take the keys at once. */
function useOpened({ visible = true, immediate, topmost }: CoverProps): boolean {
  const drawn = useDeferredValue(visible, false);
  return visible && (drawn || Boolean(immediate ?? topmost) || Platform.OS !== 'web');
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
