import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';

import { ActionButton } from '../controls/ActionButton';
import { AppText } from '../display/AppText';

import type { LabelledAction } from './Notice';

/** Clears the tab bar or a footer button. */
const BOTTOM_OFFSET = 80;

export function ToastHost({ children }: PropsWithChildren): ReactNode {
  return (
    <ToastProvider
      offsetBottom={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
      renderToast={({ message, data, onHide }) => {
        const action: LabelledAction | undefined = data;
        return (
          <View
            role="status"
            className="mt-2 min-h-12 w-[92%] max-w-xl flex-row items-center gap-2 rounded-control border border-divider bg-field pl-4 pr-1"
          >
            <AppText className="flex-1 py-3">{message}</AppText>
            {action && (
              <ActionButton
                variant="text"
                isCompact
                label={action.label}
                onPress={() => {
                  onHide();
                  action.onPress();
                }}
              />
            )}
          </View>
        );
      }}
    >
      {children}
    </ToastProvider>
  );
}
