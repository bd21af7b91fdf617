import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import tokens from './tokens.json';
import type { ThemeName } from './usePalette';

export function createPaperTheme(themeName: ThemeName): MD3Theme {
  const baseTheme = themeName === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = tokens.colors[themeName];
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: tokens.fonts.normal, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: palette.brand,
      onPrimary: palette.page,
      primaryContainer: palette['brand-tint'],
      onPrimaryContainer: palette.brand,
      background: palette.page,
      onBackground: palette.content,
      surface: palette.card,
      onSurface: palette.content,
      surfaceVariant: palette.field,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: palette.field,
      outline: palette.muted,
      outlineVariant: palette.field,
      error: palette.loss,
    },
  };
}
