import { createContext, use } from 'react';

import { lightTheme, type Theme } from './palette';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
