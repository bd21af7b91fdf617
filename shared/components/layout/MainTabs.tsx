import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '../../utils/merge-classes';
import { AppIcon, type IconName } from '../display/AppIcon';
import { AppText } from '../display/AppText';

const TABS = [
  { name: 'technicals', icon: 'gauge' },
  { name: 'strategies', icon: 'layers-outline' },
  { name: 'scanners', icon: 'radar' },
  { name: 'deployments', icon: 'rocket-launch-outline' },
  { name: 'portfolio', icon: 'briefcase-outline' },
] as const satisfies readonly { name: string; icon: IconName }[];

/** Tabs grow from their label's width, because equal fifths of 320 points clip "Deployments". */
function TabButtons({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-2xl flex-row self-center">
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index].name === name;
          const tone = isSelected ? 'brand' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="grow items-center gap-0.5 py-2 active:opacity-60"
            >
              <View
                className={mergeClasses(
                  'rounded-full px-4 py-1',
                  isSelected ? 'bg-brand-tint' : 'bg-card',
                )}
              >
                <AppIcon name={icon} tone={tone} size={22} />
              </View>
              <AppText
                variant="label"
                tone={tone}
                maxFontSizeMultiplier={1.1}
                className="text-[11px] leading-[14px]"
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function MainTabs(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabButtons {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
