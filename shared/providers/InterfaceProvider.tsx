import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, type ProviderProps } from 'react-native-paper';

import type { IconName } from '../components/display/AppIcon';
import { ToastHost } from '../components/feedback/ToastHost';
import { i18n } from '../i18n';
import { createNavigationTheme } from '../theme/navigation-theme';
import { createPaperTheme } from '../theme/paper-theme';
import { ThemeScope } from '../theme/ThemeScope';
import { useThemeName } from '../theme/usePalette';

// Paper's default icon is exposed to screen readers as an unnamed image.
const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};

/** Fonts, strings, theme, gestures and toasts. */
export function InterfaceProvider({ children }: PropsWithChildren): ReactNode {
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  const themeName = useThemeName();
  const paperTheme = useMemo(() => createPaperTheme(themeName), [themeName]);
  const navigationTheme = useMemo(() => createNavigationTheme(themeName), [themeName]);
  useEffect(() => void setBackgroundColorAsync(paperTheme.colors.background), [paperTheme]);

  if (!hasFonts && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ThemeScope className="flex-1 bg-page">
          <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
            <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
            <NavigationThemeProvider value={navigationTheme}>
              <ToastHost>{children}</ToastHost>
            </NavigationThemeProvider>
          </PaperProvider>
        </ThemeScope>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
