import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, AppText } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';
import type { RowReview } from '@candlewright/core/conditions';

interface RowProblemProps extends PropsWithChildren {
  review: RowReview;
  onFix: (fixedText: string) => void;
  className?: string;
}

/** A row's error or warning beneath `children`, with its one-tap fix. */
export function RowProblem({
  review: { error, warning, fixedText },
  onFix,
  className,
  children,
}: RowProblemProps): ReactNode {
  const { t } = useTranslation('conditions');
  const message = error?.message ?? warning;
  if (!message) return null;
  return (
    <View
      className={mergeClasses(
        'flex-row items-center rounded-lg px-2.5',
        error ? 'bg-loss-tint' : 'bg-brand-tint',
        className,
      )}
    >
      <View className="flex-1 py-2">
        {children}
        <AppText aria-live="polite" variant="caption">
          {message}
        </AppText>
      </View>
      {fixedText !== undefined && (
        <ActionButton
          isCompact
          variant="text"
          className="-mr-2"
          label={t('editor.fix')}
          accessibilityLabel={t('editor.fixTo', { text: fixedText })}
          onPress={() => onFix(fixedText)}
        />
      )}
    </View>
  );
}
