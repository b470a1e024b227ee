import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { isRightToLeft, useLanguage } from '../i18n/language';
import { darkColors, lightColors } from './colors';
import { createTypography } from './typography';

const createTheme = (isDark: boolean, isRtl: boolean) => ({
  isDark,
  isRtl,
  colors: isDark ? darkColors : lightColors,
  type: createTypography(isRtl),
});

type Theme = ReturnType<typeof createTheme>;

const ThemeContext = createContext(createTheme(false, false));

interface Props {
  choice: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ choice, children }: Props) {
  const system = useColorScheme();
  const isDark = (choice === 'system' ? system : choice) === 'dark';
  const isRtl = isRightToLeft(useLanguage());
  const theme = useMemo(() => createTheme(isDark, isRtl), [isDark, isRtl]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => useContext(ThemeContext);

/** Returns a hook for styles that depend on the theme. They are built once per theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const sheets = new WeakMap<Theme, T>();
  const sheetFor = (theme: Theme): T => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles(): T {
    return sheetFor(useTheme());
  };
}
