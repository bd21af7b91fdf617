import type { ViewStyle } from 'react-native';

import { usePalette } from '../theme/usePalette';

/** `ScreenFrame` draws each header, and the fill prevents a white flash between screens. */
export function useStackOptions(): { headerShown: false; contentStyle: ViewStyle } {
  return { headerShown: false, contentStyle: { backgroundColor: usePalette().page } };
}
