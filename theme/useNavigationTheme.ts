import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { PALETTES } from './colors';
import { useScheme } from './ThemeScope';

export function useNavigationTheme(): Theme {
  const scheme = useScheme();

  return useMemo(() => {
    const colors = PALETTES[scheme];
    return {
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.foreground,
        border: colors.border,
        notification: colors.danger,
      },
    };
  }, [scheme]);
}
