import { Appearance } from 'react-native';
import { create } from 'zustand';

import { useAppearanceStore } from '../stores/appearance.store';

import tokens from './tokens.json';

export type ThemeName = keyof typeof tokens.colors;
export type Palette = (typeof tokens.colors)[ThemeName];
export type ColorName = keyof Palette;

// One subscription for the app, so that every component changes theme in the same render.
const useSystemAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemAppearance.setState({ colorScheme }));

export function useThemeName(): ThemeName {
  const systemScheme = useSystemAppearance((state) => state.colorScheme);
  const preference = useAppearanceStore((state) => state.themePreference);
  if (preference !== 'system') return preference;
  return systemScheme === 'light' ? 'light' : 'dark';
}

/** Colour values for what classes cannot style: SVG, Paper props and navigators. */
export function usePalette(): Palette {
  return tokens.colors[useThemeName()];
}
