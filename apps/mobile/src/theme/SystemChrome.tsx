import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from './useTheme';

/** Themes what the system draws around the app. */
export function SystemChrome() {
  const { dark, colours } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colours.page);
  }, [colours.page]);
  return <StatusBar style={dark ? 'light' : 'dark'} />;
}
