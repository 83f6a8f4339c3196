import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FrontPage } from '../components/FrontPage';
import { KeyboardProvider } from '../components/keyboard';
import { Text } from '../components/Text';
import { ThemeProvider } from '../theme/ThemeProvider';
import { useAppFonts } from '../theme/useAppFonts';

export function MissingSettings({ names }: Readonly<{ names: readonly string[] }>) {
  const fontsReady = useAppFonts();
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider choice="system">
          {fontsReady && (
            <FrontPage
              title="This app is not set up yet"
              message="Whoever provides it needs to build it again with these settings:"
            >
              {names.map((name) => (
                <Text key={name} variant="small">
                  {name}
                </Text>
              ))}
            </FrontPage>
          )}
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
