import { mapKeys, mapValues } from 'es-toolkit';
import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import tokens from './tokens.json';
import { useThemeName } from './usePalette';

const COLOR_VARIABLES = mapValues(tokens.colors, (palette) =>
  vars(mapKeys(palette, (_color, name) => `--${name}`)),
);

/** Defines the colour variables behind the classes. A modal is outside the root's scope on the web. */
export function ThemeScope(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View {...props} style={COLOR_VARIABLES[useThemeName()]} />;
}
