import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';

import tokens from './tokens.json';
import type { ThemeName } from './usePalette';

export const STACK_OPTIONS = {
  // `ScreenFrame` draws each header.
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which competes with scrubbing a chart.
  fullScreenGestureEnabled: false,
} as const;

/** Navigators show their own background during transitions and before a screen has rendered. */
export function createNavigationTheme(themeName: ThemeName): Theme {
  const baseTheme = themeName === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: tokens.colors[themeName].page },
  };
}
