import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './src/application/services';
import { SessionProvider, useThemeChoice } from './src/application/session';
import { DialogHost } from './src/components/DialogHost';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { FrontPage } from './src/components/FrontPage';
import { GestureRoot } from './src/components/GestureRoot';
import { KeyboardProvider } from './src/components/keyboard';
import { NoticeHost } from './src/components/NoticeHost';
import { SessionGate } from './src/screens/account/SessionGate';
import { ThemeProvider } from './src/theme/ThemeProvider';
import { useAppFonts } from './src/theme/useAppFonts';

type Props = Readonly<{ services: Services }>;

export function App({ services }: Props) {
  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SessionProvider services={services}>
            <ThemedApp services={services} />
          </SessionProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

function ThemedApp({ services }: Props) {
  const [choice] = useThemeChoice();
  const fontsReady = useAppFonts();
  return (
    <ThemeProvider choice={choice}>
      <ErrorBoundary
        onError={services.reportError}
        frame={(message) => <FrontPage>{message}</FrontPage>}
      >
        {fontsReady && <SessionGate />}
      </ErrorBoundary>
      <NoticeHost />
      <DialogHost />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
