import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './palette';
import { SystemChrome } from './SystemChrome';
import { ThemeContext } from './useTheme';

export type ThemeChoice = 'system' | 'light' | 'dark';

type Props = Readonly<{ choice: ThemeChoice; children: ReactNode }>;

export function ThemeProvider({ choice, children }: Props) {
  const system = useColorScheme();
  const scheme = choice === 'system' ? system : choice;
  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      <SystemChrome />
      {children}
    </ThemeContext>
  );
}
