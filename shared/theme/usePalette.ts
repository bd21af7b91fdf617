import { useColorScheme } from 'react-native';

import { useAppearanceStore } from '../stores/appearance.store';

import tokens from './tokens.json';

export type ThemeName = keyof typeof tokens.colors;
export type Palette = (typeof tokens.colors)[ThemeName];
export type ColorName = keyof Palette;

export function useThemeName(): ThemeName {
  const systemScheme = useColorScheme();
  const preference = useAppearanceStore((state) => state.themePreference);
  if (preference !== 'system') return preference;
  return systemScheme === 'light' ? 'light' : 'dark';
}

/** Colour values for what classes cannot style: SVG, Paper props and navigators. */
export function usePalette(): Palette {
  return tokens.colors[useThemeName()];
}
