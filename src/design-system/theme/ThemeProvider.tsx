import { createContext, useContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { themes, type Theme } from './themes';

export type ThemePreference = 'system' | 'light' | 'dark';

const ThemeContext = createContext(themes.light);

/** Provides the theme that `preference` selects; `system` follows the device setting. */
export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemScheme : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
