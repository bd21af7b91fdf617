import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon, type IconName } from '../display/AppIcon';
import { AppText } from '../display/AppText';

interface MessageViewProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** An empty, error or offline state. `children` are its buttons. */
export function MessageView({ icon, title, message, children }: MessageViewProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-brand-tint">
        <AppIcon name={icon} tone="brand" size={30} />
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" className="max-w-80 text-center">
          {message}
        </AppText>
      ) : null}
      {children ? <View className="mt-4 w-full max-w-64 gap-3">{children}</View> : null}
    </View>
  );
}
