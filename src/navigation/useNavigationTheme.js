import { DarkTheme, DefaultTheme } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';

import { useTheme } from '@src/theme/ThemeProvider';

/** The navigator's theme. It also colors the native root view, which shows between screens. */
export function useNavigationTheme() {
  const { isDark, colors } = useTheme();

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors]);

  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
}
