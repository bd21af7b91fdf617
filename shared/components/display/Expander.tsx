import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface ExpanderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  startsExpanded?: boolean;
}

/** A panel whose detail is collapsed beneath its title. */
export function Expander({
  title,
  subtitle,
  startsExpanded = false,
  children,
}: ExpanderProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  return (
    <View className="rounded-card bg-card">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 p-4 active:opacity-60"
      >
        <View className="flex-1">
          <AppText variant="heading">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" tone="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} />
      </Pressable>
      {isExpanded && <View className="gap-3 px-4 pb-4">{children}</View>}
    </View>
  );
}
