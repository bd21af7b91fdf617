import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Must hold no control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, trailing, onPress }: ListRowProps): ReactNode {
  const row = (
    <View className="min-h-14 flex-row items-center gap-3 py-2">
      {icon && <AppIcon name={icon} size={22} />}
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {onPress && <AppIcon name="chevron-right" />}
    </View>
  );
  if (!onPress) return row;
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-60">
      {row}
    </Pressable>
  );
}
